import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';

import { Command, InvalidArgumentError, Option } from 'commander';

import { MUTANTS, type MutantName } from './mutants';
import type { RunReport } from './run';
import { runCampaign } from './workers';

const DEFAULT_CHANGES = 100_000;
const PROGRESS_EVERY_RUNS = 20;

function wholeNumber(text: string): number {
  if (!/^[1-9]\d{0,14}$/.test(text)) throw new InvalidArgumentError('Give a whole number of 1 or more.');
  return Number(text);
}

const options = new Command('npm run simulate --')
  .description('Runs the phone engine against the server under seeded faults, and checks the offline promise.')
  .option('--seed <n>', 'the first seed (default: a random one); without --changes, only this seed runs', wholeNumber)
  .option('--changes <n>', `run seeds until this many changes were saved (default: ${DEFAULT_CHANGES})`, wholeNumber)
  .option('--workers <n>', 'processes to run in', wholeNumber, Math.min(4, availableParallelism()))
  .option('--trace', 'print every request and every change on the server')
  .addOption(new Option('--mutant <name>', 'take a safeguard out first').choices(Object.keys(MUTANTS)))
  .parse()
  .opts<{ seed?: number; changes?: number; workers: number; trace?: boolean; mutant?: MutantName }>();

const isReplay = options.seed !== undefined && options.changes === undefined;
const wanted = options.changes ?? DEFAULT_CHANGES;
const firstSeed = options.seed ?? randomInt(1, 1e9);
const startedAt = Date.now();
const totals = new Map<string, number>();
const reports: RunReport[] = [];
let started = 0;

const saved = (): number => totals.get('saved') ?? 0;
const failed = (): RunReport[] => reports.filter(({ failure }) => failure);

console.log(`Starting at seed ${firstSeed}`);
await runCampaign({
  ...options,
  workers: isReplay ? 1 : options.workers,
  nextSeed: () =>
    (isReplay ? started > 0 : saved() >= wanted || failed().length > 0) ? undefined : firstSeed + started++,
  onReport(report) {
    reports.push(report);
    for (const [name, count] of Object.entries(report.counts)) totals.set(name, (totals.get(name) ?? 0) + count);
    if (reports.length % PROGRESS_EVERY_RUNS === 0) console.log(`${saved()} of ${wanted} changes`);
  },
});

for (const [name, count] of [...totals].sort()) console.log(`${String(count).padStart(9)}  ${name}`);
console.log(`Worst tap time error: ${Math.max(...reports.map(({ worstTapErrorMs }) => worstTapErrorMs))} ms`);
console.log(`Seeds ${firstSeed} to ${firstSeed + started - 1} in ${Math.round((Date.now() - startedAt) / 1000)} s`);
for (const { seed, failure } of failed()) {
  const mutant = options.mutant ? ` --mutant ${options.mutant}` : '';
  console.error(`\nSeed ${seed}: ${failure?.message}\nReplay it: npm run simulate -- --seed ${seed}${mutant} --trace`);
  process.exitCode = 1;
}
if (failed().length === 0) console.log('Every invariant held.');
