import { toInstant, type Instant } from '@dock-scheduling/domain';
import { z } from 'zod';

import type { Time } from './ports';
import { Signal } from './signal';
import { Stretches, stretchMemorySchema } from './stretches';

/** Smaller differences are drift and rounding. */
const JUMP_MS = 1000;

/** A reply that took longer says too little about the time to build on. */
const SLOWEST_USEFUL_REPLY_MS = 30_000;

const STORE_EVERY_MS = 60_000;

export const clockMemorySchema = stretchMemorySchema.extend({
  offset: z.number(),
  /** The time that the server last stated. */
  heardAt: z.number(),
});
export type ClockMemory = z.infer<typeof clockMemorySchema>;

export const tapSchema = z.object({
  tappedAt: z.iso.datetime(),
  /** The stretch of the tap, if the server had not vouched for the clock in it. */
  stretch: z.number().optional(),
});
export type Tap = z.infer<typeof tapSchema>;

/** The server's time as the phone knows it: the phone's clock plus the last known offset. */
export class ServerClock {
  /** The memory has changed by enough to store it and to redraw the timers. */
  readonly changed = new Signal();
  private offset = 0;
  private heardAt = 0;
  private stretches = new Stretches();
  private announced = this.memory;
  private hasStarted = false;
  private last: { wall: number; steady: number };

  constructor(private readonly time: Time) {
    this.last = { wall: time.wall(), steady: time.steady() };
  }

  get memory(): ClockMemory {
    return { offset: this.offset, heardAt: this.heardAt, ...this.stretches.memory };
  }

  /** Goes on from what the app stored when it last ran. */
  start({ offset, heardAt, ...stretches }: ClockMemory = this.memory): void {
    this.offset = offset;
    this.heardAt = heardAt;
    this.stretches = new Stretches(stretches);
    const estimate = this.now();
    // A flat battery can reset the phone's clock by years, but it is never earlier than the last reply.
    const lostMs = Math.max(0, heardAt - estimate);
    const breakMs = lostMs > 0 ? -lostMs : Math.max(0, estimate - (this.stretches.uncheckedId ?? heardAt));
    this.hasStarted = true;
    this.stretches.begin(estimate + lostMs, breakMs);
    this.shift(lostMs);
  }

  now(): number {
    const wall = this.time.wall();
    const steady = this.time.steady();
    const jump = wall - this.last.wall - (steady - this.last.steady);
    this.last = { wall, steady };
    if (this.hasStarted && Math.abs(jump) > JUMP_MS) {
      // A jump forward looks just like sleep, so only a jump back can be undone without the server.
      const lostMs = Math.max(0, -jump);
      this.stretches.begin(wall + this.offset + lostMs, jump + lostMs);
      this.shift(lostMs);
    }
    return wall + this.offset;
  }

  tap(): Tap {
    return { tappedAt: toInstant(this.now()), stretch: this.stretches.uncheckedId };
  }

  /** How far ahead the clock has turned out to be at a tap. */
  errorAt({ stretch }: Tap): number {
    return this.stretches.aheadMs(stretch);
  }

  /** The server trusts only the time from tap to sending, so an error that both share drops out. */
  sendTimeFor(tap: Tap): Instant {
    return toInstant(this.now() + this.errorAt(tap));
  }

  /** Whether the server has vouched for the offset since the app started and the clock last jumped. */
  isConfirmed(): boolean {
    this.now();
    return this.hasStarted && this.stretches.uncheckedId === undefined;
  }

  /** Call as a request leaves. The result takes the time that its reply states. */
  startExchange(): (serverTime: number) => void {
    this.now();
    const sent = this.last;
    return (serverTime) => {
      const estimate = this.now();
      const elapsed = Math.max(this.last.wall - sent.wall, this.last.steady - sent.steady);
      if (elapsed > SLOWEST_USEFUL_REPLY_MS) return;
      this.heardAt = serverTime;
      // The true time lies within one round trip of the stated one. Moving no further than into that
      // window means that a slow reply never spoils a good offset.
      const aheadMs = Math.round(estimate - Math.min(Math.max(estimate, serverTime), serverTime + elapsed));
      if (this.stretches.uncheckedId !== undefined) this.stretches.check(aheadMs);
      this.shift(-aheadMs);
    };
  }

  private shift(byMs: number): void {
    this.offset += Math.round(byMs);
    const { offset, heardAt, unchecked } = this.announced;
    const isMuchTheSame =
      Math.abs(this.offset - offset) <= JUMP_MS && Math.abs(this.heardAt - heardAt) < STORE_EVERY_MS;
    if (isMuchTheSame && unchecked === this.stretches.memory.unchecked) return;
    this.announced = this.memory;
    this.changed.emit();
  }
}
