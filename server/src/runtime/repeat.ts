import type { FastifyBaseLogger } from 'fastify';

export interface Chore {
  name: string;
  everyMs: number;
  run: () => Promise<void>;
}

/** Runs a chore now and then on a timer, never twice at once. The function returned stops it and waits for it. */
export function repeat({ name, everyMs, run }: Chore, log: FastifyBaseLogger): () => Promise<void> {
  let running: Promise<void> | undefined;
  const start = (): void => {
    running ??= run()
      .catch((error: Error) => log.warn(`${name} failed and will run again: ${error.message}`))
      .finally(() => (running = undefined));
  };
  const timer = setInterval(start, everyMs);
  start();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
