import { setMaxListeners } from 'node:events';

import { runSeed } from './run';
import { Backend } from './world/backend';

export interface Assignment {
  seed: number;
  trace: boolean;
}

// Each request under way listens for the end of its session.
setMaxListeners(200);

const opening = Backend.open();

process.on('message', async ({ seed, trace }: Assignment) => {
  process.send?.(await runSeed(await opening, seed, trace ? console.log : undefined));
});
process.on('disconnect', () => process.exit());
