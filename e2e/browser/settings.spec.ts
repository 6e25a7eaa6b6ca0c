import { ADMIN, OPERATOR, OPERATOR_2 } from '../support/stand-in';
import { chromiumWith } from './support/camera';
import { expect, test } from './support/fixtures';

test.use({ launchOptions: chromiumWith('--deny-permission-prompts') });

test('Acceptance check 12: Camera denied', async ({ phone, standIn }) => {
  await standIn.book({ ticketCode: 'ABC123', slotStart: '2027-02-01T12:00:00Z', slotEnd: '2027-02-01T13:00:00Z' });
  await phone.signIn(OPERATOR);

  await phone.tap('Scan ticket');

  await expect(phone.text('Camera access is off')).toBeVisible();
  await phone.field('Ticket code').fill(' abc123');
  await phone.tap('Find ticket');
  await expect(phone.status).toHaveText('Confirmed');
});

test('with notifications denied the inbox fills, and each user keeps their own toggles', async ({ phone, standIn }) => {
  await phone.page.addInitScript("Object.defineProperty(Notification, 'permission', { value: 'denied' })");
  const toggle = phone.page.getByRole('switch', { name: 'Confirmed' });
  await phone.signIn(OPERATOR);
  await phone.openTab('Settings');
  await expect(phone.text(/allow notifications in the browser’s site settings/)).toBeVisible();
  await toggle.uncheck();
  await standIn.book();

  await phone.launch();
  await expect(phone.button('Notifications, 1 unread')).toBeVisible();
  await phone.openTab('Settings');
  await expect(toggle).not.toBeChecked();

  await phone.tap('Sign out');
  await phone.sheet.getByRole('button', { name: 'Sign out' }).click();
  await phone.signIn(OPERATOR_2);
  await phone.openTab('Settings');
  await expect(toggle).toBeChecked();
});

test('an administrator sets the tolerance, and adds, renames and deactivates a space', async ({ phone, standIn }) => {
  await phone.signIn(ADMIN);
  await phone.openTab('Settings');
  await phone.text('Wait tolerance').click();
  await phone.field('Minutes').fill('1.5');
  await phone.tap('Save');
  await expect(phone.text('Must be a whole number of minutes')).toBeVisible();
  await phone.field('Minutes').fill('45');
  await phone.tap('Save');
  await expect(phone.text('45 min')).toBeVisible();

  await phone.text('Docks and spaces').click();
  await phone.tap('Add dock or space');
  await phone.option('Parking space').click();
  await phone.field('Name').fill('P1');
  await phone.tap('Save');
  await expect(phone.text('Another dock or space at this location has this name')).toBeVisible();
  await phone.field('Name').fill('P3');
  await phone.tap('Save');
  await phone.tap('P3');
  await phone.field('Name').fill('Yard 3');
  await phone.tap('Deactivate');

  await expect(phone.button(/^Yard 3 Deactivated/)).toBeVisible();
  const { id, waitToleranceMin } = await standIn.location();
  expect(waitToleranceMin).toBe(45);
  expect(await standIn.bay(id, 'Yard 3')).toMatchObject({ kind: 'parking', active: false });
});
