import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { ADMIN, COORDINATOR, OPERATOR, slotAt } from '../support/stand-in';
import { audit, LOOKS } from './support/audit';
import { chromiumWith } from './support/camera';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

test.use({ launchOptions: chromiumWith('--deny-permission-prompts') });

const DAY = 24 * 60;
const PAPERS = {
  orders: [{ number: 'PO-1001', expectedDate: '2027-01-06' }],
  invoices: [
    { number: 'INV-77', series: '1', issueDate: '2027-01-05', totalAmount: 1250.5, accessKey: '1234'.repeat(11) },
  ],
};

/** A JPEG of exactly this many megabytes: a reader ignores what follows the picture. */
async function pickPhoto(phone: Phone, megabytes: number): Promise<void> {
  const picture = await sharp(randomBytes(36), { raw: { width: 4, height: 3, channels: 3 } })
    .resize(1200)
    .jpeg()
    .toBuffer();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Gallery');
  await (
    await chooser
  ).setFiles({ name: 'seal.jpg', mimeType: 'image/jpeg', buffer: Buffer.concat([picture], megabytes * 2 ** 20) });
}

test('Acceptance check 3: Confirm and notify', async ({ phone, otherPhone, standIn }) => {
  const truck = await standIn.book({ status: 'requested' });
  await Promise.all([otherPhone.signIn(OPERATOR), phone.signIn(COORDINATOR)]);
  await phone.open(truck);

  await phone.tap('Confirm');

  await expect(phone.status).toHaveText('Confirmed');
  await phone.openTab('History');
  await expect(phone.page.getByTestId('schedule-detail')).toContainText('Appointment confirmed');
  await phone.tap('Back');
  await expect(phone.button('Notifications, 1 unread')).toBeVisible();
  await otherPhone.tap('Notifications, 1 unread');
  const entry = otherPhone.page.getByTestId('notification');
  await expect(entry).toContainText(/Confirmed.*New/);
  await entry.click();
  await otherPhone.tap('Back');
  await expect(entry).not.toContainText('New');
});

test('Acceptance check 8: Filtered search', async ({ phone, standIn }) => {
  await standIn.setClock(slotAt(-2 * DAY).slotStart);
  await standIn.book({ status: 'received', bay: 'Dock 1', ...slotAt(-2 * DAY) });
  const match = await standIn.book({ status: 'received', bay: 'Dock 1', ...slotAt(-DAY) });
  await standIn.book({ status: 'requested', ...slotAt(-DAY) });
  await standIn.setClock(slotAt(0).slotStart);
  await standIn.book({ slotStart: '2027-01-07T01:30:00.000Z', slotEnd: '2027-01-07T02:30:00.000Z' });
  await phone.signIn(COORDINATOR);
  await phone.openTab('Search');
  const rows = phone.page.getByTestId('search-results').getByTestId(/^schedule-row-/);
  await expect(rows.filter({ hasText: '6 Jan, 22:30' })).toBeVisible();

  await phone.tap(/^Dates: /);
  await phone.option('Yesterday').click();
  await phone.tap(/^Status: /);
  await phone.option('Received').click();

  await expect(rows).toHaveCount(1);
  await expect(phone.row(match)).toBeVisible();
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
});

