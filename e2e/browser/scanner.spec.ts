import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { OPERATOR } from '../support/stand-in';
import { audit, inLooks, LOOKS } from './support/audit';
import { chromiumWith, filmBarcode } from './support/camera';
import { expect, test as base } from './support/fixtures';

const test = base.extend<object, { film: string }>({
  film: [
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'dock-camera-'));
      await provide(join(folder, 'ticket.y4m'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ film }, provide) =>
      provide(chromiumWith('--use-fake-ui-for-media-stream', `--use-file-for-fake-video-capture=${film}`)),
    { scope: 'worker' },
  ],
});

for (const format of ['Code128', 'QRCode'] as const) {
  test(`Acceptance check 5: Scan (${format})`, async ({ phone, standIn, film }) => {
    await filmBarcode(film, 'ABC123', format);
    await standIn.book();
    const truck = await standIn.book({ ticketCode: 'ABC123' });
    await phone.signIn(OPERATOR);

    await phone.tap('Scan ticket');
    await expect(phone.page.getByRole('heading', { name: truck.plate })).toBeVisible();

    // The ticket is still in front of the camera.
    await phone.tap('Back');
    await expect(phone.field('Ticket code')).toBeVisible();
    await expect(phone.page.getByRole('heading', { name: truck.plate })).toBeVisible();
  });
}

test("a hardware scanner's prefixed ticket opens once, and its extra Enter confirms nothing (field cases 9, 11)", async ({
  phone,
  standIn,
  film,
}) => {
  await filmBarcode(film, 'UNKNOWN', 'QRCode');
  const truck = await standIn.book({ ticketCode: 'ABC123' });
  await phone.signIn(OPERATOR);
  await phone.tap('Scan ticket');
  await expect(phone.text('Ticket not found at this location')).toBeVisible();
  await phone.goOffline();
  await expect(phone.text(/searching only the deliveries saved on this phone/)).toBeVisible();

  await phone.page.keyboard.type(']C1ABC123\n\n');

  await expect(phone.status).toHaveText('Confirmed');
  await expect(phone.sheet).toBeHidden();
  await phone.tap('Back');
  await expect(phone.field('Ticket code')).toHaveValue('');
  expect((await standIn.detail(truck)).status).toBe('confirmed');
});

inLooks(LOOKS, () => {
  test('the Scanner and the camera, running', async ({ phone, standIn, film }) => {
    await filmBarcode(film, 'UNKNOWN', 'QRCode');
    await standIn.book({ ticketCode: 'ABC123' });
    await phone.signIn(OPERATOR);
    await phone.tap('Scan ticket');
    await expect(phone.text('Ticket not found at this location')).toBeVisible();
    await audit(phone, 'scanner');
    await phone.page.keyboard.type('ABC123\n');
    await phone.openTab('Attachments');
    await phone.tap('Camera');
    await expect(phone.page.locator('video')).toHaveJSProperty('readyState', 4);
    await audit(phone, 'camera');
  });
});
