import { expect, test } from 'vitest';

import { accepted, bayId, NORTH, SOUTH } from './support/client';
import { site } from './support/shared-site';

const { operator } = site;
const admin = await site.as('admin');
const DOCK_2 = bayId('Dock 2');
const bays = async () => (await operator.get(`/bays?locationId=${NORTH}`)).body.items;
const holderOfDock2 = async () => (await bays()).find((bay) => bay.id === DOCK_2).heldBy;

test('a dock is held from arrival to receipt, and nobody else gets it meanwhile', async () => {
  const holder = await site.schedule('verifying', {}, DOCK_2);
  const waiting = await site.schedule('arrived');
  expect(await holderOfDock2()).toBe(holder.id);
  expect((await operator.write(waiting, 'bay', { bayId: DOCK_2 })).body.code).toBe('dock_taken');

  expect(accepted(await operator.write(holder, 'transition', { step: 'received' })).bayId).toBe(DOCK_2);
  expect(await holderOfDock2()).toBeNull();
  expect((await operator.write(waiting, 'bay', { bayId: DOCK_2 })).status).toBe(200);
});

test('parking takes several trucks and is enough to unload', async () => {
  const trucks = [await site.schedule('unloading', {}, bayId('P1')), await site.schedule('unloading', {}, bayId('P1'))];
  expect(trucks).toMatchObject(Array(2).fill({ status: 'unloading', bayId: bayId('P1') }));
});

test.each(['dock_taken', 'bay_inactive'])('an arrival stands and loses its planned dock on %s', async (cause) => {
  const planned = await site.schedule('confirmed', {}, DOCK_2);
  if (cause === 'dock_taken') await site.schedule('arrived', {}, DOCK_2);
  else await admin.patch(`/bays/${DOCK_2}`, { active: false });
  expect(accepted(await operator.write(planned, 'transition', { step: 'arrived' }))).toMatchObject({
    status: 'arrived',
    bayId: null,
  });
  expect((await operator.detail(planned)).history.at(-1)).toMatchObject({
    type: 'bay_cleared',
    payload: { bayCode: 'Dock 2', clearedBecause: cause },
  });
});

test('trucks that arrive together for one planned dock are all recorded, and one keeps it', async () => {
  const planned = [];
  for (let count = 0; count < 12; count++) planned.push(await site.schedule('confirmed', {}, DOCK_2));
  const replies = await Promise.all(planned.map((truck) => operator.write(truck, 'transition', { step: 'arrived' })));
  expect(replies.map(accepted).filter((truck) => truck.bayId === DOCK_2)).toHaveLength(1);
});

test('a deactivated bay keeps its truck and takes no other', async () => {
  const holder = await site.schedule('arrived', {}, DOCK_2);
  expect((await admin.patch(`/bays/${DOCK_2}`, { active: false })).body).toMatchObject({
    active: false,
    heldBy: holder.id,
  });
  expect((await operator.write(holder, 'transition', { step: 'unloading' })).status).toBe(200);
  expect((await operator.write(await site.schedule('arrived'), 'bay', { bayId: DOCK_2 })).body.code).toBe(
    'bay_inactive',
  );
});

test("another location's bay is not found", async () => {
  const reply = await operator.write(await site.schedule('arrived'), 'bay', { bayId: bayId('Dock 1', 'South DC') });
  expect(reply.status).toBe(404);
});

test('the database itself allows one holder per dock', async () => {
  await site.schedule('arrived', {}, DOCK_2);
  const { id } = await site.schedule('arrived');
  const takeDock = (kind: string) =>
    site.sql('update schedules set bay_id = $1, bay_kind = $2 where id = $3', [DOCK_2, kind, id]);
  await expect(takeDock('dock')).rejects.toThrow('one_holder_per_dock');
  await expect(takeDock('parking')).rejects.toThrow('foreign key');
});

test('an administrator adds and renames bays, which list in yard order', async () => {
  const added = await admin.post('/bays', { locationId: NORTH, code: ' Dock 10 ', kind: 'dock' });
  expect(added).toMatchObject({ status: 201, body: { code: 'Dock 10', active: true, heldBy: null } });
  accepted(await admin.patch(`/bays/${bayId('P2')}`, { code: 'Yard' }));
  expect((await bays()).map((bay) => bay.code)).toEqual([
    'Dock 1',
    'Dock 2',
    'Dock 3',
    'Dock 4',
    'Dock 10',
    'P1',
    'Yard',
  ]);
  expect((await admin.patch(`/bays/${added.body.id}`, { code: 'dock 1' })).body.code).toBe('duplicate_bay');
});

test('only an administrator of the location manages its bays and tolerance', async () => {
  const attempts = (user, locationId: string, bay: string) =>
    Promise.all([
      user.post('/bays', { locationId, code: 'Dock 9', kind: 'dock' }),
      user.patch(`/bays/${bay}`, { active: false }),
      user.patch(`/locations/${locationId}/tolerance`, { waitToleranceMin: 45 }),
    ]).then((replies) => replies.map((reply) => reply.status));
  for (const role of ['operator', 'coordinator', 'manager']) {
    expect(await attempts(await site.as(role), NORTH, DOCK_2)).toEqual([403, 403, 403]);
  }
  expect(await attempts(admin, SOUTH, bayId('Dock 2', 'South DC'))).toEqual([404, 404, 404]);
  expect(await attempts(admin, NORTH, DOCK_2)).toEqual([201, 200, 200]);
  expect((await operator.get('/locations')).body.items).toMatchObject([{ name: 'North DC', waitToleranceMin: 45 }]);
});
