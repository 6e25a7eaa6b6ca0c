import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Holds for this file in a checkout, and for the bundle as long as that is two folders deep as well. */
const PACKAGE_ROOT = new URL('../../', import.meta.url);

export function packagePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, PACKAGE_ROOT));
}

export const VERSION = (JSON.parse(readFileSync(packagePath('package.json'), 'utf8')) as { version: string }).version;
