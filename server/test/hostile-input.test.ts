import { randomUUID } from 'node:crypto';
import { Writable } from 'node:stream';

import { HOUR_MS, toInstant } from '@dock-scheduling/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BODY_LIMIT_BYTES, buildApp } from '../src/http/app';
import { bayId, booking, NORTH, type Method } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';

const NASTY = [
  ...[
    '',
    ' ',
    '\u0000',
    'a\u0000b',
    '\ud800',
    '\udfff\uffff',
    '%',
    '_',
    '\\',
    "'; --",
    '__proto__',
    'ß'.repeat(64),
    '🚚'.repeat(32),
    'x'.repeat(3000),
  ],
  ...[
    '0000-01-01',
    '1970-01-01',
    '2999-12-31',
    '9999-12-31',
    '2027-02-30',
    '1970-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59-23:59',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    NORTH.toUpperCase(),
    bayId('Dock 1'),
    'orders',
    'invoices',
    'open',
    'received',
  ],
  ...[0, -1, 5e-324, 1e308, 2 ** 31, 0.1, true, null, [], {}, [[]], [null], undefined],
];
const anyValue = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...NASTY) },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [[key], ...pathsIn(child).map((path) => [key, ...path])]);
}

/** A valid input with one or two fields spoiled, which gets much further into a route than noise does. */
function spoiled(valid: object) {
  return fc
    .array(fc.tuple(fc.constantFrom(...pathsIn(valid)), anyValue), { minLength: 1, maxLength: 2 })
    .map((edits) => {
      const input = structuredClone(valid);
      for (const [path, value] of edits.sort(([a], [b]) => b.length - a.length)) {
        path.slice(0, -1).reduce((parent, key) => parent[key], input)[path.at(-1)!] = value;
      }
      return input;
    });
}

/** A valid input for each route. `id` fills the path, `key` is the idempotency key, and the rest is the body or query. */
async function validInputs(): Promise<Record<string, object>> {
  const orders = [{ number: 'PO-1', expectedDate: '2027-01-06' }];
  const invoices = [{ number: '1', series: '1', issueDate: '2027-01-06', totalAmount: 1, accessKey: '1' }];
  const { id, updatedAt, orderIds } = await site.schedule('confirmed', { orders, invoices });
  await site.schedule('confirmed', { orders, invoices });
  const tap = { occurredAt: toInstant(START), sentAt: toInstant(START), key: undefined };
  const on = async (status: 'requested' | 'confirmed') => {
    const schedule = await site.schedule(status);
    return { id: schedule.id, expectedUpdatedAt: schedule.updatedAt, key: undefined };
  };
  const cursorOf = async (path: string) => (await site.coordinator.get(`${path}?limit=1`)).body.nextCursor;
  const range = { locationId: NORTH, from: '2027-01-01', to: '2027-01-06' };
  const device = { platform: 'ios', token: 'token' };
  const item = { scheduleId: id, expectedUpdatedAt: updatedAt, ...tap };
  return {
    'GET /health': { q: '' },
    'GET /me': { q: '' },
    'GET /locations': { q: '' },
    'POST /auth/sign-in': { email: 'nobody@acme.test', password: 'wrong' },
    'POST /auth/refresh': { refreshToken: 'token' },
    'POST /auth/sign-out': { refreshToken: 'token' },
    'PATCH /locations/{id}/tolerance': { id: NORTH, waitToleranceMin: 30 },
    'GET /bays': { locationId: NORTH },
    'POST /bays': { locationId: NORTH, code: 'Dock 9', kind: 'dock' },
    'PATCH /bays/{id}': { id: bayId('P2'), code: 'P3', active: true },
    'GET /schedules': { locationId: NORTH, date: '2027-01-06' },
    'GET /schedules/{id}': { id },
    'POST /schedules': { ...booking(START, { orders, invoices, ticketCode: undefined }), key: undefined },
    'POST /schedules/{id}/transition': { ...(await on('confirmed')), step: 'arrived', after: undefined, ...tap },
    'POST /schedules/{id}/bay': { ...(await on('confirmed')), bayId: bayId('P1'), after: undefined, ...tap },
    'POST /schedules/{id}/notes': { id, body: 'Seal intact', ...tap },
    'POST /schedules/{id}/confirm': await on('requested'),
    'POST /schedules/{id}/cancel': await on('requested'),
    'POST /schedules/{id}/reject': { ...(await on('requested')), reason: 'No room' },
    'POST /schedules/{id}/reschedule': {
      ...(await on('requested')),
      slotStart: toInstant(START),
      slotEnd: toInstant(START + HOUR_MS),
    },
    'POST /schedules/{id}/attachments': { id, key: undefined, caption: 'Seal' },
    'POST /replay': {
      sentAt: toInstant(START),
      items: [
        { ...item, key: randomUUID(), action: 'transition', step: 'arrived' },
        { ...item, key: randomUUID(), action: 'notes', body: 'Seal intact' },
      ],
    },
    'GET /tickets/{code}': { id: 'ABC123', locationId: NORTH },
    'GET /search': {
      type: 'schedules',
      ...range,
      status: 'confirmed',
      q: 'A',
      limit: 1,
      cursor: await cursorOf('/search'),
    },
    'GET /orders/{id}': { id: orderIds[0] },
    'GET /invoices/{id}': { id },
    'GET /indicators': range,
    'GET /attachments/{id}/file': { id },
    'GET /attachments/{id}/thumbnail': { id },
    'GET /notifications': { limit: 1, cursor: await cursorOf('/notifications') },
    'POST /notifications/{id}/read': { id },
    'POST /notifications/read': { upTo: id },
    'POST /device-tokens': device,
    'DELETE /device-tokens': device,
  };
}

