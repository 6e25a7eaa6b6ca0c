import { readFileSync } from 'node:fs';

import { afterAll, beforeEach, expect, test } from 'vitest';

import { readDeliveries } from '../../src/import/deliveries';
import { storeImport } from '../../src/import/store';
import { readTable } from '../../src/import/table';
import { resync } from '../../src/live/bus';
import { packagePath } from '../../src/package-root';
import { sampleId } from '../../src/sites/sample-site';
import { accepted, NORTH, SOUTH } from '../support/client';
import { openTestSite } from '../support/site';

const SAMPLE = readFileSync(packagePath('samples/schedules.csv'), 'utf8');
const site = await openTestSite();
beforeEach(() => site.reset());
afterAll(() => site.close());

function load(file: string, { id = NORTH, emit = async (_: string): Promise<void> => void _, ...flags } = {}) {
  const location = { id, companyId: sampleId('Acme'), timezone: 'America/Sao_Paulo' };
  const deliveries = readDeliveries(readTable(Buffer.from(file)).rows, { location });
  return storeImport({ ...site.services, emit }, { location, deliveries, ...flags });
}
const count = async (table: string) => (await site.sql(`select from ${table}`)).length;
const byTicket = async (code: string) => accepted(await site.coordinator.get(`/tickets/${code}?locationId=${NORTH}`));

test('stores schedules with their orders and invoices, with one resync and no notification', async () => {
  const news: unknown[] = [];
  const stop = site.services.bus.subscribe((message) => news.push(message));
  expect(await load(SAMPLE, { confirmed: true })).toEqual({ added: 4, skipped: 0 });
  stop();
  expect(await site.coordinator.detail(await byTicket('sample-001'))).toMatchObject({
    status: 'confirmed',
    orderIds: { length: 2 },
    invoices: [{ number: '000101', totalAmount: 18450.75 }, { number: '000102' }],
    history: [{ type: 'requested' }, { type: 'confirmed' }],
  });
  expect([news, await count('notifications'), await count('suppliers')]).toEqual([[resync(NORTH)], 0, 3]);
});

test('a dry run stores nothing', async () => {
  expect(await load(SAMPLE, { dryRun: true })).toEqual({ added: 4, skipped: 0 });
  expect(await count('schedules')).toBe(0);
});

test('a second import doubles nothing: at the same moment, without tickets, or after a reschedule', async () => {
  const file = SAMPLE.replace('SAMPLE-004', '');
  const results = await Promise.all([load(file), load(file)]);
  expect(results.map(({ added }) => added).sort()).toEqual([0, 4]);
  const slot = { slotStart: '2035-04-01T10:00:00Z', slotEnd: '2035-04-01T11:00:00Z' };
  accepted(await site.coordinator.write(await byTicket('SAMPLE-001'), 'reschedule', slot));
  expect(await load(file)).toEqual({ added: 0, skipped: 4 });
  expect([await count('schedules'), await count('invoices')]).toEqual([4, 3]);
});

test('a ticket that exists with other content, or elsewhere, stops the whole file', async () => {
  await load(SAMPLE);
  const withNew = SAMPLE.replace('SAMPLE-004', 'NEW');
  await expect(load(withNew.replace('24000', '23000'))).rejects.toThrow(/line 5, column weight_kg: .*"24000"/);
  await expect(load(withNew.replace(',000102,', ',9,'))).rejects.toThrow(/line 3, column invoice: .*without this/);
  await expect(load(withNew, { id: SOUTH })).rejects.toThrow(/line 2, column ticket: .*at North DC/);
  expect(await count('schedules')).toBe(4);
});

test('an import that is interrupted part way leaves nothing', async () => {
  const last = SAMPLE.trim().split('\n').at(-1);
  const file = SAMPLE + Array.from({ length: 1100 }, (_, index) => `${index}${last}`).join('\n');
  const emit = (progress: string) => Promise.reject(new Error(progress));
  await expect(load(file, { emit })).rejects.toThrow('Writing 1000 of 1104');
  expect([await count('schedules'), await count('suppliers')]).toEqual([0, 0]);
});
