import type { Core, Topic } from '@library-manager/core';
import { QueryClient, type Query } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

/** Pages that scroll out of sight are let go, so the library is never held whole. */
const KEEP_UNUSED_MS = 20_000;

/** A cache of database reads. A read is made again only when a write names one of its topics. */
export function createQueryClient({ events }: Core): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: KEEP_UNUSED_MS,
        retry: false,
        throwOnError: true,
      },
    },
  });
  events.on('changed', (topics) => {
    const predicate = ({ meta }: Query): boolean =>
      meta?.topics.some((topic) => topics.includes(topic)) ?? false;
    // A first read that is under way would otherwise pass for a fresh one.
    void client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }));
  });
  return client;
}
