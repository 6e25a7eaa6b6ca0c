import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { HOUR_MS, toInstant } from '@dock-scheduling/domain';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startStandIn } from '../src/stand-in/start';
import { booking, Client, overHttp, scheduleIn } from './support/client';
import { commandLine } from './support/command';
import { realSite } from './support/real-site';
import { openSocket } from './support/socket';
import { scratchDir } from './support/targets';

const webDir = scratchDir();
writeFileSync(join(webDir, 'index.html'), '<!doctype html>');
const standIn = await startStandIn({ host: '127.0.0.1', port: 0, webDir });
const http = overHttp(standIn.url);
const control = (name: string, body?: object) => new Client(http).post(`/stand-in/${name}`, body);

let user: Client;
beforeEach(async () => {
  await control('reset');
  user = await Client.signIn(http, 'coordinator@acme.test');
});
afterAll(async () => {
  await standIn.close();
  rmSync(webDir, { recursive: true });
});

test('setting the clock sweeps for no-shows, and a reset undoes both', async () => {
  const schedule = await scheduleIn(user, 'confirmed', booking(Date.now()));
  const later = toInstant(Date.now() + 4 * HOUR_MS);
  await control('clock', { now: later });
  const reply = await user.get(`/schedules/${schedule.id}`);
  expect([reply.body.status, String(reply.headers['x-server-time']) >= later]).toEqual(['no_show', true]);
  await fetch(`${standIn.url}/stand-in/reset`, { method: 'POST', headers: { 'content-type': 'application/json' } });
  const gone = await user.get(`/schedules/${schedule.id}`);
  expect([gone.status, String(gone.headers['x-server-time']) < later]).toEqual([404, true]);
});

test.each([
  [401, 'session_expired'],
  [409, 'stale_write'],
  [422, 'invalid_step'],
  [502, 'unavailable'],
])('an injected %i answers matching requests as often as asked', async (status, code) => {
  await control('faults', { path: '/bays', times: 2, status });
  const replies = [
    await user.get('/locations'),
    await user.get('/bays'),
    await user.get('/bays'),
    await user.get('/bays'),
  ];
  expect(replies.map((reply) => reply.status)).toEqual([200, status, status, 200]);
  expect(replies[1].body.code).toBe(code);
});

test('a dropped response has committed, and its repeat succeeds', async () => {
  const schedule = await scheduleIn(user, 'confirmed', booking(Date.now()));
  const key = randomUUID();
  await control('faults', { path: '/transition', dropResponse: true });
  await expect(user.write(schedule, 'transition', { step: 'arrived' }, key)).rejects.toThrow();
  expect((await user.detail(schedule)).status).toBe('arrived');
  expect((await user.write(schedule, 'transition', { step: 'arrived' }, key)).status).toBe(200);
});

test('sockets can be dropped and sessions expired', async () => {
  const live = await openSocket(standIn.url, user.accessToken);
  await control('faults', { dropSockets: true });
  expect(await live.closed).toBe(1006);
  await control('faults', { expireSessions: true });
  const replies = [await user.get('/me'), await user.post('/auth/refresh', { refreshToken: user.refreshToken })];
  expect(replies.map((reply) => reply.status)).toEqual([401, 401]);
});

test('the web build has security headers', async () => {
  const { headers } = await fetch(standIn.url);
  expect(headers.get('content-security-policy')).toMatch(/default-src 'self'.*frame-ancestors 'none'/);
  expect(['x-content-type-options', 'x-frame-options', 'referrer-policy'].map((name) => headers.get(name))).toEqual([
    'nosniff',
    'DENY',
    'no-referrer',
  ]);
});

test('the stand-in listens on loopback only', async () => {
  const { status, stderr } = await commandLine().run(['stand-in', '--host', '0.0.0.0']);
  expect([status, stderr]).toEqual([1, 'error: The stand-in listens on loopback only.\n']);
});

test("serve has neither the stand-in's controls nor its accounts", async ({ onTestFinished }) => {
  const dataDir = scratchDir();
  const server = await commandLine().serve('serve', '--data', dataDir);
  onTestFinished(() => server.stop().then(() => rmSync(dataDir, { recursive: true })));
  const client = new Client(overHttp(server.url));
  for (const name of ['reset', 'clock', 'faults'])
    expect((await client.post(`/stand-in/${name}`, {})).status).toBe(404);
  const signIn = await client.post('/auth/sign-in', { email: 'operator@acme.test', password: 'stand-in' });
  expect(signIn.body.code).toBe('unknown_account');
});

test('the demo refuses a folder with real data', async () => {
  const { command, args } = await realSite();
  const { status, stderr } = await command.run(['demo', ...args.slice(1), '--port', '0']);
  expect([status, stderr]).toEqual([1, expect.stringContaining('holds real data')]);
});
