import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { packagePath } from '../server/src/package-root';

export class ProgramFailed extends Error {}

export function findOnPath(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find((path) => existsSync(path));
}

/** Runs a program from the checkout's root to its end. */
export async function run(program: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  const child = spawn(program, args, { cwd: packagePath('.'), stdio: 'inherit', ...options });
  const passOn = (signal: NodeJS.Signals): void => void child.kill(signal);
  process.on('SIGTERM', passOn);
  const [status] = await once(child, 'exit').finally(() => process.off('SIGTERM', passOn));
  if (status !== 0) throw new ProgramFailed(`Failed: ${[program, ...args].join(' ')}`);
}

/** Runs a script of an installed package, such as `vitest/vitest.mjs`, with no shell in between. */
export function runTool(script: string, args: string[], options?: SpawnOptions): Promise<void> {
  return run(process.execPath, [packagePath(`node_modules/${script}`), ...args], options);
}
