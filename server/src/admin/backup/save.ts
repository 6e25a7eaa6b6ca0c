import { randomBytes } from 'node:crypto';
import { createWriteStream, existsSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';

import { syncPath, SYNCS_FOLDERS } from '../../db/synced-file-system';
import { UsageError } from '../../refusal';
import { writeLine } from '../lines';
import type { Perform } from '../operations';
import type { Contents } from './format';

function refuseExisting(path: string): void {
  if (existsSync(path))
    throw new UsageError(`${path} exists already, and a backup overwrites nothing. Give a new name.`);
}

/** The file gets its name only once it is whole and on disk. */
export async function saveBackup(perform: Perform, path: string): Promise<Contents> {
  refuseExisting(path);
  if (!existsSync(dirname(path))) throw new UsageError(`There is no folder ${dirname(path)}.`);
  const draft = `${path}.${randomBytes(4).toString('hex')}.partial`;
  const gzip = createGzip({ level: constants.Z_BEST_SPEED });
  const written = pipeline(gzip, createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true }));
  try {
    const dumped = perform('dumpDatabase', undefined, (line) => writeLine(gzip, line));
    const [, contents] = await Promise.all([written, dumped.then((result) => (gzip.end(), result))]);
    refuseExisting(path);
    renameSync(draft, path);
    if (SYNCS_FOLDERS) syncPath(dirname(path));
    return contents;
  } finally {
    gzip.destroy();
    await written.catch(() => undefined);
    rmSync(draft, { force: true });
  }
}
