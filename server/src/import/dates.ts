import { HOUR_MS, toInstant, type Day, type Instant } from '@dock-scheduling/domain';

import type { Notation } from './convention';
import { BadValue, quote } from './problems';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const DATE = /^(\d{1,4}|[a-z]{3,9})(?:st|nd|rd|th)?([-/. ]) ?(\d{1,2}|[a-z]{3,9})(?:st|nd|rd|th)?[-/., ] ?(\d{1,4})$/i;
const TIME =
  /(?:T|,? (?:at )?)(\d{1,2})(?:[:h](\d\d)(?::(\d\d)(?:[.,](\d{1,9}))?)?(?: ?([ap])\.?m\.?)?| ?([ap])\.?m\.?)(?: ?(Z|UTC|GMT)? ?(?:([+-])(\d\d):?(\d\d)?)?)$/i;

interface Clock {
  sinceMidnightMs: number;
  /** Undefined when the text names no zone. */
  offsetMs: number | undefined;
}

function toMs(hours = '0', minutes = '0', seconds = '0'): number {
  return ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000;
}

function withoutTime(text: string): string {
  return text.replace(/\s+/g, ' ').replace(TIME, '').replace(WEEKDAY, '');
}

function readClock(text: string): Clock {
  const match = TIME.exec(text.replace(/\s+/g, ' '));
  if (!match) throw new BadValue(`${quote(text)} has no time of day. Write it like 2027-01-06 14:30.`);
  const [, hours, minutes, seconds, fraction = '', half = match[6], , utc, sign, offsetHours, offsetMinutes] = match;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const sinceMidnightMs = toMs(String(hour), minutes, seconds) + Number(fraction.padEnd(3, '0').slice(0, 3));
  const offsetMs = toMs(offsetHours, offsetMinutes);
  const isOffClock =
    (half && Number(hours) > 12) ||
    [minutes, seconds, offsetMinutes].some((part) => Number(part) > 59) ||
    sinceMidnightMs > 24 * HOUR_MS ||
    offsetMs > 14 * HOUR_MS;
  if (isOffClock) throw new BadValue(`${quote(text)} has an impossible time of day`);
  return { sinceMidnightMs, offsetMs: utc || sign ? (sign === '-' ? -offsetMs : offsetMs) : undefined };
}

function toDay(year: string, month: string, day: string): Day | undefined {
  const monthNumber = Number(month) || MONTHS.findIndex((name) => name.startsWith(month.toLowerCase())) + 1;
  const text = [
    year.length === 2 ? `20${year}` : year,
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  const time = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  // Date turns 30 February into March, so the day must survive the round trip.
  return !Number.isNaN(time) && toInstant(time).startsWith(text) ? text : undefined;
}

function daysByOrder(text: string): Partial<Record<DateOrder, Day>> {
  const date = withoutTime(text).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const [, first = '', separator, second = '', third = ''] = DATE.exec(date) ?? [];
  const inAnyOrder = (day: Day | undefined): Partial<Record<DateOrder, Day>> => ({ dmy: day, mdy: day, ymd: day });
  if (/^\d{4}$/.test(first)) return inAnyOrder(toDay(first, second, third));
  if (/^\D/.test(first)) return inAnyOrder(toDay(third, first, second));
  if (/^\D/.test(second)) return inAnyOrder(toDay(third, second, first));
  return {
    dmy: toDay(third, second, first),
    mdy: toDay(third, first, second),
    // A short year comes first only in the style of 27-01-06.
    ymd: separator === '-' ? toDay(first, second, third) : undefined,
  };
}

export const DATES: Notation<DateOrder, Day> = {
  columns: ['slot_start', 'slot_end', 'invoice_date'],
  flag: '--date-order',
  // Mixed orders are the mark of a spreadsheet that has swapped day and month wherever it could.
  mayMix: false,
  readings: (text) => new Map(Object.entries(daysByOrder(text)).filter(([, day]) => day) as [DateOrder, Day][]),
  explain: (text) =>
    /^\d{5}([.,]\d+)?$/.test(text)
      ? "is a spreadsheet's day number. Format the column as a date and save the file again."
      : 'is not a date. Write it like 2027-01-06, or 2027-01-06 14:30 for a slot.',
};

/** Gives the function that reads the time of day in a text as an instant on a day. */
export function timeReader(timezone: string): (day: Day, text: string) => Instant {
  const zone = new Intl.DateTimeFormat('en', { timeZone: timezone, timeZoneName: 'longOffset' });
  const offsetText = (time: number): string => zone.format(time).split('GMT')[1] || '+00:00';
  const offsetAt = (time: number): number => -Date.parse(`1970-01-01T00:00${offsetText(time).slice(0, 6)}`);

  return (day, text) => {
    const { sinceMidnightMs, offsetMs } = readClock(text);
    const wall = Date.parse(day) + sinceMidnightMs;
    if (offsetMs !== undefined) return toInstant(wall - offsetMs);

    const [before, after] = [offsetAt(wall - 24 * HOUR_MS), offsetAt(wall + 24 * HOUR_MS)];
    if (before === after) return toInstant(wall - before);
    const times = [before, after].filter((offset) => offsetAt(wall - offset) === offset).map((offset) => wall - offset);
    if (times.length === 1) return toInstant(times[0]!);
    throw new BadValue(
      times.length === 0
        ? `${quote(text)} does not exist in ${timezone}, where the clocks go forward then`
        : `${quote(text)} comes twice in ${timezone}, where the clocks go back then. Add ${times.map(offsetText).join(' or ')} to it.`,
    );
  };
}
