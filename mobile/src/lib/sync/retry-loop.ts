import type { Cancel, Time } from './ports';
import { ignore } from './serial';

const FIRST_BACKOFF_MS = 1000;

export function backoffMs(failures: number, longestMs: number): number {
  return Math.min(longestMs, FIRST_BACKOFF_MS * 2 ** (failures - 1));
}

/** Runs a job, never twice at once, and again after a growing pause for as long as it throws. */
export class RetryLoop {
  private running: Promise<void> | null = null;
  private wanted = false;
  private hurried = false;
  private stopped = false;
  private failures = 0;
  private cancelPause: Cancel | null = null;

  constructor(
    private readonly time: Time,
    private readonly longestPauseMs: number,
    private readonly job: () => Promise<void>,
  ) {}

  /** There is work. A pause after a failure is left to run out. */
  wake(): void {
    if (!this.cancelPause) this.run().catch(ignore);
  }

  /** There is reason to think that it will work now. Resolves after an attempt that began after this call. */
  hurry(): Promise<void> {
    this.hurried = true;
    return this.run();
  }

  stop(): void {
    this.stopped = true;
    this.cancelPause?.();
  }

  private run(): Promise<void> {
    this.cancelPause?.();
    this.cancelPause = null;
    this.wanted = true;
    // Deferred, so that a job which wakes its own loop finds it running.
    this.running ??= Promise.resolve().then(() => this.work());
    return this.running;
  }

  private async work(): Promise<void> {
    while (this.wanted && !this.stopped) {
      this.wanted = false;
      this.hurried = false;
      try {
        await this.job();
        this.failures = 0;
      } catch {
        this.failures += 1;
        if (this.hurried || this.stopped) continue;
        const pause = backoffMs(this.failures, this.longestPauseMs);
        this.cancelPause = this.time.after(pause, () => void this.run());
        break;
      }
    }
    this.running = null;
  }
}
