import { createHash } from 'node:crypto';
import { closeSync, existsSync, mkdirSync, openSync, readdirSync, readFileSync } from 'node:fs';
import { renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { build as bundle } from 'esbuild';
import { tryLock } from 'fs-native-extensions';

import { packagePath } from '../server/src/package-root';
import { runTool } from './programs';

interface Product {
  /** Its folder under dist/. */
  name: string;
  sources: string[];
  make: (outDir: string) => Promise<unknown>;
}

const SHARED_SOURCES = ['domain/src', 'package.json', 'package-lock.json', 'scripts/build.ts'];
const NOT_SOURCES = ['node_modules', 'test', 'dist', 'ios', 'android', 'expo-env.d.ts'];

export const SERVER: Product = {
  name: 'server',
  sources: ['server/src'],
  make: (outdir) =>
    bundle({
      absWorkingDir: packagePath('.'),
      entryPoints: ['server/src/cli/main.ts'],
      outdir,
      bundle: true,
      // Keeps lazy imports lazy.
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      packages: 'external',
      alias: { '@dock-scheduling/domain': './domain/src/index.ts' },
    }),
};

export const WEB: Product = { name: 'web', sources: ['mobile'], make: (outDir) => exportApp(['web'], outDir) };

export const PHONES: Product = {
  name: 'phones',
  sources: ['mobile'],
  make(outDir) {
    // Hermes has no compiler for Linux on Arm.
    const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';
    return exportApp(['ios', 'android'], outDir, lacksCompiler ? ['--no-bytecode'] : []);
  },
};

function exportApp(platforms: string[], outDir: string, flags: string[] = []): Promise<void> {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  return runTool('expo/bin/cli', ['export', ...platformFlags, '--output-dir', outDir, ...flags], {
    cwd: packagePath('mobile'),
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

function filesUnder(path: string): string[] {
  if (!statSync(packagePath(path)).isDirectory()) return [path];
  return readdirSync(packagePath(path))
    .filter((name) => !name.startsWith('.') && !NOT_SOURCES.includes(name))
    .sort()
    .flatMap((name) => filesUnder(`${path}/${name}`));
}

function hashOf(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder)) hash.update(`\0${file}\0`).update(readFileSync(packagePath(file)));
  return hash.digest('hex');
}

/** Builds a product unless its sources are as they were at the last build. */
export async function build({ name, sources, make }: Product): Promise<void> {
  mkdirSync(packagePath('dist'), { recursive: true });
  const outDir = join(packagePath('dist'), name);
  const stamp = `${outDir}.hash`;
  const lock = openSync(`${outDir}.lock`, 'a');
  try {
    // Of two commands started together, one builds and the other then finds the work done.
    while (!tryLock(lock)) await sleep(200);
    const hash = hashOf([...SHARED_SOURCES, ...sources]);
    if (existsSync(outDir) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

    console.error(`Building dist/${name}...`);
    // Made aside, so a failed build leaves the last good one for a server that is using it.
    const draftDir = `${outDir}.new`;
    rmSync(draftDir, { recursive: true, force: true });
    await make(draftDir);
    for (const path of [stamp, outDir]) rmSync(path, { recursive: true, force: true });
    renameSync(draftDir, outDir);
    writeFileSync(stamp, hash);
  } finally {
    closeSync(lock);
  }
}
