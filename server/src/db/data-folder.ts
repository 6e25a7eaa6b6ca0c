import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { UsageError } from '../refusal';

export class DataFolderInUse extends UsageError {
  constructor(dataDir: string) {
    super(`The data folder ${dataDir} is in use by another dock-scheduling process. Stop it, or use another --data.`);
  }
}

/**
 * Two processes in one folder would silently lose commits. The operating system drops this lock when its
 * process dies, so a crash leaves nothing to clean up. Returns the function that unlocks.
 */
export function lockDataFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lockFile = openSync(join(dataDir, 'lock'), 'a', 0o600);
  if (tryLock(lockFile)) return () => closeSync(lockFile);
  closeSync(lockFile);
  throw new DataFolderInUse(dataDir);
}
