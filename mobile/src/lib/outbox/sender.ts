import { LIMITS, type Schedule } from '@dock-scheduling/domain';

import type { CacheFiles } from '../cache/cache-files';
import type { ScheduleCache } from '../cache/schedule-cache';
import { ApiError } from '../http/api-error';
import type { ServerLink } from '../http/server-link';
import type { Session } from '../session/session';
import type { Cancel, Time } from '../sync/ports';
import { RetryLoop } from '../sync/retry-loop';
import type { ServerClock } from '../sync/server-clock';
import { Signal } from '../sync/signal';
import { deliver, type Verdict } from './delivery';
import type { Outbox } from './outbox';
import { refusalOf, type OutboxItem } from './outbox-item';

const FAILURES_BEFORE_SINGLY = 3;
const LONGEST_PAUSE_MS = 8000;
const SET_ASIDE_MS = 60_000;
const LONGEST_RELEASE_PAUSE_MS = 30_000;

export interface SenderParts {
  outbox: Outbox;
  session: Session;
  link: ServerLink;
  cache: ScheduleCache;
  cacheFiles: CacheFiles;
  clock: ServerClock;
  time: Time;
}

/** Empties the outbox in order, one request at a time. */
export class Sender {
  readonly answered = new Signal<readonly Verdict[]>();
  private readonly sending: RetryLoop;
  private readonly releasing: RetryLoop;
  /** Failures while `/health` answered, which point at an item and not at the connection. */
  private strikes = 0;
  /** Back from being set aside. Each goes alone, and is set aside again at its first failure. */
  private readonly suspects = new Set<string>();
  private cancelBringBack: Cancel | null = null;

  constructor(private readonly parts: SenderParts) {
    this.sending = new RetryLoop(parts.time, LONGEST_PAUSE_MS, () => this.drain());
    this.releasing = new RetryLoop(parts.time, LONGEST_RELEASE_PAUSE_MS, () => this.release());
  }

  wake(): void {
    this.sending.wake();
  }

  sendNow(): void {
    this.bringBack();
    void this.sending.hurry();
  }

  stop(): void {
    this.sending.stop();
    this.releasing.stop();
    this.cancelBringBack?.();
  }

  private async drain(): Promise<void> {
    const { outbox, session, link, clock } = this.parts;
    await outbox.ensureLoaded();
    // The link wakes this again when the server is back, and its reply has then set the clock.
    while (!link.offline && !session.hasEnded) {
      const batch = this.nextBatch();
      const [first] = batch;
      if (!first) {
        this.strikes = 0;
        return;
      }
      if (!clock.isConfirmed()) {
        await link.confirmClock();
        continue;
      }
      const verdicts = await deliver(session, batch, () => clock.sendTimeFor(first)).catch((): Verdict[] => []);
      if (session.hasEnded) return;
      this.accept(verdicts);
      if (verdicts.length < batch.length) await this.handleFailure(first);
    }
  }

  private goesAlone(item: OutboxItem): boolean {
    return this.strikes >= FAILURES_BEFORE_SINGLY || this.suspects.has(item.key);
  }

  private nextBatch(): OutboxItem[] {
    const { outbox, clock } = this.parts;
    const batch = outbox.lanes.waiting.slice(0, LIMITS.replayItems);
    // A request has one time of sending, so its taps must share the clock's error.
    const end = batch.findIndex((item) => this.goesAlone(item) || clock.errorAt(item) !== clock.errorAt(batch[0]!));
    return end < 0 ? batch : batch.slice(0, Math.max(1, end));
  }

  private async handleFailure(first: OutboxItem): Promise<void> {
    const { outbox, link, session, time } = this.parts;
    if (!(await link.isHealthy()) || session.hasEnded) return;
    if (!this.goesAlone(first)) {
      this.strikes += 1;
      throw new ApiError('unavailable');
    }
    this.strikes = 0;
    outbox.setAside(first.key);
    this.cancelBringBack ??= time.after(SET_ASIDE_MS, () => this.sendNow());
  }

  private bringBack(): void {
    this.cancelBringBack?.();
    this.cancelBringBack = null;
    for (const key of this.parts.outbox.bringBack()) this.suspects.add(key);
  }

  private accept(verdicts: readonly Verdict[]): void {
    if (verdicts.length === 0) return;
    const { outbox, cache } = this.parts;
    if (this.strikes < FAILURES_BEFORE_SINGLY) this.strikes = 0;
    const snapshots: Schedule[] = [];
    const acceptedKeys: string[] = [];
    const refused: OutboxItem[] = [];
    for (const verdict of verdicts) {
      const { item } = verdict;
      this.suspects.delete(item.key);
      if ('refusal' in verdict) {
        if (verdict.refusal.schedule) cache.putDetail(verdict.refusal.schedule);
        refused.push({ ...item, refusal: refusalOf(item, verdict.refusal) });
      } else {
        if ('status' in verdict.accepted) snapshots.push(verdict.accepted);
        else cache.addNote(verdict.accepted);
        acceptedKeys.push(item.key);
      }
    }
    cache.put(snapshots);
    outbox.settle(acceptedKeys, refused);
    this.releasing.wake();
    this.answered.emit(verdicts);
  }

  /**
   * An accepted item leaves storage only after its reply is there, or a restart would show the step undone.
   * This runs beside the sending, so a cache that cannot be written holds nothing up.
   */
  private async release(): Promise<void> {
    const { outbox, cacheFiles } = this.parts;
    const count = outbox.acceptedCount;
    await cacheFiles.flush();
    await outbox.releaseAccepted(count);
  }
}
