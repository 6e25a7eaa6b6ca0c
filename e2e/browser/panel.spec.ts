import type { Locator } from '@playwright/test';

import { COORDINATOR, OPERATOR, OPERATOR_2, minutesFromStart, slotAt } from '../support/stand-in';
import { expect, test } from './support/fixtures';

const GROUNDS = {
  grey: 'rgb(233, 233, 236)',
  green: 'rgb(220, 252, 231)',
  amber: 'rgb(254, 240, 192)',
  red: 'rgb(254, 226, 226)',
};

async function expectChip(row: Locator, tone: keyof typeof GROUNDS, text: string): Promise<void> {
  const chip = row.getByTestId('timer-chip');
  await expect(chip.getByText(text, { exact: true })).toBeVisible();
  await expect(chip).toHaveCSS('background-color', GROUNDS[tone]);
}

test('Acceptance check 2: Live update', async ({ phone, standIn }) => {
  await phone.signIn(COORDINATOR);
  await expect(phone.text('No deliveries scheduled today')).toBeVisible();

  const truck = await standIn.book({ status: 'requested' });

  await expect(phone.row(truck)).toBeVisible({ timeout: 5000 });
  await expect(phone.row(truck)).toContainText('10:00');
  await expectChip(phone.row(truck), 'grey', 'requested');
});

test('Acceptance check 4: Wait timer colour', async ({ phone, standIn }) => {
  expect((await standIn.location()).waitToleranceMin).toBe(30);
  const truck = await standIn.book(slotAt(-40));

  await phone.signIn(OPERATOR);

  await expectChip(phone.row(truck), 'amber', '+10 min');
});

test('a chip ticks from green through amber to red with no help from the server', async ({ phone, standIn }) => {
  const truck = await standIn.book(slotAt(-25));
  await phone.page.clock.install();
  await phone.signIn(OPERATOR);
  await expectChip(phone.row(truck), 'green', '25 min');
  await phone.goOffline();

  await phone.page.clock.fastForward('10:00');
  await expectChip(phone.row(truck), 'amber', '+5 min');
  await phone.page.clock.fastForward('11:00');
  await expectChip(phone.row(truck), 'red', '+16 min');
});

test('rows show every field, grouped by status and in slot order, and a pill filters them', async ({
  phone,
  standIn,
}) => {
  const late = await standIn.book(slotAt(90));
  const early = await standIn.book(slotAt(30));
  const docked = await standIn.book({ status: 'unloading', bay: 'Dock 2', ...slotAt(120) });
  await phone.signIn(OPERATOR);

  for (const fact of ['TRK0003', 'Sample Foods', '11:30–12:30', 'Dock 2', 'Sam Driver', 'Chilled', '12,500 kg']) {
    await expect(phone.row(docked)).toContainText(fact);
  }
  const { page } = phone;
  const inOrder = [
    page.getByTestId('group-unloading'),
    phone.row(docked),
    page.getByTestId('group-confirmed'),
    phone.row(early),
    phone.row(late),
  ];
  const tops = await Promise.all(inOrder.map(async (item) => (await item.boundingBox())!.y));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));

  await phone.option('Unloading').click();
  await expect(phone.row(early)).toBeHidden();
  await expect(phone.row(docked)).toBeVisible();
});

test("yesterday's truck that is still on site is carried over", async ({ phone, standIn }) => {
  await standIn.setClock(minutesFromStart(-11 * 60));
  const truck = await standIn.book({ status: 'arrived', ...slotAt(-11 * 60) });
  await standIn.setClock(minutesFromStart(0));

  await phone.signIn(OPERATOR);

  await expect(phone.page.getByTestId('group-carriedOver')).toHaveText('Carried over · 1');
  await expect(phone.row(truck)).toContainText('5 Jan, 22:30–23:30 · Arrived');
});

test("a late slot in São Paulo is on that day's Panel, at its local time, on a phone set to UTC", async ({
  phone,
  standIn,
}) => {
  const truck = await standIn.book({ slotStart: '2027-01-07T01:30:00Z', slotEnd: '2027-01-07T02:30:00Z' });

  await phone.signIn(OPERATOR);

  await expect(phone.text(/^Wed, 6 Jan/)).toBeVisible();
  await expect(phone.row(truck)).toContainText('22:30–23:30');
  await phone.open(truck);
  await expect(phone.text('6 Jan 2027, 22:30–23:30')).toBeVisible();
});

test("one user's step appears on the other's Panel", async ({ phone, otherPhone, standIn }) => {
  const truck = await standIn.book();
  await phone.signIn(OPERATOR);
  await otherPhone.signIn(OPERATOR_2);

  await phone.open(truck);
  await phone.recordStep('Record arrival');

  await expect(otherPhone.page.getByTestId('group-arrived')).toHaveText('Arrived · 1', { timeout: 5000 });
  await expect(otherPhone.page.getByTestId('group-confirmed')).toBeHidden();
});

test('with the socket down, the Panel polls and does not claim to be offline', async ({ phone, standIn }) => {
  await phone.cutSocket();
  await phone.signIn(OPERATOR);
  await expect(phone.text('No deliveries scheduled today')).toBeVisible();

  const truck = await standIn.book();

  await expect(phone.row(truck)).toBeVisible({ timeout: 30_000 });
  await expect(phone.offlineBanner).toBeHidden();
});

test('a Panel that fails to load does not look like an empty day', async ({ phone, standIn }) => {
  await standIn.inject({ path: '/schedules', times: 1000, status: 500 });
  await phone.submitSignIn(OPERATOR);
  await expect(phone.button('Try again')).toBeVisible();
  await expect(phone.text('No deliveries scheduled today')).toBeHidden();
});

test('a delivery booked while the Panel is open shows at its top', async ({ phone, standIn }) => {
  for (let index = 0; index < 8; index++) await standIn.book(slotAt(index * 10));
  await phone.signIn(OPERATOR);
  await expect(phone.page.getByTestId('group-confirmed')).toBeVisible();

  const truck = await standIn.book({ status: 'arrived' });

  await expect(phone.page.getByTestId('group-arrived')).toBeInViewport({ ratio: 1 });
  await expect(phone.row(truck)).toBeInViewport({ ratio: 1 });
});

test('a long Panel scrolls to its end, and keeps its place behind an opened delivery', async ({ phone, standIn }) => {
  const trucks = [];
  for (let index = 0; index < 30; index++) trucks.push(await standIn.book(slotAt(index * 10)));
  const last = trucks.at(-1)!;
  await phone.signIn(OPERATOR);

  await phone.row(trucks[0]!).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.row(last)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await phone.open(last);
  await phone.recordStep('Record arrival');
  // A covered list must not take its hidden rows for empty ones, and draw them all.
  expect(await phone.page.getByTestId(/^schedule-row-/).count()).toBeLessThan(trucks.length);
  await phone.tap('Back');

  await expect(phone.row(trucks.at(-2)!)).toBeInViewport();
});

test('a delivery opens from a Panel that is still scrolling', async ({ phone, standIn }) => {
  const first = await standIn.book(slotAt(0));
  for (let index = 1; index < 300; index++) await standIn.book(slotAt(index * 2));
  await phone.signIn(OPERATOR);

  await phone.row(first).evaluate((row: HTMLElement) => {
    let list = row;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
    list.scrollTop += 3000;
    requestAnimationFrame(() => row.click());
  });

  await expect(phone.status).toBeVisible();
  await phone.tap('Back');
  await expect(phone.page.getByTestId(/^schedule-row-/).first()).toBeVisible();
  expect(await phone.page.getByTestId(/^schedule-row-/).count()).toBeLessThan(30);
});
