import type { ScheduleCache } from '../cache/schedule-cache';
import type { SyncNotice } from '../sync/types';
import type { Verdict } from './delivery';
import type { Outbox } from './outbox';
import type { OutboxItem } from './outbox-item';

/** A change that was answered sooner than this never seemed to wait. */
const NOTICEABLE_WAIT_MS = 10_000;

/** Decides what the user is told about their changes, each thing once. */
export class Announcer {
  private readonly toldOfLostBay = new Set<string>();
  private backlogSent = 0;

  constructor(
    private readonly outbox: Outbox,
    private readonly cache: ScheduleCache,
    private readonly now: () => number,
    private readonly announce: (notice: SyncNotice) => void,
  ) {}

  bayLost({ key, scheduleId, plate, seenBayId }: OutboxItem): void {
    if (seenBayId === null || this.toldOfLostBay.has(key)) return;
    this.toldOfLostBay.add(key);
    this.announce({ type: 'bayCleared', scheduleId, plate, bayCode: this.cache.bays.get(seenBayId)?.code ?? '' });
  }

  answered(verdicts: readonly Verdict[]): void {
    const { waiting, conflicts } = this.outbox.lanes;
    for (const verdict of verdicts) {
      if ('refusal' in verdict) continue;
      const { item, accepted } = verdict;
      if (this.now() - Date.parse(item.tappedAt) > NOTICEABLE_WAIT_MS) this.backlogSent += 1;
      const isArrival = item.change.action === 'transition' && item.change.step === 'arrived';
      if (isArrival && 'bayId' in accepted && accepted.bayId === null) this.bayLost(item);
    }
    if (waiting.length === 0) {
      if (this.backlogSent > 0 && conflicts.length === 0)
        this.announce({ type: 'backlogSynced', count: this.backlogSent });
      this.backlogSent = 0;
    }
    const keys = new Set(verdicts.map(({ item }) => item.key));
    for (const { id, code, message, refused } of conflicts) {
      const { scheduleId, plate, change } = refused;
      if (keys.has(id)) this.announce({ type: 'refused', code, message, scheduleId, plate, change, conflictId: id });
    }
  }
}
