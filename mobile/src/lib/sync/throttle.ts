import type { Time } from './ports';

/** Runs a task at once, and then at most once in each interval. A call within one is made up for at its end. */
export function throttle(time: Time, intervalMs: number, task: () => void): () => void {
  let isResting = false;
  let isOwed = false;
  return function run() {
    isOwed = isResting;
    if (isResting) return;
    isResting = true;
    time.after(intervalMs, () => {
      isResting = false;
      if (isOwed) run();
    });
    task();
  };
}
