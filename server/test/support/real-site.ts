import { rmSync } from 'node:fs';

import { onTestFinished } from 'vitest';

import { openDatabase, type DatabaseTarget } from '../../src/db/open';
import { insertStandInAccounts } from '../../src/stand-in/accounts';
import { Client, overHttp } from './client';
import { commandLine } from './command';
import { emptyTarget, postgresAdminUrl, scratchDir } from './targets';

/** A database on disk with the stand-in's accounts, for `serve` to run on as a process of its own. */
export async function realSite(postgresUrl?: string) {
  const dataDir = scratchDir();
  onTestFinished(() => rmSync(dataDir, { recursive: true, force: true }));
  let target: DatabaseTarget = postgresAdminUrl ? await emptyTarget() : { kind: 'embedded', dataDir };
  if (postgresUrl) target = { kind: 'postgres', url: postgresUrl };
  const database = await openDatabase(target);
  await insertStandInAccounts(database);
  await database.close();

  const command = commandLine({ env: target.kind === 'postgres' ? { DATABASE_URL: target.url } : {} });
  const args = ['serve', ...(target.kind === 'embedded' ? ['--data', dataDir] : [])];
  async function serve() {
    const server = await command.serve(...args);
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return { ...server, signIn: (account: string) => Client.signIn(overHttp(server.url), `${account}@acme.test`) };
  }
  return { target, command, args, serve };
}
