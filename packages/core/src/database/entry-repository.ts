import sql from 'sql-template-tag';
import type { PlaylistEntry, TrackSummary } from '../types/records';
import { asTable, type Connection, type Stored } from './connection';
import { refOf, TRACK_SUMMARY, withAvailability } from './track-columns';

export interface ListedEntry extends TrackSummary {
  entryId: string;
}

export class EntryRepository {
  constructor(private readonly db: Connection) {}

  async list(playlistId: string): Promise<ListedEntry[]> {
    const rows = await this.db.all<Stored<ListedEntry>>(sql`
      WITH entry AS MATERIALIZED (
        SELECT id, track_ref FROM playlist_entries WHERE playlist_id = ${playlistId}
        ORDER BY position)
      SELECT id AS entryId, ${TRACK_SUMMARY}
      FROM entry CROSS JOIN track_cache track ON ref = track_ref`);
    return rows.map(withAvailability);
  }

  listIds(playlistId: string, order: 'position' | 'added'): Promise<string[]> {
    return this.db.values(sql`
      SELECT id AS value FROM playlist_entries WHERE playlist_id = ${playlistId}
      ORDER BY ${order === 'position' ? sql`position` : sql`added_at, id`}`);
  }

  async lastAddedAt(playlistId: string): Promise<number> {
    const [addedAt] = await this.db.values<number | null>(sql`
      SELECT max(added_at) AS value FROM playlist_entries WHERE playlist_id = ${playlistId}`);
    return addedAt ?? 0;
  }

  /** Positions are given afterwards, by `setOrder`. Entries of unknown playlists are left out. */
  put(entries: Omit<PlaylistEntry, 'position'>[]): Promise<void> {
    return this.db.run(sql`
      REPLACE INTO playlist_entries
      SELECT playlistId, id, ${refOf(sql`trackId`)}, -1, addedAt
      FROM ${asTable(entries, ['playlistId', 'id', 'trackId', 'addedAt'])}
      WHERE playlistId IN (SELECT id FROM playlists)`);
  }

  remove(entries: Pick<PlaylistEntry, 'playlistId' | 'id'>[]): Promise<void> {
    return this.db.run(sql`
      DELETE FROM playlist_entries
      WHERE (playlist_id, id) IN ${asTable(entries, ['playlistId', 'id'])}`);
  }

  /** Rewrites the positions as 0 to n − 1. */
  setOrder(playlistId: string, entryIds: string[]): Promise<void> {
    return this.db.run(sql`
      UPDATE playlist_entries SET position = wanted.key
      FROM (SELECT key, value, ${playlistId} AS playlist
        FROM json_each(${JSON.stringify(entryIds)}) LIMIT -1 OFFSET 0) wanted
      WHERE (playlist_id, playlist_entries.id) = (wanted.playlist, wanted.value)
        AND position != wanted.key`);
  }
}
