import type { Schedule } from '@dock-scheduling/domain';

import { OPERATOR, type StandIn } from '../support/stand-in';
import { chromiumWith } from './support/camera';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/papers';
import type { Phone } from './support/phone';

test.use({ launchOptions: chromiumWith('--use-fake-ui-for-media-stream') });

async function openAttachments(phone: Phone, standIn: StandIn): Promise<Schedule> {
  const truck = await standIn.book();
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.openTab('Attachments');
  return truck;
}

test('Acceptance check 11: Attachment', async ({ phone, standIn }) => {
  await openAttachments(phone, standIn);

  await pickPhoto(phone, 3);
  await phone.field('Caption (optional)').fill('Seal 4471');
  await phone.tap('Add photo');

  const attachment = phone.page.getByTestId('attachment');
  await expect(attachment).toContainText('Seal 4471');
  await expect(attachment.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await standIn.inject({ path: '/file', times: 1, status: 500 });
  await attachment.click();
  await phone.tap('Try again');
  await expect(phone.page.getByTestId('photo').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a photo opened just as the token expires shows without another tap', async ({ phone, standIn }) => {
  await openAttachments(phone, standIn);
  await pickPhoto(phone, 0.2);
  await phone.tap('Add photo');
  const attachment = phone.page.getByTestId('attachment');
  await expect(attachment).toBeVisible();

  for (const path of ['/file', '/me']) await standIn.inject({ path, times: 1, status: 401 });
  await attachment.click();

  await expect(phone.page.getByTestId('photo').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a photo from the camera is attached', async ({ phone, standIn }) => {
  const truck = await openAttachments(phone, standIn);
  await phone.tap('Camera');
  await expect(phone.page.locator('video')).toHaveJSProperty('readyState', 4);
  await phone.tap('Take photo');
  await phone.tap('Add photo');

  await expect(phone.page.getByTestId('attachment')).toBeVisible();
  expect((await standIn.detail(truck)).attachments).toMatchObject([{ mimeType: 'image/jpeg' }]);
});

test('a photo queued offline outlasts a restart and is attached once', async ({ phone, standIn }) => {
  const truck = await openAttachments(phone, standIn);
  await phone.goOffline();
  await pickPhoto(phone, 3);
  await phone.tap('Add photo');
  await expect(phone.text('Waiting to upload')).toBeVisible();

  await phone.launch();
  await phone.open(truck);
  await phone.openTab('Attachments');
  await expect(phone.text('Waiting to upload')).toBeVisible();
  await phone.goOnline();

  await expect(phone.page.getByTestId('attachment')).toHaveCount(1);
  expect((await standIn.detail(truck)).attachments).toHaveLength(1);
});

test('an 11 MB photo and one that the server refuses each show the reason, and steps keep syncing', async ({
  phone,
  standIn,
}) => {
  const truck = await openAttachments(phone, standIn);
  await pickPhoto(phone, 11);
  await phone.tap('Add photo');
  await expect(phone.text('A photo may be at most 10 MB')).toBeVisible();
  await phone.tap('Close');

  await standIn.inject({ path: '/attachments', times: 1, status: 413 });
  await pickPhoto(phone, 1);
  await phone.tap('Add photo');
  await expect(phone.page.getByTestId('queued-photo')).toContainText('The request is too large');
  await phone.recordStep('Record arrival');

  await expect.poll(() => standIn.detail(truck)).toMatchObject({ status: 'arrived', attachments: [] });
  await phone.tap('Remove');
  await expect(phone.text('No photos yet')).toBeVisible();
});
