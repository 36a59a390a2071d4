// Most names are ASCII words with single spaces and no apostrophes, and need only lower case.
const PLAIN_WORDS = /^[!-&(-_a-~]+(?: [!-&(-_a-~]+)*$/;
const APOSTROPHES = /['`´ʹʻʼ‘’‛′＇]/g;
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowels. Kana and Indic marks
// stay, since they change the letter.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0e|\ufe0f/g;
const MARKS = new RegExp(`${ACCENTS.source}|${INVISIBLE.source}`, 'g');
// Letters that Unicode does not take apart.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '“': '"',
  '”': '"',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** The form in which text is sorted, grouped and searched: no case, accents or apostrophes. */
export function foldText(text: string): string {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/**
 * Joins fields with a line break, which no folded text holds and which sorts before any letter.
 * One column then serves both for ordering by the first field and for searching them all.
 */
export function searchTextOf(...fields: string[]): string {
  return fields.map(foldText).join('\n');
}
