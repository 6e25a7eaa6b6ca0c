import { dayAt, type Day, type Instant, type Schedule } from '@dock-scheduling/domain';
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

export function formatTime(time: Instant | number, timezone: string): string {
  return formatInTimeZone(time, timezone, t('formats.time'));
}

export function formatDayAndTime(time: Instant | number, timezone: string): string {
  return formatInTimeZone(time, timezone, t('formats.dayAndTime'));
}

export function formatDay(day: Day, style: 'day' | 'shortDay' | 'weekday' = 'day'): string {
  return format(parseISO(day), t(`formats.${style}`));
}

type Slot = Pick<Schedule, 'slotStart' | 'slotEnd'>;

/** Such as `10:00–11:00`. */
export function formatSlotTimes({ slotStart, slotEnd }: Slot, timezone: string): string {
  return `${formatTime(slotStart, timezone)}–${formatTime(slotEnd, timezone)}`;
}

/** Such as `6 Jan, 10:00–11:00`. */
export function formatSlot(slot: Slot, timezone: string): string {
  return `${formatDay(dayAt(slot.slotStart, timezone), 'shortDay')}, ${formatSlotTimes(slot, timezone)}`;
}

/** Joins the parts of a line that are present. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
