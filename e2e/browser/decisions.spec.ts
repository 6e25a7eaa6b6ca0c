import { ADMIN, COORDINATOR, MANAGER, OPERATOR } from '../support/stand-in';
import { expect, test } from './support/fixtures';

test('Acceptance check 3: Confirm and notify', async ({ phone, otherPhone, standIn }) => {
  const truck = await standIn.book({ status: 'requested' });
  await Promise.all([otherPhone.signIn(OPERATOR), phone.signIn(COORDINATOR)]);
  await phone.open(truck);
  await expect(phone.text('For 6 Jan 2027, 10:00–11:00')).toBeInViewport();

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
  await expect(otherPhone.status).toHaveText('Confirmed');
  await otherPhone.tap('Back');
  await expect(entry).not.toContainText('New');
});

test('a rejection needs a reason and a connection, and keeps the reason through failures', async ({
  phone,
  standIn,
}) => {
  const truck = await standIn.book({ status: 'requested' });
  await phone.signIn(COORDINATOR);
  await phone.open(truck);
  await phone.tap('Reject');
  await phone.tap('Reject request');
  await expect(phone.text('May not be blank')).toBeVisible();
  await phone.field('Reason').fill('No cold room free');

  await phone.goOffline();
  await expect(phone.sheet).toContainText('Decisions need a connection.');
  await expect(phone.button('Reject request')).toBeDisabled();
  await phone.goOnline();
  await standIn.inject({ path: '/reject', times: 1, status: 500 });
  await phone.tap('Reject request');
  await expect(phone.sheet).toContainText('The server failed. Try again.');
  await phone.tap('Reject request');

  await expect(phone.text('Rejected: No cold room free')).toBeVisible();
});

test('a decision begun before a colleague decided is refused as stale', async ({ phone, standIn }) => {
  const truck = await standIn.book({ status: 'requested' });
  await phone.signIn(COORDINATOR);
  await phone.open(truck);
  await phone.tap('Cancel appointment');
  await standIn.write(truck, 'confirm');
  await expect(phone.status).toHaveText('Confirmed');

  await phone.tap('Yes, cancel it');
  await expect(phone.toast).toContainText('Updated by someone else – reloaded');
  expect((await standIn.detail(truck)).status).toBe('confirmed');

  await phone.tap('Cancel appointment');
  await phone.tap('Yes, cancel it');
  await expect(phone.status).toHaveText('Cancelled');
});

test.describe('on a phone set to Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("a new slot is read on the location's clocks and keeps its length past midnight", async ({ phone, standIn }) => {
    const truck = await standIn.book({ status: 'requested' });
    await phone.signIn(COORDINATOR);
    await phone.open(truck);
    await phone.tap('Reschedule');
    await expect(phone.field('Start time')).toHaveValue('10:00');
    await phone.field('Start time').fill('06:00');
    await phone.tap('Save new slot');
    await expect(phone.text('This slot is already over')).toBeVisible();

    await phone.field('Start time').fill('23:30');
    await phone.tap('Save new slot');

    await expect(phone.status).toHaveText('Rescheduled');
    expect(await standIn.detail(truck)).toMatchObject({
      slotStart: '2027-01-07T02:30:00.000Z',
      slotEnd: '2027-01-07T03:30:00.000Z',
    });
  });
});

for (const { email, photographs, administers } of [
  { email: OPERATOR, photographs: 1, administers: 0 },
  { email: MANAGER, photographs: 0, administers: 0 },
  { email: ADMIN, photographs: 0, administers: 1 },
]) {
  test(`${email} is offered no decision, and only what the role may do`, async ({ phone, standIn }) => {
    const truck = await standIn.book({ status: 'requested' });
    await phone.signIn(email);
    await phone.open(truck);
    await expect(phone.button(/^(Confirm|Reject|Reschedule|Cancel appointment)$/)).toHaveCount(0);
    await phone.openTab('Attachments');
    await expect(phone.text('No photos yet')).toBeVisible();
    await expect(phone.button('Gallery')).toHaveCount(photographs);
    await phone.tap('Back');
    await phone.openTab('Settings');
    await expect(phone.text('Appearance')).toBeVisible();
    await expect(phone.text('Wait tolerance')).toHaveCount(administers);
  });
}
