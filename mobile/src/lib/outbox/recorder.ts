import { nextStep, noteBodyField, type Base, type Instant, type Schedule } from '@dock-scheduling/domain';
import { shallow } from 'zustand/vanilla/shallow';

import type { Projector } from '../cache/projector';
import type { ScheduleCache } from '../cache/schedule-cache';
import { ApiError } from '../http/api-error';
import { createSerial } from '../sync/serial';
import type { ServerClock } from '../sync/server-clock';
import { Signal } from '../sync/signal';
import type { QueuedChange, RecordResult, RetryAnswers, RetryOutcome, Sighting } from '../sync/types';
import type { ConflictChain } from './lanes';
import type { Outbox } from './outbox';
import type { OutboxItem } from './outbox-item';
import { planRetry, type PlannedChange } from './retry-plan';

const SAME_MOMENT_MS = 1000;

type YardDraft = Exclude<QueuedChange, { action: 'notes' }>;

export interface RecorderParts {
  outbox: Outbox;
  cache: ScheduleCache;
  projector: Projector;
  clock: ServerClock;
  loadDetail: (scheduleId: string) => Promise<void>;
}

/** Turns what the user does into outbox items. Its promises resolve once the items are stored, without the network. */
export class Recorder {
  /** An arrival that the phone can already tell will lose its planned bay. */
  readonly losesBay = new Signal<OutboxItem>();
  private readonly serial = createSerial();
  private readonly spent = new WeakSet<Sighting>();
  private readonly lastRecorded = new Map<string, OutboxItem>();
  private lastNote: OutboxItem | undefined;

  constructor(private readonly parts: RecorderParts) {}

  look(scheduleId: string): Sighting | undefined {
    const schedule = this.parts.projector.current().schedule(scheduleId);
    if (!schedule) return undefined;
    const step = nextStep(schedule.status);
    return {
      schedule,
      step,
      needsBay: step === 'unloading' && schedule.bayId === null,
      base: this.parts.outbox.baseFor(schedule),
      lastRecordedKey: this.lastRecorded.get(scheduleId)?.key,
    };
  }

  async recordStep(seen: Sighting): Promise<RecordResult> {
    return seen.step ? this.record(seen, { action: 'transition', step: seen.step }) : 'invalid_step';
  }

  async recordBay(seen: Sighting, bayId: string): Promise<RecordResult> {
    if (bayId === seen.schedule.bayId) return 'repeat';
    const bay = this.parts.cache.bays.get(bayId);
    return bay ? this.record(seen, { action: 'bay', bayId, bayCode: bay.code }) : 'not_found';
  }

  async recordNote(scheduleId: string, text: string): Promise<void> {
    const schedule = this.parts.cache.schedules.get(scheduleId);
    if (!schedule) throw new ApiError('not_found');
    const change = { action: 'notes', body: noteBodyField.parse(text) } as const;
    const tap = this.parts.clock.tap();
    await this.serial(async () => {
      if (!this.hasNote(scheduleId, change.body, tap.tappedAt))
        await this.save(schedule, { change, ...tap, seenBayId: null }, null);
    });
  }

  async tryAgain(conflictId: string, answers: RetryAnswers = {}): Promise<RetryOutcome> {
    const scheduleId = this.conflict(conflictId)?.refused.scheduleId;
    if (scheduleId && !this.parts.cache.schedules.has(scheduleId)) {
      try {
        await this.parts.loadDetail(scheduleId);
      } catch (error) {
        const isGone = error instanceof ApiError && error.code === 'not_found';
        return { type: 'impossible', code: isGone ? 'not_found' : 'unavailable' };
      }
    }
    return this.serial(() => this.replace(conflictId, answers));
  }

  dismiss(conflictId: string): Promise<void> {
    return this.serial(async () => {
      const conflict = this.conflict(conflictId);
      if (conflict) await this.parts.outbox.discard([conflict.refused, ...conflict.heldBack]);
    });
  }

  /** Resolves when all that was tapped so far is stored, or has failed. */
  idle(): Promise<void> {
    return this.serial(() => Promise.resolve());
  }

  private record(seen: Sighting, change: YardDraft): Promise<RecordResult> {
    const tap = this.parts.clock.tap();
    return this.serial(async () => {
      const { schedule } = seen;
      const last = this.lastRecorded.get(schedule.id);
      const sinceLooking = last?.key === seen.lastRecordedKey ? undefined : last;
      if (this.spent.has(seen) || shallow<QueuedChange | undefined>(sinceLooking?.change, change)) return 'repeat';
      const outcome = this.parts.projector.current().judge(schedule, change, Date.parse(tap.tappedAt));
      if (!outcome.ok) return outcome.code;

      // The user's own change from the same view hides nobody else's, so this one may follow it.
      const base = sinceLooking && shallow(sinceLooking.base, seen.base) ? { after: sinceLooking.key } : seen.base;
      const item = await this.save(schedule, { change, ...tap, seenBayId: schedule.bayId }, base);
      this.spent.add(seen);
      if (outcome.history.some(({ type }) => type === 'bay_cleared')) this.losesBay.emit(item);
      return 'saved';
    });
  }

  /** A crash part-way leaves both old and new. Trying again then skips what the new items have recorded. */
  private async replace(conflictId: string, answers: RetryAnswers): Promise<RetryOutcome> {
    const { outbox } = this.parts;
    const conflict = this.conflict(conflictId);
    if (!conflict) return { type: 'done', queued: 0, skipped: 0 };
    const projection = this.parts.projector.current();
    const schedule = projection.schedule(conflict.refused.scheduleId);
    if (!schedule) return { type: 'impossible', code: 'not_found' };
    const plan = planRetry(conflict, schedule, projection, answers);
    if (plan.type !== 'plan') return plan;
    const changes = plan.changes.filter(
      ({ change, tappedAt }) => change.action !== 'notes' || !this.hasNote(schedule.id, change.body, tappedAt),
    );

    let base = outbox.baseFor(schedule);
    for (const planned of changes) {
      const item = await this.save(schedule, planned, planned.change.action === 'notes' ? null : base);
      base = { after: item.key };
    }
    await outbox.discard([conflict.refused, ...conflict.heldBack]);
    return { type: 'done', queued: changes.length, skipped: plan.skipped };
  }

  private async save(schedule: Schedule, planned: PlannedChange, base: Base | null): Promise<OutboxItem> {
    const { id: scheduleId, locationId, plate, supplierName } = schedule;
    const item = await this.parts.outbox.add({ scheduleId, locationId, plate, supplierName, ...planned, base });
    if (base) this.lastRecorded.set(scheduleId, item);
    else this.lastNote = item;
    return item;
  }

  /** A note has no base to catch a repeat, so the same words at the same moment count as one. */
  private hasNote(scheduleId: string, body: string, tappedAt: Instant): boolean {
    const { outbox, cache } = this.parts;
    const isThen = (time: Instant): boolean => Math.abs(Date.parse(time) - Date.parse(tappedAt)) < SAME_MOMENT_MS;
    const last = this.lastNote && !this.conflict(this.lastNote.key) ? [this.lastNote] : [];
    return (
      [...outbox.lanes.pending, ...last].some(
        (item) =>
          item.scheduleId === scheduleId && 'body' in item.change && item.change.body === body && isThen(item.tappedAt),
      ) || Boolean(cache.details.get(scheduleId)?.notes.some((note) => note.body === body && isThen(note.createdAt)))
    );
  }

  private conflict(id: string): ConflictChain | undefined {
    return this.parts.outbox.lanes.conflicts.find((conflict) => conflict.id === id);
  }
}
