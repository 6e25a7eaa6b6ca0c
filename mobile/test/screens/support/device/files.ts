import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Directory, File, Paths } from 'expo-file-system';

export const JPEG = readFileSync(join(__dirname, 'photo.jpg'));

/** The camera and the picker both leave their file in the cache. */
export function putInCache(content: Uint8Array, extension: string) {
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.write(content);
  return file.uri;
}

/** The system does this to the cache whenever it is short of space. */
export function empty(folder: Directory) {
  folder.list().forEach((entry) => entry.delete());
}

export function durableFiles(folder = Paths.document): File[] {
  return folder.list().flatMap((entry) => (entry instanceof Directory ? durableFiles(entry) : entry));
}
