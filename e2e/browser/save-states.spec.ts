import { ADMIN } from '../support/stand-in';
import { audit, inLooks, lookByTurn } from './support/audit';
import { Endpoint } from './support/endpoint';
import { expect, test } from './support/fixtures';

const FORMS = [
  {
    name: 'tolerance',
    taps: ['Wait tolerance'],
    path: /\/tolerance$/,
    field: 'Minutes',
    bad: { typed: '1441', message: /1,?440/ },
    good: { typed: '45', shown: '45 min' },
  },
  {
    name: 'new-bay',
    taps: ['Docks and spaces', 'Add dock or space'],
    path: /^\/bays$/,
    field: 'Name',
    bad: { typed: 'A name that is far too long for a dock', message: /30 characters/ },
    good: { typed: 'Dock 9', shown: 'Dock 9' },
  },
];

for (const [turn, { name, taps, path, field, bad, good }] of FORMS.entries()) {
  inLooks(lookByTurn(turn + 1), () => {
    test(`${name}: keeps its text through bad input, a failure and no signal`, async ({ phone }) => {
      const endpoint = await Endpoint.intercept(phone.page, path);
      await phone.signIn(ADMIN);
      await phone.openTab('Settings');
      for (const label of taps) await phone.text(label).click();
      await expect(phone.sheet).toBeVisible();
      await phone.settle();

      await phone.field(field).fill(bad.typed);
      await phone.tap('Save');
      await expect(phone.sheet.getByRole('alert')).toHaveText(bad.message);
      await expect(phone.field(field)).toHaveValue(bad.typed);
      await audit(phone, `${name}-refused`);

      await phone.field(field).fill(good.typed);
      endpoint.hang();
      await phone.tap('Save');
      await expect(phone.button('Save')).toHaveAttribute('aria-busy', 'true');
      await audit(phone, `${name}-saving`);
      await endpoint.fail();
      await expect(phone.sheet.getByRole('alert')).toHaveText(/The server failed/);
      await audit(phone, `${name}-failed`);

      await endpoint.restore();
      await phone.goOffline();
      await expect(phone.sheet).toContainText('Changes here need a connection.');
      await phone.tap('Save');
      await expect(phone.sheet).toContainText('Try again when you have a signal.');
      await audit(phone, `${name}-offline`);
      const spaceBelowSave = async () => {
        const { y, height } = (await phone.button('Save').boundingBox())!;
        return phone.page.viewportSize()!.height - y - height;
      };
      await expect.poll(spaceBelowSave).toBeCloseTo(20, -1);

      await phone.tap('Close');
      await expect(phone.text('Discard what you typed?')).toBeVisible();
      await audit(phone, `${name}-discard`);
      await phone.tap('Keep editing');

      await phone.goOnline();
      await phone.tap('Save');
      await expect(phone.sheet).toBeHidden();
      await expect(phone.text(good.shown)).toBeVisible();
    });
  });
}
