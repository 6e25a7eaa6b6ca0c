import { MINUTE_MS, toInstant } from '@dock-scheduling/domain';
import { sql } from 'kysely';

import { build } from '../db/query';
import type { Transaction } from '../db/transaction';

export const SIGN_IN_LIMITS = { perAccount: 10, perAddress: 300, windowMs: 5 * MINUTE_MS } as const;

export interface Attempt {
  address: string;
  email: string;
}

/**
 * Counts an attempt before its password is checked, and tells whether it may go on. One account adds at most
 * its own limit to the address's count, so one person's typos cannot lock out a site that shares an address.
 * The counts are in the database, so they hold across instances.
 */
export async function admitAttempt(tx: Transaction, { address, email }: Attempt, now: number): Promise<boolean> {
  const { perAccount, perAddress, windowMs } = SIGN_IN_LIMITS;
  tx.enqueue(sql`delete from sign_in_attempts where address = ${address} and expires_at <= ${toInstant(now)}`);
  const counted = await tx.first(sql`
    insert into sign_in_attempts as earlier (address, email, attempts, expires_at)
    select ${address}, ${email}, 1, ${toInstant(now + windowMs)}
    where (select coalesce(sum(attempts), 0) from sign_in_attempts where address = ${address}) < ${perAddress}
    on conflict (address, email) do update set attempts = earlier.attempts + 1 where earlier.attempts < ${perAccount}
    returning attempts`);
  return counted !== undefined;
}

export function forgiveAttempts(tx: Transaction, { address, email }: Attempt): void {
  tx.enqueue(build.deleteFrom('sign_in_attempts').where('address', '=', address).where('email', '=', email));
}
