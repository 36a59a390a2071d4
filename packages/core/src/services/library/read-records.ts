import * as v from 'valibot';
import type { TrackRecord } from '../../types/library';

const MAX_TEXT_LENGTH = 2000;
const MAX_DURATION_SEC = 7 * 24 * 3600;

// One check a field, in place of a pipe of several: this runs for every song in the library.
function numberWithin(least: number, most: number): v.GenericSchema<unknown, number> {
  return v.custom<number>((value) => typeof value === 'number' && value >= least && value <= most);
}

function wholeNumber(least: number, most: number): v.GenericSchema<unknown, number | null> {
  const isWhole = (value: unknown): boolean =>
    Number.isInteger(value) && Number(value) >= least && Number(value) <= most;
  return orNull(v.custom<number>(isWhole));
}

function orNull<Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Value | null> {
  return v.fallback(v.nullish(schema, null), null);
}

const someText = v.custom<string>((value) => typeof value === 'string' && value !== '');
const isoDate = v.custom<string>((value) => typeof value === 'string' && Date.parse(value) > 0);
const name = v.pipe(
  v.string(),
  // SQLite's text functions stop at a zero byte.
  v.transform((value) => value.slice(0, MAX_TEXT_LENGTH).replace(/\0/g, ' ').trim()),
);

// A record needs only its id. Any other field that is missing or absurd is left blank.
const recordSchema = v.object({
  id: someText,
  title: v.fallback(name, ''),
  artistName: v.fallback(name, ''),
  albumTitle: v.fallback(name, ''),
  durationSec: v.fallback(numberWithin(0, MAX_DURATION_SEC), 0),
  artworkUrl: orNull(someText),
  genre: orNull(someText),
  year: wholeNumber(1, 9999),
  artistId: orNull(someText),
  albumId: orNull(someText),
  albumArtistName: orNull(someText),
  discNumber: wholeNumber(1, 999),
  trackNumber: wholeNumber(0, 999),
  storeId: orNull(someText),
  lastPlayedDate: orNull(isoDate),
  playCount: wholeNumber(0, 1e7),
});

/** Leaves out records that have no id. */
export function readRecords(records: unknown[]): TrackRecord[] {
  const results = records.map((record) => v.safeParse(recordSchema, record));
  return results.filter((result) => result.success).map(({ output }) => output);
}
