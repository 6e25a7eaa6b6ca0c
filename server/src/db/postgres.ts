import pg from 'pg';

import { Database } from './database';

const POOL_SIZE = 10;

export function connectionConfig(url: string): pg.ClientConfig {
  return { connectionString: url, connectionTimeoutMillis: 5000, keepAlive: true, application_name: 'dock-scheduling' };
}

export function openPostgres(url: string): Database {
  const pool = new pg.Pool({
    ...connectionConfig(url),
    max: POOL_SIZE,
    pipeline: true,
    // An instance that vanishes in the middle of a write must not keep that schedule locked.
    idle_in_transaction_session_timeout: 30_000,
    // Connections keep their prepared statements, so they stay open.
    idleTimeoutMillis: 0,
  });
  // Unheard, these events would end the process. A broken connection fails its own queries, and the pool replaces it.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Database(pool, () => pool.end());
}
