import type { Conflict, QueueView } from '../sync/types';
import { bayTaken, parentKey, type OutboxItem } from './outbox-item';

export interface ConflictChain extends Conflict {
  refused: OutboxItem;
  heldBack: OutboxItem[];
}

export interface Lanes extends Omit<QueueView, 'unreadable'> {
  /** `waiting` and `setAside` together, in order: all that is still expected to apply. */
  pending: OutboxItem[];
  waiting: OutboxItem[];
  setAside: OutboxItem[];
  conflicts: ConflictChain[];
}

/** Sorts items, given in order, by what stands between them and the server. */
export function sortIntoLanes(
  items: readonly OutboxItem[],
  failingKeys: ReadonlySet<string>,
  isDock: (bayId: string) => boolean,
): Lanes {
  const lanes: Lanes = { pending: [], waiting: [], setAside: [], conflicts: [] };
  const conflictOf = new Map<string | undefined, ConflictChain>();
  const asideKeys = new Set<string | undefined>();
  const asideBays = new Set<string | null>();

  for (const item of items) {
    const blocking = conflictOf.get(parentKey(item));
    if (blocking) {
      blocking.heldBack.push(item);
      conflictOf.set(item.key, blocking);
    } else if (item.refusal) {
      const conflict = { id: item.key, ...item.refusal, refused: item, heldBack: [] };
      lanes.conflicts.push(conflict);
      conflictOf.set(item.key, conflict);
    } else {
      lanes.pending.push(item);
      const taken = bayTaken(item);
      // Overtaking the change that frees a dock would have the user's next truck refused over their own.
      const needsAsideDock = taken !== null && asideBays.has(taken) && isDock(taken);
      if (failingKeys.has(item.key) || asideKeys.has(parentKey(item)) || needsAsideDock) {
        lanes.setAside.push(item);
        asideKeys.add(item.key);
        asideBays.add(item.seenBayId).add(taken);
      } else {
        lanes.waiting.push(item);
      }
    }
  }
  return lanes;
}
