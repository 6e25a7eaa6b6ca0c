import { HOUR_MS, MINUTE_MS, STEPS } from '@dock-scheduling/domain';
import { expect, test } from 'vitest';

import { accepted, bayId, booking, NORTH, scheduleIn, SOUTH } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';

const DAY_MS = 24 * HOUR_MS;
const TODAY = 'from=2027-01-06&to=2027-01-06';
const { coordinator, clock } = site;
const manager = await site.as('manager');

const read = async (query = '', client = coordinator) => accepted(await client.get(`/indicators?${query}`));

/** A whole visit, with the minutes after the slot's start at which each step happens. */
async function visit(slotStart: number, bay: string, minutes: number[], fields: object = {}) {
  clock.time = slotStart - HOUR_MS;
  let schedule = await scheduleIn(coordinator, 'confirmed', booking(slotStart, fields), bayId(bay));
  for (const [index, step] of STEPS.entries()) {
    clock.time = slotStart + minutes[index]! * MINUTE_MS;
    schedule = accepted(await coordinator.write(schedule, 'transition', { step }));
  }
}

test('Indicators: approval reads 80% and no-show 20%', async () => {
  for (const status of ['received', 'received', 'arrived', 'confirmed', 'rejected'] as const)
    await site.schedule(status);
  expect(await read()).toMatchObject({ total: 5, noShowRate: null });
  clock.time += 4 * HOUR_MS;
  await site.sweep();
  expect(await read()).toMatchObject({ total: 5, approvalRate: 0.8, noShowRate: 0.2 });
});

test('with nothing to divide by, a figure is null', async () => {
  const empty = await read();
  expect(empty).toMatchObject({ total: 0, approvalRate: null, noShowRate: null, avgResponseMin: null });
  expect(empty.dockOccupancy).toBe(0);
  expect(empty.byCargoType[0]).toEqual({ type: 'dry', count: 0, meanMinutes: null, onTimeShare: null });
  await site.sql('update bays set active = false');
  expect((await read()).dockOccupancy).toBeNull();
});

test('response time runs to the first decision, and a cancelled confirmation still counts as approved', async () => {
  const [first, second] = [await site.schedule('requested'), await site.schedule('requested')];
  await site.schedule('requested');
  clock.time += 10 * MINUTE_MS;
  const moved = accepted(await coordinator.write(first, 'reschedule', booking(START)));
  clock.time += 20 * MINUTE_MS;
  accepted(await coordinator.write(second, 'reject', { reason: 'No room' }));
  accepted(await coordinator.write(accepted(await coordinator.write(moved, 'confirm')), 'cancel'));
  expect(await read()).toMatchObject({ total: 3, avgResponseMin: 20, approvalRate: 0.5 });
});

test('efficiency counts received schedules, on time up to the tolerance', async () => {
  await visit(START, 'Dock 1', [30, 40, 50, 90]);
  await visit(START, 'P1', [31, 40, 50, 61], { cargoType: 'dry' });
  await site.schedule('verifying', { vehicleType: 'van' });
  const { byVehicleType, byCargoType } = await read();
  expect(byVehicleType.filter(({ count }) => count > 0)).toEqual([
    { type: 'truck', count: 2, meanMinutes: 45, onTimeShare: 0.5 },
  ]);
  expect(byCargoType.slice(0, 2)).toEqual([
    { type: 'dry', count: 1, meanMinutes: 30, onTimeShare: 0 },
    { type: 'chilled', count: 1, meanMinutes: 60, onTimeShare: 1 },
  ]);
});

test('occupancy counts the part of each finished dock stay that lies in the range', async () => {
  const midnight = Date.parse('2027-01-06T03:00Z');
  await visit(midnight - HOUR_MS, 'Dock 1', [0, 20, 70, 90]);
  await visit(START, 'Dock 2', [0, 10, 20, 70]);
  await visit(START, 'P1', [0, 10, 20, 70]);
  await site.schedule('unloading', {}, bayId('Dock 3'));
  expect((await read(TODAY)).dockOccupancy).toBeCloseTo(90 / (4 * 1440), 10);
  expect((await read('from=2027-01-05&to=2027-01-05')).dockOccupancy).toBeCloseTo(40 / (4 * 1440), 10);
  expect((await read(TODAY, manager)).dockOccupancy).toBeCloseTo(90 / (8 * 1440), 10);
});

test('the range is the last 30 days unless given, and its limit holds after the defaults', async () => {
  for (const days of [-1, 0, 29, 30]) await scheduleIn(coordinator, 'requested', booking(START - days * DAY_MS));
  expect((await read()).total).toBe(2);
  expect((await read('to=2027-01-05')).total).toBe(2);
  expect((await read('from=2026-06-01')).total).toBe(3);
  for (const query of ['from=2020-01-01', 'from=2027-02-01', 'from=2025-01-01&to=2027-01-01']) {
    expect(await coordinator.get(`/indicators?${query}`)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('range') },
    });
  }
});

test("only the user's locations are counted", async () => {
  await site.schedule('confirmed');
  await scheduleIn(await site.as('south-coordinator'), 'rejected', booking(START, { locationId: SOUTH }));
  const rival = await site.as('coordinator@rival.test');
  expect(await read('', manager)).toMatchObject({ total: 2, approvalRate: 0.5 });
  expect(await read(`locationId=${SOUTH}`, manager)).toMatchObject({ total: 1, approvalRate: 0 });
  expect(await read()).toMatchObject({ total: 1, approvalRate: 1 });
  expect((await read('', rival)).total).toBe(0);
  expect((await rival.get(`/indicators?locationId=${NORTH}`)).status).toBe(404);
});
