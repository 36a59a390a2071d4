import type { PlaylistSummary } from '@library-manager/core';
import { useStored } from './use-stored';

export function usePlaylistList(): PlaylistSummary[] | undefined {
  return useStored({
    key: ['playlists'],
    topics: ['playlists', 'tracks'],
    read: ({ playlists }) => playlists.list(),
  });
}
