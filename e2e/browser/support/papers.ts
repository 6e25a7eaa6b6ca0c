import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import type { Phone } from './phone';

export const PAPERS = {
  orders: [{ number: 'PO-1001', expectedDate: '2027-01-06' }],
  invoices: [
    { number: 'INV-77', series: '1', issueDate: '2027-01-05', totalAmount: 1250.5, accessKey: '1234'.repeat(11) },
  ],
};

/** Picks a JPEG of exactly this size: a reader ignores what follows the picture. */
export async function pickPhoto(phone: Phone, megabytes: number): Promise<void> {
  const picture = await sharp(randomBytes(36), { raw: { width: 4, height: 3, channels: 3 } })
    .resize(1200)
    .jpeg()
    .toBuffer();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Gallery');
  await (
    await chooser
  ).setFiles({
    name: 'seal.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([picture], Math.round(megabytes * 2 ** 20)),
  });
}
