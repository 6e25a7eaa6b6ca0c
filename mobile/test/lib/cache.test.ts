import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, toInstant } from '@dock-scheduling/domain';
import { describe, expect, test } from 'vitest';

import { findTicket } from '@/lib/cache/board';

import { booking, scheduleIn } from '../../../server/test/support/client';
import {
  backend,
  bayId,
  colleague,
  finish,
  handset,
  isWrite,
  NORTH,
  now,
  pass,
  sampleId,
  SECOND,
  SOUTH,
  START,
  truck,
  typesOf,
  until,
  type Handset,
} from './support/yard';

const DAY_MS = 24 * HOUR_MS;

const panelOf = ({ board }: Handset) => Object.fromEntries(board.sections.map(({ group, ids }) => [group, ids]));

describe('a start with no signal', () => {
  test('opens on the cached Panel, and yesterday to tomorrow can be scanned and worked', async () => {
    const yesterday = await truck('requested', { slot: START - DAY_MS, ticketCode: 'OLD1' });
    const today = await truck('confirmed');
    const tomorrow = await truck('confirmed', { slot: START + DAY_MS, ticketCode: 'ABC123' });
    const phone = await handset();
    phone.network.fate = () => ({ request: 'swallowed' });
    const startedAt = now();
    await phone.restart();

    expect(now() - startedAt).toBeLessThan(100);
    expect(phone.board.isLoaded).toBe(true);
    expect(panelOf(phone)).toEqual({ confirmed: [today.id] });
    expect(findTicket(phone.board.rows, NORTH, 'old1')?.id).toBe(yesterday.id);
    expect(findTicket(phone.board.rows, NORTH, ']C1abc123\r\n')?.id).toBe(tomorrow.id);
    expect(findTicket(phone.board.rows, SOUTH, 'ABC123')).toBeUndefined();
    await phone.step(tomorrow);
    expect(await phone.assign(tomorrow, 'Dock 2')).toBe('saved');
    expect(panelOf(phone)).toEqual({ carriedOver: [tomorrow.id], confirmed: [today.id] });
    await until(() => phone.connection.offline, 10 * SECOND);
    expect(phone.connection.lastUpdatedAt).toBeLessThan(startedAt);
  });

  test('a cache that is days old, or has a part missing, does not pass for an empty day', async () => {
    await truck('received');
    const [old, damaged] = [await handset(), await handset()];
    damaged.disk.set(
      damaged.stored('cache').find((key) => key.endsWith('/a'))!,
      '{"format":1,"ite',
    );
    damaged.loseSignal();
    await damaged.restart();
    expect(damaged.board.isLoaded).toBe(false);
    await damaged.regainSignal();
    expect(damaged.board.isLoaded).toBe(true);

    damaged.kill();
    old.kill();
    await pass(3 * DAY_MS);
    old.loseSignal();
    await old.restart();
    expect(old.board.isLoaded).toBe(false);
  });

  test('a schedule from outside the cached days is kept while its change waits', async () => {
    const far = await truck('confirmed', { slot: START + 9 * DAY_MS });
    const phone = await handset();
    expect(phone.row(far)).toBeUndefined();
    await finish(phone.engine.workspace.catchUp.loadDetail(far.id));
    phone.doom(isWrite, { request: 'lost' }, Infinity);
    await phone.assign(far, 'Dock 1');
    await pass(5 * MINUTE_MS);

    phone.loseSignal();
    await phone.restart();
    expect(phone.row(far)).toMatchObject({ bayCode: 'Dock 1', pending: true });
    expect(phone.board.details.get(far.id)?.history).toHaveLength(2);
  });
});

describe("days are the location's (field case 12)", () => {
  test.each([0, DAY_MS, -DAY_MS])(
    '01:30 UTC on the 7th is on the Panel of the 6th, with the phone %i ms off',
    async (errorMs) => {
      const tonight = await truck('requested', { slot: Date.parse('2027-01-07T01:30Z') });
      const lastNight = await truck('requested', { slot: Date.parse('2027-01-06T01:30Z') });
      const phone = await handset('operator', (fresh) => (fresh.clockErrorMs = errorMs));
      expect(panelOf(phone)).toEqual({ requested: [tonight.id] });
      expect(phone.row(lastNight)).toBeDefined();
    },
  );

  test("the Panel turns at the location's midnight, also offline", async () => {
    const midnight = Date.parse('2027-01-07T03:00Z');
    const onSite = await truck('arrived');
    const early = await truck('confirmed', { slot: midnight });
    const phone = await handset();
    phone.kill();
    await pass(midnight - now() - SECOND);
    phone.loseSignal();
    await phone.restart();
    expect(panelOf(phone)).toEqual({ arrived: [onSite.id] });

    await pass(2 * SECOND);
    phone.engine.tick();
    expect(panelOf(phone)).toEqual({ carriedOver: [onSite.id], confirmed: [early.id] });
  });
});

