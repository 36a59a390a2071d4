import sql from 'sql-template-tag';
import { searchTextOf } from '../support/fold-text';
import type { ArtistList, ArtistSummary, PageRequest } from '../types/library';
import { asTable, type Connection } from './connection';
import { bestMatchingRefs, matchingRefs, paged } from './search-query';

const ARTISTS = sql`FROM artists WHERE true`;
const BY_NAME = sql`SELECT ref FROM artists ORDER BY search_text`;
const FROM_TRACKS = sql`
  SELECT artist_key AS artistKey, min(artist_name) AS name, max(artwork_url) AS artworkUrl,
    sum(available) AS trackCount
  FROM track_cache`;

export class ArtistRepository {
  constructor(private readonly db: Connection) {}

  /** Also finds an artist whose tracks have all left the library, since statistics name them. */
  find(artistKey: string): Promise<ArtistSummary | null> {
    return this.db.first(sql`${FROM_TRACKS} WHERE artist_key = ${artistKey} GROUP BY artist_key`);
  }

  page({ term }: ArtistList, page: PageRequest): Promise<ArtistSummary[]> {
    const refs = term === undefined ? paged(BY_NAME, page) : bestMatchingRefs(ARTISTS, term, page);
    return this.db.all(sql`
      WITH page AS MATERIALIZED (${refs})
      SELECT artist_key AS artistKey, name, artwork_url AS artworkUrl, track_count AS trackCount
      FROM page CROSS JOIN artists USING (ref)`);
  }

  count({ term }: ArtistList): Promise<number> {
    return this.db.count(term === undefined ? BY_NAME : matchingRefs(ARTISTS, term));
  }

  /** Works the artists out again from the available tracks. */
  async rebuild(): Promise<void> {
    const artists = await this.db.all<ArtistSummary>(
      sql`${FROM_TRACKS} GROUP BY artist_key HAVING trackCount > 0`,
    );
    const rows = asTable(
      artists.map((artist) => ({ ...artist, text: searchTextOf(artist.name) })),
      ['artistKey', 'name', 'artworkUrl', 'trackCount', 'text'],
    );
    await this.db.run(sql`DELETE FROM artists`);
    await this.db.run(sql`INSERT INTO artists SELECT NULL, * FROM ${rows}`);
  }
}
