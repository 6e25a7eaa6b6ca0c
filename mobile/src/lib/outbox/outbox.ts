import type { Base, Schedule } from '@dock-scheduling/domain';

import { bySequence, type Shelf } from '../storage/shelf';
import { createSerial, ignore } from '../sync/serial';
import { Signal } from '../sync/signal';
import { sortIntoLanes, type Lanes } from './lanes';
import type { Draft, OutboxItem } from './outbox-item';

export interface OutboxParts {
  shelf: Shelf<OutboxItem>;
  now: () => number;
  newKey: () => string;
  isDock: (bayId: string) => boolean;
}

/** One user's steps, bay changes and notes that the server has not accepted yet. */
export class Outbox {
  readonly changed = new Signal();
  lanes: Lanes = { pending: [], waiting: [], setAside: [], conflicts: [] };
  private items: OutboxItem[] = [];
  private readonly failingKeys = new Set<string>();
  /** Accepted, but kept in storage until their replies are. */
  private readonly accepted: string[] = [];
  private readonly removals = createSerial();
  private isLoaded = false;

  constructor(private readonly parts: OutboxParts) {}

  get unreadable(): number {
    return this.parts.shelf.unreadable;
  }

  get acceptedCount(): number {
    return this.accepted.length;
  }

  async load(): Promise<void> {
    const found = await this.parts.shelf.readNew();
    this.isLoaded = true;
    this.setItems([...this.items, ...found].sort(bySequence));
  }

  /** Nothing may be added or sent ahead of stored items that could not be read at first. */
  async ensureLoaded(): Promise<void> {
    if (!this.isLoaded) await this.load();
  }

  /** What a change made now builds on: the user's own last one if that is still here, else the version shown. */
  baseFor(schedule: Schedule): Base {
    const own = this.lanes.pending.filter((item) => item.scheduleId === schedule.id && item.base !== null).pop();
    return own ? { after: own.key } : { expectedUpdatedAt: schedule.updatedAt };
  }

  /** Callers add one at a time. If this rejects, nothing was shown and nothing will be sent. */
  async add(draft: Draft): Promise<OutboxItem> {
    const { shelf, now, newKey } = this.parts;
    await this.ensureLoaded();
    const item = { key: newKey(), seq: shelf.nextSeq(now()), ...draft };
    await shelf.add(item);
    this.setItems([...this.items, item]);
    return item;
  }

  settle(acceptedKeys: readonly string[], refused: readonly OutboxItem[]): void {
    const leaving = new Set(acceptedKeys);
    const verdicts = new Map(refused.map((item) => [item.key, item]));
    this.accepted.push(...acceptedKeys);
    this.setItems(this.items.filter(({ key }) => !leaving.has(key)).map((item) => verdicts.get(item.key) ?? item));
    for (const conflict of this.lanes.conflicts) {
      // If this fails, the item is sent again after a restart, and the server repeats its verdict.
      if (verdicts.has(conflict.id)) this.removals(() => this.parts.shelf.rewrite(conflict.refused)).catch(ignore);
    }
  }

  /** Oldest first, and no further than a failure: an item left behind its successors would be built on again. */
  releaseAccepted(count: number): Promise<void> {
    const due = this.accepted.slice(0, count);
    return this.removals(async () => {
      for (const key of due) {
        if (this.accepted[0] !== key) continue;
        await this.parts.shelf.remove(key);
        this.accepted.shift();
      }
    });
  }

  /** Last first, so that what a crash leaves of a conflict is still that conflict. */
  discard(chain: readonly OutboxItem[]): Promise<void> {
    return this.removals(async () => {
      const gone = new Set<string>();
      try {
        for (const { key } of [...chain].reverse()) {
          await this.parts.shelf.remove(key);
          gone.add(key);
        }
      } finally {
        this.setItems(this.items.filter(({ key }) => !gone.has(key)));
      }
    });
  }

  setAside(key: string): void {
    this.failingKeys.add(key);
    this.setItems(this.items);
  }

  /** Puts what was set aside back in line, and gives the keys that had been failing. */
  bringBack(): string[] {
    const keys = [...this.failingKeys];
    this.failingKeys.clear();
    if (keys.length > 0) this.setItems(this.items);
    return keys;
  }

  private setItems(items: OutboxItem[]): void {
    this.items = items;
    this.lanes = sortIntoLanes(items, this.failingKeys, this.parts.isDock);
    this.changed.emit();
  }
}