describe('the screen', () => {
  test('an older snapshot never replaces a newer one', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    phone.doom(({ path }) => path.startsWith('/schedules'), { reply: 5 * SECOND }, Infinity);
    const refreshing = Promise.all([
      phone.engine.workspace.syncNow(),
      phone.engine.workspace.catchUp.loadDetail(schedule.id),
    ]);
    await pass(SECOND);
    await colleague(schedule, 'transition', { step: 'arrived' });
    const added = await truck('confirmed');
    await finish(refreshing);
    expect(panelOf(phone)).toEqual({ arrived: [schedule.id], confirmed: [added.id] });
  });

  test('only the row that changed is a new object, and a refresh that finds nothing new changes none', async () => {
    const [moved, still] = [await truck('confirmed'), await truck('confirmed')];
    const pending = await truck('confirmed');
    const phone = await handset();
    phone.doom(isWrite, { request: 'swallowed' }, Infinity);
    await phone.step(pending);
    const before = phone.board;

    await colleague(moved, 'bay', { bayId: bayId('Dock 3') });
    await pass(SECOND);
    expect(phone.row(moved)?.bayCode).toBe('Dock 3');
    const after = phone.board;
    await finish(phone.engine.workspace.syncNow());
    expect(phone.row(moved)).toBe(after.rows.get(moved.id));
    expect(phone.row(still)).toBe(before.rows.get(still.id));
    expect(phone.row(pending)).toBe(before.rows.get(pending.id));
    expect(phone.board.sections).toBe(before.sections);
  });

  test('a step does not flicker back while its reply comes in, and a tap writes only its own item', async () => {
    const schedule = await truck('confirmed');
    const phone = await handset();
    const written: string[] = [];
    phone.diskFails = ({ kind, key }) => kind === 'write' && written.push(key) < 0;
    const statuses = new Set<string | undefined>();
    phone.engine.views.board.subscribe(() => statuses.add(phone.row(schedule)?.schedule.status));
    await phone.step(schedule);
    expect(written).toEqual(phone.stored('outbox'));
    await phone.drained();
    expect([...statuses]).toEqual(['arrived']);
  });

  test('the bay sheet counts pending changes: a dock is held, then freed, and parking is shared', async () => {
    const [leaving, parked, next] = [
      await truck('verifying', { bay: 'Dock 2' }),
      await truck('arrived', { bay: 'P1' }),
      await truck('arrived'),
    ];
    const phone = await handset();
    phone.loseSignal();
    const option = (code: string) => phone.board.projection.bayOptions(next.id).find(({ bay }) => bay.code === code);
    expect(option('Dock 2')).toMatchObject({ refusal: 'dock_taken', occupants: [{ id: leaving.id }] });
    expect(option('P1')).toMatchObject({ refusal: null, occupants: [{ id: parked.id }] });
    expect(await phone.assign(next, 'Dock 2')).toBe('dock_taken');

    await phone.step(leaving);
    expect(await phone.assign(next, 'Dock 2')).toBe('saved');
    expect(option('Dock 2')).toMatchObject({ refusal: null, current: true, occupants: [{ id: next.id }] });
    await phone.regainSignal();
    expect(await typesOf(next)).toEqual(['arrived', 'bay_assigned']);
  });
});

