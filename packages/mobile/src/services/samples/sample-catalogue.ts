import { seededRandom, type TrackRecord } from '@library-manager/core';
import { drawCover } from './sample-cover';

const ID_PREFIX = 'sample-';
const SET_LENGTHS_SEC: Record<string, number> = { 'Harbour Lights': 200, 'Night Ferry Mix': 1800 };

const ALBUMS: [title: string, artist: string, genre: string, songs: string][] = [
  [
    'Low Tide',
    'Sample Quartet',
    'Ambient',
    'Harbour Lights, Salt Air, Driftwood, Slack Water, Tern, Undertow',
  ],
  [
    'Window Seat',
    'Sample Quartet',
    'Ambient',
    'Departures, Above the Weather, Small Hours, Jet Lag, Arrivals',
  ],
  [
    'Orchard',
    'The Sample Trio',
    'Folk',
    'Blossom, Windfall, Ladder, Cider Press, First Frost, Evening Bees',
  ],
  [
    'Neon Rain',
    'Sample Machine',
    'Electronic',
    'Crosswalk, Vending Machine, Last Train, Puddles, Arcade, Zero Hour',
  ],
  [
    'Paper Moons',
    'Sample Music Box',
    'Lullaby',
    'Lantern, Kite String, Origami, Quiet House, Nightlight, Yawn',
  ],
  [
    'Red Desert',
    'The Sample Band',
    'Instrumental',
    'Mesa, Heat Haze, Open Road, Juniper, Canyon Echo',
  ],
  [
    'Glasshouse',
    'Sample Piano',
    'Classical',
    'Fern, Condensation, Morning Glory, Iron and Glass, Rain on the Roof',
  ],
  ['After Hours', 'Sample Machine', 'Electronic', 'Night Ferry Mix'],
];

export const SAMPLE_RECORDS: TrackRecord[] = ALBUMS.flatMap(
  ([albumTitle, artistName, genre, songs], album) => {
    const random = seededRandom(album);
    const artworkUrl = drawCover(album);
    return songs.split(', ').map((title, index) => ({
      id: `${ID_PREFIX}${album + 1}${index + 1}`,
      title,
      artistName,
      albumTitle,
      albumId: `${ID_PREFIX}${album + 1}`,
      durationSec: SET_LENGTHS_SEC[title] ?? 95 + Math.floor(random() * 170),
      artworkUrl,
      genre,
      year: 2019 + album,
      trackNumber: index + 1,
    }));
  },
);

export function isSample({ id }: TrackRecord): boolean {
  return id.startsWith(ID_PREFIX);
}

export function sampleNumber({ id }: TrackRecord): number {
  return Number(id.slice(ID_PREFIX.length));
}
