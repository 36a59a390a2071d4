import { scramble, type LibrarySource, type TrackRecord } from '@library-manager/core';

/** A library that is a plain list of records, always at hand and with no plays of its own. */
export function listedSource(list: () => Promise<TrackRecord[]>): LibrarySource {
  return {
    checkAccess: async () => 'granted',
    requestAccess: async () => 'granted',
    isReachable: async () => true,
    async getRevision() {
      const text = JSON.stringify(await list());
      let digest = 0;
      for (let at = 0; at < text.length; at += 1) digest = scramble(digest + text.charCodeAt(at));
      return String(digest);
    },
    async listTracks({ offset, limit }) {
      const records = await list();
      return { records: records.slice(offset, offset + limit), total: records.length };
    },
    async findTracks(ids) {
      const wanted = new Set(ids);
      return (await list()).filter(({ id }) => wanted.has(id));
    },
    listPlayedSince: async () => [],
    onChange: () => () => undefined,
  };
}
