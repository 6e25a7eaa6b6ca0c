import { z } from 'zod';

import { LIMITS } from '../limits';
import { cleanScannedCode, normalizeEmail, normalizePlate } from '../typed-input';

const EARLIEST_YEAR = 1970;
const LATEST_YEAR = 2999;
const OUT_OF_YEARS = `Must be between the years ${EARLIEST_YEAR} and ${LATEST_YEAR}`;

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Cs}]/u;

function expecting(what: string): { error: (issue: { input?: unknown }) => string } {
  return { error: ({ input }) => (input === undefined ? 'Required' : `Must be ${what}`) };
}

function inSupportedYears(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= EARLIEST_YEAR && year <= LATEST_YEAR;
}

export function optionalText(maxLength: number): z.ZodString {
  return z
    .string(expecting('text'))
    .trim()
    .max(maxLength, `At most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'Contains a character that cannot be stored');
}

export function requiredText(maxLength: number): z.ZodString {
  return optionalText(maxLength).min(1, 'May not be blank');
}

export function oneOf<const T extends readonly [string, ...string[]]>(values: T): z.ZodEnum<{ [V in T[number]]: V }> {
  return z.enum(values, expecting(`one of ${values.join(', ')}`));
}

export const idField = z.guid(expecting('a UUID')).toLowerCase();

const AN_INSTANT = expecting('an ISO 8601 time with a zone, such as 2027-01-06T10:00:00Z');

/** ISO 8601 lets a time stop at the minute, and zod does not. */
function withSeconds(text: string): string {
  return text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
}

/** Takes any ISO 8601 time with a zone, and gives it in UTC with milliseconds. */
export const instantField = z
  .string(AN_INSTANT)
  .overwrite(withSeconds)
  .check(z.iso.datetime({ offset: true, abort: true, ...AN_INSTANT }))
  .refine(inSupportedYears, OUT_OF_YEARS)
  .overwrite((text) => new Date(text).toISOString());

export const dayField = z.iso
  .date({ abort: true, ...expecting('a day such as 2027-01-06') })
  .refine(inSupportedYears, OUT_OF_YEARS);

export const emailField = requiredText(254).overwrite(normalizeEmail);

export const plateField = z
  .string(expecting('text'))
  .overwrite(normalizePlate)
  .regex(/^[A-Z0-9]{7}$/, 'Must be 7 letters or digits');

/** A stored code is one that a scan can find again. */
export const ticketCodeField = requiredText(LIMITS.codeLength).refine(
  (code) => cleanScannedCode(code) === code,
  'May not contain control characters or start with a scanner prefix such as ]C1',
);

export const weightField = z
  .number(expecting('a number'))
  .positive('Must be greater than 0')
  .max(LIMITS.weightKg, 'At most 60,000 kg');

export const amountField = z
  .number(expecting('a number'))
  .nonnegative('May not be negative')
  .max(LIMITS.invoiceTotal, 'Is too large');

export const toleranceField = z
  .int(expecting('a whole number of minutes'))
  .min(0, 'May not be negative')
  .max(LIMITS.toleranceMin, `At most ${LIMITS.toleranceMin} minutes`);

/** One line that names each faulty field, such as `plate: Must be 7 letters or digits`. */
export function describeIssues(issues: readonly { path: readonly PropertyKey[]; message: string }[]): string {
  return issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
