import { MINUTE_MS } from '@dock-scheduling/domain';
import { describe, expect, test } from 'vitest';

import { AccessTokens } from '../src/auth/access-tokens';
import { SESSION_IDLE_MS } from '../src/auth/sessions';
import { SIGN_IN_LIMITS } from '../src/auth/sign-in-attempts';
import { sampleId } from '../src/sites/sample-site';
import { Client, NORTH } from './support/client';
import { site } from './support/shared-site';

const { anonymous, sessionClock } = site;
const signIn = (email: string, password = 'stand-in') => anonymous.post('/auth/sign-in', { email, password });
const refresh = ({ refreshToken }: Client) => anonymous.post('/auth/refresh', { refreshToken });

test('sign-in gives tokens and the user, however the e-mail is typed', async () => {
  const { body } = await signIn(' Operator@ACME.test ');
  expect(body.user).toMatchObject({ role: 'operator', companyName: 'Acme', locationIds: [NORTH] });
  expect((await new Client(site.transport, body.accessToken).get('/me')).body).toEqual(body.user);
  const stored = JSON.stringify(await site.sql('select * from credentials, sessions'));
  expect(stored).toContain('$argon2id$');
  for (const secret of [body.refreshToken, 'stand-in']) expect(stored).not.toContain(secret);
});

test('a wrong password and an unknown account have their own messages', async () => {
  expect(await signIn('operator@acme.test', 'wrong')).toMatchObject({
    status: 401,
    body: { message: 'Invalid credentials' },
  });
  const { status, body } = await signIn('nobody@acme.test');
  expect([status, body.code]).toEqual([404, 'unknown_account']);
  expect(body.message).toContain('Contact your company administrator');
});

test('an access token expires, and refreshing can be repeated when its reply is lost', async () => {
  const user = await site.as('operator');
  sessionClock.time += 16 * MINUTE_MS;
  expect((await user.get('/me')).body.code).toBe('session_expired');
  await refresh(user);
  const { body } = await refresh(user);
  expect((await new Client(site.transport, body.accessToken).get('/me')).status).toBe(200);
});

test('a session lasts while it is used and ends when it is not', async () => {
  const [used, idle] = [await site.as('operator'), await site.as('operator')];
  sessionClock.time += SESSION_IDLE_MS - 1;
  await refresh(used);
  sessionClock.time += 1;
  expect([(await refresh(used)).status, (await refresh(idle)).status]).toEqual([200, 401]);
});

test('sign-out ends that session at once, and no other', async () => {
  const [leaving, staying] = [await site.as('operator'), await site.as('operator')];
  expect((await anonymous.post('/auth/sign-out', { refreshToken: leaving.refreshToken })).status).toBe(204);
  const replies = [await leaving.get('/schedules'), await refresh(leaving), await staying.get('/schedules')];
  expect(replies.map((reply) => reply.status)).toEqual([401, 401, 200]);
});

test("a token signed with another server's secret is refused, and a short secret is not taken", async () => {
  const { database, tokens } = site.services;
  const identity = await tokens.verify(site.operator.accessToken!);
  const tokenFrom = async (secret?: string) => (await AccessTokens.open(database, tokens.now, secret)).issue(identity);
  expect((await new Client(site.transport, await tokenFrom()).get('/me')).status).toBe(200);
  expect((await new Client(site.transport, await tokenFrom('x'.repeat(32))).get('/me')).status).toBe(401);
  await expect(tokenFrom('short')).rejects.toThrow('at least 32 characters');
});

test('a changed role, a removed location and a disabled user take effect at the next request', async () => {
  const user = await site.as('operator2');
  const id = sampleId('operator2@acme.test');
  const schedule = await site.schedule('confirmed');
  const arrive = async () => (await user.write(schedule, 'transition', { step: 'arrived' })).status;
  await site.sql(`update users set role = 'manager' where id = $1`, [id]);
  expect(await arrive()).toBe(403);
  await site.sql('delete from user_locations where user_id = $1', [id]);
  expect(await arrive()).toBe(404);
  expect((await user.get('/schedules')).body).toEqual({ items: [], carriedOver: [] });
  await site.sql('update users set disabled = true where id = $1', [id]);
  expect([await arrive(), (await refresh(user)).status, (await signIn('operator2@acme.test')).status]).toEqual([
    401, 401, 404,
  ]);
});

describe('sign-in attempts', () => {
  const { perAccount, perAddress, windowMs } = SIGN_IN_LIMITS;
  const tries = (count: number, email: (index: number) => string) =>
    Promise.all(Array.from({ length: count }, (_, index) => signIn(email(index), 'wrong')));

  test("one person's typos lock out nobody else at their address, and only for a while", async () => {
    const replies = await tries(perAddress + 20, () => 'operator@acme.test');
    expect(replies.filter((reply) => reply.status === 401)).toHaveLength(perAccount);
    expect((await signIn('operator@acme.test')).body.code).toBe('too_many_requests');
    expect((await signIn('coordinator@acme.test')).status).toBe(200);
    sessionClock.time += windowMs;
    expect((await signIn('operator@acme.test')).status).toBe(200);
  });

  test('a success clears the count', async () => {
    for (let round = 0; round < 2; round++) {
      await tries(perAccount - 1, () => 'operator@acme.test');
      expect((await signIn('operator@acme.test')).status).toBe(200);
    }
  });

  test('an address that tries many accounts is stopped, and other addresses are not', async () => {
    await tries(perAddress, (index) => `guess${index}@acme.test`);
    const payload = { email: 'operator@acme.test', password: 'stand-in' };
    const from = (remoteAddress: string, headers = {}) =>
      site.app.inject({ method: 'POST', url: '/auth/sign-in', payload, remoteAddress, headers });
    expect((await from('127.0.0.1', { 'x-forwarded-for': '127.0.0.9' })).statusCode).toBe(429);
    expect((await from('127.0.0.2')).statusCode).toBe(200);
  });
});
