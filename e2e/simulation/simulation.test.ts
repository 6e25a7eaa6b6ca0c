import { describe, test } from 'vitest';

import { FAULT_NAMES } from './faults';
import { MUTANTS, type MutantName } from './mutants';
import type { RunReport } from './run';
import { runCampaign } from './workers';

const FEWEST_SEEDS = 4;
/** Far more than is needed, so that a change in the engine's timing does not leave a fault or a mutant out. */
const MOST_SEEDS = 30;
const MUST_HAPPEN = [...FAULT_NAMES.map((name) => `fault: ${name}`), 'conflict: stale_write', 'history: no_show'];

/** Runs the seeds from `first` in order, until one fails or there have been enough. */
async function simulate(
  isEnough: (reports: RunReport[]) => boolean,
  { first = 1, mutant }: { first?: number; mutant?: MutantName } = {},
) {
  const reports: RunReport[] = [];
  const isOver = () => reports.at(-1)?.failure || reports.length >= MOST_SEEDS || isEnough(reports);
  await runCampaign({
    mutant,
    nextSeed: () => (isOver() ? undefined : first + reports.length),
    onReport: (report) => reports.push(report),
  });
  return reports;
}

function notYetSeen(reports: RunReport[]) {
  return MUST_HAPPEN.filter((name) => !reports.some(({ counts }) => counts[name]));
}

describe.concurrent('the simulation', { timeout: 600_000 }, () => {
  test('finds the promise kept under every kind of fault, and replays a seed exactly', async ({ expect }) => {
    const [reports, [alone]] = await Promise.all([
      simulate((sofar) => sofar.length >= FEWEST_SEEDS && notYetSeen(sofar).length === 0),
      simulate((sofar) => sofar.length === 1, { first: 3 }),
    ]);
    expect(reports.flatMap(({ seed, failure }) => (failure ? { seed, ...failure } : []))).toEqual([]);
    expect(notYetSeen(reports)).toEqual([]);
    expect(alone).toEqual(reports[2]);
  });

  test.for(Object.keys(MUTANTS) as MutantName[])('catches %s', async (mutant, { expect }) => {
    const reports = await simulate(() => false, { mutant });
    expect(MUTANTS[mutant].breaks).toContain(reports.at(-1)?.failure?.invariant);
  });
});
