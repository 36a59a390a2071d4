import type { LibraryMatches, PlaylistSummary } from '@library-manager/core';
import { useStored } from '../../hooks/use-stored';

const SECTION_ROWS = 5;

export interface Matches extends LibraryMatches {
  term: string;
  playlists: PlaylistSummary[];
}

/** Each term has its own cache entry, so a slow answer can never replace a newer one. */
export function useMatches(term: string): Matches | null {
  const matches = useStored({
    key: ['search', term],
    topics: ['tracks', 'playlists', 'favourites', 'resumePoints'],
    holdsPrevious: true,
    async read({ library, playlists }): Promise<Matches | null> {
      if (term === '') return null;
      const [found, inLibrary] = await Promise.all([
        playlists.search(term, SECTION_ROWS),
        library.search(term, SECTION_ROWS),
      ]);
      return { ...inLibrary, term, playlists: found };
    },
  });
  return matches ?? null;
}
