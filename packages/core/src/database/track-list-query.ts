import sql, { type Sql } from 'sql-template-tag';
import type { FavouritesOrder, PageRequest, TrackList } from '../types/library';
import type { Instant } from '../types/records';
import { isInProgressAt } from './resume-point-repository';
import { bestMatchingRefs, matchingRefs, paged } from './search-query';

const RECENT_TRACKS = 200;
const RECENT_SESSIONS = 2000;
const LIBRARY = sql`FROM track_cache WHERE available`;
const ORDERS: Record<FavouritesOrder, Sql> = {
  title: sql`search_text`,
  artist: sql`artist_sort`,
  starred: sql`added_at DESC`,
};

const RECENTLY_PLAYED = sql`
  SELECT ref FROM (
    SELECT * FROM (SELECT track_ref AS ref, started_at AS at FROM play_sessions
      ORDER BY started_at DESC LIMIT ${RECENT_SESSIONS})
    UNION ALL
    SELECT * FROM (SELECT ref, service_played_at - duration_sec * 1000 FROM track_cache
      WHERE service_played_at IS NOT NULL ORDER BY service_played_at DESC LIMIT ${RECENT_TRACKS})
  ) GROUP BY ref ORDER BY max(at) DESC LIMIT ${RECENT_TRACKS}`;

/** Selects `ref` for each track of a list: in the list's order, except for a search. */
export function refsIn(list: TrackList, now: Instant): Sql {
  switch (list.kind) {
    case 'songs':
      return sql`SELECT ref ${LIBRARY} ORDER BY ${ORDERS[list.order]}`;
    case 'album':
      return sql`SELECT ref ${LIBRARY} AND album_key = ${list.albumKey} ORDER BY album_position, ref`;
    case 'artist':
      return sql`SELECT ref ${LIBRARY} AND artist_key = ${list.artistKey} ORDER BY +artist_sort, ref`;
    case 'favourites':
      return sql`SELECT ref FROM favourites CROSS JOIN track_cache ON ref = track_ref
        ORDER BY ${ORDERS[list.order]}, ref`;
    case 'recent':
      return sql`SELECT ref FROM (${RECENTLY_PLAYED})`;
    case 'inProgress':
      return sql`SELECT track_ref AS ref FROM resume_points point WHERE ${isInProgressAt(now)}
        ORDER BY updated_at DESC`;
    case 'playlist':
      return sql`SELECT track_ref AS ref FROM playlist_entries
        WHERE playlist_id = ${list.playlistId} ORDER BY position`;
    case 'search':
      return matchingRefs(LIBRARY, list.term);
    case 'tracks':
      return sql`SELECT ref FROM json_each(${JSON.stringify(list.trackIds)}) wanted
        CROSS JOIN track_cache ON track_id = wanted.value ORDER BY wanted.key`;
  }
}

export function refsOnPage(list: TrackList, page: PageRequest, now: Instant): Sql {
  return list.kind === 'search'
    ? bestMatchingRefs(LIBRARY, list.term, page)
    : paged(refsIn(list, now), page);
}
