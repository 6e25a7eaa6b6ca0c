import { MINUTE_MS, toInstant } from '@dock-scheduling/domain';
import { QueryObserver } from '@tanstack/react-query';
import { describe, expect, test } from 'vitest';

import { PORTAL_PAGE, type Fate } from '../../../e2e/simulation/world/network';
import {
  handset,
  isWrite,
  keysIn,
  now,
  pass,
  SECOND,
  START,
  truck,
  typesOf,
  until,
  type Handset,
} from './support/yard';

const ours = (status: number, code: string) => ({
  status,
  serverTime: toInstant(START),
  body: { code, message: code },
});

const NON_ANSWERS: Record<string, Fate> = {
  'its reply is lost (field case 1)': { reply: 'lost' },
  'its reply never comes': { reply: 'swallowed' },
  'it arrives after its own retry': { request: 25 * SECOND },
  'the network repeats it': { repeatAfterMs: 5 * SECOND },
  'the server fails before the commit': { breakdown: { transaction: 0, afterCommit: false } },
  'the server fails after the commit': { breakdown: { transaction: 0, afterCommit: true } },
  'it is rate limited': { impostor: ours(429, 'too_many_requests') },
  'a captive portal answers 200': { impostor: PORTAL_PAGE },
  'a proxy answers 401': { impostor: { ...PORTAL_PAGE, status: 401 } },
  'a proxy answers 409 in our own words': { impostor: { ...ours(409, 'stale_write'), serverTime: null } },
  'the reply is cut short': { impostor: { ...ours(200, ''), body: '{"id":' } },
};

describe.each(Object.entries(NON_ANSWERS))('when %s', (_name, fate) => {
  test.each([1, 3])('%i change(s) apply once, with no conflict', async (count) => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    phone.loseSignal();
    await phone.step(schedule);
    if (count > 1) await phone.assign(schedule, 'Dock 1').then(() => phone.note(schedule, 'Late driver'));
    phone.doom(isWrite, fate);

    await phone.regainSignal();
    await pass(MINUTE_MS);
    expect(await typesOf(schedule)).toEqual(['arrived', 'bay_assigned', 'note_added'].slice(0, count));
    expect(phone.queue).toMatchObject({ conflicts: [], setAside: [] });
    expect(phone.session.state.status).toBe('signedIn');
  });
});

describe('offline means that the API does not answer', () => {
  test.each([0, 3500, 7000, 10_500])(
    'with no word from the system, the queue drains in 15 s (field case 8, +%i ms)',
    async (extra) => {
      const schedule = await truck('confirmed');
      const phone = await handset();
      phone.network.fate = () => ({ request: 'swallowed' });
      await phone.step(schedule);
      await pass(30 * MINUTE_MS + extra);
      expect(phone.connection.offline).toBe(true);

      phone.network.fate = () => ({});
      await until(() => phone.queue.waiting.length === 0 && !phone.connection.offline, 15 * SECOND);
      expect(await typesOf(schedule)).toEqual(['arrived']);
    },
  );

  test('however long the signal is gone, nothing is set aside', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    phone.network.signal = 'portal';
    await phone.step(schedule);
    await pass(60 * MINUTE_MS);
    expect(phone.queue).toMatchObject({ waiting: [{ scheduleId: schedule.id }], setAside: [], conflicts: [] });
    expect(phone.writes).toHaveLength(1);
  });

  test('one route that never answers does not make the phone ask round and round', async () => {
    const phone = await handset();
    phone.doom(({ path }) => path === '/search', { request: 'lost' }, Infinity);
    const queryFn = () => phone.engine.workspace.request({ path: '/search' });
    const leaveScreen = new QueryObserver(phone.engine.queries, { queryKey: ['search'], queryFn }).subscribe(
      () => undefined,
    );
    await pass(MINUTE_MS);
    leaveScreen();
    const asked = phone.sent.filter(({ path }) => path === '/search').length;
    expect(asked).toBeGreaterThan(1);
    expect(asked).toBeLessThanOrEqual(32);
  });
});

describe('an item that the server keeps failing on', () => {
  function failOn(phone: Handset, key: string) {
    phone.network.fate = (request) => {
      const transaction = isWrite(request) ? keysIn(request).indexOf(key) : -1;
      return transaction < 0 ? {} : { breakdown: { transaction, afterCommit: false } };
    };
  }

  test('is set aside with its chain while the rest go, and later applies under the same key', async () => {
    const [stuck, other] = [await truck('confirmed'), await truck('confirmed')];
    const phone = await handset();
    phone.loseSignal();
    await phone.step(stuck);
    await phone.assign(stuck, 'Dock 1');
    await phone.step(other);
    const keys = phone.queue.waiting.map(({ key }) => key);
    failOn(phone, keys[0]!);
    phone.sent.length = 0;

    await phone.regainSignal();
    expect(phone.writes.map(keysIn)).toEqual([keys, keys, keys, [keys[0]], [keys[2]]]);
    expect(phone.queue.setAside.map(({ key }) => key)).toEqual(keys.slice(0, 2));
    expect(phone.row(stuck)).toMatchObject({ pending: true, bayCode: 'Dock 1' });
    expect(await typesOf(other)).toEqual(['arrived']);

    await pass(5 * MINUTE_MS);
    const tappedAt = now();
    await phone.note(other, 'Still syncing');
    await until(() => phone.queue.waiting.length === 0);
    expect(now() - tappedAt).toBeLessThan(SECOND);

    phone.network.fate = () => ({});
    await pass(2 * MINUTE_MS);
    expect(phone.queue.setAside).toEqual([]);
    expect(await typesOf(stuck)).toEqual(['arrived', 'bay_assigned']);
    expect(new Set(phone.writes.flatMap(keysIn)).size).toBe(4);
  });

  test('keeps its place ahead of the truck that needs the dock it frees', async () => {
    const [leaving, next] = [await truck('verifying', { bay: 'Dock 1' }), await truck('arrived')];
    const phone = await handset();
    phone.loseSignal();
    await phone.step(leaving);
    await phone.assign(next, 'Dock 1');
    failOn(phone, phone.queue.waiting[0]!.key);

    await phone.regainSignal();
    expect(phone.queue.setAside).toHaveLength(2);
    phone.network.fate = () => ({});
    await pass(2 * MINUTE_MS);
    expect(phone.queue).toMatchObject({ setAside: [], conflicts: [] });
    expect(await typesOf(next)).toEqual(['arrived', 'bay_assigned']);
  });
});
