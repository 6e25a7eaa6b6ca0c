import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { DataFolderInUse } from '../db/data-folder';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { connect, type DatabaseTarget } from '../db/open';
import { LiveBus } from '../live/bus';
import { SharedBus } from '../live/shared-bus';
import { UsageError } from '../refusal';
import { runOperation, type Perform } from './operations';
import { connectToServer, type Connection } from './socket';

const RETRY_MS = 100;
const QUIET_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 120_000;
const HOW_TO_START = 'A new one is made by "serve" or "company add".';

export interface ReachOptions {
  /** Most commands make no sense on a new database, so for them a mistyped folder is an error. */
  mayCreate?: boolean;
  tell?: (notice: string) => void;
}

export function holdsDatabase(dataDir: string): boolean {
  return existsSync(join(dataDir, 'database'));
}

/** Files written as root would be out of the server's reach afterwards. */
export function requireOwnFolder(dataDir: string): void {
  const owner = statSync(dataDir, { throwIfNoEntry: false })?.uid;
  if (process.getuid?.() === 0 && owner) {
    throw new UsageError(
      `${dataDir} belongs to another user (id ${owner}). Run the command as that user, not as root.`,
    );
  }
}

async function hasSchema(database: Database): Promise<boolean> {
  const found = await database.asOwner((tx) =>
    tx.first({ text: "select where to_regclass('schema_migrations') is not null", values: [] }),
  );
  return found !== undefined;
}

async function openHere(target: DatabaseTarget, { mayCreate }: ReachOptions): Promise<Connection> {
  const database = await connect(target);
  try {
    if (!mayCreate && target.kind === 'postgres' && !(await hasSchema(database))) {
      throw new UsageError(`DATABASE_URL names a database with no dock-scheduling site in it. ${HOW_TO_START}`);
    }
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  const bus = target.kind === 'postgres' ? new SharedBus(database) : new LiveBus();
  return {
    perform: (name, input, emit = async () => undefined) =>
      runOperation({ database, bus, now: Date.now, emit }, name, input) as never,
    close: () => bus.close().then(database.close),
  };
}

async function reach(target: DatabaseTarget, options: ReachOptions): Promise<Connection> {
  if (target.kind !== 'embedded') return openHere(target, options);
  const { dataDir } = target;
  // A server that is making its database for the first time has only its lock so far.
  if (!holdsDatabase(dataDir) && !existsSync(join(dataDir, 'database.new'))) {
    if (!options.mayCreate) throw new UsageError(`There is no database in ${dataDir}. Check --data. ${HOW_TO_START}`);
    options.tell?.(`Making a new database in ${dataDir}`);
  }
  // Whoever has the folder without answering is another command, or a server that is starting or stopping.
  for (let waited = 0; ; waited += RETRY_MS) {
    const server = await connectToServer(dataDir);
    if (server) return server;
    requireOwnFolder(dataDir);
    try {
      return await openHere(target, options);
    } catch (error) {
      if (!(error instanceof DataFolderInUse) || waited >= LONGEST_WAIT_MS) throw error;
    }
    if (waited === QUIET_WAIT_MS) options.tell?.(`Waiting for another process to finish with ${dataDir}...`);
    await sleep(RETRY_MS);
  }
}

/** Runs operations through the server that has the data folder open or, failing that, in this process. */
export async function withSite<T>(
  target: DatabaseTarget,
  options: ReachOptions,
  work: (perform: Perform) => Promise<T>,
): Promise<T> {
  const connection = await reach(target, options);
  try {
    return await work(connection.perform);
  } finally {
    await connection.close();
  }
}
