import * as v from 'valibot';
import type { TrackRecord } from '../../types/library';

const MAX_TEXT_LENGTH = 2000;
const MAX_DURATION_SEC = 7 * 24 * 3600;

const text = v.pipe(
  v.string(),
  // SQLite's text functions stop at a zero byte.
  v.transform((value) => value.slice(0, MAX_TEXT_LENGTH).replaceAll('\0', ' ').trim()),
);
const isoDate = v.pipe(
  v.string(),
  v.check((value) => Date.parse(value) > 0),
);

function orNull<Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Value | null> {
  return v.fallback(v.nullish(schema, null), null);
}

function wholeNumber(least: number, most: number): v.GenericSchema<unknown, number> {
  return v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));
}

// A record needs only its id. Any other field that is missing or absurd is left blank.
const recordSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  title: v.fallback(text, ''),
  artistName: v.fallback(text, ''),
  albumTitle: v.fallback(text, ''),
  durationSec: v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_DURATION_SEC)), 0),
  artworkUrl: orNull(v.string()),
  genre: orNull(text),
  year: orNull(wholeNumber(1, 9999)),
  artistId: orNull(v.string()),
  albumId: orNull(v.string()),
  albumArtistName: orNull(v.pipe(text, v.nonEmpty())),
  discNumber: orNull(wholeNumber(1, 999)),
  trackNumber: orNull(wholeNumber(0, 999)),
  storeId: orNull(v.pipe(v.string(), v.nonEmpty())),
  lastPlayedDate: orNull(isoDate),
  playCount: orNull(wholeNumber(0, 1e7)),
});

/** Leaves out records that have no id. */
export function readRecords(records: unknown[]): TrackRecord[] {
  return records.flatMap((record) => {
    const result = v.safeParse(recordSchema, record);
    return result.success ? result.output : [];
  });
}
