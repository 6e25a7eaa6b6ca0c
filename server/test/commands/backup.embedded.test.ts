import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { afterAll, expect, test } from 'vitest';

import { restoreBackup } from '../../src/admin/backup/restore';
import { saveBackup } from '../../src/admin/backup/save';
import { runOperation, type Perform } from '../../src/admin/operations';
import { openDatabase } from '../../src/db/open';
import { openTestSite } from '../support/site';
import { scratchDir } from '../support/targets';

const dir = scratchDir();
const site = await openTestSite();
afterAll(async () => {
  await site.close();
  rmSync(dir, { recursive: true });
});

function backUp(name: string, afterEachLine = async (): Promise<unknown> => undefined) {
  const perform: Perform = (operation, input, onLine) => {
    const emit = async (line: string) => void (await onLine!(line), await afterEachLine());
    return runOperation({ ...site.services, emit }, operation, input) as never;
  };
  return saveBackup(perform, join(dir, name));
}

await site.schedule('received');
await backUp('first');
const first = readFileSync(join(dir, 'first'));

test('a backup is private and overwrites nothing', async () => {
  expect(statSync(join(dir, 'first')).mode & 0o777).toBe(0o600);
  await expect(backUp('first')).rejects.toThrow('exists already');
  expect(readFileSync(join(dir, 'first'))).toEqual(first);
});

test('a backup that fails leaves no file and no cursor', async () => {
  await expect(backUp('failed', () => Promise.reject(new Error('Disk full')))).rejects.toThrow('Disk full');
  expect(readdirSync(dir).filter((name) => name.startsWith('failed'))).toEqual([]);
  expect(await site.sql("select from pg_cursors where name like 'backup%'")).toEqual([]);
});

test('the shift goes on during a backup, which holds the moment at which it began', async () => {
  const history = 'select * from history_events order by seq';
  const before = await site.sql(history);
  await backUp('busy', () => site.schedule('confirmed'));
  expect((await site.sql(history)).length).toBeGreaterThan(before.length);

  const target = { kind: 'embedded', dataDir: join(dir, 'restored') } as const;
  await restoreBackup(join(dir, 'busy'), target);
  const restored = await openDatabase(target);
  expect((await restored.pool.query(history).finally(restored.close)).rows).toEqual(before);
});

const lines = gunzipSync(first).toString();
test.each([
  ['a foreign file', Buffer.from('ticket,supplier\n'), /is not a backup/],
  ['a file cut short', first.subarray(0, -4), /damaged/],
  ['a file without its trailer', gzipSync(lines.replace(/.*\n$/, '')), /cut short/],
  ['a newer format', gzipSync(lines.replace('"format":1', '"format":999')), /newer release/],
])('%s is refused, and no database is left', async (name, content, message) => {
  const dataDir = join(dir, `for ${name}`);
  mkdirSync(dataDir);
  writeFileSync(join(dir, name), content);
  await expect(restoreBackup(join(dir, name), { kind: 'embedded', dataDir })).rejects.toThrow(message);
  expect(readdirSync(dataDir).filter((entry) => entry !== 'lock')).toEqual([]);
});
