import { MANAGER, OPERATOR, OPERATOR_2, slotAt } from '../support/stand-in';
import { audit, LOOKS } from './support/audit';
import { expect, test } from './support/fixtures';

const LONG_NAMES = {
  supplier: { name: 'Sample Refrigerated Foods and Beverages of the Southern Valley', taxId: 'SAMPLE-2' },
  driverName: 'Sample Driver With A Rather Long Family Name',
};

for (const look of LOOKS) {
  test.describe(`contrast and labels, ${look.name}`, () => {
    test.use(look.use);

    test('Sign-in, the empty Panel, the location sheet and Settings', async ({ phone }) => {
      const check = (name: string): Promise<void> => audit(phone, `${name}.${look.name}`);
      await phone.launch();
      await expect(phone.button('Sign in')).toBeVisible();
      await check('sign-in');
      await phone.submitSignIn(MANAGER, 'wrong');
      await expect(phone.text('Invalid credentials')).toBeVisible();
      await check('sign-in-refused');
      await phone.signIn(MANAGER);
      await check('panel-empty');
      await phone.tap(/^Location: /);
      await check('location-sheet');
      await phone.tap('Close');
      await phone.openTab('Settings');
      await check('settings');
      await phone.tap('Sign out');
      await check('sign-out-sheet');
    });

    test('the Panel, Schedule Detail, their sheets and the queue', async ({ phone, standIn }) => {
      const check = (name: string): Promise<void> => audit(phone, `${name}.${look.name}`);
      const truck = await standIn.book({ status: 'arrived', ...slotAt(-60), ...LONG_NAMES });
      await standIn.book({ status: 'unloading', bay: 'Dock 2' });
      await standIn.book(slotAt(-40));
      await standIn.book(slotAt(-90));
      await standIn.book({ status: 'requested' });
      await phone.signIn(OPERATOR);
      await check('panel');
      await phone.option('Confirmed').click();
      await check('panel-filtered');
      await phone.option('All').click();

      await phone.open(truck);
      await check('delivery');
      await phone.openTab('Notes');
      await phone.field('New note').fill('Seal 4471 is intact. Two pallets are leaning.');
      await phone.tap('Add note');
      await expect(phone.page.getByTestId('note')).toBeVisible();
      await check('notes');
      await phone.openTab('Delivery');
      await phone.goOffline();
      await phone.tap('Start unloading');
      await check('bay-sheet');
      await phone.option('Dock 1').click();
      await phone.tap('Start unloading');
      await check('confirm-sheet');
      await phone.tap('Confirm');
      await expect(phone.button('Saved on this phone, waiting to sync')).toBeVisible();
      await check('delivery-offline');
      await phone.openTab('History');
      await check('history');
      await phone.tap('Back');
      await check('panel-offline');
      await phone.tap('2 changes waiting to sync');
      await check('queue');

      await standIn.assignBay(truck, 'Dock 3', OPERATOR_2);
      await phone.goOnline();
      await expect(phone.page.getByTestId('conflict')).toBeVisible();
      await phone.page.waitForTimeout(300); // The toast slides in.
      await check('conflict');
      await phone.tap('Try again');
      await expect(phone.sheet).toBeVisible();
      await check('replace-bay-sheet');
      await phone.tap('Close');
      await phone.tap('Dismiss');
      await check('dismiss-sheet');
    });
  });
}
