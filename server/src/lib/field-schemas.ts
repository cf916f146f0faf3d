import { z } from 'zod';

const MAX_KEY_LENGTH = 40;
export const MIN_DATE = '1970-01-01';
const END_DATE = '3000-01-01';
const DATE_RANGE_MESSAGE = `Must be on or after ${MIN_DATE} and before ${END_DATE}`;

function isInDateRange(isoString: string): boolean {
  return isoString >= MIN_DATE && isoString < END_DATE;
}

/** PostgreSQL stores neither NUL nor a lone surrogate in text and JSON columns. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

function normalizeTimestamp(timestamp: string): string {
  const hasMillisecondPrecision = timestamp.at(-5) === '.';
  return hasMillisecondPrecision ? timestamp : new Date(timestamp).toISOString();
}

/** Lowercased, as PostgreSQL returns it, so that ids compare as strings. */
export const idSchema = z.uuid().toLowerCase();

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date({ abort: true }).refine(isInDateRange, DATE_RANGE_MESSAGE);

/** A UTC instant, normalized to the format of `toISOString()`, so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ abort: true })
  .refine(isInDateRange, DATE_RANGE_MESSAGE)
  .overwrite(normalizeTimestamp);

export const languageSchema = z.enum(['tr', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** Returns a schema for user text. With a `minLength` above 0, whitespace alone is refused too. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .min(minLength, { abort: true })
    .max(maxLength)
    .refine(isStorableText, 'Must not contain NUL or a lone surrogate')
    .refine((text) => minLength === 0 || text.trim() !== '', 'Must not be blank');
}

/** Returns an array schema that refuses an oversized array quickly: zod alone would first validate all of its items. */
export function createListSchema<Item>(item: z.ZodType<Item>, minLength: number, maxLength: number): z.ZodType<Item[]> {
  return z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value),
    z.array(item).min(minLength).max(maxLength),
  );
}

/** Returns a schema for a map of texts, which counts the keys before it validates any of them. */
export function createTextMapSchema(maxKeyCount: number, maxValueLength: number): z.ZodType<Record<string, string>> {
  return z.preprocess(
    (value, context) => {
      if (value instanceof Object && Object.keys(value).length > maxKeyCount) {
        context.addIssue(`Must have at most ${maxKeyCount} keys`);
      }
      return value;
    },
    z.record(createTextSchema(1, MAX_KEY_LENGTH), createTextSchema(0, maxValueLength)),
  );
}
