import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { LaunchOptions } from '@playwright/test';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import config from '../../../playwright.config';

const FRAME = { width: 640, height: 480 };

export function chromiumWith(...flags: string[]): LaunchOptions {
  const usual = config.use?.launchOptions;
  return { ...usual, args: [...(usual?.args ?? []), '--use-fake-device-for-media-stream', ...flags] };
}

/** Writes a one-frame video of a barcode, for Chromium's fake camera. */
export async function filmBarcode(path: string, code: string, format: 'Code128' | 'QRCode'): Promise<void> {
  const writer = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
  await prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(writer).buffer }, fireImmediately: true });
  const { svg } = await writeBarcode(code, { format, scale: 4 });
  const brightness = await sharp(Buffer.from(svg))
    .resize({ ...FRAME, fit: 'contain', background: 'white', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(path, Buffer.concat([Buffer.from(header), brightness, Buffer.alloc(brightness.length / 2, 128)]));
}
