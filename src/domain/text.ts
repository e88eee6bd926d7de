import { z } from 'zod';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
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

/** Returns "1 task" or "2 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** Returns a schema for optional user text. `fieldLabel` appears in the message that users see. */
export function createTextSchema(fieldLabel: string, maxLength: number): z.ZodString {
  return z.string().max(maxLength, {
    error: () => `Keep the ${fieldLabel} to ${formatCount(maxLength, 'character')} or fewer.`,
  });
}

/** Returns a schema for trimmed, non-empty user text. */
export function createRequiredTextSchema(
  fieldLabel: string,
  maxLength: number,
): z.ZodPipe<z.ZodString, z.ZodString> {
  return z
    .string()
    .trim()
    .pipe(createTextSchema(fieldLabel, maxLength).min(1, `Enter a ${fieldLabel}.`));
}

/** Returns the message that users see when `value` fails `schema`. */
export function findValidationError(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}
