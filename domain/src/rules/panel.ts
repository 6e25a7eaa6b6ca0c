import type { Schedule } from '../model/records';
import type { Status } from '../model/vocabulary';
import type { Span } from '../time';
import { isOnSite } from './status-flow';

export type PanelGroup = Status | 'carriedOver';

/** Work in the yard comes first, and finished schedules last. */
export const PANEL_GROUPS: readonly PanelGroup[] = [
  'carriedOver',
  'arrived',
  'unloading',
  'verifying',
  'confirmed',
  'requested',
  'rescheduled',
  'received',
  'no_show',
  'rejected',
  'cancelled',
];

/** Where a schedule stands on the Panel of the day that `today` spans, or null if it is not on it. */
export function panelGroupOf(schedule: Pick<Schedule, 'status' | 'slotStart'>, today: Span): PanelGroup | null {
  const isEarlier = schedule.slotStart < today.start;
  if (!isEarlier && schedule.slotStart < today.end) return schedule.status;
  return isOnSite(schedule.status) || (isEarlier && schedule.status === 'confirmed') ? 'carriedOver' : null;
}

export function bySlot(a: Pick<Schedule, 'slotStart' | 'id'>, b: Pick<Schedule, 'slotStart' | 'id'>): number {
  if (a.slotStart !== b.slotStart) return a.slotStart < b.slotStart ? -1 : 1;
  return a.id < b.id ? -1 : Number(a.id > b.id);
}
