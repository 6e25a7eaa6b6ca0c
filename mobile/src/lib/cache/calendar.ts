import { dayAt, shiftDay, spanOfDays, toInstant, type Day, type Span } from '@dock-scheduling/domain';

export interface Today {
  day: Day;
  span: Span;
  /** Yesterday to tomorrow, which is what the cache holds. */
  cachedSpan: Span;
}

export function isWithin(span: Span, time: string): boolean {
  return span.start <= time && time < span.end;
}

/** Works out each timezone's day once, because timezone arithmetic is too slow to repeat for each row or tick. */
export class Calendar {
  private readonly days = new Map<string, Today>();

  constructor(private readonly now: () => number) {}

  /** The same object for as long as the day lasts. */
  today(timezone: string): Today {
    const now = this.now();
    const known = this.days.get(timezone);
    if (known && isWithin(known.span, toInstant(now))) return known;
    const day = dayAt(now, timezone);
    const today = {
      day,
      span: spanOfDays(day, day, timezone),
      cachedSpan: spanOfDays(shiftDay(day, -1), shiftDay(day, 1), timezone),
    };
    this.days.set(timezone, today);
    return today;
  }
}
