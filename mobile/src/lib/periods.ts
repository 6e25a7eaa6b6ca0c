import { DEFAULT_INDICATOR_DAYS, shiftDay, type Day } from '@dock-scheduling/domain';

import { formatDay } from './format';
import { t } from './text';

export interface DayRange {
  from: Day;
  to: Day;
}

/** How many days before today each one starts and ends. */
const DAYS_BACK = {
  today: [0, 0],
  yesterday: [1, 1],
  week: [6, 0],
  month: [DEFAULT_INDICATOR_DAYS - 1, 0],
} as const;

export type NamedPeriod = keyof typeof DAYS_BACK | 'any';

/** A named period moves on at midnight. Picked dates stay. */
export type Period = NamedPeriod | DayRange;

export function daysOf(period: Period, today: Day): DayRange | undefined {
  if (period === 'any') return undefined;
  if (typeof period === 'object') return period;
  const [from, to] = DAYS_BACK[period];
  return { from: shiftDay(today, -from), to: shiftDay(today, -to) };
}

export function describePeriod(period: Period): string {
  if (typeof period === 'string') return t(`period.${period}`);
  const { from, to } = period;
  if (from === to) return formatDay(from);
  const inOneYear = from.slice(0, 4) === to.slice(0, 4);
  return t('period.range', { from: formatDay(from, inOneYear ? 'shortDay' : 'day'), to: formatDay(to) });
}
