import type { NewSchedule } from '@dock-scheduling/domain';
import { sql } from 'kysely';

import { requireAccess } from '../auth/permissions';
import { violatedConstraint, type Identity } from '../db/database';
import { scheduleUpdated, type BusMessage } from '../live/bus';
import { Refusal, type Answer } from '../refusal';
import type { Services } from '../services';
import { insertSchedules } from './insert';
import { notifyOfStatus } from './notify';
import { fingerprintOf, insertVerdict, selectVerdict } from './verdicts';

/** `POST /schedules`. With a key, a repeat gives the first schedule again. A refusal stores nothing, not even the key. */
export async function requestSchedule(
  { database, bus, now }: Services,
  identity: Identity,
  input: NewSchedule,
  key?: string,
): Promise<Answer> {
  const fingerprint = fingerprintOf(input);
  try {
    const { answer, news } = await database.asUser<{ answer: Answer; news: BusMessage[] }>(
      identity,
      async (tx, entering) => {
        const caller = await entering;
        requireAccess(caller, input.locationId, 'createSchedule');
        if (key !== undefined) {
          // There is no row to lock yet, so repeats that arrive together take turns on the key.
          tx.enqueue(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
          const known = await tx.first(selectVerdict(key));
          if (known && known.fingerprint !== fingerprint) throw new Refusal('key_reused');
          if (known) return { answer: known, news: [] };
        }

        const booking = { companyId: caller.companyId, actorId: caller.id, changeKey: key ?? null, now: now() };
        const schedule = (await insertSchedules(tx, [input], booking))[0]!;
        const told = await notifyOfStatus(tx, schedule, { ...booking, requesterId: caller.id });
        const created = { status: 201, body: JSON.stringify(schedule) };
        if (key !== undefined) {
          tx.enqueue(
            insertVerdict({
              key,
              scheduleId: schedule.id,
              fingerprint,
              producedUpdatedAt: schedule.updatedAt,
              ...created,
            }),
          );
        }
        return { answer: created, news: [scheduleUpdated(schedule), ...told] };
      },
    );
    bus.publish(news);
    return answer;
  } catch (error) {
    throw violatedConstraint(error) === 'one_schedule_per_ticket' ? new Refusal('duplicate_ticket') : error;
  }
}
