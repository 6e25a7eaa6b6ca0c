import { z } from 'zod';

/** Smaller errors are drift and latency. */
const NOTABLE_ERROR_MS = 5000;

/** The server's reply may have been this slow, which blurs the error that it reveals. */
const BLUR_MS = 30_000;

const MOST_KEPT = 200;

const stretchSchema = z.object({
  /** The estimated time at which it began, raised if need be to keep it unique. */
  id: z.number(),
  /** How long the break before it seemed to last. Below zero, the clock had plainly gone back. */
  breakMs: z.number(),
});

export const stretchMemorySchema = z.object({
  /** Those since the server last told the time, oldest first. */
  unchecked: z.array(stretchSchema).default([]),
  /** Those in which the estimate turned out wrong. They are kept for the queues of users who have signed out. */
  mistimed: z.array(z.object({ id: z.number(), aheadMs: z.number() })).default([]),
});
export type StretchMemory = z.infer<typeof stretchMemorySchema>;

/**
 * A stretch is a time in which the app ran without a break. In a break (asleep or closed) the phone's clock can be
 * changed unnoticed, so the server's next reply has to tell which stretches were mistimed.
 */
export class Stretches {
  constructor(public memory: StretchMemory = { unchecked: [], mistimed: [] }) {}

  /** The present stretch, unless the server has vouched for it. */
  get uncheckedId(): number | undefined {
    return this.memory.unchecked.at(-1)?.id;
  }

  begin(now: number, breakMs: number): void {
    const id = Math.max(Math.round(now), (this.uncheckedId ?? 0) + 1);
    this.memory = { ...this.memory, unchecked: [...this.memory.unchecked, { id, breakMs }].slice(-MOST_KEPT) };
  }

  /** Takes how far the present estimate is ahead of the server. */
  check(aheadMs: number): void {
    const { unchecked, mistimed } = this.memory;
    const wrong = Math.abs(aheadMs) > NOTABLE_ERROR_MS ? unchecked.slice(this.firstSurelyWrong(aheadMs)) : [];
    this.memory = {
      unchecked: [],
      mistimed: [...mistimed, ...wrong.map(({ id }) => ({ id, aheadMs }))].slice(-MOST_KEPT),
    };
  }

  aheadMs(stretchId: number | undefined): number {
    return this.memory.mistimed.find(({ id }) => id === stretchId)?.aheadMs ?? 0;
  }

  /** The change is put in the latest break that can have hidden it, so that a right time is never made wrong. */
  private firstSurelyWrong(aheadMs: number): number {
    const { unchecked } = this.memory;
    let hiddenMs = BLUR_MS;
    for (let index = unchecked.length - 1; index >= 0; index--) {
      const { breakMs } = unchecked[index]!;
      hiddenMs += Math.max(0, breakMs);
      if (aheadMs > 0 ? hiddenMs >= aheadMs : breakMs < 0) return index;
    }
    return unchecked.length - 1;
  }
}
