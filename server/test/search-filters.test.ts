import { HOUR_MS, LIMITS, SEARCH_STATUSES, SEARCH_TYPES, STATUSES, toInstant } from '@dock-scheduling/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { accepted, booking, NORTH, scheduleIn, SOUTH } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';

const manager = await site.as('manager');
const coordinators = { [NORTH]: site.coordinator, [SOUTH]: await site.as('south-coordinator') };
const order = (number: string) => ({ number, expectedDate: '2027-01-06' });

const delivery = fc.record({
  hours: fc.nat(3 * 7 * 24),
  locationId: fc.constantFrom(NORTH, SOUTH),
  status: fc.constantFrom(...STATUSES, ...Array(6).fill('received')),
  plate: fc.constantFrom('AAA1111', 'AAB2222', 'PQR3333'),
  orders: fc.uniqueArray(fc.nat(59), { maxLength: 2 }),
});

async function bookYard() {
  const deliveries = fc.sample(fc.noBias(delivery), { seed: 1, numRuns: 70 });
  for (const [n, { hours, locationId, status, plate, orders }] of deliveries.entries()) {
    // Only the no-shows lie in the past, so the sweep leaves the other confirmed ones alone.
    const slot = START + (status === 'no_show' ? -hours - 4 : hours) * HOUR_MS;
    const papers = {
      orders: orders.map((number) => order(`PO-${number}`)),
      invoices: [{ number: `NF-${n}`, issueDate: '2027-01-05', totalAmount: 1 }],
    };
    const body = booking(slot, { locationId, plate, ticketCode: `T-${n}`, ...papers });
    await scheduleIn(coordinators[locationId]!, status === 'no_show' ? 'confirmed' : status, body);
  }
  await site.sweep();
}

async function listed(query: Record<string, string>) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = accepted(await manager.get(`/search?${new URLSearchParams({ limit: '100', ...query, cursor })}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

async function expectStatusOnlyNarrows(search: Record<string, string>, statuses: readonly string[]) {
  const all = await listed(search);
  for (const status of statuses) {
    const wanted = all.filter((item) => (item.schedule ?? item).status === status);
    expect(await listed({ ...search, status }), `${status} ${JSON.stringify(search)}`).toEqual(wanted);
  }
  return all;
}

test('a status filter gives the unfiltered list without the other statuses', async () => {
  await bookYard();
  const scopes = [{}, { locationId: SOUTH }, { from: toInstant(START).slice(0, 10), to: '2027-01-17' }];
  for (const type of SEARCH_TYPES) {
    const seen = new Set<string>();
    for (const scope of scopes) {
      for (const q of ['', 'aa', 'p', 'nf-1']) {
        const all = await expectStatusOnlyNarrows({ type, q, ...scope }, SEARCH_STATUSES[type]);
        for (const item of all) seen.add((item.schedule ?? item).status);
      }
    }
    expect(seen).toEqual(new Set(SEARCH_STATUSES[type]));
  }
});

test('so it does with too many open and partial orders to look up one by one', async () => {
  await bookYard();
  for (let n = 0; n < 21; n++) {
    const many = (prefix: string) =>
      Array.from({ length: LIMITS.ordersPerSchedule }, (_, i) => order(`${prefix}-${n}-${i}`));
    await site.schedule('requested', { orders: many('OPEN') });
    await site.schedule('requested', { orders: many('HALF') });
    await site.schedule('received', { orders: many('HALF') });
  }
  for (const q of ['', 'aa']) await expectStatusOnlyNarrows({ type: 'orders', q }, ['open', 'partial']);
  expect(await listed({ type: 'orders', status: 'partial', q: 'half' })).toHaveLength(1050);
});
