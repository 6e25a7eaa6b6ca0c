import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { DatabaseTarget } from '../../src/db/open';
import { createDatabase } from './postgres-cluster';

/** Set in the `postgres` test project, which runs the server's tests a second time. */
export const postgresAdminUrl = process.env.TEST_POSTGRES_URL;

/** An empty database of the kind under test. */
export async function emptyTarget(): Promise<DatabaseTarget> {
  return postgresAdminUrl ? { kind: 'postgres', url: await createDatabase(postgresAdminUrl) } : { kind: 'memory' };
}

export function scratchDir(): string {
  return mkdtempSync(join(tmpdir(), 'dock-test-'));
}