test('Acceptance check 11: Attachment', async ({ phone, standIn }) => {
  const truck = await standIn.book();
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.openTab('Attachments');

  await pickPhoto(phone, 3);
  await phone.field('Caption (optional)').fill('Seal 4471');
  await phone.tap('Add photo');

  const attachment = phone.page.getByTestId('attachment');
  await expect(attachment).toContainText('Seal 4471');
  await expect(attachment.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await attachment.click();
  await expect(phone.page.getByTestId('photo').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('Acceptance check 12: Camera denied', async ({ phone }) => {
  await phone.signIn(OPERATOR);
  await phone.tap('Scan ticket');
  await expect(phone.text('Camera access is off')).toBeVisible();
  await expect(phone.field('Ticket code')).toBeVisible();
});

test('a photo of 11 MB is refused with the reason, and one queued offline outlasts a restart', async ({
  phone,
  standIn,
}) => {
  const truck = await standIn.book();
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.openTab('Attachments');
  await phone.goOffline();
  await pickPhoto(phone, 11);
  await phone.tap('Add photo');
  await expect(phone.text('A photo may be at most 10 MB')).toBeVisible();
  await phone.tap('Close');
  await pickPhoto(phone, 3);
  await phone.tap('Add photo');
  await expect(phone.text('Waiting to upload')).toBeVisible();

  await phone.launch();
  await phone.open(truck);
  await phone.openTab('Attachments');
  await phone.goOnline();

  await expect(phone.page.getByTestId('attachment')).toHaveCount(1);
  expect((await standIn.detail(truck)).attachments).toHaveLength(1);
});

test("a stale rejection is refused, and a new slot is read on the location's clocks", async ({ phone, standIn }) => {
  const [taken, moved] = [await standIn.book({ status: 'requested' }), await standIn.book({ status: 'requested' })];
  await phone.signIn(COORDINATOR);
  await phone.open(taken);
  await phone.tap('Reject');
  await phone.field('Reason').fill('No room');
  await standIn.write(taken, 'confirm');
  await phone.tap('Reject request');
  await expect(phone.toast).toContainText('Updated by someone else – reloaded');
  await phone.tap('Back');

  await phone.open(moved);
  await phone.tap('Reschedule');
  await phone.field('Start time').fill('23:30');
  await phone.tap('Save new slot');
  await expect(phone.status).toHaveText('Rescheduled');
  expect(await standIn.detail(moved)).toMatchObject({
    slotStart: '2027-01-07T02:30:00.000Z',
    slotEnd: '2027-01-07T03:30:00.000Z',
  });
});

for (const look of LOOKS) {
  test.describe(`contrast and labels, ${look.name}`, () => {
    test.use(look.use);

    test('the Scanner, decisions, Search, Indicators and the inbox', async ({ phone, standIn }) => {
      const check = (name: string): Promise<void> => audit(phone, `${name}.${look.name}`);
      await standIn.book({ status: 'received', bay: 'Dock 1' });
      const truck = await standIn.book({ status: 'requested', ...PAPERS });
      await phone.signIn(COORDINATOR);
      await phone.open(truck);
      await phone.tap('Reschedule');
      await check('reschedule');
      await phone.tap('Close');
      await phone.openTab('Attachments');
      await check('attachments');
      await phone.tap('Back');
      await phone.tap('Scan ticket');
      await expect(phone.text('Camera access is off')).toBeVisible();
      await check('scanner-denied');
      await phone.tap('Back');
      await phone.tap(/^Notifications/);
      await check('inbox');
      await phone.tap('Back');
      await phone.openTab('Indicators');
      await phone.page.getByTestId('by-vehicle-chart').scrollIntoViewIfNeeded();
      await check('indicators');
      await phone.openTab('Search');
      await phone.option('Invoices').click();
      await expect(phone.text('INV-77')).toBeVisible();
      await check('search');
      await phone.text('INV-77').click();
      await expect(phone.text('Access key')).toBeVisible();
      await check('invoice');
    });
  });
}

test('an administrator adds a dock and sets the tolerance', async ({ phone, standIn }) => {
  await phone.signIn(ADMIN);
  await phone.openTab('Settings');
  await phone.text('Wait tolerance').click();
  await phone.field('Minutes').fill('45');
  await phone.tap('Save');
  await expect(phone.text('45 min')).toBeVisible();
  await phone.text('Docks and spaces').click();
  await phone.tap('Add dock or space');
  await phone.field('Name').fill('Dock 9');
  await phone.tap('Save');
  await expect(phone.text('Dock 9')).toBeVisible();
  expect(await standIn.bay((await standIn.location()).id, 'Dock 9')).toMatchObject({ kind: 'dock', active: true });
});
