import fs from 'node:fs';

import { expect, onTestFinished, test, vi } from 'vitest';

import { maintainEmbedded } from '../src/db/embedded';
import { openDatabase } from '../src/db/open';
import { writeSetting } from '../src/db/settings';
import { realSite } from './support/real-site';

test('a second server on the same data folder is refused, and the first goes on', async () => {
  const site = await realSite();
  const first = await site.serve();
  const second = await site.command.run([...site.args, '--port', '0']);
  expect(second.status).toBe(1);
  expect(second.stderr).toContain('is in use by another dock-scheduling process');
  expect((await fetch(`${first.url}/health`)).status).toBe(200);
});

test('a commit syncs the write-ahead log to disk before it is acknowledged', async () => {
  const { target } = await realSite();
  const opened = vi.spyOn(fs, 'openSync');
  const synced = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => void vi.restoreAllMocks());
  const database = await openDatabase(target);
  onTestFinished(database.close);

  await database.asOwner(async (tx) => {
    writeSetting(tx, 'signing_secret', 'x');
    synced.mockClear();
  });
  const pathOf = (descriptor: number) =>
    opened.mock.calls[opened.mock.results.findLastIndex(({ value }) => value === descriptor)][0];
  expect(synced.mock.calls.map(([descriptor]) => pathOf(descriptor))).toContainEqual(expect.stringContaining('pg_wal'));
});

test('maintenance keeps a much-updated table from growing', async () => {
  const database = await openDatabase((await realSite()).target);
  onTestFinished(database.close);
  await database.runAlone(`insert into settings select n, repeat('x', 500) from generate_series(1, 1000) n`);
  const sizes: number[] = [];
  for (let round = 0; round < 8; round++) {
    await database.runAlone('update settings set value = reverse(value)');
    await maintainEmbedded(database);
    sizes.push((await database.runAlone(`select pg_relation_size('settings')::int as bytes`))[0].bytes);
  }
  expect(sizes.at(-1)).toBeLessThan(sizes[0] * 1.2);
});

test('a database from a newer release is refused', async () => {
  const { target } = await realSite();
  const database = await openDatabase(target);
  await database.runAlone(`insert into schema_migrations (name) values ('999-later.sql')`);
  await database.close();
  await expect(openDatabase(target)).rejects.toThrow('newer release');
});
