import type { Bay, Schedule } from '../model/records';
import type { Status } from '../model/vocabulary';
import { isOnSite } from './status-flow';

export type BayRefusal = 'bay_inactive' | 'dock_taken';

export function acceptsBay(status: Status): boolean {
  return status === 'confirmed' || isOnSite(status);
}

/** Why a schedule cannot have this bay, or null if it can. */
export function bayRefusal(bay: Bay, scheduleId: string): BayRefusal | null {
  if (!bay.active) return 'bay_inactive';
  if (bay.kind === 'dock' && bay.heldBy !== null && bay.heldBy !== scheduleId) return 'dock_taken';
  return null;
}

export function occupantsOf<S extends Schedule>(bay: Pick<Bay, 'id'>, schedules: readonly S[]): S[] {
  return schedules.filter((schedule) => schedule.bayId === bay.id && isOnSite(schedule.status));
}

/** The bay with `heldBy` worked out from these schedules, for a phone whose pending changes move trucks. */
export function withHolder(bay: Bay, schedules: readonly Schedule[]): Bay {
  const holder = bay.kind === 'dock' ? occupantsOf(bay, schedules)[0] : undefined;
  return { ...bay, heldBy: holder?.id ?? null };
}

/** Docks before parking, and "Dock 2" before "Dock 10". */
export function inYardOrder(a: Bay, b: Bay): number {
  return a.kind.localeCompare(b.kind) || a.code.localeCompare(b.code, 'en', { numeric: true });
}
