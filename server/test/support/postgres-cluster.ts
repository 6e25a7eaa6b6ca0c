import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import pg from 'pg';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs: POSTGRES_BIN, PATH, or where Debian puts them. */
export function findPostgresBin(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  return [
    ...(process.env.POSTGRES_BIN ? [process.env.POSTGRES_BIN] : []),
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((dir) => existsSync(join(dir, 'initdb')) && existsSync(join(dir, 'postgres')));
}

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

export interface Cluster {
  /** Connects as the superuser. */
  adminUrl: string;
  start(): void;
  /** `immediate` is a crash: the next start recovers from the write-ahead log. */
  stop(mode?: 'fast' | 'immediate'): void;
  remove(): void;
}

/**
 * Starts a throwaway PostgreSQL on loopback, or the one that `keptDir` holds from an earlier call.
 * `settings` are lines such as `shared_buffers=1GB`.
 */
export async function startCluster(settings: string[] = [], keptDir?: string): Promise<Cluster> {
  const bin = findPostgresBin();
  if (!bin) throw new Error('PostgreSQL is not installed. Install it, or name its programs in POSTGRES_BIN.');
  const dir = keptDir ?? mkdtempSync(join(tmpdir(), 'dock-postgres-'));
  const isNew = !existsSync(join(dir, 'data'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  const account = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (account) chownSync(dir, account.uid, account.gid);
  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(bin, program), ['-D', join(dir, 'data'), ...args], { ...account, cwd: dir, stdio: 'pipe' });

  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${dir}`,
    'max_connections=200',
  ];
  const start = () =>
    run(
      'pg_ctl',
      '-w',
      '-l',
      join(dir, 'log'),
      '-o',
      [...options, ...settings].map((line) => `-c ${line}`).join(' '),
      'start',
    );
  const stop = (mode = 'fast') => run('pg_ctl', '-w', '-m', mode, 'stop');
  if (isNew) run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();

  const adminUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  if (isNew) await runSql(adminUrl, 'create role dock login', 'create role dock_app nologin', 'grant dock_app to dock');
  return {
    adminUrl,
    start,
    stop,
    remove() {
      if (existsSync(join(dir, 'data', 'postmaster.pid'))) stop('immediate');
      rmSync(dir, { recursive: true, force: true });
    },
  };
}

export async function runSql(url: string, ...statements: string[]): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Makes an empty database whose owner is no superuser, as at a real site, and gives its DATABASE_URL. */
export async function createDatabase(adminUrl: string): Promise<string> {
  const name = `dock_${randomBytes(6).toString('hex')}`;
  await runSql(adminUrl, `create database ${name} owner dock`);
  return Object.assign(new URL(adminUrl), { username: 'dock', pathname: name }).href;
}