describe('keeping up', () => {
  const panelFetches = (phone: Handset) => phone.sent.filter(({ path }) => path.includes('date=2027-01-06')).length;

  test('the Panel is polled every 15 s while the socket is down, and not once it is up', async () => {
    const phone = await handset('operator', (fresh) => (fresh.network.blocksSockets = true));
    const schedule = await truck('requested');
    await until(() => phone.row(schedule) !== undefined, 15 * SECOND);
    phone.sent.length = 0;
    await pass(MINUTE_MS);
    expect(panelFetches(phone)).toBe(4);

    phone.network.blocksSockets = false;
    await pass(35 * SECOND);
    phone.sent.length = 0;
    await pass(MINUTE_MS);
    expect(panelFetches(phone)).toBe(0);
  });

  test('a socket that falls silent is replaced, and what it missed is fetched', async () => {
    const phone = await handset();
    phone.network.eventDelay = () => (now() < START + 45 * SECOND ? null : 40);
    const schedule = await truck('requested');
    await pass(45 * SECOND);
    expect(phone.row(schedule)).toBeUndefined();
    await until(() => phone.row(schedule) !== undefined, 10 * SECOND);
  });

  test('a schedule moved to another week leaves the Panel, even if its event was lost', async () => {
    const schedule = await truck('requested');
    const phone = await handset();
    phone.network.eventDelay = () => null;
    const slot = { slotStart: toInstant(START + 7 * DAY_MS), slotEnd: toInstant(START + 7 * DAY_MS + HOUR_MS) };
    await colleague(schedule, 'reschedule', slot);
    phone.network.eventDelay = () => 40;
    await pass(3 * MINUTE_MS);
    expect(panelOf(phone)).toEqual({});
  });

  test('a server that answers only with errors shows as behind, until it recovers', async () => {
    const phone = await handset();
    phone.network.fate = () => ({ breakdown: { transaction: 0, afterCommit: false } });
    await finish(phone.engine.workspace.syncNow());
    expect(phone.connection).toMatchObject({ offline: false, behind: true });
    phone.network.fate = () => ({});
    await until(() => !phone.connection.behind, 15 * SECOND);
  });
});

describe('locations', () => {
  async function managerOfBoth() {
    const south = await scheduleIn(
      await backend.deskOf('south-coordinator@acme.test'),
      'confirmed',
      booking(now() + SECOND, { locationId: SOUTH }),
    );
    const north = await truck('confirmed');
    const phone = await handset('manager');
    return { phone, north, south };
  }

  test('the choice, "All locations" too, outlasts a sign-out', async () => {
    const { phone, north, south } = await managerOfBoth();
    expect(panelOf(phone)).toEqual({ confirmed: [north.id] });
    phone.engine.workspace.selectLocation(null);
    await phone.signOut();
    await phone.signIn('manager');
    expect(phone.engine.views.location.getState().selectedId).toBeNull();
    expect(panelOf(phone)).toEqual({ confirmed: [north.id, south.id] });
  });

  test('one that is taken from the user leaves the screen and the storage', async () => {
    const { phone, north, south } = await managerOfBoth();
    phone.engine.workspace.selectLocation(SOUTH);
    await finish(phone.engine.workspace.catchUp.loadDetail(south.id));
    await pass(2 * SECOND);
    const cached = () =>
      phone
        .stored('cache')
        .map((key) => phone.disk.get(key))
        .join();
    expect(cached()).toContain(south.id);

    const link = [sampleId('manager@acme.test'), SOUTH, sampleId('Acme')];
    await backend.query('delete from user_locations where user_id = $1 and location_id = $2 and company_id = $3', link);
    await backend.recheckAccess();
    await pass(5 * SECOND);
    await backend.query('insert into user_locations (user_id, location_id, company_id) values ($1, $2, $3)', link);
    expect(panelOf(phone)).toEqual({ confirmed: [north.id] });
    expect(cached()).not.toContain(SOUTH);
  });
});

test("20,000 schedules stay within Android's storage, and the nearest are the ones kept", async () => {
  const schedule = await truck('confirmed');
  const phone = await handset();
  const crowd = Array.from({ length: 20_000 }, (_, index) => ({
    ...schedule,
    id: randomUUID(),
    slotStart: toInstant(START + index * SECOND),
  }));
  phone.loseSignal();
  phone.engine.workspace.cache.put(crowd);
  await pass(2 * SECOND);

  const sizes = phone.stored('cache').map((key) => Buffer.byteLength(phone.disk.get(key)!));
  expect(Math.max(...sizes)).toBeLessThan(500_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2_100_000);
  await phone.restart();
  expect(crowd.slice(0, 1500).filter((near) => !phone.row(near))).toEqual([]);
});
