import { MANAGER, OPERATOR, OPERATOR_2, slotAt } from '../support/stand-in';
import { audit, inLooks, LOOKS } from './support/audit';
import { expect, test } from './support/fixtures';

const LONG_NAMES = {
  supplier: { name: 'Sample Refrigerated Foods and Beverages of the Southern Valley', taxId: 'SAMPLE-2' },
  driverName: 'Sample Driver With A Rather Long Family Name',
};

inLooks(LOOKS, () => {
  test('Sign-in, the empty Panel, the location sheet and Settings', async ({ phone }) => {
    await phone.launch();
    await expect(phone.button('Sign in')).toBeVisible();
    await audit(phone, 'sign-in');
    await phone.submitSignIn(MANAGER, 'wrong');
    await expect(phone.text('Invalid credentials')).toBeVisible();
    await audit(phone, 'sign-in-refused');
    await phone.signIn(MANAGER);
    await audit(phone, 'panel-empty');
    await phone.tap(/^Location: /);
    await audit(phone, 'location-sheet');
    await phone.tap('Close');
    await phone.openTab('Settings');
    await audit(phone, 'settings');
    await phone.tap('Sign out');
    await audit(phone, 'sign-out-sheet');
  });

  test('the Panel, Schedule Detail, their sheets and the queue', async ({ phone, standIn }) => {
    const truck = await standIn.book({ status: 'arrived', ...slotAt(-60), ...LONG_NAMES });
    await standIn.book({ status: 'unloading', bay: 'Dock 2' });
    await standIn.book(slotAt(-40));
    await standIn.book(slotAt(-90));
    await standIn.book({ status: 'requested' });
    await phone.signIn(OPERATOR);
    await audit(phone, 'panel');
    await phone.option('Confirmed').click();
    await audit(phone, 'panel-filtered');
    await phone.option('All').click();

    await phone.open(truck);
    await audit(phone, 'delivery');
    await phone.openTab('Notes');
    await phone.field('New note').fill('Seal 4471 is intact. Two pallets are leaning.');
    await phone.tap('Add note');
    await expect(phone.page.getByTestId('note')).toBeVisible();
    await audit(phone, 'notes');
    await phone.openTab('Delivery');
    await phone.goOffline();
    await phone.tap('Start unloading');
    await audit(phone, 'bay-sheet');
    await phone.option('Dock 1').click();
    await phone.tap('Start unloading');
    await audit(phone, 'confirm-sheet');
    await phone.tap('Confirm');
    await expect(phone.button('Saved on this phone, waiting to sync')).toBeVisible();
    await audit(phone, 'delivery-offline');
    await phone.openTab('History');
    await audit(phone, 'history');
    await phone.tap('Back');
    await audit(phone, 'panel-offline');
    await phone.tap('2 changes waiting to sync');
    await audit(phone, 'queue');

    await standIn.assignBay(truck, 'Dock 3', OPERATOR_2);
    await phone.goOnline();
    await expect(phone.page.getByTestId('conflict')).toBeVisible();
    await phone.page.waitForTimeout(300); // The toast slides in.
    await audit(phone, 'conflict');
    await phone.tap('Try again');
    await expect(phone.sheet).toBeVisible();
    await audit(phone, 'replace-bay-sheet');
    await phone.tap('Close');
    await phone.tap('Dismiss');
    await audit(phone, 'dismiss-sheet');
  });
});
