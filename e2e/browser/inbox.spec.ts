import { OPERATOR } from '../support/stand-in';
import { expect, test } from './support/fixtures';

test('marking all as read needs a connection, and clears the badge until the next event', async ({
  phone,
  standIn,
}) => {
  await standIn.book();
  await standIn.book();
  await phone.signIn(OPERATOR);
  await phone.tap('Notifications, 2 unread');

  await phone.goOffline();
  await phone.tap('Mark all as read');
  await expect(phone.toast).toContainText('This needs a connection.');
  await expect(phone.text('New')).toHaveCount(2);

  await phone.goOnline();
  await phone.tap('Mark all as read');
  await expect(phone.text('New')).toHaveCount(0);
  await expect(phone.button('Mark all as read')).toBeDisabled();
  await phone.tap('Back');
  await expect(phone.button('Notifications')).toBeVisible();

  await standIn.book();
  await expect(phone.button('Notifications, 1 unread')).toBeVisible();
});
