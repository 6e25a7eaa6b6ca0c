import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { build, type Plugin } from 'esbuild';

import { MUTANTS, type Edit, type MutantName } from './mutants';
import type { RunReport } from './run';
import type { Assignment } from './worker';

const ROOT = fileURLToPath(new URL('../../', import.meta.url));

export interface Campaign {
  /** Undefined ends the campaign, once the runs under way have finished. */
  nextSeed: () => number | undefined;
  onReport: (report: RunReport) => void;
  workers?: number;
  mutant?: MutantName;
  trace?: boolean;
}

function loadSource(mutant: MutantName | undefined): Plugin {
  return {
    name: 'load-source',
    setup(bundler) {
      const unused = new Set<Edit>(mutant ? MUTANTS[mutant].edits : []);
      bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
        let source = await readFile(path, 'utf8');
        for (const edit of unused) {
          if (path !== join(ROOT, edit.file) || source.match(new RegExp(edit.find, 'g'))?.length !== 1) continue;
          source = source.replace(edit.find, edit.replace);
          unused.delete(edit);
        }
        // The server finds its migrations from where its source is.
        return { loader: 'ts', contents: source.replaceAll('import.meta.url', JSON.stringify(pathToFileURL(path))) };
      });
      bundler.onEnd(() => ({
        errors: [...unused].map(({ file, find }) => ({
          text: `${find} no longer matches once in ${file}. Update mutants.ts.`,
        })),
      }));
    },
  };
}

async function work(bundle: string, { nextSeed, onReport, trace = false }: Campaign): Promise<void> {
  const child = fork(bundle, { execArgv: ['--enable-source-maps'] });
  const exit = once(child, 'exit');
  try {
    for (let seed = nextSeed(); seed !== undefined; seed = nextSeed()) {
      child.send({ seed, trace } satisfies Assignment);
      const [report] = await Promise.race([once(child, 'message'), exit.then(() => [])]);
      if (!report) throw new Error(`The worker crashed on seed ${seed}`);
      onReport(report as RunReport);
    }
  } finally {
    if (child.connected) child.disconnect();
    await exit;
  }
}

/** Runs seeds in worker processes, on the source as it is or with one safeguard taken out. */
export async function runCampaign(campaign: Campaign): Promise<void> {
  // Inside node_modules, so that the bundle finds the packages.
  const parent = join(ROOT, 'node_modules/.cache');
  await mkdir(parent, { recursive: true });
  const folder = await mkdtemp(join(parent, 'simulation-'));
  const bundle = join(folder, 'worker.mjs');
  try {
    await build({
      entryPoints: [join(ROOT, 'e2e/simulation/worker.ts')],
      outfile: bundle,
      bundle: true,
      platform: 'node',
      format: 'esm',
      packages: 'external',
      alias: { '@dock-scheduling/domain': join(ROOT, 'domain/src/index.ts') },
      tsconfig: join(ROOT, 'tsconfig.json'),
      sourcemap: true,
      logLevel: 'silent',
      plugins: [loadSource(campaign.mutant)],
    });
    await Promise.all(Array.from({ length: campaign.workers ?? 1 }, () => work(bundle, campaign)));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
