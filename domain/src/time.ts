import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

/** An ISO 8601 time in UTC with milliseconds, so two of them compare as text. */
export type Instant = string;
/** A calendar day as `YYYY-MM-DD`. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const DAY_PATTERN = 'yyyy-MM-dd';

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function dayAt(time: Instant | number, timezone: string): Day {
  return formatInTimeZone(time, timezone, DAY_PATTERN);
}

export function shiftDay(day: Day, days: number): Day {
  return format(addDays(parseISO(day), days), DAY_PATTERN);
}

/** Counts both ends, so one day to itself is 1. */
export function countDays(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

export interface Span {
  start: Instant;
  /** The first instant after the span. */
  end: Instant;
}

function startOfDay(day: Day, timezone: string): Instant {
  const midnight = fromZonedTime(`${day}T00:00:00`, timezone).getTime();
  // Where the clocks change at midnight, 00:00 is skipped or comes twice.
  const first = [midnight - HOUR_MS, midnight].find((time) => dayAt(time, timezone) === day);
  return toInstant(first ?? midnight + HOUR_MS);
}

/** Timezone sums are slow, and every Panel asks for the same few days. */
const knownSpans = new Map<string, Span>();
const REMEMBERED_SPANS = 1000;

/** The instants that the calendar days `from` to `to`, both included, cover in a timezone. */
export function spanOfDays(from: Day, to: Day, timezone: string): Span {
  const key = `${from} ${to} ${timezone}`;
  let span = knownSpans.get(key);
  if (!span) {
    if (knownSpans.size >= REMEMBERED_SPANS) knownSpans.clear();
    span = Object.freeze({ start: startOfDay(from, timezone), end: startOfDay(shiftDay(to, 1), timezone) });
    knownSpans.set(key, span);
  }
  return span;
}
