import { dayField, toInstant, type Day, type Instant } from '@dock-scheduling/domain';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { z } from 'zod';

import { t } from './text';

/** What a calendar and a clock on a location's wall show. Either part is empty while it is being typed. */
export interface WallClock {
  day: Day;
  /** `HH:mm`. */
  time: string;
}

const completeSchema = z.object({ day: dayField, time: z.iso.time({ precision: -1 }) });

export function wallClockAt(time: Instant | number, timezone: string): WallClock {
  return { day: formatInTimeZone(time, timezone, 'yyyy-MM-dd'), time: formatInTimeZone(time, timezone, 'HH:mm') };
}

function instantOf({ day, time }: WallClock, timezone: string): Instant {
  return toInstant(fromZonedTime(`${day}T${time}:00`, timezone).getTime());
}

/** Turns a reading into an instant, and refuses one that the location's clocks never show. */
export function wallClockField(timezone: string): z.ZodType<Instant, WallClock> {
  return z
    .object({ day: z.string(), time: z.string() })
    .refine((clock) => completeSchema.safeParse(clock).success, { error: t('decisions.incomplete'), abort: true })
    .refine((clock) => wallClockAt(instantOf(clock, timezone), timezone).time === clock.time, {
      error: t('decisions.skippedTime'),
    })
    .transform((clock) => instantOf(clock, timezone));
}
