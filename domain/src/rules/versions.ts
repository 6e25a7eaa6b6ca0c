import { toInstant, type Instant } from '../time';

export interface Version {
  updatedAt: Instant;
  /** The `updatedAt` that the automatic no-show replaced, while that no-show is the latest write. */
  updatedAtBeforeNoShow: Instant | null;
}

export function isStale(base: Instant, version: Version): boolean {
  return base !== version.updatedAt && base !== version.updatedAtBeforeNoShow;
}

/** Rises with every write, also within one millisecond or when the clock steps back. */
export function nextUpdatedAt(previous: Instant, now: number): Instant {
  return toInstant(Math.max(now, Date.parse(previous) + 1));
}

/** The tap's time on the server's clock. Only the sender's elapsed time is trusted, never its clock's setting. */
export function tapTime(receivedAt: number, times: { occurredAt?: Instant; sentAt?: Instant }): number {
  if (times.occurredAt === undefined || times.sentAt === undefined) return receivedAt;
  const age = Date.parse(times.sentAt) - Date.parse(times.occurredAt);
  return Math.max(0, receivedAt - Math.max(0, age));
}
