import type { LiveEvent, Schedule } from '@dock-scheduling/domain';

export type BusMessage =
  /** For the sockets of those who may see the location, or only for one of those users. */
  | { kind: 'event'; locationId: string; userId?: string; event: LiveEvent }
  /** A session ended, or a user's role or locations changed. */
  | { kind: 'access-changed' }
  /** Messages from other instances may have been lost. */
  | { kind: 'gap' };

export type BusListener = (message: BusMessage) => void;

export function scheduleUpdated(schedule: Schedule): BusMessage {
  return { kind: 'event', locationId: schedule.locationId, event: { type: 'schedule.updated', schedule } };
}

export function scheduleAnnotated({ id, locationId }: Schedule): BusMessage {
  return { kind: 'event', locationId, event: { type: 'schedule.annotated', scheduleId: id } };
}

export function resync(locationId: string): BusMessage {
  return { kind: 'event', locationId, event: { type: 'resync' } };
}

/** Carries news of committed writes to this process's sockets. */
export class LiveBus {
  readonly #listeners = new Set<BusListener>();

  subscribe(listener: BusListener): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /** Call it after the commit. News lost in a crash is made up for when phones reconnect and fetch again. */
  publish(messages: readonly BusMessage[]): void {
    this.deliver(messages);
  }

  async close(): Promise<void> {
    this.#listeners.clear();
  }

  protected deliver(messages: readonly BusMessage[]): void {
    for (const message of messages) for (const listener of this.#listeners) listener(message);
  }
}
