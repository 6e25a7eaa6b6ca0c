import type { Database } from './database';
import { migrate } from './migrate';
import { openPostgres } from './postgres';

export type DatabaseTarget =
  { kind: 'postgres'; url: string } | { kind: 'embedded'; dataDir: string } | { kind: 'memory' };

/** Opens the database as it is. */
export async function connect(target: DatabaseTarget): Promise<Database> {
  if (target.kind === 'postgres') return openPostgres(target.url);
  // Loaded on demand, so a server on PostgreSQL does not hold it in memory.
  const { openEmbedded, openInMemory } = await import('./embedded');
  return target.kind === 'embedded' ? openEmbedded(target.dataDir) : openInMemory();
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase(target: DatabaseTarget): Promise<Database> {
  const database = await connect(target);
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
