import { LIMITS } from '@dock-scheduling/domain';
import type Sharp from 'sharp';

import { Refusal } from '../refusal';

const THUMBNAIL_PIXELS = 320;
const READERS = ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'];
const TOO_MANY_PIXELS = `A photo may have at most ${LIMITS.photoPixels / 1e6} megapixels`;

export const THUMBNAIL_TYPE = 'image/jpeg';

export interface DecodedPhoto {
  mimeType: string;
  thumbnail: Buffer;
}

let loading: Promise<typeof Sharp> | undefined;
let lastInLine: Promise<unknown> = Promise.resolve();

/** On demand, so a server that is sent no photos does not hold the library in memory. */
async function loadSharp(): Promise<typeof Sharp> {
  const { default: sharp } = await import('sharp');
  // No other format's parser, such as SVG's, ever sees an upload.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: READERS });
  sharp.cache(false);
  return sharp;
}

async function decode(content: Buffer): Promise<DecodedPhoto | null> {
  const sharp = await (loading ??= loadSharp());
  try {
    // Some phone cameras write JPEGs that draw warnings, and those are still photos.
    const image = sharp(content, { failOn: 'error', limitInputPixels: false, autoOrient: true });
    const { format, width, height } = await image.metadata();
    if (width * height > LIMITS.photoPixels) throw new Refusal('too_large', TOO_MANY_PIXELS);
    const thumbnail = await image
      .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
    return { mimeType: `image/${format}`, thumbnail };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    return null;
  }
}

/** Null unless the bytes are a whole JPEG, PNG or WebP. Photos take turns, which bounds the memory that they use. */
export function decodePhoto(content: Buffer): Promise<DecodedPhoto | null> {
  const decoded = lastInLine.then(() => decode(content));
  lastInLine = decoded.catch(() => undefined);
  return decoded;
}
