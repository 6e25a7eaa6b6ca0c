import { MINUTE_MS } from '@dock-scheduling/domain';
import { describe, expect, test } from 'vitest';

import { serverAddressField } from '@/lib/session/server-address';

import { PORTAL_PAGE, type Fate, type Sent } from '../../../e2e/simulation/world/network';
import {
  backend,
  finish,
  handset,
  historyOf,
  isWrite,
  now,
  pass,
  sampleId,
  SECOND,
  truck,
  typesOf,
  until,
} from './support/yard';

const isRefresh = ({ path }: Sent) => path === '/auth/refresh';

describe('signing in', () => {
  test.each([
    ['operator@acme.test', 'wrong', {}, 'invalid_credentials'],
    ['nobody@acme.test', 'stand-in', {}, 'unknown_account'],
    ['operator@acme.test', 'stand-in', { request: 'lost' }, 'unreachable'],
    ['operator@acme.test', 'stand-in', { impostor: { ...PORTAL_PAGE, status: 401 } }, 'unreachable'],
  ] satisfies [string, string, Fate, string][])('%s with %s and %j gives %s', async (email, password, fate, result) => {
    const phone = await handset(null);
    phone.network.fate = () => fate;
    expect(await finish(phone.engine.signIn({ email, password }))).toBe(result);
    expect(phone.session.state.status).toBe('signedOut');
  });

  test('gives up after ten seconds, and a reply after that signs nobody in', async () => {
    const phone = await handset(null);
    phone.network.fate = () => ({ reply: 12 * SECOND });
    const startedAt = now();
    expect(await finish(phone.engine.signIn({ email: 'operator@acme.test', password: 'stand-in' }))).toBe('timeout');
    expect(now() - startedAt).toBe(10 * SECOND);
    await pass(MINUTE_MS);
    expect(phone.session.state.status).toBe('signedOut');
  });

  test('tokens are stored only in the vault, and alone they sign nobody in', async () => {
    const phone = await handset();
    const { refreshToken } = phone.engine.workspace.session.tokens;
    expect([...phone.disk].filter(([, value]) => value.includes(refreshToken)).map(([key]) => key)).toEqual(['vault']);

    for (const key of phone.disk.keys()) if (key !== 'vault') phone.disk.delete(key);
    await phone.restart();
    expect(phone.session.state.status).toBe('signedOut');
  });
});

describe('expired tokens', () => {
  test('three calls that get 401 at once share one refresh (field case 7)', async () => {
    const phone = await handset();
    backend.expireAccessTokens();
    // The last 401 comes when the refresh is long over.
    phone.doom(({ path }) => path === '/bays', { reply: 3 * SECOND });
    const calls = ['/me', '/locations', '/bays'].map((path) => phone.engine.workspace.request({ path }));
    expect(await finish(Promise.allSettled(calls))).toMatchObject(Array(3).fill({ status: 'fulfilled' }));
    expect(phone.sent.filter(isRefresh)).toHaveLength(1);
  });

  test.each<Fate>([
    { reply: 'lost' },
    { reply: 'swallowed' },
    { impostor: { ...PORTAL_PAGE, status: 401 } },
    { impostor: { status: 400, serverTime: '2027-01-06T13:00:02Z', body: { code: 'invalid_input', message: '' } } },
  ])('a refresh that meets %j signs nobody out and refuses nothing', async (fate) => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    backend.expireAccessTokens();
    phone.doom(isRefresh, fate);
    await phone.step(schedule);
    await phone.drained();
    expect(phone.session.state.status).toBe('signedIn');
    expect(await typesOf(schedule)).toEqual(['arrived']);
  });

  test('when both have expired, Sign-in shows, and the steps apply when the user is back (field case 5)', async () => {
    const schedule = await truck('confirmed', { bay: 'Dock 1' });
    const phone = await handset();
    phone.loseSignal();
    await phone.step(schedule);
    await phone.step(schedule);
    await backend.endSessions('operator@acme.test');

    phone.network.signal = 'good';
    await until(() => phone.session.state.status === 'signedOut');
    expect(phone.session.state).toEqual({ status: 'signedOut', expired: true, lastEmail: 'operator@acme.test' });
    await phone.restart();
    await phone.signIn();
    await phone.drained();
    expect(await typesOf(schedule)).toEqual(['bay_assigned', 'arrived', 'unloading']);
  });
});

describe('a shared phone', () => {
  test("one user's arrival waits for them, unseen and unsent by the next (field case 6)", async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    phone.loseSignal();
    await phone.step(schedule);
    await phone.signOut();
    await pass(MINUTE_MS);
    expect(phone.stored('cache')).toEqual([]);
    expect(phone.board.rows.size).toBe(0);

    phone.network.signal = 'good';
    phone.sent.length = 0;
    await phone.signIn('operator2');
    await pass(5 * MINUTE_MS);
    expect(phone.session.colleagueBacklog).toBe(1);
    expect(phone.queue.waiting).toEqual([]);
    expect(phone.row(schedule)?.schedule.status).toBe('confirmed');
    expect(phone.writes).toEqual([]);

    await phone.signOut();
    await phone.signIn();
    await phone.drained();
    expect(phone.session.colleagueBacklog).toBe(0);
    expect(await historyOf(schedule)).toMatchObject([{ type: 'arrived', actorId: sampleId('operator@acme.test') }]);
  });

  test("a send that is answered 401 after sign-out is not repeated with the next user's token", async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    backend.expireAccessTokens();
    phone.doom(isWrite, { reply: 8 * SECOND });
    await phone.step(schedule);
    await phone.signOut();
    await phone.signIn('operator2');
    await pass(MINUTE_MS);
    expect(phone.writes).toHaveLength(1);
    expect(phone.session.state.status).toBe('signedIn');
    expect(await typesOf(schedule)).toEqual([]);
  });

  test('sign-out runs its tasks first, waits two seconds at most, and ends the session on the server', async () => {
    const phone = await handset();
    const { refreshToken } = phone.engine.workspace.session.tokens;
    let hasRun = false;
    phone.engine.beforeSignOut(() => phone.engine.workspace.request({ path: '/me' }).then(() => void (hasRun = true)));
    phone.engine.beforeSignOut(() => new Promise(() => undefined));
    const startedAt = now();
    await phone.signOut();
    expect(now() - startedAt).toBeLessThan(2500);
    expect(hasRun).toBe(true);

    await pass(SECOND);
    const desk = await backend.deskOf('admin@acme.test');
    expect((await desk.post('/auth/refresh', { refreshToken })).status).toBe(401);
    await phone.restart();
    expect(phone.session.state).toEqual({ status: 'signedOut', expired: false, lastEmail: '' });
  });
});

describe('the server address', () => {
  test.each([
    [' Dock.Example.com/ ', 'https://dock.example.com'],
    ['HTTP://192.168.0.7:8080', 'http://192.168.0.7:8080'],
    ['https://example.com/Dock//', 'https://example.com/Dock'],
    ['', undefined],
    ['ftp://example.com', undefined],
    ['two words', undefined],
    ['https://me:secret@example.com', undefined],
  ])('%j is read as %s', (typed, address) => {
    expect(serverAddressField.safeParse(typed).data).toBe(address);
  });

  test('is remembered, and cannot change under a signed-in user', async () => {
    const phone = await handset();
    expect(await finish(phone.engine.setServer('other.test'))).toBe('invalid');
    await phone.signOut();
    expect(await finish(phone.engine.setServer('other.test'))).toBe('ok');
    await phone.restart();
    expect(phone.session.server).toBe('https://other.test');
  });
});
