import type { Attachment, Bay, Location, Note, Schedule, ScheduleDetail } from '@dock-scheduling/domain';

import { Signal } from '../sync/signal';

const DETAILS_KEPT = 40;

export interface Directory {
  /** Null until they have been fetched once. */
  locations: readonly Location[] | null;
  bays: readonly Bay[];
  /** For each location, when its Panel was last known to be current. */
  updatedAt: Readonly<Record<string, number>>;
}

export type CacheChange = { part: 'schedules'; ids: readonly string[] } | { part: 'details' | 'directory' };

function withoutDetail(detail: ScheduleDetail): Schedule {
  const { supplier, orders, invoices, attachments, notes, history, ...schedule } = detail;
  return schedule;
}

function union<T extends { id: string }>(first: readonly T[], second: readonly T[]): T[] {
  return [...first, ...second.filter(({ id }) => !first.some((record) => record.id === id))];
}

function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** The newest that the phone has heard from the server. Pending changes never enter it. */
export class ScheduleCache {
  readonly changed = new Signal<CacheChange>();
  readonly schedules = new Map<string, Schedule>();
  /** Least recently loaded first. */
  details: ReadonlyMap<string, ScheduleDetail> = new Map();
  directory: Directory = { locations: null, bays: [], updatedAt: {} };
  bays: ReadonlyMap<string, Bay> = new Map();
  /** Counts the snapshots taken in, so that a reply can tell what arrived while it was on its way. */
  revision = 0;
  private readonly revisions = new Map<string, number>();

  put(snapshots: readonly Schedule[]): void {
    const ids: string[] = [];
    for (const snapshot of snapshots) {
      const known = this.schedules.get(snapshot.id);
      if ((known && known.updatedAt >= snapshot.updatedAt) || !this.mayHold(snapshot.locationId)) continue;
      this.schedules.set(snapshot.id, 'history' in snapshot ? withoutDetail(snapshot as ScheduleDetail) : snapshot);
      this.revisions.set(snapshot.id, ++this.revision);
      ids.push(snapshot.id);
    }
    if (ids.length > 0) this.changed.emit({ part: 'schedules', ids });
  }

  putDetail(detail: ScheduleDetail): void {
    if (!this.mayHold(detail.locationId)) return;
    this.put([detail]);
    const known = this.details.get(detail.id) ?? detail;
    // Notes and photos leave `updatedAt` alone, but History only grows.
    if (known.history.length > detail.history.length) return;
    this.setDetail({
      ...detail,
      notes: union(detail.notes, known.notes),
      attachments: union(detail.attachments, known.attachments),
    });
  }

  addNote(note: Note): void {
    const detail = this.details.get(note.scheduleId);
    if (detail) this.setDetail({ ...detail, notes: union(detail.notes, [note]) });
  }

  addAttachment(attachment: Attachment): void {
    const detail = this.details.get(attachment.scheduleId);
    if (detail) this.setDetail({ ...detail, attachments: union(detail.attachments, [attachment]) });
  }

  hasChangedSince(id: string, revision: number): boolean {
    return (this.revisions.get(id) ?? 0) > revision;
  }

  drop(ids: readonly string[]): void {
    if (ids.length === 0) return;
    for (const id of ids) {
      this.schedules.delete(id);
      this.revisions.delete(id);
    }
    if (ids.some((id) => this.details.has(id))) {
      this.details = new Map([...this.details].filter(([id]) => this.schedules.has(id)));
      this.changed.emit({ part: 'details' });
    }
    this.changed.emit({ part: 'schedules', ids });
  }

  /** Whatever belongs to a location that the user no longer has goes with it. */
  setLocations(locations: readonly Location[]): void {
    if (isSame(locations, this.directory.locations)) return;
    const isKept = (id: string): boolean => locations.some((location) => location.id === id);
    this.setDirectory({
      locations,
      bays: this.directory.bays.filter((bay) => isKept(bay.locationId)),
      updatedAt: Object.fromEntries(Object.entries(this.directory.updatedAt).filter(([id]) => isKept(id))),
    });
    this.drop([...this.schedules.values()].filter(({ locationId }) => !isKept(locationId)).map(({ id }) => id));
  }

  setBays(bays: readonly Bay[]): void {
    if (!isSame(bays, this.directory.bays)) this.setDirectory({ ...this.directory, bays });
  }

  markCurrent(locationIds: readonly string[], time: number): void {
    const marks = Object.fromEntries(locationIds.map((id) => [id, time]));
    this.setDirectory({ ...this.directory, updatedAt: { ...this.directory.updatedAt, ...marks } });
  }

  setDirectory(directory: Directory): void {
    if (directory.bays !== this.directory.bays) this.bays = new Map(directory.bays.map((bay) => [bay.id, bay]));
    this.directory = directory;
    this.changed.emit({ part: 'directory' });
  }

  private setDetail(detail: ScheduleDetail): void {
    const others = [...this.details].filter(([id]) => id !== detail.id);
    this.details = new Map([...others.slice(1 - DETAILS_KEPT), [detail.id, detail]]);
    this.changed.emit({ part: 'details' });
  }

  private mayHold(locationId: string): boolean {
    return this.directory.locations?.some(({ id }) => id === locationId) ?? true;
  }
}
