const LIBRARY = `
  CREATE TABLE track_cache (
    ref INTEGER PRIMARY KEY,
    track_id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    artist_name TEXT NOT NULL,
    album_title TEXT NOT NULL,
    album_artist TEXT,
    album_position INTEGER NOT NULL,
    duration_sec REAL NOT NULL,
    artwork_url TEXT,
    genre TEXT,
    year INTEGER,
    store_id TEXT,
    search_text TEXT NOT NULL,
    artist_key TEXT NOT NULL,
    album_key TEXT,
    service_played_at INTEGER,
    available INTEGER NOT NULL,
    refreshed_at INTEGER NOT NULL,
    scan INTEGER NOT NULL DEFAULT 0,
    seen_played_at INTEGER,
    seen_play_count INTEGER
  ) STRICT;

  CREATE TABLE albums (
    ref INTEGER PRIMARY KEY,
    album_key TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    artist_name TEXT,
    artwork_url TEXT,
    year INTEGER,
    track_count INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    artist_sort TEXT NOT NULL
  ) STRICT;
  CREATE INDEX albums_by_title ON albums (search_text);
  CREATE INDEX albums_by_artist ON albums (artist_sort);

  CREATE TABLE artists (
    ref INTEGER PRIMARY KEY,
    artist_key TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    artwork_url TEXT,
    track_count INTEGER NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX artists_by_name ON artists (search_text);
`;

const COLLECTIONS = `
  CREATE TABLE playlists (
    ref INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE playlist_entries (
    playlist_id TEXT NOT NULL REFERENCES playlists (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    track_ref INTEGER NOT NULL,
    position INTEGER NOT NULL,
    added_at INTEGER NOT NULL,
    PRIMARY KEY (playlist_id, id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE favourites (track_ref INTEGER PRIMARY KEY, added_at INTEGER NOT NULL) STRICT;

  CREATE TABLE resume_points (
    track_ref INTEGER PRIMARY KEY,
    position_sec REAL NOT NULL,
    fraction REAL NOT NULL,
    in_band INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    dismissed INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX resume_points_in_band ON resume_points (updated_at) WHERE in_band AND NOT dismissed;

  CREATE TABLE journal (
    kind TEXT NOT NULL,
    parent TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT,
    updated_at INTEGER NOT NULL,
    device_id TEXT NOT NULL,
    track TEXT,
    track_id TEXT,
    PRIMARY KEY (kind, parent, key)
  ) STRICT;
  CREATE INDEX journal_by_track ON journal (track_id, kind) WHERE track_id IS NOT NULL;

  CREATE TABLE queue_items (place INTEGER PRIMARY KEY, track_ref INTEGER NOT NULL) STRICT;
  CREATE TABLE app_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
`;

const SESSIONS = `
  CREATE TABLE play_sessions (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    track_ref INTEGER NOT NULL,
    artist_key TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    start_position_sec REAL NOT NULL,
    end_position_sec REAL NOT NULL,
    max_position_sec REAL NOT NULL,
    duration_sec REAL NOT NULL,
    fraction REAL NOT NULL,
    counted INTEGER NOT NULL,
    source TEXT NOT NULL,
    heard_sec INTEGER NOT NULL,
    estimated_sec INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX sessions_by_time ON play_sessions
    (started_at, sequence, counted, track_ref, artist_key, heard_sec, estimated_sec);
  CREATE INDEX plays_by_track ON play_sessions (track_ref, started_at) WHERE counted;
  CREATE INDEX plays_by_artist ON play_sessions (artist_key, started_at) WHERE counted;
  CREATE INDEX skips_by_track ON play_sessions (track_ref) WHERE NOT counted;

  CREATE TRIGGER sessions_follow_artist AFTER UPDATE OF artist_key ON track_cache
  WHEN old.artist_key != new.artist_key BEGIN
    UPDATE play_sessions SET artist_key = new.artist_key WHERE track_ref = new.ref AND counted;
    UPDATE play_sessions SET artist_key = new.artist_key WHERE track_ref = new.ref AND NOT counted;
  END;

  CREATE TABLE witnessed_passes (
    session_id TEXT PRIMARY KEY,
    track_id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    earliest_start_at INTEGER NOT NULL,
    watched_from INTEGER NOT NULL,
    until INTEGER NOT NULL,
    outcome TEXT NOT NULL,
    on_repeat INTEGER NOT NULL,
    matched INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID;
`;

