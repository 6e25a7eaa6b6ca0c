import { isDeepStrictEqual } from 'node:util';

import type { OutboxItem } from '../../mobile/src/lib/outbox/outbox-item';
import type { Conflict, QueueView } from '../../mobile/src/lib/sync/types';
import type { Chronicle, Entry, Write } from './chronicle';
import { insist } from './violation';

/** A reply may take ten seconds, and the phone cannot know the time more closely than its replies tell it. */
const TAP_TOLERANCE_MS = 11_000;

const HONEST_REFUSALS = ['stale_write', 'dock_taken', 'bay_inactive', 'bay_required', 'invalid_step'];

/** What the simulated user meant and saw, noted apart from anything that the app stores. */
export interface Intent {
  /** One user on one phone. */
  owner: string;
  userId: string;
  scheduleId: string;
  /** The `updatedAt` on screen. */
  seenVersion: number;
  /** Gives null if the phone's clock has jumped where the phone cannot tell. */
  trueTapTime: () => number | null;
}

interface Promised extends Intent {
  order: number;
  replaces?: Conflict;
  shown?: OutboxItem;
  isApplied?: boolean;
  wasSetAside?: boolean;
  wasConflict?: boolean;
  /** Its user has chosen to dismiss it or to try again. */
  isDealtWith?: boolean;
}

/** Follows every change from the tap to its end, and holds the product to its promise. */
export class Ledger {
  readonly refusals: Record<string, number> = {};
  saved = 0;
  applied = 0;
  setAside = 0;
  tapTimesChecked = 0;
  worstTapErrorMs = 0;
  private readonly changes = new Map<string, Promised>();
  /** For each owner, the keys that were shown and have not yet come to an end. */
  private readonly open = new Map<string, Set<string>>();
  private readonly lastApplied = new Map<string, number>();

  constructor(private readonly chronicle: Chronicle) {}

  intend(key: string, intent: Intent, replaces?: Conflict): void {
    this.changes.set(key, { ...intent, replaces, order: this.changes.size });
  }

  setDealtWith({ refused, heldBack }: Conflict, isDealtWith: boolean): void {
    for (const { key } of [refused, ...heldBack]) this.change(key).isDealtWith = isDealtWith;
  }

  /** Trying again may drop a step only if it is on record, or its user has tapped it again. */
  checkRetried({ id, refused, heldBack }: Conflict): void {
    const { owner, scheduleId } = this.change(id);
    const stillOpen = [...(this.open.get(owner) ?? [])].flatMap((key) => this.change(key).shown ?? []);
    for (const { key, change } of [refused, ...heldBack]) {
      if (change.action !== 'transition') continue;
      const isKept =
        this.chronicle.stories.get(scheduleId)?.times[change.step] !== undefined ||
        stillOpen.some((item) => item.scheduleId === scheduleId && isDeepStrictEqual(item.change, change));
      insist(isKept, 'nothing is lost', `trying again dropped ${key} of ${owner}`);
    }
  }

  hasOpenChanges(owner: string): boolean {
    return Boolean(this.open.get(owner)?.size);
  }

  /** Call with each state of a signed-in user's queue. */
  see(owner: string, { waiting, setAside, conflicts, unreadable }: QueueView): void {
    insist(unreadable === 0, 'nothing is lost', `${owner} has unreadable items`);
    const open = this.open.get(owner) ?? new Set();
    this.open.set(owner, open);
    const inConflict = conflicts.flatMap(({ refused, heldBack }) => [refused, ...heldBack]);
    const onScreen = new Set<string>();
    for (const item of [...waiting, ...setAside, ...inConflict]) {
      const change = this.change(item.key);
      insist(change.owner === owner, 'under its own user', `${owner} sees ${item.key} of ${change.owner}`);
      if (!change.shown) this.promise(change, item as OutboxItem);
      onScreen.add(item.key);
      open.add(item.key);
    }
    for (const change of setAside.map(({ key }) => this.change(key))) {
      if (!change.wasSetAside) this.setAside += 1;
      change.wasSetAside = true;
    }
    for (const { key } of inConflict) {
      insist(!this.change(key).isApplied, 'applied once', `${key} was applied, and is also shown as a conflict`);
    }
    for (const conflict of conflicts) if (!this.change(conflict.id).wasConflict) this.checkConflict(conflict);
    for (const { key } of inConflict) this.change(key).wasConflict = true;
    for (const key of open) {
      if (onScreen.has(key)) continue;
      const { isApplied, isDealtWith } = this.change(key);
      insist(isApplied || isDealtWith, 'nothing is lost', `${key} of ${owner} was shown as saved, and is gone`);
      open.delete(key);
    }
  }

