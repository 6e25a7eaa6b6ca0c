// Run once for each release: node scripts/run.js script server/test/stored/make.ts
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';

import sharp from 'sharp';

import { readTables } from '../../src/admin/backup/format';
import { knownMigrations } from '../../src/db/migrate';
import { VERSION } from '../../src/package-root';
import { startServer } from '../../src/runtime/server';
import { insertStandInAccounts } from '../../src/stand-in/accounts';
import { accepted, bayId, booking, Client, overHttp, scheduleIn } from '../support/client';
import { commandLine } from '../support/command';
import { START } from '../support/site';
import { scratchDir } from '../support/targets';
import { migrationHash, READER, readEverything, RELEASES_DIR } from './site';

const outDir = join(RELEASES_DIR, VERSION);
mkdirSync(RELEASES_DIR, { recursive: true });
// Fails if it exists: what a release has stored is never made again.
mkdirSync(outDir);

const dataDir = scratchDir();
const { url, services, close } = await startServer({
  target: { kind: 'embedded', dataDir },
  host: '127.0.0.1',
  port: 0,
  now: () => START,
  prepare: ({ database }) => insertStandInAccounts(database),
});
const coordinator = await Client.signIn(overHttp(url), 'coordinator@acme.test');
const operator = await Client.signIn(overHttp(url), READER);
await Client.signIn(overHttp(url), 'admin@acme.test', 'a wrong password');
accepted(await operator.post('/device-tokens', { platform: 'android', token: 'sample-token' }));

const papers = {
  orders: [{ number: 'STORED-PO', expectedDate: '2027-01-06' }],
  invoices: [{ number: 'STORED-7', series: '1', issueDate: '2027-01-05', totalAmount: 1234.56, accessKey: '007' }],
};
const received = await scheduleIn(
  coordinator,
  'received',
  booking(START, { ticketCode: 'STORED-1', ...papers }),
  bayId('Dock 1'),
);
// None is left confirmed, which a later day would turn into a no-show.
for (const status of ['requested', 'rescheduled', 'rejected', 'cancelled', 'unloading'] as const) {
  await scheduleIn(coordinator, status, booking(START, { ticketCode: `STORED-${status}` }));
}
const body = 'Sample note: "quotes", a \\ backslash, (brackets),\na second line, é and 🚚';
accepted(await operator.post(`/schedules/${received.id}/notes`, { body }, randomUUID()));

const photo = await sharp({ create: { width: 320, height: 240, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
const form = new FormData();
form.append('caption', 'Sample seal');
form.append('file', new Blob([photo], { type: 'image/jpeg' }), 'seal.jpg');
const headers = { authorization: `Bearer ${operator.accessToken}` };
await fetch(`${url}/schedules/${received.id}/attachments`, { method: 'POST', headers, body: form });

for (const { name } of await services.database.asOwner(readTables)) {
  const { rowCount } = await services.database.pool.query(`select from ${name} limit 1`);
  if (!rowCount) throw new Error(`The table ${name} has no row. Give it one here.`);
}
const migrations = Object.fromEntries((await knownMigrations()).map((name) => [name, migrationHash(name)]));
const expected = { migrations, site: await readEverything(url) };
writeFileSync(join(outDir, 'expected.json'), `${JSON.stringify(expected, null, 2)}\n`);
await close();

await commandLine().succeed('backup', join(outDir, 'site.backup'), '--data', dataDir);
const archive = execFileSync('tar', ['-cf', '-', 'database'], { cwd: dataDir, maxBuffer: Infinity });
// A wide window finds the template databases, which are nearly copies of one another.
const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
writeFileSync(join(outDir, 'folder.tar.br'), brotliCompressSync(archive, { params }));
rmSync(dataDir, { recursive: true });
