import type { Time } from './ports';
import { Signal } from './signal';

/** Smaller differences are drift and rounding. */
const JUMP_MS = 1000;

/** A reply that took longer says too little about the time to build on. */
const SLOWEST_USEFUL_REPLY_MS = 30_000;

const STORE_EVERY_MS = 60_000;

export interface ClockMemory {
  offset: number;
  /** The time that the server last stated. */
  heardAt: number;
}

/** The server's time as the phone knows it: the phone's clock plus the last known offset. */
export class ServerClock {
  /** The memory has changed by enough to store it and to redraw the timers. */
  readonly changed = new Signal();
  private offset = 0;
  private heardAt = 0;
  private announced = this.memory;
  private confirmed = false;
  private last: { wall: number; steady: number };

  constructor(private readonly time: Time) {
    this.last = { wall: time.wall(), steady: time.steady() };
  }

  get memory(): ClockMemory {
    return { offset: this.offset, heardAt: this.heardAt };
  }

  restore({ offset, heardAt }: ClockMemory): void {
    this.offset = offset;
    this.heardAt = heardAt;
    this.announced = this.memory;
    // A flat battery can reset the phone's clock by years, but it is never earlier than the last reply.
    this.shift(Math.max(0, heardAt - this.now()));
  }

  now(): number {
    const wall = this.time.wall();
    const steady = this.time.steady();
    const jump = wall - this.last.wall - (steady - this.last.steady);
    this.last = { wall, steady };
    if (Math.abs(jump) > JUMP_MS) this.confirmed = false;
    // A jump forward looks just like sleep, so only a jump back can be undone without the server.
    if (jump < -JUMP_MS) this.shift(-jump);
    return wall + this.offset;
  }

  /** Whether the server has vouched for the offset since the app started and the clock last jumped. */
  isConfirmed(): boolean {
    this.now();
    return this.confirmed;
  }

  /** Call as a request leaves. The result takes the time that its reply states. */
  startExchange(): (serverTime: number) => void {
    this.now();
    const sent = this.last;
    return (serverTime) => {
      const estimate = this.now();
      this.heardAt = serverTime;
      const elapsed = Math.max(this.last.wall - sent.wall, this.last.steady - sent.steady);
      // The true time lies within one round trip of the stated one. Moving no further than into that
      // window means that a slow reply never spoils a good offset.
      this.confirmed ||= elapsed <= SLOWEST_USEFUL_REPLY_MS;
      this.shift(Math.min(Math.max(estimate, serverTime), serverTime + elapsed) - estimate);
    };
  }

  private shift(byMs: number): void {
    this.offset += Math.round(byMs);
    const { offset, heardAt } = this.announced;
    if (Math.abs(this.offset - offset) <= JUMP_MS && Math.abs(this.heardAt - heardAt) < STORE_EVERY_MS) return;
    this.announced = this.memory;
    this.changed.emit();
  }
}
