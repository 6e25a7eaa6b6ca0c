import { MINUTE_MS } from '@dock-scheduling/domain';

import { OPERATOR, OPERATOR_2, START, slotAt } from '../support/stand-in';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openQueueFromDetail(phone: Phone): Promise<void> {
  await phone.tap('A change of yours was not applied');
  await expect(phone.page.getByTestId('conflict')).toBeVisible();
}

test('Acceptance check 10: Offline replay', async ({ phone, standIn }) => {
  const truck = await standIn.book({ status: 'arrived', bay: 'Dock 1' });
  await phone.signIn(OPERATOR);
  await phone.open(truck);

  await phone.goOffline();
  await phone.recordStep('Start unloading');
  await expect(phone.status).toHaveText('Unloading');
  await phone.tap('Back');
  await expect(phone.offlineBanner).toContainText(/Offline – last updated 09:3\d/);
  await expect(phone.row(truck)).toContainText('Waiting to sync');
  await expect(phone.button('1 change waiting to sync')).toBeVisible();
  expect((await standIn.detail(truck)).status).toBe('arrived');

  await phone.goOnline();
  await expect(phone.offlineBanner).toBeHidden();
  await expect(phone.row(truck)).not.toContainText('Waiting to sync');
  expect((await standIn.detail(truck)).status).toBe('unloading');
});

test('a whole visit recorded offline survives a restart, and syncs once, in order, with its tap times', async ({
  phone,
  standIn,
}) => {
  const truck = await standIn.book();
  const { clock } = phone.page;
  await clock.install();
  await phone.signIn(OPERATOR);
  await expect(phone.row(truck)).toBeVisible();
  await phone.goOffline();

  await phone.open(truck);
  await phone.recordStep('Record arrival');
  await phone.assignBay('Dock 2');
  for (const step of ['Start unloading', 'Start verification', 'Record receipt']) {
    await clock.fastForward('10:00');
    await phone.recordStep(step);
  }

  await phone.launch();
  await expect(phone.offlineBanner).toBeVisible();
  await expect(phone.page.getByTestId('group-received')).toBeVisible();
  await phone.tap('5 changes waiting to sync');
  await expect(phone.page.getByTestId('waiting-change')).toHaveCount(5);

  await clock.fastForward('10:00');
  await standIn.advanceClock(40);
  await phone.goOnline();
  await expect(phone.text('Everything is synced')).toBeVisible();

  const visit = (await standIn.detail(truck)).history.slice(2);
  const tensOfMinutes = (at: string): number => Math.round((Date.parse(at) - Date.parse(START)) / (10 * MINUTE_MS));
  expect(visit.map(({ type, at }) => [type, tensOfMinutes(at)])).toEqual([
    ['arrived', 0],
    ['bay_assigned', 0],
    ['unloading', 1],
    ['verifying', 2],
    ['received', 3],
  ]);
  await phone.tap('Back');
  await phone.open(truck);
  await phone.openTab('History');
  await expect(phone.page.getByTestId('history-line').last()).toContainText(/6 Jan, 10:0\d.*Synced at 10:1\d/);
});

test('an arrival tapped before the deadline withdraws the no-show, and History says so', async ({ phone, standIn }) => {
  const truck = await standIn.book(slotAt(-170));
  await phone.page.clock.install();
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.goOffline();
  await phone.recordStep('Record arrival');

  await phone.page.clock.fastForward('30:00');
  await standIn.advanceClock(30);
  expect((await standIn.detail(truck)).status).toBe('no_show');
  await phone.goOnline();

  await phone.openTab('History');
  await expect(phone.page.getByTestId('history-line')).toContainText([
    'Marked as a no-show',
    'No-show withdrawn',
    'Arrived at the gate',
  ]);
});

test("Try again skips a colleague's step, asks about their bay, and keeps the rest", async ({ phone, standIn }) => {
  const truck = await standIn.book();
  const colleague = (await standIn.session(OPERATOR_2)).user;
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.goOffline();
  await phone.recordStep('Record arrival');
  await phone.assignBay('Dock 1');
  await phone.recordStep('Start unloading');
  await standIn.write(truck, 'transition', { step: 'arrived' }, OPERATOR_2);
  await standIn.assignBay(truck, 'Dock 4', OPERATOR_2);

  await phone.goOnline();
  await openQueueFromDetail(phone);
  for (const fact of ['TRK0001', 'Updated by someone else', 'Unloading started', 'Dock 4 assigned', colleague.name]) {
    await expect(phone.page.getByTestId('conflict')).toContainText(fact);
  }
  await phone.tap('Try again');
  await phone.tap('Keep Dock 4');

  await expect(phone.text('Everything is synced')).toBeVisible();
  const { history } = await standIn.detail(truck);
  expect(history.slice(2).map(({ type, actorId }) => [type, actorId === colleague.id])).toEqual([
    ['arrived', true],
    ['bay_assigned', true],
    ['unloading', false],
  ]);
});

test('when the dock was taken meanwhile, Try again opens the bay sheet and keeps the later step', async ({
  phone,
  standIn,
}) => {
  const truck = await standIn.book({ status: 'arrived' });
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.goOffline();
  await phone.assignBay('Dock 2');
  await phone.recordStep('Start unloading');
  await standIn.book({ status: 'arrived', bay: 'Dock 2' });

  await phone.goOnline();
  await openQueueFromDetail(phone);
  await phone.tap('Try again');
  await expect(phone.option('Dock 2')).toBeDisabled();
  await phone.option('Dock 3').click();

  await expect(phone.text('Everything is synced')).toBeVisible();
  expect(await standIn.detail(truck)).toMatchObject({
    status: 'unloading',
    bayId: (await standIn.bay(truck.locationId, 'Dock 3')).id,
  });
});

test('a conflict outlasts a restart and stays until it is dismissed', async ({ phone, standIn }) => {
  const truck = await standIn.book();
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.goOffline();
  await phone.recordStep('Record arrival');
  await standIn.write(truck, 'cancel');
  await phone.goOnline();
  await expect(phone.status).toHaveText('Cancelled');

  await phone.launch();
  await expect(phone.row(truck)).toContainText('Change not applied');
  await phone.tap('1 change needs your attention');
  await phone.tap('Try again');
  await expect(phone.toast).toContainText('Invalid step');
  await phone.tap('Dismiss');
  await expect(phone.sheet).toContainText('never recorded on TRK0001');
  await phone.tap('Dismiss');

  await expect(phone.text('Everything is synced')).toBeVisible();
  expect((await standIn.detail(truck)).status).toBe('cancelled');
});

test('a step that the phone cannot store is reported and not shown as saved', async ({ phone, standIn }) => {
  const truck = await standIn.book();
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.page.evaluate("void (Storage.prototype.setItem = () => { throw new Error('The disk is full'); })");

  await phone.tap('Record arrival');
  await phone.tap('Confirm');

  await expect(phone.toast).toContainText('Not saved');
  await expect(phone.sheet).toBeVisible();
  await expect(phone.status).toHaveText('Confirmed');
});
