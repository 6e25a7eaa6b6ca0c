import { HOUR_MS, TICKET_NOT_FOUND, toInstant } from '@dock-scheduling/domain';
import { describe, expect, test } from 'vitest';

import { accepted, booking, NORTH, RIVAL, scheduleIn, SOUTH, type Client } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';

const DAY_MS = 24 * HOUR_MS;
const { operator, coordinator } = site;
const manager = await site.as('manager');
const south = await site.as('south-coordinator');
const rival = await site.as('coordinator@rival.test');

const orders = (...numbers: string[]) => numbers.map((number) => ({ number, expectedDate: '2027-01-06' }));
const invoices = (...numbers: string[]) =>
  numbers.map((number) => ({ number, issueDate: '2027-01-05', totalAmount: 1250.5 }));
const book = (time: number, fields: object, by = coordinator) => scheduleIn(by, 'requested', booking(time, fields));

/** Follows the cursor to the end, and names each record by its ticket or number. */
async function find(query: Record<string, string>, client: Client = operator) {
  const names: string[] = [];
  let cursor = '';
  do {
    const page = accepted(await client.get(`/search?${new URLSearchParams({ ...query, cursor })}`));
    for (const item of page.items) names.push(item.ticketCode ?? item.number);
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

describe('a ticket', () => {
  test.each(['ABC123', 'abc123', ']C1ABC123', ' ABC123\r\n', 'ABC\u0000123'])('is found from %j', async (code) => {
    const schedule = await site.schedule('confirmed', { ticketCode: 'Abc123' });
    expect((await operator.get(`/tickets/${encodeURIComponent(code)}?locationId=${NORTH}`)).body).toEqual(schedule);
  });

  test('may hold characters that mean something in an address', async () => {
    const { id } = await book(START, { ticketCode: 'A/1?#%ç' });
    expect((await operator.get(`/tickets/${encodeURIComponent('a/1?#%Ç')}`)).body.id).toBe(id);
  });

  test('is found only at its own location and company', async () => {
    const ours = await book(START, { ticketCode: 'SAME' });
    const theirs = await book(START, { ticketCode: 'SAME', locationId: RIVAL }, rival);
    expect((await manager.get('/tickets/SAME')).body.id).toBe(ours.id);
    expect((await rival.get('/tickets/SAME')).body.id).toBe(theirs.id);
    for (const reply of [
      await south.get('/tickets/SAME'),
      await manager.get(`/tickets/SAME?locationId=${SOUTH}`),
      await rival.get(`/tickets/SAME?locationId=${NORTH}`),
      await operator.get('/tickets/SAM'),
    ]) {
      expect(reply).toMatchObject({ status: 404, body: { code: 'not_found', message: TICKET_NOT_FOUND } });
    }
  });
});

describe('filters', () => {
  test("Filtered search: yesterday's date and status received leave one schedule", async () => {
    for (const days of [0, 1, 2]) {
      site.clock.time = START - days * DAY_MS;
      await site.schedule('received', { ticketCode: `AGO-${days}` });
    }
    await book(START - DAY_MS, { ticketCode: 'WAITING' });
    const yesterday = { from: '2027-01-05', to: '2027-01-05' };
    expect(await find({ ...yesterday, status: 'received' })).toEqual(['AGO-1']);
    expect(await find({ ...yesterday, status: 'requested' })).toEqual(['WAITING']);
    expect(await find({ status: 'requested', q: 'ago' })).toEqual([]);
    expect(await find({ status: 'requested', q: 'wai' })).toEqual(['WAITING']);
    expect(await find({ to: '2027-01-04' })).toEqual(['AGO-2']);
    expect(await find({ from: '2027-01-06' })).toEqual(['AGO-0']);
  });

  test("days are each location's own", async () => {
    await book(Date.parse('2027-01-07T01:30Z'), { ticketCode: 'NORTH-2230' });
    await book(Date.parse('2027-01-07T03:00Z'), { ticketCode: 'NORTH-0000' });
    await book(Date.parse('2027-01-07T03:00Z'), { ticketCode: 'SOUTH-2200', locationId: SOUTH }, south);
    expect(await find({ from: '2027-01-06', to: '2027-01-06' }, manager)).toEqual(['SOUTH-2200', 'NORTH-2230']);
    expect(await find({ from: '2027-01-07', to: '2027-01-07' }, manager)).toEqual(['NORTH-0000']);
    expect(await find({ locationId: SOUTH }, manager)).toEqual(['SOUTH-2200']);
  });

  test('a rescheduled delivery is found at its new slot', async () => {
    const schedule = await book(START, { ticketCode: 'MOVED', invoices: invoices('NF-1') });
    const slot = { slotStart: toInstant(START + 40 * DAY_MS), slotEnd: toInstant(START + 41 * DAY_MS) };
    accepted(await coordinator.write(schedule, 'reschedule', slot));
    expect(await find({ to: '2027-01-31' })).toEqual([]);
    expect(await find({ type: 'invoices', q: 'nf', from: '2027-02-15', to: '2027-02-15' })).toEqual(['NF-1']);
  });

  test("orders go by their own status, and invoices by their schedule's", async () => {
    await site.schedule('received', { orders: orders('DONE', 'HALF'), invoices: invoices('IN') });
    await site.schedule('confirmed', { orders: orders('HALF', 'WAITS'), invoices: invoices('DUE') });
    expect(await find({ type: 'orders', status: 'received' })).toEqual(['DONE']);
    expect(await find({ type: 'orders', status: 'partial' })).toEqual(['HALF']);
    expect(await find({ type: 'orders', status: 'open', q: 'abc' })).toEqual(['WAITS']);
    expect(await find({ type: 'invoices', status: 'confirmed' })).toEqual(['DUE']);
    expect(await find({ type: 'invoices', status: 'received' })).toEqual(['IN']);
  });

  test.each(['cursor=nonsense', 'cursor=MSAyIDM', 'limit=0', 'type=orders&status=arrived', 'q=%00', 'from=tomorrow'])(
    '%s is refused by name',
    async (query) => {
      const { status, body } = await operator.get(`/search?${query}`);
      expect(status).toBe(400);
      expect(query).toContain(`${body.message.split(':')[0]}=`);
    },
  );
});

describe('text', () => {
  test('matches the start of a plate, ticket, order or invoice, for every type of record', async () => {
    await book(START, { ticketCode: 'T-77', plate: 'XYZ9A88', orders: orders('Po-5'), invoices: invoices('Nf-3') });
    await book(START, { ticketCode: 'OTHER', orders: orders('ELSE'), invoices: invoices('MORE') });
    for (const q of ['xyz-9a 8', 't-7', 'pO-', ' NF-3 ']) {
      expect(await find({ q })).toEqual(['T-77']);
      expect(await find({ q, type: 'orders' })).toEqual(['Po-5']);
      expect(await find({ q, type: 'invoices' })).toEqual(['Nf-3']);
    }
    for (const q of ['9A88', '-', 'T-777']) expect(await find({ q })).toEqual([]);
  });

  test("a number does not bring its schedule's other orders or invoices", async () => {
    await book(START, { orders: orders('PO-1', 'PO-2'), invoices: invoices('NF-1', 'NF-2'), ticketCode: 'T' });
    expect(await find({ type: 'orders', q: 'PO-1' })).toEqual(['PO-1']);
    expect(await find({ type: 'invoices', q: 'NF-2' })).toEqual(['NF-2']);
    expect(await find({ q: 'PO' })).toEqual(['T']);
  });

  test('is literal', async () => {
    const tickets = ['5%OFF', '5_OFF', '5\\OFF', "5'OFF", '5éOFF'];
    for (const ticketCode of tickets) await book(START, { ticketCode });
    for (const ticket of tickets) expect(await find({ q: ticket.slice(0, 2) })).toEqual([ticket]);
    expect(await find({ q: '%' })).toEqual([]);
  });
});

describe('pages', () => {
  test('hold each record once, latest first, across equal slots, weeks and locations', async () => {
    const times = [0, 0, 0, 1, 6, 7, 8, 8, 30, 400, 9000].map((days) => START - days * DAY_MS);
    for (const [n, time] of times.entries()) {
      const papers = { orders: orders(`X-O${n}`, `X-SHARED${n % 2}`), invoices: invoices(`X-I${n}a`, `X-I${n}b`) };
      const fields = { ticketCode: `X-${n}`, ...papers };
      await (n % 3 ? book(time, fields) : book(time, { ...fields, locationId: SOUTH }, south));
    }
    for (const [type, count, status] of [
      ['schedules', 11, 'requested'],
      ['orders', 13, 'open'],
      ['invoices', 22, 'requested'],
    ] as const) {
      const whole = await find({ type, limit: '100' }, manager);
      expect(new Set(whole).size).toBe(count);
      for (const filter of [{}, { q: 'x' }, { status }, { q: 'x', status }]) {
        for (const limit of ['1', '4']) expect(await find({ type, limit, ...filter }, manager)).toEqual(whole);
      }
    }
    const slots = (await manager.get('/search')).body.items.map((item) => item.slotStart);
    expect(slots).toEqual(times.map(toInstant));
  });

  test('a booking made between two pages shifts nothing', async () => {
    for (const n of [1, 2, 3]) await book(START - n * HOUR_MS, { ticketCode: `T${n}` });
    const first = accepted(await operator.get('/search?limit=2'));
    await book(START, { ticketCode: 'NEW' });
    const second = accepted(await operator.get(`/search?limit=2&cursor=${first.nextCursor}`));
    expect(second).toMatchObject({ items: [{ ticketCode: 'T3' }], nextCursor: null });
  });
});

describe('separation', () => {
  test('an order shows only the schedules that the user may see, and an invoice only with its schedule', async () => {
    const here = await book(START, { orders: orders('PO-1'), invoices: invoices('NF-N'), ticketCode: 'HERE' });
    const there = await book(
      START + HOUR_MS,
      { locationId: SOUTH, orders: orders('PO-1'), invoices: invoices('NF-S'), ticketCode: 'THERE' },
      south,
    );
    const order = `/orders/${here.orderIds[0]}`;
    expect((await operator.get(order)).body).toMatchObject({ number: 'PO-1', status: 'open', schedules: [here] });
    expect((await manager.get(order)).body.schedules).toEqual([here, there]);
    expect((await rival.get(order)).status).toBe(404);

    const invoice = `/invoices/${(await south.detail(there)).invoices[0].id}`;
    expect((await south.get(invoice)).body).toMatchObject({ number: 'NF-S', totalAmount: 1250.5, schedule: there });
    expect((await operator.get(invoice)).status).toBe(404);

    expect(await find({ type: 'orders' })).toEqual(['PO-1']);
    expect(await find({ type: 'invoices' })).toEqual(['NF-N']);
    for (const type of ['schedules', 'orders', 'invoices']) {
      expect(await find({ type, q: 'THERE' })).toEqual([]);
      expect(await find({ type }, rival)).toEqual([]);
    }
    expect((await operator.get(`/search?locationId=${SOUTH}`)).status).toBe(404);
  });
});
