import { hasRecordedStep, type Bay, type Schedule } from '@dock-scheduling/domain';

import type { Projection } from '../cache/projection';
import type { Tap } from '../sync/server-clock';
import type { QueuedChange, RetryAnswers, RetryOutcome } from '../sync/types';
import type { ConflictChain } from './lanes';
import type { OutboxItem } from './outbox-item';

export interface PlannedChange extends Tap {
  change: QueuedChange;
  seenBayId: string | null;
}

type Question = Exclude<RetryOutcome, { type: 'done' }>;

export type RetryPlan = { type: 'plan'; changes: PlannedChange[]; skipped: number } | Question;

/** Plays a refused chain over the reloaded schedule, to find what is left to record and what to ask first. */
class Replanner {
  readonly changes: PlannedChange[] = [];
  skipped = 0;
  private readonly chosenBay: Bay | undefined;
  private readonly needsBay: Question;

  constructor(
    private schedule: Schedule,
    private readonly projection: Projection,
    private readonly answers: RetryAnswers,
  ) {
    this.chosenBay = projection.bay(answers.bayId ?? null);
    this.needsBay = { type: 'needsBay', scheduleId: schedule.id };
  }

  take(item: OutboxItem): Question | undefined {
    const { change } = item;
    if (change.action === 'bay') return this.takeBay(item, change);
    if (change.action === 'notes') return this.plan(change, item);
    if (hasRecordedStep(this.schedule, change.step)) return this.skip();
    if (change.step === 'unloading' && this.schedule.status === 'arrived' && this.schedule.bayId === null) {
      const question = this.planChosenBay(item);
      if (question) return question;
    }
    return this.plan(change, item);
  }

  private takeBay(item: OutboxItem, change: Extract<QueuedChange, { action: 'bay' }>): Question | undefined {
    const { bayId, status } = this.schedule;
    if (status === 'received' || bayId === change.bayId) return this.skip();
    const outcome = this.projection.judge(this.schedule, change, Date.parse(item.tappedAt));
    if (!outcome.ok && outcome.code === 'invalid_step') return { type: 'impossible', code: outcome.code };

    const isColleagues =
      bayId !== null && bayId !== item.seenBayId && !this.changes.some((planned) => planned.change.action === 'bay');
    if (isColleagues && this.answers.replaceBay === false) return this.skip();
    const wasRefusedOverBay = item.refusal?.code === 'dock_taken' || item.refusal?.code === 'bay_inactive';
    // The sheet shows the present bay, so a choice made in it needs no further question.
    if (wasRefusedOverBay || !outcome.ok) return this.planChosenBay(item);
    if (isColleagues && this.answers.replaceBay === undefined) {
      return { type: 'askReplaceBay', theirs: this.projection.bay(bayId)?.code ?? '', mine: change.bayCode };
    }
    return this.plan(change, item);
  }

  private planChosenBay(tap: Tap): Question | undefined {
    const bay = this.chosenBay;
    if (!bay) return this.needsBay;
    if (bay.id === this.schedule.bayId) return this.skip();
    return this.plan({ action: 'bay', bayId: bay.id, bayCode: bay.code }, tap);
  }

  private plan(change: QueuedChange, { tappedAt, stretch }: Tap): Question | undefined {
    const seenBayId = this.schedule.bayId;
    if (change.action !== 'notes') {
      const outcome = this.projection.judge(this.schedule, change, Date.parse(tappedAt));
      if (!outcome.ok)
        return outcome.code === 'invalid_step' ? { type: 'impossible', code: outcome.code } : this.needsBay;
      this.schedule = outcome.schedule;
    }
    this.changes.push({ change, tappedAt, stretch, seenBayId });
    return undefined;
  }

  private skip(): undefined {
    this.skipped += 1;
    return undefined;
  }
}

export function planRetry(
  conflict: ConflictChain,
  schedule: Schedule,
  projection: Projection,
  answers: RetryAnswers,
): RetryPlan {
  const replanner = new Replanner(schedule, projection, answers);
  for (const item of [conflict.refused, ...conflict.heldBack]) {
    const question = replanner.take(item);
    if (question) return question;
  }
  return { type: 'plan', changes: replanner.changes, skipped: replanner.skipped };
}
