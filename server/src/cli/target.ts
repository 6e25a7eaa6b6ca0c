import { statSync } from 'node:fs';
import { resolve } from 'node:path';

import { InvalidArgumentError, Option } from 'commander';

import type { DatabaseTarget } from '../db/open';
import { UsageError } from '../refusal';

export const DEFAULT_DATA_DIR = '.data/site';

export function dataOption(): Option {
  return new Option(
    '--data <dir>',
    `folder for the embedded database and photos (default: ${DEFAULT_DATA_DIR}; set DATABASE_URL for PostgreSQL instead)`,
  ).argParser((dir) => {
    // An unset shell variable must not quietly mean the default folder.
    if (dir.trim() === '') throw new InvalidArgumentError('Give a folder.');
    return dir;
  });
}

/** `npm run cli` changes to the checkout's root, and says in INIT_CWD where the user typed the command. */
export function resolveUserPath(path: string): string {
  const isMoved = process.env.npm_lifecycle_script?.startsWith('node scripts/run.js cli');
  return resolve(isMoved ? (process.env.INIT_CWD ?? '') : '', path);
}

export function existingFile(file: string): string {
  const path = resolveUserPath(file);
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found || found.isDirectory()) throw new UsageError(`There is no file ${path}.`);
  return path;
}

export function chooseTarget({ data }: { data?: string }): DatabaseTarget {
  const url = process.env.DATABASE_URL;
  if (url && data) throw new UsageError('Both --data and DATABASE_URL are given. Use one of them.');
  if (url && !/^postgres(ql)?:\/\//.test(url)) {
    throw new UsageError('DATABASE_URL must look like postgres://user:password@host/database.');
  }
  if (url) return { kind: 'postgres', url };
  return { kind: 'embedded', dataDir: data ? resolveUserPath(data) : resolve(DEFAULT_DATA_DIR) };
}
