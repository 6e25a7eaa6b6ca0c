import type { Locator } from '@playwright/test';

import { COORDINATOR, MANAGER, slotAt, START } from '../support/stand-in';
import { Endpoint } from './support/endpoint';
import { expect, test } from './support/fixtures';
import { PAPERS } from './support/papers';
import type { Phone } from './support/phone';

const DAY = 24 * 60;

function results({ page }: Phone): Locator {
  return page.getByTestId('search').getByTestId(/^schedule-row-/);
}

async function openSearch(phone: Phone, email = COORDINATOR): Promise<void> {
  await phone.signIn(email);
  await phone.openTab('Search');
}

test('Acceptance check 8: Filtered search', async ({ phone, standIn }) => {
  await standIn.setClock(slotAt(-2 * DAY).slotStart);
  await standIn.book({ status: 'received', bay: 'Dock 1', ...slotAt(-2 * DAY) });
  const match = await standIn.book({ status: 'received', bay: 'Dock 1', ...slotAt(-DAY) });
  await standIn.book({ status: 'requested', ...slotAt(-DAY) });
  await standIn.setClock(START);
  await standIn.book({ status: 'received', bay: 'Dock 1' });
  await openSearch(phone);
  await expect(results(phone)).toHaveCount(4);

  await phone.tap(/^Dates: /);
  await phone.option('Yesterday').click();
  await phone.tap(/^Status: /);
  await phone.option('Received').click();

  await expect(results(phone)).toHaveText([new RegExp(match.plate)]);
});

test('a late slot in São Paulo is found under its local day and time, on a phone set to UTC', async ({
  phone,
  standIn,
}) => {
  await standIn.book({ slotStart: '2027-01-07T01:30:00.000Z', slotEnd: '2027-01-07T02:30:00.000Z' });
  await standIn.book(slotAt(DAY));
  await openSearch(phone);
  await phone.tap(/^Dates: /);
  await phone.field('From').fill('2027-01-07');
  await phone.tap('Use these dates');
  await expect(phone.text('The range must not end before it starts')).toBeVisible();

  await phone.field('From').fill('2027-01-06');
  await phone.tap('Use these dates');

  await expect(results(phone)).toHaveText([/6 Jan 2027, 22:30/]);
});

test('results page to their end, and text narrows them', async ({ phone, standIn }) => {
  const oldest = await standIn.book({ status: 'requested', plate: 'OLD1234', ...slotAt(DAY) });
  for (let later = 1; later <= 34; later++) await standIn.book({ status: 'requested', ...slotAt(DAY + later) });
  await openSearch(phone);
  await expect(results(phone).first()).toBeVisible();
  await phone.field('Start of a plate, ticket, order or invoice number').fill('old-12');
  await expect(results(phone)).toHaveText([/OLD1234/]);
  await phone.tap('Clear the text');
  await expect(phone.text('TRK0035')).toBeVisible();

  await phone.page.mouse.move(200, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(phone.row(oldest)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('an order and an invoice show their fields and lead to their schedule', async ({ phone, standIn }) => {
  const truck = await standIn.book(PAPERS);
  await openSearch(phone);
  await phone.option('Orders').click();
  await phone.text('PO-1001').click();
  await expect(phone.text('6 Jan 2027')).toBeVisible();
  await phone.open(truck);

  await phone.openTab('Invoices');
  await phone.text('INV-77').click();

  await expect(phone.text('1234'.repeat(11))).toBeVisible();
  await expect(phone.text('1,250.50')).toBeVisible();
  await phone.row(truck).click();
  await expect(phone.page.getByRole('heading', { name: truck.plate })).toBeVisible();
});

test('empty, failed and offline each look different, and the results return by themselves', async ({
  phone,
  standIn,
}) => {
  await openSearch(phone);
  await expect(phone.text('No schedules found')).toBeVisible();
  await standIn.book(PAPERS);
  const endpoint = await Endpoint.intercept(phone.page, /^\/search$/);
  await endpoint.fail();
  await phone.option('Orders').click();
  await expect(phone.text('This could not be loaded')).toBeVisible();
  await endpoint.restore();
  await phone.retry('Try again', phone.text('PO-1001'));

  await phone.goOffline();
  await expect(phone.text('Offline – this may be out of date')).toBeVisible();
  await phone.option('Invoices').click();
  await expect(phone.text('No connection')).toBeVisible();
  await phone.goOnline();
  await expect(phone.text('INV-77')).toBeVisible();
});

test('"All locations" covers both of a manager\'s sites, in Search and Indicators', async ({ phone, standIn }) => {
  await standIn.book();
  await standIn.book({ by: 'south-coordinator@acme.test' });
  await openSearch(phone, MANAGER);
  await expect(results(phone)).toHaveCount(1);

  await phone.tap(/^Location: /);
  await phone.option('All locations').click();

  await expect(results(phone)).toHaveCount(2);
  await phone.openTab('Indicators');
  await expect(phone.page.getByTestId('kpi-total').getByText('2', { exact: true })).toBeVisible();
  await expect(phone.page.getByTestId('kpi-noShowRate')).toContainText('–');
});

test('Acceptance check 9: Indicators', async ({ phone, standIn }) => {
  for (let count = 0; count < 3; count++) await standIn.book({ status: 'received', bay: 'Dock 1' });
  await standIn.book();
  await standIn.write(await standIn.book({ status: 'requested' }), 'reject', { reason: 'No room' });
  await standIn.advanceClock(300);
  await phone.signIn(COORDINATOR);

  await phone.openTab('Indicators');

  await expect(phone.page.getByTestId('kpi-approvalRate').getByText('80%', { exact: true })).toBeVisible();
  await expect(phone.page.getByTestId('kpi-noShowRate').getByText('20%', { exact: true })).toBeVisible();
  await expect(phone.page.getByTestId('by-cargo')).toContainText('3 received · 100% on time');
});
