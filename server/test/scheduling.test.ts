import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, scheduleSchema, toInstant } from '@dock-scheduling/domain';
import { describe, expect, test } from 'vitest';

import { accepted, booking, scheduleIn, SOUTH } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';

const { coordinator, operator, clock } = site;
const admin = await site.as('admin');
const south = await site.as('south-coordinator');
const order = { number: 'PO-1', expectedDate: '2027-01-06' };
const invoice = {
  number: '000123',
  series: '1',
  issueDate: '2027-01-05',
  totalAmount: 1234.56,
  accessKey: '0'.repeat(44),
};

describe('requesting a schedule', () => {
  test('stores it with its supplier, orders and invoices', async () => {
    const body = booking(START, {
      plate: 'abc-1d23',
      ticketCode: undefined,
      weightKg: 1200.5,
      orders: [order, order],
      invoices: [invoice],
    });
    const { status, body: created } = await coordinator.post('/schedules', body);
    expect(status).toBe(201);
    expect(created).toMatchObject({
      status: 'requested',
      plate: 'ABC1D23',
      weightKg: 1200.5,
      requestedAt: toInstant(START),
    });
    expect(created.ticketCode).toMatch(/^[A-Z0-9]{10}$/);
    const detail = await operator.detail(created);
    expect(scheduleSchema.parse(detail)).toEqual(created);
    expect(detail).toMatchObject({
      supplier: body.supplier,
      orders: [{ ...order, status: 'open' }],
      invoices: [invoice],
    });
  });

  test('is for coordinators and administrators of the location', async () => {
    const users = [coordinator, admin, operator, await site.as('manager'), south];
    const replies = await Promise.all(users.map((user) => user.post('/schedules', booking(START))));
    expect(replies.map((reply) => reply.status)).toEqual([201, 201, 403, 403, 404]);
  });

  test("refuses a ticket that the company has, in any letter case and at any location, but not a rival's", async () => {
    accepted(await coordinator.post('/schedules', booking(START, { ticketCode: 'ABC123' })));
    const again = await south.post('/schedules', booking(START, { ticketCode: ' abc123', locationId: SOUTH }));
    expect([again.status, again.body]).toEqual([422, { code: 'duplicate_ticket', message: expect.any(String) }]);
    const rival = await site.as('coordinator@rival.test');
    const locationId = (await rival.get('/me')).body.locationIds[0];
    expect((await rival.post('/schedules', booking(START, { ticketCode: 'ABC123', locationId }))).status).toBe(201);
  });

  test('with a key, makes one schedule however often it is sent', async () => {
    const [key, body] = [randomUUID(), booking(START)];
    const replies = await Promise.all(Array.from({ length: 5 }, () => coordinator.post('/schedules', body, key)));
    expect(new Set(replies.map((reply) => accepted(reply).id)).size).toBe(1);
    expect((await coordinator.post('/schedules', booking(START), key)).body.code).toBe('key_reused');
  });

  test.each([
    ['plate', { plate: 'AB12' }],
    ['weightKg', { weightKg: 0 }],
    ['weightKg', { weightKg: 60_001 }],
    ['weightKg', { weightKg: '100' }],
    ['driverName', { driverName: '  ' }],
    ['driverName', { driverName: 'A\u0000B' }],
    ['slotEnd', { slotEnd: toInstant(START) }],
    ['slotStart', { slotStart: '2027-01-06 10:00' }],
    ['cargoType', { cargoType: 'live' }],
    ['supplier.taxId', { supplier: { name: 'Sample Dairy' } }],
    ['invoices.0.issueDate', { invoices: [{ ...invoice, issueDate: '2027-02-30' }] }],
  ])('names a bad %s and stores nothing', async (field, overrides) => {
    const { status, body } = await coordinator.post('/schedules', booking(START, overrides));
    expect([status, body.code]).toEqual([400, 'invalid_input']);
    expect(body.message).toMatch(new RegExp(`^${field}: `));
    expect(await site.sql('select id from schedules union all select id from suppliers')).toEqual([]);
  });
});

describe('decisions', () => {
  const newSlot = { slotStart: toInstant(START + 24 * HOUR_MS), slotEnd: toInstant(START + 25 * HOUR_MS) };

  test('respondedAt is the first decision and never moves', async () => {
    const requested = await site.schedule('requested');
    clock.time += 5 * MINUTE_MS;
    const moved = accepted(await coordinator.write(requested, 'reschedule', newSlot));
    clock.time += 5 * MINUTE_MS;
    const confirmed = accepted(await coordinator.write(moved, 'confirm'));
    expect(confirmed).toMatchObject({
      ...newSlot,
      respondedAt: toInstant(START + 5 * MINUTE_MS),
      confirmedAt: toInstant(clock.time),
    });
  });

  test('a rejection needs a reason, and a decision needs a current base', async () => {
    const requested = await site.schedule('requested');
    expect((await coordinator.write(requested, 'reject', { reason: ' ' })).body.message).toBe(
      'reason: May not be blank',
    );
    expect((await coordinator.post(`/schedules/${requested.id}/confirm`, {})).body.message).toBe(
      'expectedUpdatedAt: Required',
    );
    expect(accepted(await coordinator.write(requested, 'reject', { reason: 'No room' })).rejectReason).toBe('No room');
    expect((await coordinator.write(requested, 'confirm')).status).toBe(409);
  });

  test('notify the right people', async () => {
    const told = async () => {
      const rows = await site.sql(
        'delete from notifications using users where users.id = user_id returning kind, auth_subject',
      );
      return rows.map((row) => `${row.kind} ${row.auth_subject.split('@')[0]}`).sort();
    };
    const byAdmin = accepted(await admin.post('/schedules', booking(START)));
    expect(await told()).toEqual(['requested coordinator']);
    await coordinator.write(byAdmin, 'reschedule', newSlot);
    expect(await told()).toEqual(['rescheduled admin', 'rescheduled operator', 'rescheduled operator2']);

    const own = await site.schedule('requested');
    expect(await told()).toEqual([]);
    const confirmed = accepted(await coordinator.write(own, 'confirm'));
    expect(await told()).toEqual(['confirmed coordinator', 'confirmed operator', 'confirmed operator2']);
    await operator.write(confirmed, 'bay', { bayId: (await operator.get('/bays')).body.items[0].id });
    expect(await told()).toEqual([]);
  });
});

test("an order's status counts its deliveries at every location, also when they are received together", async () => {
  const statusOfOrder = async (schedule) => (await coordinator.detail(schedule)).orders[0].status;
  const first = await site.schedule('received', { orders: [order] });
  expect(await statusOfOrder(first)).toBe('received');
  const second = await site.schedule('verifying', { orders: [{ ...order, number: 'po-1' }] });
  const third = await scheduleIn(south, 'verifying', booking(START, { locationId: SOUTH, orders: [order] }));
  expect(await statusOfOrder(first)).toBe('partial');
  await Promise.all([
    coordinator.write(second, 'transition', { step: 'received' }),
    south.write(third, 'transition', { step: 'received' }),
  ]);
  expect(await statusOfOrder(first)).toBe('received');
});