test('no body, query, path or key gives a 500, on any route', { timeout: 300_000 }, async () => {
  const inputs = await validInputs();
  const { paths } = (await site.anonymous.get('/openapi.json')).body;
  const routes = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(inputs).sort()).toEqual(routes.sort());

  const admin = await site.as('admin');
  const asText = (value: unknown) => (typeof value === 'string' ? value : String(JSON.stringify(value)));
  for (const [route, valid] of Object.entries(inputs)) {
    const [method, template] = route.split(' ') as [Method, string];
    const user = /^(PATCH|POST \/bays)/.test(route) ? admin : site.coordinator;
    const answersWithoutFault = async ({ id, key, ...fields }: Record<string, unknown>) => {
      const path = template.replace(/\{\w+\}/, () => new URLSearchParams({ '': asText(id) }).toString().slice(1));
      const query = new URLSearchParams(
        Object.entries(fields).flatMap(([name, value]) => (value === undefined ? [] : [[name, asText(value)]])),
      );
      const headers = key === undefined ? {} : { 'idempotency-key': asText(key) };
      const { status, body } = await (method === 'GET'
        ? user.get(`${path}?${query}`)
        : user.send(method, path, fields, headers));
      const itemStatuses = template === '/replay' ? (body.items ?? []).map((result) => result.status) : [];
      expect(Math.max(status, ...itemStatuses), route).toBeLessThan(500);
    };
    await fc.assert(fc.asyncProperty(spoiled(valid), answersWithoutFault), {
      seed: 1,
      numRuns: 25 * pathsIn(valid).length,
    });
  }
});

const post = (payload: string | Buffer, type = 'application/json', url = '/schedules') =>
  site.app.inject({
    method: 'POST',
    url,
    payload,
    headers: { authorization: `Bearer ${site.coordinator.accessToken}`, 'content-type': type },
  });

test.each([
  ['cut-off JSON', '{"plate":', 'application/json'],
  ['JSON that is no object', 'null', 'application/json'],
  ['100,000 levels of nesting', `{"orders":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 'application/json'],
  ['a poisoned prototype', '{"__proto__":{"role":"admin"}}', 'application/json'],
  ['bytes that are no text', Buffer.from([0xff, 0xfe, 0]), 'application/json'],
  ['another format', 'plate=ABC1D23', 'application/x-www-form-urlencoded'],
])('%s is invalid input', async (_name, payload, type) => {
  const response = await post(payload, type);
  expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_input']);
});

test('a body past the limit, a broken address and an unknown route get our own errors', async () => {
  const responses = [
    await post(' '.repeat(BODY_LIMIT_BYTES + 1)),
    await post('{}', undefined, '/schedules/%E0%A4%A/notes'),
    await post('{}', undefined, '/nowhere'),
  ];
  expect(responses.map((response) => response.json().code)).toEqual(['too_large', 'invalid_input', 'not_found']);
  for (const { headers } of responses) expect(headers['x-server-time']).toBe(toInstant(START));
});

test('logs hold no password or token, even at their most talkative and when sign-in fails on a fault', async () => {
  let log = '';
  const stream = new Writable({ write: (chunk, _encoding, done) => ((log += chunk), done()) });
  const app = await buildApp(site.services, { logger: { level: 'trace', stream } });
  const signIn = () =>
    app.inject({
      method: 'POST',
      url: '/auth/sign-in',
      payload: { email: 'operator@acme.test', password: 'stand-in' },
    });
  const { accessToken, refreshToken } = (await signIn()).json();
  await app.inject({ url: '/me', headers: { authorization: `Bearer ${accessToken}` } });
  await app.inject({
    method: 'POST',
    url: '/auth/refresh',
    headers: { 'content-type': 'application/json' },
    payload: `{"refreshToken":"${refreshToken}`,
  });
  await site.sql('alter table sessions add constraint fault check (false) not valid');
  const failed = await signIn();
  await site.sql('alter table sessions drop constraint fault');
  await app.close();

  expect(failed.json()).toEqual({ code: 'server_error', message: 'The server failed. Try again.' });
  expect(log).toContain('violates check constraint');
  for (const secret of ['stand-in', accessToken, refreshToken]) expect(log).not.toContain(secret);
});
