const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const UNDECOMPOSABLE_LETTERS = /[ßøłđıæœς]/g;
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** Returns the case- and accent-insensitive form of `text`, for search. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(UNDECOMPOSABLE_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns the uniqueness key of a tag or category name: case-insensitive, accent-sensitive. */
export function normalizeName(name: string): string {
  return name.trim().toLowerCase().normalize('NFC');
}

/** Replaces pasted line breaks with a space, for an input that wraps but holds one line. */
export function replaceLineBreaks(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}

/** Counts code points, as SQLite and the server do for their length limits. */
export function countCharacters(text: string): number {
  return text.replace(SURROGATE_PAIRS, ' ').length;
}

/** Returns "1 task" or "2 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
