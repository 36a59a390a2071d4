import type { LibrarySource, TrackRecord } from '@library-manager/core';
import type { NativeSongs } from './native-module';

export function idOrNull(id: string): string | null {
  return id === '' || id === '0' ? null : id;
}

/** The part of a library source that is the same on both phones. */
export function nativeListing<Song>(
  native: NativeSongs<Song, 'onLibraryChange'>,
  toRecord: (song: Song) => TrackRecord,
): Pick<LibrarySource, 'getRevision' | 'listTracks' | 'findTracks' | 'onChange'> {
  return {
    getRevision: () => native.getRevision(),
    async listTracks({ offset, limit }) {
      const { songs, total } = await native.listSongs(offset, limit);
      return { records: songs.map(toRecord), total };
    },
    findTracks: async (ids) => (await native.findSongs(ids)).map(toRecord),
    onChange(listener) {
      const subscription = native.addListener('onLibraryChange', listener);
      return () => subscription.remove();
    },
  };
}
