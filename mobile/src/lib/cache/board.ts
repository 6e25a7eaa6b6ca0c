import {
  bySlot,
  cleanScannedCode,
  matchKey,
  PANEL_GROUPS,
  panelGroupOf,
  type PanelGroup,
  type Schedule,
  type Span,
} from '@dock-scheduling/domain';
import { shallow } from 'zustand/vanilla/shallow';

import type { PanelSection, QueueView, ScheduleRow } from '../sync/types';
import type { Projection } from './projection';
import type { ScheduleCache } from './schedule-cache';

type Rows = ReadonlyMap<string, ScheduleRow>;

/** A row that has not changed stays the same object, so that nothing draws it again. */
export function drawRows(cache: ScheduleCache, projection: Projection, queue: QueueView, previous: Rows): Rows {
  const pendingIds = new Set([...queue.waiting, ...queue.setAside].map(({ scheduleId }) => scheduleId));
  const conflictedIds = new Set(queue.conflicts.map(({ refused }) => refused.scheduleId));
  const rows = new Map<string, ScheduleRow>();
  for (const [id, cached] of cache.schedules) {
    const old = previous.get(id);
    const projected = projection.schedule(id) ?? cached;
    const schedule = old && shallow(old.schedule, projected) ? old.schedule : projected;
    const bayCode = (schedule.bayId && cache.bays.get(schedule.bayId)?.code) ?? null;
    const pending = pendingIds.has(id);
    const conflicted = conflictedIds.has(id);
    const isSame =
      old?.schedule === schedule && old.bayCode === bayCode && old.pending === pending && old.conflicted === conflicted;
    rows.set(id, isSame ? old : { schedule, bayCode, pending, conflicted });
  }
  return rows;
}

/** `todays` has each location in view. The result stays the same object until a row joins, leaves or moves. */
export function drawSections(
  rows: Rows,
  todays: ReadonlyMap<string, Span>,
  previous: readonly PanelSection[],
): readonly PanelSection[] {
  const members = new Map<PanelGroup, Schedule[]>(PANEL_GROUPS.map((group) => [group, []]));
  for (const { schedule } of rows.values()) {
    const today = todays.get(schedule.locationId);
    const group = today && panelGroupOf(schedule, today);
    if (group) members.get(group)?.push(schedule);
  }
  const sections = [...members]
    .filter(([, schedules]) => schedules.length > 0)
    .map(([group, schedules]) => {
      const ids = schedules.sort(bySlot).map(({ id }) => id);
      return previous.find((section) => section.group === group && shallow(section.ids, ids)) ?? { group, ids };
    });
  return shallow<readonly PanelSection[]>(sections, previous) ? previous : sections;
}

/** A null `locationId` searches all locations. */
export function findTicket(rows: Rows, locationId: string | null, scanned: string): Schedule | undefined {
  const wanted = matchKey(cleanScannedCode(scanned));
  return [...rows.values()].find(
    ({ schedule }) =>
      (locationId ?? schedule.locationId) === schedule.locationId && matchKey(schedule.ticketCode) === wanted,
  )?.schedule;
}
