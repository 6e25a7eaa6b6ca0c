import { HOUR_MS, MINUTE_MS, type Schedule } from '@dock-scheduling/domain';
import { describe, expect, test } from 'vitest';

import {
  backend,
  bayId,
  desk,
  finish,
  handset,
  isWrite,
  now,
  pass,
  SECOND,
  truck,
  typesOf,
  type Handset,
} from './support/yard';

const DAY_MS = 24 * HOUR_MS;

async function expectArrivalAt(schedule: Schedule, time: number) {
  const { arrivedAt } = await desk.detail(schedule);
  expect(Math.abs(Date.parse(arrivedAt) - time)).toBeLessThan(250);
}

type Mishap = (phone: Handset) => unknown;

const nothing: Mishap = () => undefined;
const restart: Mishap = (phone) => phone.restart();
const setClock = (errorMs: number) => (phone: Handset) => (phone.clockErrorMs = errorMs);
const whileClosed = (errorMs: number) => (phone: Handset) => (phone.kill(), setClock(errorMs)(phone), restart(phone));
const sleep: Mishap = (phone) => (phone.sleptMs += 5 * MINUTE_MS);

describe('a tap that syncs 40 minutes later keeps its true time', () => {
  test.each<[string, number, Mishap, Mishap]>([
    ['the phone is a day fast (field case 13)', DAY_MS, nothing, nothing],
    ['it is a year slow', -365 * DAY_MS, nothing, nothing],
    ['it is a day fast and restarts before and after the tap', DAY_MS, restart, restart],
    ['its clock is put right after the tap', DAY_MS, nothing, setClock(0)],
    ['its clock jumps ahead after the tap', 0, nothing, setClock(DAY_MS)],
    ['its clock is put right while the app is closed', -DAY_MS, nothing, whileClosed(0)],
    ['its clock is put back before the tap', DAY_MS, setClock(0), nothing],
    ['it sleeps before and after the tap', HOUR_MS, sleep, sleep],
    ['its clock jumps a minute ahead before the tap', 0, setClock(MINUTE_MS), nothing],
    ['its clock jumps ahead before the tap, and it sleeps after', 0, setClock(HOUR_MS), sleep],
    ['its clock jumps ahead before the tap, and it restarts after', 0, setClock(HOUR_MS), restart],
    ['it sleeps before the tap, and its clock jumps ahead after', 0, sleep, setClock(2 * MINUTE_MS)],
    ['it restarts before the tap, and its clock is put back while closed after', 0, restart, whileClosed(-MINUTE_MS)],
    ['its clock is put ahead while closed before the tap', 0, whileClosed(HOUR_MS), sleep],
    ['its clock is put back while closed before the tap', 0, whileClosed(-5 * MINUTE_MS), nothing],
    ['a flat battery resets its clock before the tap, and it restarts after', 0, whileClosed(-9000 * DAY_MS), restart],
  ])('when %s', async (_name, errorMs, beforeTap, afterTap) => {
    const schedule = await truck('confirmed');
    const phone = await handset('operator', setClock(errorMs));
    phone.loseSignal();
    await pass(10 * MINUTE_MS);
    await beforeTap(phone);
    const tappedAt = now();
    await phone.step(schedule);
    await pass(40 * MINUTE_MS);
    await afterTap(phone);

    await phone.regainSignal();
    await expectArrivalAt(schedule, tappedAt);
    const arrival = (await desk.detail(schedule)).history.at(-1);
    expect(Date.parse(arrival.recordedAt) - tappedAt).toBeGreaterThanOrEqual(40 * MINUTE_MS);
  });
});

test('a clock that jumps between two attempts is checked before the next', async () => {
  const schedule = await truck('confirmed');
  const phone = await handset();
  await pass(10 * MINUTE_MS);
  phone.doom(isWrite, { breakdown: { transaction: 0, afterCommit: false } });
  const tappedAt = now();
  await phone.step(schedule);
  await pass(500);
  phone.clockErrorMs = 5 * MINUTE_MS;
  await phone.drained();
  await expectArrivalAt(schedule, tappedAt);
});

test('taps on both sides of a jump keep their times, also when a colleague is the first to get a signal', async () => {
  const [early, late] = [await truck('confirmed'), await truck('confirmed')];
  const phone = await handset();
  phone.loseSignal();
  await pass(10 * MINUTE_MS);
  const earlyAt = now();
  await phone.step(early);
  phone.clockErrorMs = HOUR_MS;
  await pass(10 * MINUTE_MS);
  const lateAt = now();
  await phone.step(late);
  await phone.signOut();
  await pass(10 * MINUTE_MS);

  phone.network.signal = 'good';
  await phone.signIn('coordinator');
  await phone.signOut();
  await phone.restart();
  await phone.signIn();
  await phone.drained();
  await expectArrivalAt(early, earlyAt);
  await expectArrivalAt(late, lateAt);
});

test('trying again keeps the true time of a tap made after a jump', async () => {
  const schedule = await truck('confirmed');
  const phone = await handset();
  phone.loseSignal();
  phone.clockErrorMs = HOUR_MS;
  await pass(10 * MINUTE_MS);
  const tappedAt = now();
  await phone.step(schedule);
  await desk.write(schedule, 'bay', { bayId: bayId('Dock 1') });
  await pass(10 * MINUTE_MS);
  await phone.regainSignal();
  await finish(phone.recorder.tryAgain(phone.queue.conflicts[0]!.id));
  await phone.drained();
  await expectArrivalAt(schedule, tappedAt);
});

test('a slow reply does not move the clock that timers run on', async () => {
  const phone = await handset('operator', setClock(DAY_MS));
  phone.doom(({ path }) => path === '/me', { reply: 9 * SECOND });
  await finish(phone.engine.workspace.request({ path: '/me' }));
  phone.engine.tick();
  expect(Math.abs(phone.engine.views.clock.getState().now - now())).toBeLessThan(100);
});

describe('the no-show deadline', () => {
  const lateTruck = () => truck('confirmed', { slot: now() - 3 * HOUR_MS + 5 * MINUTE_MS });

  test('a truck that came before it is no no-show, however late the phone syncs', async () => {
    const schedule = await lateTruck();
    const phone = await handset();
    phone.loseSignal();
    await phone.assign(schedule, 'Dock 1');
    const tappedAt = now();
    await phone.step(schedule);
    await pass(10 * MINUTE_MS);
    await backend.sweep();
    await phone.step(schedule);

    await phone.regainSignal();
    expect(await typesOf(schedule)).toEqual(['no_show', 'bay_assigned', 'no_show_withdrawn', 'arrived', 'unloading']);
    await expectArrivalAt(schedule, tappedAt);
  });

  test('an arrival tapped after it is an invalid step, also offline', async () => {
    const schedule = await lateTruck();
    const phone = await handset();
    phone.loseSignal();
    await pass(10 * MINUTE_MS);
    expect(await phone.step(schedule)).toBe('invalid_step');
    expect(phone.queue.waiting).toEqual([]);
  });
});
