// Redraws the icons in assets/ from the app's mark: npx tsx mobile/scripts/draw-icons.mts
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { MARK } from '../src/constants/mark';
import { PALETTES } from '../src/constants/palette';

const { accent, 'on-accent': ground } = PALETTES.light;

interface Picture {
  pixels: number;
  /** The share of the picture's width that the mark's grid takes. */
  scale: number;
  ink: string;
  ground?: string;
}

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, scale: 0.76, ink: accent, ground },
  'adaptive-icon': { pixels: 1024, scale: 0.52, ink: accent },
  splash: { pixels: 512, scale: 0.8, ink: accent },
  'notification-icon': { pixels: 96, scale: 1, ink: 'white' },
  favicon: { pixels: 96, scale: 0.9, ink: accent, ground },
};

for (const [name, picture] of Object.entries(PICTURES)) {
  const side = MARK.grid / picture.scale;
  const origin = (MARK.grid - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${picture.pixels}" height="${picture.pixels}"
      viewBox="${origin} ${origin} ${side} ${side}">
    <path d="${MARK.path}" fill="none" stroke="${picture.ink}" stroke-width="${MARK.strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  const image = sharp(Buffer.from(svg));
  if (picture.ground) image.flatten({ background: picture.ground });
  await image.png().toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
