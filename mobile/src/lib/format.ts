import { dayAt, HOUR_MS, type Day, type Instant, type Schedule } from '@dock-scheduling/domain';
import { format, parseISO } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

import { t } from './text';

const numbers = new Intl.NumberFormat(t('formats.locale'), { maximumFractionDigits: 2 });

export function formatNumber(value: number): string {
  return numbers.format(value);
}

export function formatWeight(kilograms: number): string {
  return t('common.kilograms', { weight: formatNumber(kilograms) });
}

/** Whole minutes up to two hours, then hours and minutes up to two days, then whole days. */
export function formatSpan(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours < 2) return t('common.minutes', { minutes: totalMinutes });
  if (hours >= 48) return t('timer.days', { days: Math.floor(hours / 24) });
  return minutes === 0 ? t('timer.hours', { hours }) : t('timer.hoursAndMinutes', { hours, minutes });
}

export function formatTime(time: Instant | number, timezone: string): string {
  return formatInTimeZone(time, timezone, t('formats.time'));
}

export function formatDayAndTime(time: Instant | number, timezone: string): string {
  return formatInTimeZone(time, timezone, t('formats.dayAndTime'));
}

type DayStyle = 'day' | 'shortDay' | 'weekday';

export function formatDay(day: Day, style: DayStyle = 'day'): string {
  return format(parseISO(day), t(`formats.${style}`));
}

type Slot = Pick<Schedule, 'slotStart' | 'slotEnd'>;

/** Such as `10:00–11:00`. The end has its day when the time alone would mislead. */
export function formatSlotTimes({ slotStart, slotEnd }: Slot, timezone: string): string {
  const formatEnd = Date.parse(slotEnd) - Date.parse(slotStart) < 24 * HOUR_MS ? formatTime : formatDayAndTime;
  return `${formatTime(slotStart, timezone)}–${formatEnd(slotEnd, timezone)}`;
}

/** Such as `6 Jan 2027, 10:00–11:00`. */
export function formatSlot(slot: Slot, timezone: string, dayStyle?: DayStyle): string {
  return `${formatDay(dayAt(slot.slotStart, timezone), dayStyle)}, ${formatSlotTimes(slot, timezone)}`;
}

/** Joins the parts of a line that are present. A wrapped line never starts with the dot. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join('\u00a0· ');
}