function playTotalsTable(table: string, keyColumn: string): string {
  return `
    CREATE TABLE ${table} (
      ${keyColumn} PRIMARY KEY,
      plays INTEGER NOT NULL,
      heard_sec INTEGER NOT NULL,
      last_played_at INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX ${table}_by_plays ON ${table} (plays DESC, heard_sec DESC, last_played_at DESC);
    CREATE INDEX ${table}_by_time ON ${table} (heard_sec DESC, plays DESC, last_played_at DESC);`;
}

function addPlay(table: string, key: string): string {
  return `
    INSERT INTO ${table} SELECT new.${key}, 1, new.heard_sec, new.started_at WHERE new.counted
    ON CONFLICT DO UPDATE SET
      plays = plays + 1,
      heard_sec = heard_sec + excluded.heard_sec,
      last_played_at = max(last_played_at, excluded.last_played_at);`;
}

function removePlay(table: string, key: string): string {
  return `
    DELETE FROM ${table} WHERE old.counted AND ${key} = old.${key} AND plays = 1;
    UPDATE ${table} SET
      plays = plays - 1,
      heard_sec = heard_sec - old.heard_sec,
      last_played_at =
        (SELECT max(started_at) FROM play_sessions WHERE ${key} = old.${key} AND counted)
    WHERE old.counted AND ${key} = old.${key};`;
}

const ADD_SESSION = `
  INSERT INTO day_totals
  VALUES (new.started_at / 86400000, 1, new.counted, new.heard_sec, new.estimated_sec)
  ON CONFLICT DO UPDATE SET
    sessions = sessions + 1,
    plays = plays + excluded.plays,
    heard_sec = heard_sec + excluded.heard_sec,
    estimated_sec = estimated_sec + excluded.estimated_sec;
  ${addPlay('track_totals', 'track_ref')}
  ${addPlay('artist_totals', 'artist_key')}`;

const REMOVE_SESSION = `
  UPDATE day_totals SET
    sessions = sessions - 1,
    plays = plays - old.counted,
    heard_sec = heard_sec - old.heard_sec,
    estimated_sec = estimated_sec - old.estimated_sec
  WHERE utc_day = old.started_at / 86400000;
  ${removePlay('track_totals', 'track_ref')}
  ${removePlay('artist_totals', 'artist_key')}`;

// Kept by triggers, so that no write to the sessions can leave them behind.
const RUNNING_TOTALS = `
  CREATE TABLE day_totals (
    utc_day INTEGER PRIMARY KEY,
    sessions INTEGER NOT NULL,
    plays INTEGER NOT NULL,
    heard_sec INTEGER NOT NULL,
    estimated_sec INTEGER NOT NULL
  ) STRICT;
  ${playTotalsTable('track_totals', 'track_ref INTEGER')}
  ${playTotalsTable('artist_totals', 'artist_key TEXT')}

  CREATE TRIGGER totals_on_insert AFTER INSERT ON play_sessions BEGIN ${ADD_SESSION} END;
  CREATE TRIGGER totals_on_delete AFTER DELETE ON play_sessions BEGIN ${REMOVE_SESSION} END;
  CREATE TRIGGER totals_on_update AFTER UPDATE ON play_sessions BEGIN
    ${REMOVE_SESSION} ${ADD_SESSION}
  END;
`;

export const FIRST_RELEASE_SCHEMA = [LIBRARY, COLLECTIONS, SESSIONS, RUNNING_TOTALS].join('');
