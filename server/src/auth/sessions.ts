import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { HOUR_MS, toInstant, type SignedIn, type Tokens, type User } from '@dock-scheduling/domain';
import { sql } from 'kysely';

import type { Identity } from '../db/database';
import { build, type Query } from '../db/query';
import { found, Refusal } from '../refusal';
import type { ApiServices } from '../services';
import { passwordMatches } from './passwords';
import { admitAttempt, forgiveAttempts, type Attempt } from './sign-in-attempts';

/** A session ends after this long without a refresh. */
export const SESSION_IDLE_MS = 7 * 24 * HOUR_MS;

function digest(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

function selectUser(userId: string): Query<User> {
  return sql<User>`
    select u.id, u.company_id as "companyId", c.name as "companyName", u.auth_subject as "authSubject", u.name, u.role,
      array(select l.id from user_locations ul join locations l on l.id = ul.location_id
            where ul.user_id = u.id order by l.name) as "locationIds"
    from users u join companies c on c.id = u.company_id where u.id = ${userId}`;
}

export function readCurrentUser({ database }: ApiServices, identity: Identity): Promise<User> {
  return database.asUser(identity, async (tx, caller) => found((await tx.finish(selectUser((await caller).id)))[0]));
}

export async function signIn(services: ApiServices, attempt: Attempt, password: string): Promise<SignedIn> {
  const [admitted, account] = await services.database.asOwner((tx) =>
    Promise.all([
      !services.limitsSignIns || admitAttempt(tx, attempt, services.tokens.now()),
      tx.first(
        build
          .selectFrom('users')
          .innerJoin('credentials', 'user_id', 'users.id')
          .select(['id', 'password_hash'])
          .where('auth_subject', '=', attempt.email)
          .where('disabled', '=', false),
      ),
    ]),
  );
  if (!admitted) throw new Refusal('too_many_requests', 'Too many sign-in attempts. Wait 5 minutes and try again.');
  if (!account) throw new Refusal('unknown_account');
  if (!(await passwordMatches(account.password_hash, password))) throw new Refusal('invalid_credentials');
  await services.database.asOwner(async (tx) => forgiveAttempts(tx, attempt));
  return openSession(services, account.id);
}

export async function openSession({ database, tokens }: ApiServices, userId: string): Promise<SignedIn> {
  const sessionId = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  const [user] = await database.asOwner((tx) => {
    tx.enqueue(
      build.insertInto('sessions').values({
        id: sessionId,
        user_id: userId,
        refresh_token_hash: digest(refreshToken),
        expires_at: toInstant(tokens.now() + SESSION_IDLE_MS),
      }),
    );
    return tx.finish(selectUser(userId));
  });
  return { accessToken: await tokens.issue({ sessionId }), refreshToken, user: found(user) };
}

/** The refresh token stays the same, so a reply that is lost on the way signs nobody out. */
export async function refreshSession({ database, tokens }: ApiServices, refreshToken: string): Promise<Tokens> {
  const now = tokens.now();
  const [session] = await database.asOwner((tx) =>
    tx.finish(sql<Identity>`
      update sessions set expires_at = ${toInstant(now + SESSION_IDLE_MS)} from users
      where users.id = user_id and not disabled
        and refresh_token_hash = ${digest(refreshToken)} and expires_at > ${toInstant(now)}
      returning sessions.id as "sessionId"`),
  );
  if (!session) throw new Refusal('session_expired');
  return { accessToken: await tokens.issue(session), refreshToken };
}

export async function endSession({ database, bus }: ApiServices, refreshToken: string): Promise<void> {
  const ended = await database.asOwner((tx) =>
    tx.finish(build.deleteFrom('sessions').where('refresh_token_hash', '=', digest(refreshToken)).returning('id')),
  );
  if (ended.length > 0) bus.publish([{ kind: 'access-changed' }]);
}

export async function forgetExpiredSessions({ database, tokens }: ApiServices): Promise<void> {
  const now = new Date(tokens.now());
  await database.asOwner(async (tx) => {
    tx.enqueue(build.deleteFrom('sessions').where('expires_at', '<=', now));
    tx.enqueue(build.deleteFrom('sign_in_attempts').where('expires_at', '<=', now));
  });
}
