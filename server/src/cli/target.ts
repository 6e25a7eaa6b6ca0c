import { resolve } from 'node:path';

import { Option } from 'commander';

import type { DatabaseTarget } from '../db/open';
import { UsageError } from '../refusal';

export const DEFAULT_DATA_DIR = '.data/site';

export function dataOption(): Option {
  return new Option(
    '--data <dir>',
    `folder for the embedded database and photos (default: ${DEFAULT_DATA_DIR}; set DATABASE_URL for PostgreSQL instead)`,
  );
}

/** `npm run cli` changes to the checkout's root, and says in INIT_CWD where the user typed the command. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.npm_lifecycle_event ? (process.env.INIT_CWD ?? '') : '', path);
}

export function chooseTarget({ data }: { data?: string }): DatabaseTarget {
  const url = process.env.DATABASE_URL;
  if (url && data) throw new UsageError('Both --data and DATABASE_URL are given. Use one of them.');
  if (url) return { kind: 'postgres', url };
  return { kind: 'embedded', dataDir: data ? resolveUserPath(data) : resolve(DEFAULT_DATA_DIR) };
}
