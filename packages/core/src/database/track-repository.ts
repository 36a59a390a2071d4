import sql, { raw } from 'sql-template-tag';
import { searchTextOf } from '../support/fold-text';
import type { TrackDescription } from '../types/edits';
import type { TrackRecord } from '../types/library';
import type { Instant, TrackCache } from '../types/records';
import { asList, asTable, type Connection, type Stored } from './connection';
import { TRACK_SUMMARY, withAvailability } from './track-columns';
import { DESCRIBED_COLUMNS, toTrackCacheRow } from './track-row';

const SAME_LENGTH_SEC = 2;
const DESCRIBED = raw(DESCRIBED_COLUMNS.join(', '));
const INCOMING = raw(DESCRIBED_COLUMNS.map((column) => `excluded.${column}`).join(', '));

// Built once the first import is in: that is several times quicker than growing them row by row.
const BROWSING_INDEXES = {
  tracks_by_title: '(search_text) WHERE available',
  tracks_by_artist: '(artist_sort) WHERE available',
  tracks_of_artist: '(artist_key)',
  tracks_of_album: '(album_key)',
  tracks_by_store_id: '(store_id) WHERE store_id IS NOT NULL',
  tracks_by_service_date: '(service_played_at) WHERE service_played_at IS NOT NULL',
};

export class TrackRepository {
  constructor(private readonly db: Connection) {}

  async find(trackId: string): Promise<TrackCache | null> {
    const row = await this.db.first<Stored<TrackCache>>(sql`
      SELECT ${TRACK_SUMMARY}, artist_id AS artistId, artist_key AS artistKey,
        album_title AS albumTitle, album_key AS albumKey, genre, year, refreshed_at AS refreshedAt
      FROM track_cache track WHERE track_id = ${trackId}`);
    return row && withAvailability(row);
  }

  /**
   * Stores what the service says of these tracks. A new track's date and count are taken as
   * already seen, unless it was played since `importFloor`.
   */
  async store(records: TrackRecord[], now: Instant, importFloor: Instant): Promise<void> {
    const rows = asTable(records.map(toTrackCacheRow), [
      'track_id',
      'play_count',
      ...DESCRIBED_COLUMNS,
    ]);
    await this.db.run(sql`
      INSERT INTO track_cache
        (track_id, ${DESCRIBED}, available, refreshed_at, seen_played_at, seen_play_count)
      SELECT track_id, ${DESCRIBED}, 1, ${now},
        iif(service_played_at >= ${importFloor}, NULL, service_played_at),
        iif(service_played_at >= ${importFloor}, NULL, play_count)
      FROM ${rows} WHERE true
      ON CONFLICT (track_id) DO UPDATE SET (${DESCRIBED}, available) = (${INCOMING}, 1)
      WHERE (${DESCRIBED}, available) IS NOT (${INCOMING}, 1)`);
  }

  /** Gives a name to tracks that the library does not hold. Known tracks are left alone. */
  async storeUnlisted(descriptions: TrackDescription[]): Promise<void> {
    const rows = descriptions.map((track) =>
      toTrackCacheRow({ ...track, artworkUrl: null, genre: null }),
    );
    await this.db.run(sql`
      INSERT OR IGNORE INTO track_cache (track_id, ${DESCRIBED}, available, refreshed_at)
      SELECT *, 0, 0 FROM ${asTable(rows, ['track_id', ...DESCRIBED_COLUMNS])}`);
  }

  markRefreshed(trackIds: string[], now: Instant, scan: number | null): Promise<void> {
    return this.db.run(sql`
      UPDATE track_cache SET refreshed_at = ${now}, scan = coalesce(${scan}, scan)
      WHERE track_id IN ${asList(trackIds)}`);
  }

  markUnavailable(trackIds: string[], now: Instant): Promise<void> {
    return this.db.run(sql`
      UPDATE track_cache SET available = 0, refreshed_at = ${now}
      WHERE track_id IN ${asList(trackIds)}`);
  }

  listMissedByScan(scan: number): Promise<string[]> {
    return this.db.values(sql`
      SELECT track_id AS value FROM track_cache NOT INDEXED WHERE available AND scan != ${scan}`);
  }

  /** For each description, the id of the available track that it fits best, or null. */
  match(descriptions: TrackDescription[]): Promise<(string | null)[]> {
    const wanted = descriptions.map((track) => ({
      ...track,
      text: searchTextOf(track.title, track.artistName, track.albumTitle),
    }));
    return this.db.values(sql`
      SELECT coalesce(
        (SELECT track_id FROM track_cache
          WHERE track_id = wanted.id AND available AND search_text = wanted.text),
        (SELECT track_id FROM track_cache WHERE store_id = wanted.storeId AND available),
        (SELECT track_id FROM track_cache WHERE search_text = wanted.text AND available
          AND abs(duration_sec - wanted.durationSec) <= ${SAME_LENGTH_SEC})
      ) AS value
      FROM ${asTable(wanted, ['id', 'storeId', 'text', 'durationSec'])} wanted`);
  }

  async buildBrowsingIndexes(): Promise<void> {
    for (const [name, definition] of Object.entries(BROWSING_INDEXES)) {
      await this.db.exec(`CREATE INDEX IF NOT EXISTS ${name} ON track_cache ${definition}`);
    }
  }

  async removeAll(): Promise<void> {
    const drops = Object.keys(BROWSING_INDEXES).map((name) => `DROP INDEX IF EXISTS ${name};`);
    await this.db.exec(`${drops.join('')} DELETE FROM track_cache;`);
  }
}
