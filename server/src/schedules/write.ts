import { randomUUID } from 'node:crypto';

import {
  affectsOrders,
  annotationTime,
  applyChange,
  isStale,
  permissionFor,
  tapTime,
  toInstant,
  type Note,
  type ScheduleWrite,
} from '@dock-scheduling/domain';

import type { Identity } from '../db/database';
import { build } from '../db/query';
import { scheduleAnnotated, scheduleUpdated } from '../live/bus';
import type { Answer } from '../refusal';
import type { Services } from '../services';
import { guardedWrite, type Judgement, type Scene } from './guarded-write';
import { appendHistory, historyRows } from './history';
import { notifyOfStatus } from './notify';
import { refreshOrderStatuses } from './order-status';
import { storeOutcome } from './store';

export interface Submission {
  identity: Identity;
  scheduleId: string;
  key: string | undefined;
  write: ScheduleWrite;
  /** When the request arrived. Time spent waiting for the database must not count towards a tap's time. */
  receivedAt: number;
}

type ChangeWrite = Exclude<ScheduleWrite, { action: 'notes' }>;

/** Serves a write's own route and `POST /replay` alike. */
export function submitWrite(services: Services, submission: Submission): Promise<Answer> {
  const { identity, scheduleId, key, write, receivedAt } = submission;
  const tappedAt = tapTime(receivedAt, 'occurredAt' in write ? write : {});
  return guardedWrite(
    services,
    {
      identity,
      scheduleId,
      key,
      content: { ...write, sentAt: undefined },
      permission: permissionFor(write.action),
      after: 'after' in write ? write.after : undefined,
      bayId: 'bayId' in write ? write.bayId : undefined,
    },
    (scene) => (write.action === 'notes' ? addNote(scene, write.body, tappedAt) : judgeChange(scene, write, tappedAt)),
  );
}

async function judgeChange(scene: Scene, write: ChangeWrite, tappedAt: number): Promise<Judgement> {
  const { tx, stored, bay, earlier, authorship } = scene;
  const before = stored.schedule;

  const base = write.expectedUpdatedAt ?? (earlier?.scheduleId === before.id ? earlier.producedUpdatedAt : null);
  // A key that the server has never seen may yet arrive.
  if (base === null) return { refused: 'earlier_change_refused', provisional: earlier === undefined };
  if (isStale(base, stored)) return { refused: 'stale_write' };

  const outcome = applyChange(before, write, { tappedAt, now: authorship.now, bay });
  if (!outcome.ok) return { refused: outcome.code };

  const schedule = storeOutcome(tx, before, outcome, authorship);
  const news = [scheduleUpdated(schedule)];
  if (schedule.status !== before.status) {
    news.push(...(await notifyOfStatus(tx, schedule, { ...authorship, requesterId: stored.requestedBy })));
  }
  if (affectsOrders(before.status, schedule.status)) await refreshOrderStatuses(tx, schedule.orderIds);
  return { answer: { status: 200, body: JSON.stringify(schedule) }, news, producedUpdatedAt: schedule.updatedAt };
}

async function addNote(scene: Scene, body: string, tappedAt: number): Promise<Judgement> {
  const { tx, caller, authorship } = scene;
  const { schedule } = scene.stored;
  const at = annotationTime(schedule, { tappedAt, now: authorship.now });
  const note: Note = {
    id: randomUUID(),
    scheduleId: schedule.id,
    body,
    authorId: caller.id,
    authorName: caller.name,
    createdAt: at,
    changeKey: authorship.changeKey,
  };
  tx.enqueue(
    build.insertInto('notes').values({
      id: note.id,
      schedule_id: schedule.id,
      location_id: schedule.locationId,
      body,
      author_id: caller.id,
      created_at: at,
      change_key: note.changeKey,
    }),
  );
  const payload = { noteId: note.id, tappedAt: toInstant(tappedAt) };
  appendHistory(
    tx,
    historyRows(schedule, [{ type: 'note_added', fromStatus: null, toStatus: null, payload, at }], authorship),
  );
  return { answer: { status: 201, body: JSON.stringify(note) }, news: [scheduleAnnotated(schedule)] };
}
