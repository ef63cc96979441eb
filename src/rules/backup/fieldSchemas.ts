/** Each message is shown to the learner after the field's name: "The date must be a real date". */
import { DateTime } from 'luxon';
import * as v from 'valibot';

import { countCharacters, formatInteger } from '../../lib/text';
import { COMFORT_LEVELS } from '../../types/enums';

/** Far above any real value, and low enough that no sum can overflow. */
const MAX_INTEGER = 1_000_000;

const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;
const UTC_OFFSET_PATTERN = /:\d{2}(?:\.\d+)?(?:Z|[+-]\d{2}:?\d{2})$/;

/** Uses `Date` because Luxon is too slow for the 100,000 values in a ten-year file. */
function isValidTimestamp(text: string): boolean {
  // `Date` turns 30 February into 2 March, so the day of the month is compared.
  return TIMESTAMP_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(8, 10));
}

/**
 * Rewrites any ISO 8601 instant as a `Timestamp`, because SQL compares timestamps as text.
 * Returns other text unchanged, including a time with no offset, which is ambiguous.
 */
function normalizeTimestamp(text: string): string {
  if (TIMESTAMP_PATTERN.test(text) || !UTC_OFFSET_PATTERN.test(text)) return text;
  return DateTime.fromISO(text.replace(' ', 'T'), { zone: 'utc' }).toISO() ?? text;
}

export const textSchema = v.pipe(
  v.string('must be text'),
  // expo-sqlite truncates a string at its first NUL.
  v.excludes('\0', "has a character that Thaw can't store"),
);

export function createLimitedTextSchema(maxLength: number) {
  return v.pipe(
    textSchema,
    v.check(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `must be ${formatInteger(maxLength)} characters or fewer`,
    ),
  );
}

export function createNumberSchema(min: number, max: number) {
  const message = `must be a number from ${min} to ${formatInteger(max)}`;
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
}

export function createIntegerSchema(min: number, max = MAX_INTEGER) {
  return v.pipe(createNumberSchema(min, max), v.integer('must be a whole number'));
}

export function createEnumSchema<const Values extends readonly string[]>(values: Values) {
  return v.picklist(values, "isn't one that Thaw knows");
}

export const booleanSchema = v.boolean('must be true or false');

export const comfortSchema = v.picklist(COMFORT_LEVELS, 'must be a whole number from 1 to 5');

export const idSchema = v.pipe(textSchema, v.nonEmpty('is empty'));

export const idListSchema = v.pipe(
  v.array(idSchema, 'must be a list'),
  v.check((ids) => new Set(ids).size === ids.length, 'has the same item twice'),
);

export const timestampSchema = v.pipe(
  v.string('must be a date and time'),
  v.transform(normalizeTimestamp),
  v.check(isValidTimestamp, 'must be a real date and time, written like 2027-01-07T09:30:00.000Z'),
);

export const localDateSchema = v.pipe(
  v.string('must be a date'),
  v.check(
    (text) => isValidTimestamp(`${text}T00:00:00.000Z`),
    'must be a real date, written like 2027-01-07',
  ),
);

export const localTimeSchema = v.pipe(
  v.string('must be a time'),
  v.isoTime('must be a real time, written like 09:30'),
);
