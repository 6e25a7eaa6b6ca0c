import { CARGO_TYPES, VEHICLE_TYPES } from '@dock-scheduling/domain';

import { ADMIN, COORDINATOR, slotAt } from '../support/stand-in';
import { audit, inLooks, LOOKS } from './support/audit';
import { chromiumWith } from './support/camera';
import { expect, test } from './support/fixtures';
import { PAPERS, pickPhoto } from './support/papers';

test.use({ launchOptions: chromiumWith('--deny-permission-prompts') });

inLooks(LOOKS, () => {
  test('decisions, photos, the Scanner and the inbox', async ({ phone, standIn }) => {
    await standIn.book();
    const truck = await standIn.book({ status: 'requested', ...PAPERS });
    await phone.signIn(COORDINATOR);
    await phone.open(truck);
    for (const decision of ['Reschedule', 'Reject', 'Cancel appointment']) {
      await phone.tap(decision);
      await audit(phone, decision.toLowerCase().replace(' ', '-'));
      await phone.tap('Close');
    }
    await phone.openTab('Invoices');
    await audit(phone, 'invoices');
    await phone.openTab('Attachments');
    await pickPhoto(phone, 0.2);
    await expect(phone.sheet).toBeVisible();
    await phone.settle();
    await phone.field('Caption (optional)').fill('Seal 4471, intact');
    await audit(phone, 'caption');
    await phone.tap('Add photo');
    await expect(phone.page.getByTestId('attachment')).toBeVisible();
    await audit(phone, 'attachments');
    await phone.page.getByTestId('attachment').click();
    await expect(phone.page.getByTestId('photo').locator('img')).toBeVisible();
    await audit(phone, 'photo');
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.tap('Scan ticket');
    await expect(phone.text('Camera access is off')).toBeVisible();
    await audit(phone, 'scanner-denied');
    await phone.tap('Back');
    await phone.tap(/^Notifications/);
    await audit(phone, 'inbox');
  });

  test('Indicators, Search, records and administration', async ({ phone, standIn }) => {
    for (const [index, cargoType] of CARGO_TYPES.entries()) {
      const vehicleType = VEHICLE_TYPES[index % VEHICLE_TYPES.length];
      const truck = await standIn.book({
        status: 'verifying',
        bay: 'Dock 1',
        cargoType,
        vehicleType,
        ...slotAt(200),
        ...(index === 0 && PAPERS),
      });
      await standIn.advanceClock(25 + 20 * index);
      await standIn.write(truck, 'transition', { step: 'received' });
    }
    await phone.signIn(ADMIN);
    await phone.openTab('Indicators');
    await expect(phone.page.getByTestId('kpi-total')).toBeVisible();
    await audit(phone, 'indicators');
    await phone.page.getByTestId('by-cargo-chart').scrollIntoViewIfNeeded();
    await audit(phone, 'charts');
    await phone.openTab('Search');
    await phone.tap(/^Dates: /);
    await audit(phone, 'dates');
    await phone.option('Today').click();
    await phone.tap(/^Status: /);
    await audit(phone, 'statuses');
    await phone.tap('Close');
    await phone.option('Orders').click();
    await expect(phone.text('PO-1001')).toBeVisible();
    await audit(phone, 'search');
    await phone.text('PO-1001').click();
    await expect(phone.text('Linked schedules')).toBeVisible();
    await audit(phone, 'order');
    await phone.tap('Back');
    await phone.option('Invoices').click();
    await phone.text('INV-77').click();
    await expect(phone.text('Access key')).toBeVisible();
    await audit(phone, 'invoice');
    await phone.tap('Back');
    await phone.openTab('Settings');
    await phone.text('Wait tolerance').click();
    await audit(phone, 'tolerance');
    await phone.tap('Close');
    await expect(phone.sheet).toBeHidden();
    await phone.text('Rescheduled').scrollIntoViewIfNeeded();
    await audit(phone, 'alerts');
    await phone.text('Docks and spaces').click();
    await audit(phone, 'bays');
    await phone.tap('Dock 1');
    await audit(phone, 'bay-form');
  });
});
