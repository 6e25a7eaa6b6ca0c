import { STEPS, type ScheduleDetail } from '@dock-scheduling/domain';

import { ADMIN, MANAGER, OPERATOR, OPERATOR_2 } from '../support/stand-in';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

function stepsOf({ history }: ScheduleDetail): string[] {
  return history.map(({ type }) => type).filter((type) => STEPS.some((step) => step === type));
}

/** Two taps on one spot, whatever lies there by the second. The page's clock is held, so the gap is exact. */
async function doubleTap(phone: Phone, name: string, gapMs: number): Promise<void> {
  const { clock, mouse } = phone.page;
  await phone.settle();
  await phone.button(name).hover();
  await clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 5000);
  for (let tap = 0; tap < 2; tap++) {
    await mouse.down();
    await mouse.up();
    await clock.runFor(gapMs);
  }
  await clock.resume();
  await phone.settle();
}

test('a truck goes from gate to receipt, and History tells who did what and when', async ({ phone, standIn }) => {
  const truck = await standIn.book();
  const { user } = await standIn.session(OPERATOR);
  await phone.signIn(OPERATOR);
  await phone.open(truck);

  await phone.tap('Record arrival');
  for (const fact of ['Record arrival', 'TRK0001', 'Sample Foods']) await expect(phone.sheet).toContainText(fact);
  await phone.tap('Confirm');
  await phone.assignBay('Dock 3');
  await phone.recordStep('Start unloading');
  await phone.recordStep('Start verification');
  await phone.recordStep('Record receipt');

  await expect(phone.status).toHaveText('Received');
  await expect(phone.page.getByTestId('next-step')).toBeHidden();
  await expect.poll(async () => stepsOf(await standIn.detail(truck))).toEqual(STEPS);
  await phone.openTab('History');
  const lines = phone.page.getByTestId('history-line');
  await expect(lines).toContainText([
    'Appointment requested',
    'Appointment confirmed',
    'Arrived at the gate',
    'Dock 3 assigned',
    'Unloading started',
    'Verification started',
    'Delivery received',
  ]);
  await expect(lines.last()).toContainText(new RegExp(`6 Jan, 09:3\\d\\s· ${user.name}`));
});

test('Acceptance check 6: Bay required', async ({ phone, standIn }) => {
  const truck = await standIn.book({ status: 'arrived' });
  await phone.signIn(OPERATOR);
  await phone.open(truck);

  await phone.tap('Start unloading');

  await expect(phone.sheet).toContainText('Assign a dock or parking space before unloading');
  await expect(phone.option('Dock 1')).toBeEnabled();
  expect((await standIn.detail(truck)).status).toBe('arrived');
});

test('Acceptance check 7: Dock clash', async ({ phone, standIn }) => {
  const holder = await standIn.book({ status: 'unloading', bay: 'Dock 2' });
  const parked = await standIn.book({ status: 'arrived', bay: 'P1' });
  const truck = await standIn.book({ status: 'arrived' });
  await phone.signIn(OPERATOR);
  await phone.open(truck);

  await phone.tap('Assign dock/parking');

  await expect(phone.option('Dock 2')).toBeDisabled();
  await expect(phone.option('Dock 2')).toContainText(`Held by ${holder.plate}`);
  await expect(phone.option('P1')).toBeEnabled();
  await expect(phone.option('P1')).toContainText(parked.plate);
});

test('on a small phone, the bay sheet scrolls to its last space', async ({ phone, standIn }) => {
  const truck = await standIn.book({ status: 'arrived' });
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.tap('Start unloading');

  await phone.option('Dock 1').hover();
  await phone.page.mouse.wheel(0, 600);

  await expect(phone.option('P2')).toBeInViewport({ ratio: 0.99 });
});

