import { createReadStream, existsSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { sql } from 'kysely';
import type { z } from 'zod';

import { lockDataFolder } from '../../db/data-folder';
import { applyMigrations, knownMigrations } from '../../db/migrate';
import { connect, type DatabaseTarget } from '../../db/open';
import { syncPath, SYNCS_FOLDERS } from '../../db/synced-file-system';
import type { Transaction } from '../../db/transaction';
import { UsageError } from '../../refusal';
import { readLines } from '../lines';
import { requireOwnFolder } from '../reach';
import { BACKUP_FORMAT, countInto, entrySchema, headerSchema, readTables } from './format';
import type { Contents, Entry, Header, Table } from './format';

const DRAFT_DIR = 'restoring';
/** What an interrupted restore, or making a file system, leaves in a folder that is otherwise empty. */
const HARMLESS = ['lock', DRAFT_DIR, 'lost+found'];
const CHECKPOINT_EVERY_CHARS = 256 * 1024 * 1024;

interface Backup {
  header: Header;
  /** Throws unless the file turns out whole. */
  batches: AsyncGenerator<Extract<Entry, { table: string }>>;
}

async function openBackup(path: string, signal: AbortSignal): Promise<Backup> {
  const lines = readLines(pipeline(createReadStream(path, { signal }), createGunzip(), () => undefined));
  const damaged = new UsageError(`${path} is cut short or damaged. Nothing was restored.`);

  async function next<T>(schema: z.ZodType<T>, complaint: UsageError): Promise<T | undefined> {
    try {
      const line = await lines.next();
      return line.done ? undefined : schema.parse(JSON.parse(line.value));
    } catch (error) {
      throw 'syscall' in (error as Error) ? error : complaint;
    }
  }

  async function* batches(): Backup['batches'] {
    let rows = 0;
    let entry: Entry | undefined;
    while ((entry = await next(entrySchema, damaged)) && 'table' in entry) {
      rows += entry.rows.length;
      yield entry;
    }
    // Reading on to the very end is what checks gzip's checksum.
    if (entry?.totalRows !== rows || (await next(entrySchema, damaged))) throw damaged;
  }

  const foreign = new UsageError(`${path} is not a backup made by "dock-scheduling backup", or it is damaged.`);
  const header = await next(headerSchema, foreign);
  if (!header) throw foreign;
  const known = await knownMigrations();
  if (header.format > BACKUP_FORMAT || header.migrations.some((name) => !known.includes(name))) {
    throw new UsageError(`${path} was made by a newer release of dock-scheduling. Upgrade to restore it.`);
  }
  return { header, batches: batches() };
}

async function insertRows(tx: Transaction, { name, writableColumns }: Table, rows: string[]): Promise<void> {
  const columns = sql.join(writableColumns.map((column) => sql.id(column)));
  await tx.rows(sql`
    insert into ${sql.id(name)} (${columns}) overriding system value
    select ${columns} from unnest(${rows}::text[]::${sql.id(name)}[])`);
}

async function fill(tx: Transaction, { header, batches }: Backup, isEmbedded: boolean): Promise<Contents> {
  if (await tx.first(sql`select from pg_tables where schemaname = 'public'`)) {
    throw new UsageError('The database in DATABASE_URL is not empty. Restore into a newly created one.');
  }
  // The rows go into the schema that they came from, and the later migrations then upgrade them.
  await applyMigrations(tx, header.migrations);
  const tables = await readTables(tx);
  // What the triggers made of each row is in the backup already.
  for (const { name } of tables) tx.enqueue(sql`alter table ${sql.id(name)} disable trigger user`);

  const contents = { createdAt: header.createdAt, schedules: 0, photos: 0 };
  let sinceCheckpoint = 0;
  for await (const { table: name, rows } of batches) {
    const table = tables.find((candidate) => candidate.name === name);
    try {
      await insertRows(tx, table!, rows);
    } catch (error) {
      // Damage shows in the checksum only at the end, and is the likelier cause.
      while (!(await batches.next()).done);
      throw error;
    }
    countInto(contents, name, rows.length);
    sinceCheckpoint += rows.reduce((sum, row) => sum + row.length, 0);
    // The embedded database never checkpoints by itself, so its log would grow as large as the backup.
    if (isEmbedded && sinceCheckpoint > CHECKPOINT_EVERY_CHARS) {
      sinceCheckpoint = 0;
      tx.enqueue(sql`checkpoint`);
    }
  }

  for (const { name, identityColumns } of tables) {
    tx.enqueue(sql`alter table ${sql.id(name)} enable trigger user`);
    for (const column of identityColumns) {
      tx.enqueue(
        sql`select setval(pg_get_serial_sequence(${name}, ${column}), max(${sql.id(column)})) from ${sql.id(name)}`,
      );
    }
    tx.enqueue(sql`analyze ${sql.id(name)}`);
  }
  await applyMigrations(tx, await knownMigrations());
  return contents;
}

async function restoreInto(target: DatabaseTarget, backup: Backup): Promise<Contents> {
  const database = await connect(target);
  return database.asOwner((tx) => fill(tx, backup, target.kind === 'embedded')).finally(database.close);
}

/** Made aside and then renamed, so that a server never finds half a restore. */
async function restoreFolder(dataDir: string, backup: Backup): Promise<Contents> {
  if (existsSync(dataDir) && readdirSync(dataDir).some((name) => !HARMLESS.includes(name))) {
    throw new UsageError(`${dataDir} is not empty, and a restore overwrites nothing. Give --data a new folder.`);
  }
  requireOwnFolder(dataDir);
  const unlock = lockDataFolder(dataDir);
  const draftDir = join(dataDir, DRAFT_DIR);
  const removeDraft = (): void => rmSync(draftDir, { recursive: true, force: true });
  try {
    removeDraft();
    const contents = await restoreInto({ kind: 'embedded', dataDir: draftDir }, backup);
    renameSync(join(draftDir, 'database'), join(dataDir, 'database'));
    if (SYNCS_FOLDERS) syncPath(dataDir);
    return contents;
  } finally {
    removeDraft();
    unlock();
  }
}

/** Restores all or nothing, into an empty folder or an empty PostgreSQL database. */
export async function restoreBackup(path: string, target: DatabaseTarget): Promise<Contents> {
  const reading = new AbortController();
  try {
    const backup = await openBackup(path, reading.signal);
    return await (target.kind === 'embedded' ? restoreFolder(target.dataDir, backup) : restoreInto(target, backup));
  } finally {
    reading.abort();
  }
}
