import type { LibrarySource, TrackRecord } from '@library-manager/core';
import type { FileFinder } from './queue-player';

export function filesOf(
  source: LibrarySource,
  uriOf: (record: TrackRecord) => Promise<string>,
): FileFinder {
  return async (trackId) => {
    const [record] = await source.findTracks([trackId]);
    if (!record) throw new Error(`The library has no track ${trackId}`);
    return { record, uri: await uriOf(record) };
  };
}