for (const gapMs of [50, 350]) {
  test(`taps ${gapMs} ms apart neither confirm a step unseen, nor repeat it, nor start the next`, async ({
    phone,
    standIn,
  }) => {
    const truck = await standIn.book({ bay: 'Dock 1' });
    await phone.page.clock.install();
    await phone.signIn(OPERATOR);
    await phone.open(truck);

    await doubleTap(phone, 'Record arrival', gapMs);
    await expect(phone.sheet).toBeVisible();
    await expect(phone.status).toHaveText('Confirmed');

    await doubleTap(phone, 'Confirm', gapMs);
    await expect(phone.status).toHaveText('Arrived');
    await expect(phone.sheet).toBeHidden();
    await expect.poll(async () => stepsOf(await standIn.detail(truck))).toEqual(['arrived']);
  });
}

test("a hardware scanner's Enter confirms nothing, and Escape closes the sheet", async ({ phone, standIn }) => {
  const truck = await standIn.book();
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.tap('Record arrival');
  await phone.settle();

  await phone.page.keyboard.type('ABC123\n\n');
  await expect(phone.sheet).toBeVisible();
  await phone.page.keyboard.press('Escape');

  await expect(phone.sheet).toBeHidden();
  await expect(phone.status).toHaveText('Confirmed');
});

test('a confirmation that was opened before a colleague wrote is refused as stale', async ({
  phone,
  otherPhone,
  standIn,
}) => {
  const truck = await standIn.book({ bay: 'Dock 1' });
  await phone.signIn(OPERATOR);
  await otherPhone.signIn(OPERATOR_2);
  await phone.open(truck);
  await phone.tap('Record arrival');

  await otherPhone.open(truck);
  await otherPhone.recordStep('Record arrival');
  await expect(phone.status).toHaveText('Arrived');
  await expect(phone.sheet).toContainText('Record arrival');
  await phone.tap('Confirm');

  await expect(phone.toast).toContainText('Updated by someone else – reloaded');
  await expect(phone.button('Start unloading')).toBeVisible();
  expect(stepsOf(await standIn.detail(truck))).toEqual(['arrived']);
});

test('an arrival whose planned dock is held stands, and the screen and History say that the dock was cleared', async ({
  phone,
  standIn,
}) => {
  const truck = await standIn.book({ bay: 'Dock 2' });
  await standIn.book({ status: 'arrived', bay: 'Dock 2' });
  await phone.signIn(OPERATOR);
  await phone.open(truck);

  await phone.recordStep('Record arrival');

  await expect(phone.page.getByTestId('schedule-detail')).toContainText(
    'Arrival recorded, but Dock 2 is not available',
  );
  await expect(phone.page.getByTestId('detail-bay')).toHaveText('Not assigned');
  await phone.openTab('History');
  await expect(phone.text('Dock 2 cleared')).toBeVisible();
});

test('a note stays text, and a draft is not lost without a question', async ({ phone, standIn }) => {
  const truck = await standIn.book();
  const body = '<b>Seal</b> 42 & {{count}} $t(common.back)';
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.openTab('Notes');

  await phone.field('New note').fill('x'.repeat(1001));
  await phone.tap('Add note');
  await expect(phone.text('At most 1000 characters')).toBeVisible();
  await phone.field('New note').fill(body);
  await phone.openTab('History');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.openTab('Notes');
  await phone.tap('Add note');

  await expect(phone.page.getByTestId('note')).toContainText([body]);
  await expect(phone.field('New note')).toHaveValue('');
  await expect.poll(async () => (await standIn.detail(truck)).notes.map((note) => note.body)).toEqual([body]);

  await phone.field('New note').fill('Second thoughts');
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.row(truck)).toBeVisible();
});

for (const email of [MANAGER, ADMIN]) {
  test(`${email} reads a delivery and is offered no way to work it`, async ({ phone, standIn }) => {
    const truck = await standIn.book({ status: 'arrived' });
    await phone.signIn(email);
    await phone.open(truck);

    await expect(phone.button('Start unloading')).toBeHidden();
    await expect(phone.button('Assign dock/parking')).toBeHidden();
    await phone.openTab('Notes');
    await expect(phone.text('No notes yet')).toBeVisible();
    await expect(phone.field('New note')).toBeHidden();
  });
}
