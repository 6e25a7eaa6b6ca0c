import { applyNoShow, NO_SHOW_AFTER_MS, toInstant, type Instant, type Schedule } from '@dock-scheduling/domain';

import { prepare } from '../db/query';
import { scheduleUpdated } from '../live/bus';
import type { Services } from '../services';
import { refreshOrderStatuses } from './order-status';
import { STORED_SCHEDULE_COLUMNS, storeOutcome, type StoredSchedule } from './store';

const BATCH_SIZE = 100;

/** A row that another instance or a phone is writing is left to them, so each no-show is recorded once. */
const lockOverdue = prepare<[endedBy: Instant], StoredSchedule>(`
  select ${STORED_SCHEDULE_COLUMNS} from schedules where status = 'confirmed' and slot_start < $1 and slot_end <= $1
  limit ${BATCH_SIZE} for no key update skip locked`);

export async function sweepNoShows({ database, bus, now: clock }: Services): Promise<void> {
  let swept: Schedule[];
  do {
    swept = await database.asOwner(async (tx) => {
      const now = clock();
      const overdue = await tx.rows(lockOverdue(toInstant(now - NO_SHOW_AFTER_MS)));
      const schedules = overdue.flatMap(({ schedule }) => {
        const outcome = applyNoShow(schedule, now);
        return outcome.ok ? [storeOutcome(tx, schedule, outcome, { actorId: null, changeKey: null, now })] : [];
      });
      await refreshOrderStatuses(
        tx,
        schedules.flatMap(({ orderIds }) => orderIds),
      );
      return schedules;
    });
    bus.publish(swept.map(scheduleUpdated));
  } while (swept.length === BATCH_SIZE);
}
