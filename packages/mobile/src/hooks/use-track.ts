import type { ListedTrack, TrackCache } from '@library-manager/core';
import { useStored } from './use-stored';

export type DetailedTrack = TrackCache & ListedTrack;

export function useTrack(trackId: string | null): DetailedTrack | null {
  const track = useStored({
    key: ['track', trackId],
    topics: ['tracks', 'favourites', 'resumePoints'],
    holdsPrevious: true,
    async read({ library }) {
      if (trackId === null) return null;
      const [cached, [listed]] = await Promise.all([
        library.getCachedTrack(trackId),
        library.getTracks({ kind: 'tracks', trackIds: [trackId] }, { offset: 0, limit: 1 }),
      ]);
      return cached && listed ? { ...cached, ...listed } : null;
    },
  });
  return track ?? null;
}
