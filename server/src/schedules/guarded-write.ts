import { ERRORS, may, type Bay, type ErrorCode, type Instant, type Permission } from '@dock-scheduling/domain';

import type { Caller, Identity } from '../db/database';
import { prepare } from '../db/query';
import type { Transaction } from '../db/transaction';
import type { BusMessage } from '../live/bus';
import { found, Refusal, type Answer } from '../refusal';
import type { Services } from '../services';
import { bayQuery } from '../sites/bays';
import { readDetail } from './detail';
import type { Authorship } from './history';
import { lockSchedule, type StoredSchedule } from './store';
import { fingerprintOf, insertVerdict, verdictQuery, type Verdict } from './verdicts';

export interface WriteRequest {
  identity: Identity;
  scheduleId: string;
  key: string | undefined;
  /** What must be the same when the key comes again. */
  content: unknown;
  permission: Permission;
  /** The key of the earlier write that this one builds on. */
  after?: string;
  /** The bay to load in place of the schedule's own. */
  bayId?: string;
}

/** What a write is judged on. The schedule is locked. */
export interface Scene {
  tx: Transaction;
  caller: Caller;
  stored: StoredSchedule;
  bay: Bay | undefined;
  /** The verdict of `after`, if the server has seen that key. */
  earlier: Verdict | undefined;
  authorship: Authorship;
}

export type Judgement =
  | { answer: Answer; news: BusMessage[]; producedUpdatedAt?: Instant }
  /** A provisional refusal is not remembered, so the same key is judged again when it returns. */
  | { refused: ErrorCode; provisional?: boolean };

const selectFacts = prepare<
  [scheduleId: string, bayId: string | null, key: string | null, after: string | null],
  { bay: Bay | null; verdicts: Verdict[] | null }
>(`select
  (select to_json(bay) from (${bayQuery('b.id = coalesce($2, (select bay_id from schedules where id = $1))')}) bay) as bay,
  (select json_agg(verdict) from (${verdictQuery('array[$3::uuid, $4::uuid]')}) verdict) as verdicts`);

/** A 409 or 422 carries the schedule as it stands, so the phone can show who changed what. */
async function refuse(tx: Transaction, scheduleId: string, code: ErrorCode): Promise<Answer> {
  const withSchedule = ERRORS[code].status === 409 || ERRORS[code].status === 422;
  return new Refusal(code).toAnswer(withSchedule ? { schedule: await readDetail(tx, scheduleId) } : undefined);
}

/**
 * The frame of every write to a schedule: visibility, a known key and the role, in that order, and then `judge`.
 * What `judge` writes and the key's verdict commit together or not at all.
 */
export async function guardedWrite(
  { database, bus, now }: Services,
  request: WriteRequest,
  judge: (scene: Scene) => Promise<Judgement>,
): Promise<Answer> {
  const { scheduleId, key, after } = request;
  const fingerprint = fingerprintOf([scheduleId, request.content]);

  const { answer, news = [] } = await database.asUser<{ answer: Answer; news?: BusMessage[] }>(
    request.identity,
    async (tx, entering) => {
      // Two statements, because only one that starts after the lock sees what the previous holder committed.
      const [caller, locked, facts] = await Promise.all([
        entering,
        tx.first(lockSchedule(scheduleId)),
        tx.first(selectFacts(scheduleId, request.bayId ?? null, key ?? null, after ?? null)),
      ]);
      const stored = found(locked);
      const known = facts?.verdicts?.find((verdict) => verdict.key === key);
      if (known)
        return { answer: known.fingerprint === fingerprint ? known : await refuse(tx, scheduleId, 'key_reused') };

      const earlier = facts?.verdicts?.find((verdict) => verdict.key === after);
      const authorship = { actorId: caller.id, changeKey: key ?? null, now: now() };
      const judgement: Judgement = may(caller.role, request.permission)
        ? await judge({ tx, caller, stored, bay: facts?.bay ?? undefined, earlier, authorship })
        : { refused: 'forbidden' };

      const result = 'refused' in judgement ? { answer: await refuse(tx, scheduleId, judgement.refused) } : judgement;
      if (key !== undefined && !('refused' in judgement && judgement.provisional)) {
        const producedUpdatedAt = ('producedUpdatedAt' in result && result.producedUpdatedAt) || null;
        tx.enqueue(insertVerdict({ key, scheduleId, fingerprint, producedUpdatedAt, ...result.answer }));
      }
      return result;
    },
  );
  bus.publish(news);
  return answer;
}
