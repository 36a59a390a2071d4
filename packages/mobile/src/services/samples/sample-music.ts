import { seededRandom, type TrackRecord } from '@library-manager/core';
import { sampleNumber } from './sample-catalogue';
import { addNote, SAMPLE_RATE, toPcm, wavHeader } from './synthesiser';

const BEATS_A_BAR = 4;
const FADE_SEC = 4;
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const PROGRESSIONS = [
  [0, 4, 5, 3],
  [5, 3, 0, 4],
  [0, 5, 1, 4],
  [3, 0, 4, 5],
];
/** Which verse comes when. The first has no tune, and serves as the introduction. */
const FORM = [0, 1, 1, 2, 1, 2, 2, 0];

interface Style {
  keyNote: number;
  beatSec: number;
  chords: number[];
  arpeggio: number[];
}

/** A sample song as the parts of a WAV file. A verse that comes again is the same array. */
export function composeSample(record: TrackRecord): Uint8Array<ArrayBuffer>[] {
  const random = seededRandom(sampleNumber(record));
  const below = (limit: number): number => Math.floor(random() * limit);
  const style: Style = {
    keyNote: 53 + below(8),
    beatSec: 60 / (74 + below(36)),
    chords: PROGRESSIONS[below(PROGRESSIONS.length)] ?? [],
    arpeggio: Array.from({ length: BEATS_A_BAR * 2 }, () => [0, 2, 4, 7][below(4)] ?? 0),
  };
  const verses = [0, 0.5, 0.8].map((busyness) => composeVerse(style, busyness, random));
  const encoded = verses.map((verse) => toPcm(verse));

  const length = Math.round(record.durationSec * SAMPLE_RATE);
  const parts = [wavHeader(length)];
  for (let written = 0, turn = 0; written < length; turn += 1) {
    const which = FORM[turn % FORM.length] ?? 0;
    const verse = (verses[which] ?? new Float32Array(1)).subarray(0, length - written);
    const left = length - written;
    const fade = (at: number): number => Math.min(1, (left - at) / (FADE_SEC * SAMPLE_RATE));
    parts.push(fade(verse.length) < 1 ? toPcm(verse, fade) : (encoded[which] ?? toPcm(verse)));
    written += verse.length;
  }
  return parts;
}

function composeVerse(style: Style, busyness: number, random: () => number): Float32Array {
  const { keyNote, beatSec, chords, arpeggio } = style;
  const barSec = beatSec * BEATS_A_BAR;
  const verse = new Float32Array(Math.round(chords.length * barSec * SAMPLE_RATE));
  const pitch = (degree: number): number =>
    keyNote + 12 * Math.floor(degree / 7) + (MAJOR_SCALE[degree % 7] ?? 0);

  chords.forEach((chord, bar) => {
    const barAt = bar * barSec;
    addNote(verse, { pitch: pitch(chord) - 12, atSec: barAt, ringSec: barSec, level: 0.26 });
    arpeggio.forEach((step, half) => {
      const atSec = barAt + (half * beatSec) / 2;
      addNote(verse, { pitch: pitch(chord + step), atSec, ringSec: beatSec * 2, level: 0.11 });
      if (half % 2 === 0 && random() < busyness) {
        const degree = 7 + chord + 2 * Math.floor(random() * 3);
        addNote(verse, { pitch: pitch(degree), atSec, ringSec: beatSec * 3, level: 0.15 });
      }
    });
  });
  return verse;
}
