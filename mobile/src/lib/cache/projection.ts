import {
  applyChange,
  bayConcerned,
  bayRefusal,
  inYardOrder,
  isOnSite,
  occupantsOf,
  withHolder,
  type Bay,
  type Outcome,
  type Schedule,
  type YardChange,
} from '@dock-scheduling/domain';

import type { OutboxItem } from '../outbox/outbox-item';
import type { BayOption } from '../sync/types';
import type { ScheduleCache } from './schedule-cache';

type Source = Pick<ScheduleCache, 'schedules' | 'bays'>;

/** The yard as it will be once the pending changes are in, worked out by the rules that the server runs. */
export class Projection {
  private constructor(
    private readonly source: Source,
    private readonly moved: Map<string, Schedule>,
    private readonly onSite: Map<string, Schedule>,
  ) {}

  /** The yard as the server last told it. */
  static of(source: Source): Projection {
    return new Projection(
      source,
      new Map(),
      new Map([...source.schedules].filter(([, { status }]) => isOnSite(status))),
    );
  }

  with(changes: readonly OutboxItem[]): Projection {
    const next = new Projection(this.source, new Map(this.moved), new Map(this.onSite));
    for (const item of changes) next.apply(item);
    return next;
  }

  schedule(id: string): Schedule | undefined {
    return this.moved.get(id) ?? this.source.schedules.get(id);
  }

  bay(id: string | null): Bay | undefined {
    const bay = id === null ? undefined : this.source.bays.get(id);
    // Parking has no holder to work out.
    if (bay?.kind !== 'dock') return bay;
    const projected = withHolder(bay, [...this.onSite.values()]);
    // The server's word stands for a holder that the phone has not cached.
    return projected.heldBy === null && bay.heldBy !== null && !this.schedule(bay.heldBy) ? bay : projected;
  }

  baysAt(locationId: string): Bay[] {
    return [...this.source.bays.values()]
      .filter((bay) => bay.locationId === locationId)
      .map((bay) => this.bay(bay.id) ?? bay)
      .sort(inYardOrder);
  }

  bayOptions(scheduleId: string): BayOption[] {
    const schedule = this.schedule(scheduleId);
    const onSite = [...this.onSite.values()];
    return (schedule ? this.baysAt(schedule.locationId) : []).map((bay) => ({
      bay,
      occupants: occupantsOf(bay, onSite),
      refusal: bayRefusal(bay, scheduleId),
      current: bay.id === schedule?.bayId,
    }));
  }

  judge(schedule: Schedule, change: YardChange, tappedAt: number): Outcome {
    return applyChange(schedule, change, { tappedAt, now: tappedAt, bay: this.bay(bayConcerned(schedule, change)) });
  }

  /**
   * The bay rules were met when the user tapped. If a colleague has taken the dock since, that is the server's to
   * refuse: until it does, the user's steps stay on screen, so that nobody records them a second time.
   */
  private apply({ scheduleId, change, tappedAt, seenBayId }: OutboxItem): void {
    const known = this.schedule(scheduleId);
    if (!known || change.action === 'notes') return;
    const isUnloading = change.action === 'transition' && change.step === 'unloading';
    const schedule = isUnloading ? { ...known, bayId: known.bayId ?? seenBayId } : known;
    const bay = this.bay(bayConcerned(schedule, change));
    const time = Date.parse(tappedAt);
    const outcome = applyChange(schedule, change, {
      tappedAt: time,
      now: time,
      bay: bay && change.action === 'bay' ? { ...bay, active: true, heldBy: null } : bay,
    });
    // A change that no longer applies is already in the snapshot, or is about to be refused.
    if (!outcome.ok) return;
    this.moved.set(scheduleId, outcome.schedule);
    if (isOnSite(outcome.schedule.status)) this.onSite.set(scheduleId, outcome.schedule);
    else this.onSite.delete(scheduleId);
  }
}
