import { nextUpdatedAt, type Applied, type Instant, type Schedule, type Version } from '@dock-scheduling/domain';

import { prepare } from '../db/query';
import type { Transaction } from '../db/transaction';
import { appendHistory, historyRows, type Authorship } from './history';

/** A schedule with what only the server needs to know about it. */
export interface StoredSchedule extends Version {
  schedule: Schedule;
  requestedBy: string | null;
}

export const STORED_SCHEDULE_COLUMNS = `document::json as schedule, requested_by as "requestedBy",
  iso(updated_at) as "updatedAt", iso(updated_at_before_no_show) as "updatedAtBeforeNoShow"`;

/** Every write to a schedule starts here, so writers take turns and each sees the one before. */
export const lockSchedule = prepare<[scheduleId: string], StoredSchedule>(
  `select ${STORED_SCHEDULE_COLUMNS} from schedules where id = $1 for no key update`,
);

const updateSchedule = prepare<(Instant | string | null)[]>(`
  update schedules set status = $2, bay_id = $3, bay_kind = (select kind from bays where id = $3),
    slot_start = $4, slot_end = $5, responded_at = $6, confirmed_at = $7, arrived_at = $8, unload_start_at = $9,
    verify_start_at = $10, received_at = $11, reject_reason = $12, updated_at = $13, updated_at_before_no_show = $14
  where id = $1`);

/** Stores what the rules made of a locked schedule, with its history, and gives it with its new `updatedAt`. */
export function storeOutcome(tx: Transaction, before: Schedule, outcome: Applied, authorship: Authorship): Schedule {
  const schedule = { ...outcome.schedule, updatedAt: nextUpdatedAt(before.updatedAt, authorship.now) };
  const becameNoShow = schedule.status === 'no_show' && before.status !== 'no_show';
  tx.enqueue(
    updateSchedule(
      schedule.id,
      schedule.status,
      schedule.bayId,
      schedule.slotStart,
      schedule.slotEnd,
      schedule.respondedAt,
      schedule.confirmedAt,
      schedule.arrivedAt,
      schedule.unloadStartAt,
      schedule.verifyStartAt,
      schedule.receivedAt,
      schedule.rejectReason,
      schedule.updatedAt,
      becameNoShow ? before.updatedAt : null,
    ),
  );
  appendHistory(tx, historyRows(schedule, outcome.history, authorship));
  return schedule;
}
