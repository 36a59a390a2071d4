import fc from 'fast-check';
import { acceptPlaylistName, withNamesToldApart } from '../src/rules/playlist-names';
import { fractionOf, isFarEnoughToCount, isLongTrackBookmark } from '../src/rules/progress';
import { shuffledIndex } from '../src/services/playback/shuffle-order';
import { foldText } from '../src/support/fold-text';

test('a fraction is rounded half up, as whole-number arithmetic would', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20_000 }), fc.nat(20_000), (duration, position) => {
      const hundredths = Math.min(100, Math.floor((200 * position + duration) / (2 * duration)));
      expect(fractionOf(position, duration)).toBe(hundredths / 100);
    }),
    { numRuns: 3000 },
  );
});

test.each([
  [58, 200, false],
  [59, 200, true],
  [0.1, 2, true],
  [500, 0, false],
])('reaching %s s of %s s counts: %s', (position, duration, counts) => {
  expect(isFarEnoughToCount(position, duration)).toBe(counts);
});

test.each([
  [1500, 7200, true],
  [59, 7200, false],
  [7141, 7200, false],
  [60, 1200, true],
  [60, 1199, false],
])('%s s into %s s is a bookmark: %s', (position, duration, isBookmark) => {
  expect(isLongTrackBookmark(position, duration)).toBe(isBookmark);
});

test('a shuffle plays every track once, the chosen one first', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 700 }),
      fc.nat(),
      fc.option(fc.nat()),
      (length, seed, first) => {
        const firstIndex = first === null ? null : first % length;
        const order = Array.from({ length }, (_, place) =>
          shuffledIndex({ seed, firstIndex }, place, length),
        );
        expect(order[0]).toBe(firstIndex ?? order[0]);
        expect(order.sort((a, b) => a - b)).toEqual([...order.keys()]);
      },
    ),
  );
});

test('a shuffle of three favours no order', () => {
  const counts = new Map();
  for (let seed = 0; seed < 6000; seed += 1) {
    const order = [0, 1, 2]
      .map((place) => shuffledIndex({ seed, firstIndex: null }, place, 3))
      .join();
    counts.set(order, (counts.get(order) ?? 0) + 1);
  }
  expect(counts.size).toBe(6);
  expect(Math.min(...counts.values())).toBeGreaterThan(850);
});

test.each([
  ['  Straße  im  Wald ', 'strasse im wald'],
  ['Røyksopp', 'royksopp'],
  ['ŁÓDŹ', 'lodz'],
  ['Don´t', 'dont'],
  ['ＡＢＣ', 'abc'],
  ['a\u200bb\nc', 'ab c'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['ガ사랑', 'ガ사랑'],
])('%j folds to %j', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('folding is blind to the Unicode form, and leaves no line break', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
      expect(foldText(`${text}\n${text}`)).not.toContain('\n');
    }),
  );
});

test.each([
  ['   ', 'nameEmpty'],
  ['x'.repeat(61), 'nameTooLong'],
  [' CAFE\u0301 ', 'nameTaken'],
])('the playlist name %j is refused as %s', (name, reason) => {
  expect(() => acceptPlaylistName(name, ['Café'])).toThrow(reason);
});

test('a name is measured in characters, and accents tell names apart', () => {
  expect(acceptPlaylistName('🎵'.repeat(60), [])).toBe('🎵'.repeat(60));
  expect(acceptPlaylistName(' Cafe ', ['Café'])).toBe('Cafe');
});

test('clashing names are all told apart, within the length limit', () => {
  const names = fc.constantFrom('Mix', 'mix', 'Mix (2)', 'x'.repeat(60));
  fc.assert(
    fc.property(fc.array(names, { minLength: 1 }), (wanted) => {
      const given = withNamesToldApart(wanted.map((name) => ({ name }))).map(({ name }) => name);
      expect(new Set(given.map((name) => name.toLowerCase())).size).toBe(wanted.length);
      expect(given[0]).toBe(wanted[0]);
      expect(Math.max(...given.map((name) => name.length))).toBeLessThanOrEqual(60);
    }),
  );
});
