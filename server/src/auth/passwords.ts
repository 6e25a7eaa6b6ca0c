import { randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

/** Without look-alikes such as 0 and O, because people read these codes aloud and type them in gloves. */
const READABLE = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export function readableCode(length: number): string {
  return Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join('');
}

export function generatePassword(): string {
  return [readableCode(4), readableCode(4), readableCode(4)].join('-').toLowerCase();
}

/** Argon2id. Keyboards differ in how they compose accents, so the text is normalised first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

export function passwordMatches(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize());
}
