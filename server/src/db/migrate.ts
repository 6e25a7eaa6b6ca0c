import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';

import { packagePath } from '../package-root';
import { UsageError } from '../refusal';
import type { Database } from './database';
import type { Transaction } from './transaction';

const MIGRATIONS_DIR = packagePath('server/migrations');
/** Any fixed number. It makes instances that start together take turns. */
const MIGRATION_LOCK = 7_202_701;

export async function knownMigrations(): Promise<string[]> {
  return (await readdir(MIGRATIONS_DIR)).filter((name) => name.endsWith('.sql')).sort();
}

/** Applies those of the `wanted` migrations that the database lacks. */
export async function applyMigrations(tx: Transaction, wanted: string[]): Promise<void> {
  const access = await tx.first(sql<{ owner: boolean }>`select pg_has_role('pg_database_owner', 'usage') as owner`);
  if (!access?.owner) throw new UsageError('The user in DATABASE_URL must own the database.');

  tx.enqueue(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  tx.enqueue(sql`create table if not exists schema_migrations (name text primary key)`);
  const applied = (await tx.rows(sql<{ name: string }>`select name from schema_migrations`)).map((row) => row.name);
  if (applied.some((name) => !wanted.includes(name))) {
    throw new UsageError('This database was written by a newer release of dock-scheduling. Upgrade to open it.');
  }
  for (const name of wanted.filter((file) => !applied.includes(file))) {
    await tx.rows(sql.raw(await readFile(join(MIGRATIONS_DIR, name), 'utf8')));
    tx.enqueue(sql`insert into schema_migrations values (${name})`);
  }
}

/** Brings the schema up to date, all or nothing. */
export async function migrate(database: Database): Promise<void> {
  const known = await knownMigrations();
  await database.asOwner((tx) => applyMigrations(tx, known));
}
