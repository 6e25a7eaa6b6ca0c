import { randomUUID } from 'node:crypto';

import type { DevicePlatform } from '@dock-scheduling/domain';
import { sql } from 'kysely';

import type { Database, Identity } from '../db/database';
import { build } from '../db/query';
import { Refusal } from '../refusal';

/**
 * A session is one phone, so its new token replaces its old one. On a shared phone the token moves to the latest
 * user, which takes the owner's view: the earlier user's row is hidden from this one.
 */
export function recordDeviceToken(
  database: Database,
  { sessionId }: Identity,
  { platform, token }: { platform: DevicePlatform; token: string },
): Promise<void> {
  return database.asOwner(async (tx) => {
    const session = await tx.first(sql<{ user_id: string }>`
      select user_id from sessions join users on users.id = user_id
      where sessions.id = ${sessionId} and not disabled for no key update of sessions`);
    if (!session) throw new Refusal('session_expired');

    const holder = { user_id: session.user_id, session_id: sessionId, platform };
    tx.enqueue(build.deleteFrom('device_tokens').where('session_id', '=', sessionId).where('platform', '=', platform));
    tx.enqueue(
      build
        .insertInto('device_tokens')
        .values({ id: randomUUID(), token, ...holder })
        .onConflict((conflict) => conflict.column('token').doUpdateSet(holder)),
    );
  });
}

export async function forgetDeviceToken(database: Database, identity: Identity, token: string): Promise<void> {
  await database.asUser(identity, (tx) => tx.finish(build.deleteFrom('device_tokens').where('token', '=', token)));
}
