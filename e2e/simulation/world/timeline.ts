import { setImmediate as settle } from 'node:timers/promises';

interface Appointment {
  at: number;
  task: (() => unknown) | null;
}

const PATIENCE_MS = 30 * 60_000;

/**
 * Virtual time. One thing happens at a time, and all the promises that it sets off settle before the next,
 * so the order of events depends on nothing but their appointed times.
 */
export class Timeline {
  /** Latest first. */
  private readonly agenda: Appointment[] = [];

  constructor(public now: number) {}

  /** Time stands still until a promise that the task returns has settled. */
  after(ms: number, task: () => unknown): () => void {
    const appointment: Appointment = { at: this.now + ms, task };
    this.agenda.splice(this.agenda.findLastIndex(({ at }) => at > appointment.at) + 1, 0, appointment);
    return () => {
      appointment.task = null;
    };
  }

  async pass(ms: number): Promise<void> {
    let isOver = false;
    this.after(ms, () => (isOver = true));
    await this.passUntil(() => isOver, Infinity);
  }

  async passUntil(isDone: () => boolean, limitMs = PATIENCE_MS): Promise<void> {
    const deadline = this.now + limitMs;
    await settle();
    while (!isDone()) {
      const next = this.agenda.at(-1);
      if (!next || next.at > deadline) throw new Error(`Still waiting after ${limitMs} ms of virtual time`);
      this.agenda.pop();
      if (!next.task) continue;
      this.now = next.at;
      await next.task();
      await settle();
    }
  }

  /** Lets time pass until the promise has settled. */
  async finish<T>(work: Promise<T>): Promise<T> {
    let isDone = false;
    const done = (): boolean => (isDone = true);
    work.then(done, done);
    await this.passUntil(() => isDone);
    return work;
  }
}
