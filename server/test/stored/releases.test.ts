import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { describe, expect, onTestFinished, test } from 'vitest';

import { restoreBackup } from '../../src/admin/backup/restore';
import type { DatabaseTarget } from '../../src/db/open';
import { startServer } from '../../src/runtime/server';
import { accepted, Client, overHttp } from '../support/client';
import { emptyTarget, postgresAdminUrl, scratchDir } from '../support/targets';
import { migrationHash, READER, readEverything, RELEASES_DIR } from './site';

function emptyFolder() {
  const dataDir = scratchDir();
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  return { kind: 'embedded', dataDir } as const;
}

describe.each(readdirSync(RELEASES_DIR))('what release %s stored', (release) => {
  const file = (name: string) => join(RELEASES_DIR, release, name);
  const expected = JSON.parse(readFileSync(file('expected.json'), 'utf8'));

  async function expectWhole(target: DatabaseTarget) {
    const { url, close } = await startServer({ target, host: '127.0.0.1', port: 0 });
    try {
      expect(await readEverything(url)).toMatchObject(expected.site);
      // Work goes on from there, and its history comes last.
      const operator = await Client.signIn(overHttp(url), READER);
      const truck = expected.site.schedules.find(({ status }: { status: string }) => status === 'unloading');
      expect(accepted(await operator.write(truck, 'transition', { step: 'verifying' })).status).toBe('verifying');
      const { status, history } = await operator.detail(truck);
      expect([status, history.at(-1).type]).toEqual(['verifying', 'verifying']);
    } finally {
      await close();
    }
  }

  test('restores whole from its backup', async () => {
    const target = postgresAdminUrl ? await emptyTarget() : emptyFolder();
    expect(await restoreBackup(file('site.backup'), target)).toMatchObject({ schedules: 6, photos: 1 });
    await expect(restoreBackup(file('site.backup'), target)).rejects.toThrow('is not empty');
    await expectWhole(target);
  });

  test.skipIf(postgresAdminUrl)('opens whole from its data folder', async () => {
    const target = emptyFolder();
    const input = brotliDecompressSync(readFileSync(file('folder.tar.br')));
    execFileSync('tar', ['-xf', '-'], { cwd: target.dataDir, input });
    await expectWhole(target);
  });

  test('came from migrations that have not been edited since', () => {
    const names = Object.keys(expected.migrations);
    expect(Object.fromEntries(names.map((name) => [name, migrationHash(name)]))).toEqual(expected.migrations);
  });
});