  /** Call with each change that a phone's request wrote. `transitMs` is how long that request travelled. */
  apply(entry: Entry, earlier: readonly Write[], transitMs: number): void {
    const key = entry.key ?? '';
    const change = this.change(key);
    const { owner, shown } = change;
    insist(!change.isApplied, 'applied once', `${key} was applied twice`);
    insist(!change.wasConflict, 'applied once', `${key} was shown as a conflict, and then applied`);
    insist(entry.actorId === change.userId, 'under its own user', `${key} of ${owner} was applied as ${entry.actorId}`);
    change.isApplied = true;
    this.applied += 1;

    const meant = shown?.change.action === 'transition' ? shown.change.step : shown?.change.action;
    const done = { bay_assigned: 'bay', note_added: 'notes' }[entry.type as string] ?? entry.type;
    const isSameBay = shown?.change.action !== 'bay' || shown.change.bayId === entry.payload.bayId;
    const isAsMeant = meant === done && isSameBay && entry.scheduleId === change.scheduleId;
    insist(isAsMeant, 'history explains the state', `${key} meant ${meant} and wrote ${entry.type}`);

    const latest = this.lastApplied.get(owner) ?? -1;
    insist(change.order > latest || change.wasSetAside, 'in order', `${key} of ${owner} came after a later change`);
    this.lastApplied.set(owner, Math.max(latest, change.order));

    const unseen = earlier.find((write) => write.version > change.seenVersion && this.isColleagues(write, owner));
    insist(!unseen || done === 'notes', 'no overwriting', `${key} of ${owner} went over ${unseen?.key}, unseen`);

    const trueTapTime = change.trueTapTime();
    if (trueTapTime === null) return;
    const error = Math.abs(Date.parse(entry.payload.tappedAt ?? '') - transitMs - trueTapTime);
    insist(error <= TAP_TOLERANCE_MS, 'true tap times', `${key} of ${owner} is ${error} ms off`);
    this.tapTimesChecked += 1;
    this.worstTapErrorMs = Math.max(this.worstTapErrorMs, error);
  }

  private promise(change: Promised, item: OutboxItem): void {
    this.saved += 1;
    change.shown = item;
    if (!change.replaces) return;
    const { refused, heldBack } = change.replaces;
    const original = [refused, ...heldBack].find(({ tappedAt }) => tappedAt === item.tappedAt);
    insist(original, 'true tap times', `${item.key} did not keep the tap time of what it replaces`);
    change.trueTapTime = this.change(original.key).trueTapTime;
  }

  private checkConflict({ id, code }: Conflict): void {
    const { owner, scheduleId, shown } = this.change(id);
    this.refusals[code] = (this.refusals[code] ?? 0) + 1;
    const detail = `${id} of ${owner} was refused with ${code}`;
    const base = shown?.base ?? { expectedUpdatedAt: '' };
    if (code === 'earlier_change_refused' && 'after' in base && this.change(base.after).wasConflict) return;
    insist(HONEST_REFUSALS.includes(code), 'no conflict with oneself', detail);

    const story = this.chronicle.stories.get(scheduleId);
    const writes = story?.writes ?? [];
    const baseVersion =
      'after' in base ? writes.find(({ key }) => key === base.after)?.version : Date.parse(base.expectedUpdatedAt);
    if (code === 'stale_write') {
      const next = writes.find(({ version, isNoShow }) => version > (baseVersion ?? Infinity) && !isNoShow);
      insist(next && this.isColleagues(next, owner), 'no conflict with oneself', `${detail}, over ${next?.key}`);
    }
    if (code === 'invalid_step') {
      // On a fresh base, only the no-show deadline can make the server judge a step unlike the phone.
      const arrival = writes.find(({ key }) => key !== null && this.isArrival(key));
      insist(!arrival || arrival.version > (baseVersion ?? 0), 'no conflict with oneself', detail);
    }
  }

  private isArrival(key: string): boolean {
    const change = this.changes.get(key)?.shown?.change;
    return change?.action === 'transition' && change.step === 'arrived';
  }

  private isColleagues({ key, isNoShow }: Write, owner: string): boolean {
    return !isNoShow && this.changes.get(key ?? '')?.owner !== owner;
  }

  private change(key: string): Promised {
    const change = this.changes.get(key);
    insist(change, 'under its own user', `nobody made ${key}`);
    return change;
  }
}
