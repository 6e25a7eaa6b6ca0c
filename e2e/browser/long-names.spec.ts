import { LIMITS } from '@dock-scheduling/domain';
import type { Page } from '@playwright/test';

import { ADMIN, OPERATOR, slotAt } from '../support/stand-in';
import { audit, inLooks, lookByTurn } from './support/audit';
import { expect, test } from './support/fixtures';

const longName = (start: string, length: number = LIMITS.nameLength): string =>
  start.padEnd(length, ' Refrigerated Foods of the Southern Valley');
const longCode = (start: string): string => start.padEnd(LIMITS.codeLength, '0123456789');

const BAY = longName('Dock', LIMITS.bayCodeLength);
const ORDER = longCode('PO');
const INVOICE = longCode('INV');

/** The page itself never scrolls sideways, so text that runs out of its card has to be measured. */
function textOffScreen(page: Page): Promise<string[]> {
  return page.evaluate(`[...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }) && !text.closest('[role=radiogroup]'))
    .filter((text) => text.getBoundingClientRect().right > innerWidth)
    .map((text) => text.textContent)`);
}

inLooks(lookByTurn(1), () => {
  test('names and numbers of the greatest length stay on screen', async ({ phone, standIn }) => {
    async function check(name: string): Promise<void> {
      await audit(phone, `long-${name}`);
      expect.soft(await textOffScreen(phone.page), name).toEqual([]);
    }
    await standIn.call(ADMIN, 'POST', '/bays', { locationId: (await standIn.location()).id, code: BAY, kind: 'dock' });
    const truck = await standIn.book({
      status: 'arrived',
      bay: BAY,
      ...slotAt(-60),
      ticketCode: longCode('TICKET'),
      supplier: { name: longName('Sample'), taxId: longCode('TAX') },
      driverName: longName('Sam'),
      orders: [{ number: ORDER, expectedDate: '2027-01-06' }],
      invoices: [
        {
          number: INVOICE,
          series: longCode('S'),
          issueDate: '2027-01-05',
          totalAmount: LIMITS.invoiceTotal,
          accessKey: '1234'.repeat(11),
        },
      ],
    });
    await phone.signIn(OPERATOR);
    await check('panel');
    await phone.open(truck);
    await check('delivery');
    await phone.tap('Start unloading');
    await check('confirm-sheet');
    await expect.soft(phone.button('Confirm')).toBeInViewport({ ratio: 1 });
    await phone.tap('Close');
    await phone.text(ORDER).click();
    await expect(phone.text('Linked schedules')).toBeVisible();
    await check('order');
    await phone.tap('Back');
    await phone.openTab('Invoices');
    await check('invoices');
    await phone.text(INVOICE).click();
    await expect(phone.text('Access key')).toBeVisible();
    await check('invoice');
  });
});
