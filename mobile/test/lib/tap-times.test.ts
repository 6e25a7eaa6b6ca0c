import { HOUR_MS, MINUTE_MS, type Schedule } from '@dock-scheduling/domain';
import { describe, expect, test } from 'vitest';

import {
  backend,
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
const sleep: Mishap = (phone) => (phone.sleptMs += 5 * MINUTE_MS);

describe('a tap that syncs 40 minutes later keeps its true time', () => {
  test.each<[string, number, Mishap, Mishap]>([
    ['the phone is a day fast (field case 13)', DAY_MS, nothing, nothing],
    ['it is a year slow', -365 * DAY_MS, nothing, nothing],
    ['it is a day fast and restarts before and after the tap', DAY_MS, restart, restart],
    ['its clock is put right after the tap', DAY_MS, nothing, setClock(0)],
    ['its clock jumps ahead after the tap', 0, nothing, setClock(DAY_MS)],
    [
      'its clock is put right while the app is closed',
      -DAY_MS,
      nothing,
      (phone) => (setClock(0)(phone), restart(phone)),
    ],
    ['its clock is put back before the tap', DAY_MS, setClock(0), nothing],
    ['it sleeps before and after the tap', HOUR_MS, sleep, sleep],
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

test('a clock reset by years while the app was closed mistimes a tap by no more than the time without contact', async () => {
  const schedule = await truck('confirmed');
  const phone = await handset();
  await pass(60 * MINUTE_MS);
  phone.kill();
  await pass(5 * MINUTE_MS);
  phone.clockErrorMs = -now();
  phone.loseSignal();
  await phone.restart();
  const tappedAt = now();
  await phone.step(schedule);
  await phone.regainSignal();
  const { arrivedAt } = await desk.detail(schedule);
  expect(Math.abs(Date.parse(arrivedAt) - tappedAt)).toBeLessThan(10 * MINUTE_MS);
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
