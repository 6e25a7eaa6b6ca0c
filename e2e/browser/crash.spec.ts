import { OPERATOR } from '../support/stand-in';
import { audit, inLooks, lookByTurn } from './support/audit';
import { expect, test } from './support/fixtures';

// Every delivery shows a weight, so a broken number format breaks its drawing. React's log of that one fault is expected.
const BREAKABLE_NUMBERS = `{
  const fault = new Error('No number format');
  const { get } = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
  Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
    get() {
      if (window.numbersBroken) throw fault;
      return get.call(this);
    },
  });
  const log = console.error;
  console.error = (...parts) => parts.includes(fault) || log(...parts);
}`;

inLooks(lookByTurn(3), () => {
  test('a fault in drawing offers a retry, and an unsent step still syncs', async ({ phone, standIn }) => {
    const truck = await standIn.book();
    await phone.page.addInitScript(BREAKABLE_NUMBERS);
    await phone.signIn(OPERATOR);
    await phone.open(truck);
    await phone.goOffline();
    await phone.recordStep('Record arrival');
    await phone.tap('Back');

    await phone.page.evaluate('window.numbersBroken = true');
    await phone.row(truck).click();
    await expect(phone.text('Something went wrong')).toBeVisible();
    await audit(phone, 'crash');
    await phone.goOnline();
    await expect.poll(async () => (await standIn.detail(truck)).status).toBe('arrived');

    await phone.page.evaluate('window.numbersBroken = false');
    await phone.tap('Try again');
    await phone.open(truck);
    await expect(phone.status).toHaveText('Arrived');
  });
});
