import type { HistoryCursor, HistoryDay, HistoryEntry } from '@library-manager/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { use, useMemo } from 'react';
import { IsShownContext } from '../../hooks/use-stored';
import { useCore } from '../../stores/running-app';

export type HistoryRow = HistoryDay | HistoryEntry;

interface HistoryRows {
  /** Each day's heading, then its entries. Undefined until the first page is in. */
  rows: HistoryRow[] | undefined;
  readMore: () => void;
}

export function useHistoryRows(): HistoryRows {
  const { history } = useCore();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['history'],
    meta: { topics: ['sessions', 'tracks'] },
    enabled: use(IsShownContext),
    gcTime: 0,
    initialPageParam: null as HistoryCursor | null,
    queryFn: ({ pageParam }) => history.page(pageParam),
    getNextPageParam: ({ next }) => next,
  });
  const rows = useMemo(
    () =>
      data?.pages
        .flatMap(({ days }) => days)
        // A day that runs across two pages is headed once.
        .flatMap((day, index, days): HistoryRow[] =>
          days[index - 1]?.start === day.start ? day.entries : [day, ...day.entries],
        ),
    [data],
  );
  return { rows, readMore: () => void fetchNextPage() };
}
