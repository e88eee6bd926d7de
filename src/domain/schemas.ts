// Schemas and helpers that forms, the import file and server responses share.
import { z } from 'zod/v3';

import { countCharacters, formatCount } from './text';

/** A schema that turns any input into an `Output`. */
export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

export const integerSchema = z.number().int().safe();

/** Accepts an ISO 8601 instant with any offset and yields the `Date.toISOString()` format. */
export const timestampSchema = z
  .string()
  .datetime({ offset: true, message: 'Use a time like 2027-01-31T17:00:00Z.' })
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());

/** Returns a schema for optional user text. `fieldLabel` appears in the message that users see. */
export function createTextSchema(fieldLabel: string, maxLength: number): z.ZodType<string> {
  return z.string().refine(
    (text) => countCharacters(text) <= maxLength,
    () => ({
      message: `Keep the ${fieldLabel} to ${formatCount(maxLength, 'character')} or fewer.`,
    }),
  );
}

/** Returns a schema for trimmed, non-empty user text. */
export function createRequiredTextSchema(fieldLabel: string, maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .min(1, `Enter a ${fieldLabel}.`)
    .pipe(createTextSchema(fieldLabel, maxLength));
}

/** Returns the message that users see when `value` fails `schema`. */
export function findValidationError(schema: Schema<unknown>, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}
