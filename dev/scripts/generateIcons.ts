// Usage: node dev/scripts/generateIcons.ts
// Draws the images in mobile/assets. The paths are those of mobile/src/components/ui/Logo.tsx.

import path from 'node:path';

import sharp from 'sharp';

import { MOBILE_DIRECTORY } from '../stack/paths.ts';

const GREEN = '#0A6352';
const MINT = '#6FDDBE';

const LOGO_SIZE = 64;
const HOUSE_PATH =
  'M29.7 2.6a4 4 0 0 1 4.6 0l26 18.2a4 4 0 0 1 1.7 3.3V55a6 6 0 0 1-6 6H8a6 6 0 0 1-6-6V24.1a4 4 0 0 1 1.7-3.3z';
const LEFT_DOOR_PATH = 'M15 61.5V39a7 7 0 0 1 14 0v22.5z';
const RIGHT_DOOR_PATH = 'M35 61V39a7 7 0 0 1 14 0v22z';

interface IconOptions {
  /** The share of the image's width that the logo takes. */
  logoScale: number;
  houseColor: string;
  /** Without it, both doors are transparent. */
  doorColor?: string;
  backgroundColor?: string;
  pixelSize?: number;
}

async function writeIcon(fileName: string, options: IconOptions): Promise<void> {
  const { logoScale, houseColor, doorColor = 'none', backgroundColor, pixelSize = 1024 } = options;
  const extent = LOGO_SIZE / logoScale;
  const origin = (LOGO_SIZE - extent) / 2;
  const svg = `
    <svg width="${pixelSize}" height="${pixelSize}" viewBox="${origin} ${origin} ${extent} ${extent}">
      <mask id="doors">
        <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="white"/>
        <path d="${LEFT_DOOR_PATH}"/>
        <path d="${RIGHT_DOOR_PATH}" fill="${options.doorColor ? 'none' : 'black'}"/>
      </mask>
      <path d="${HOUSE_PATH}" fill="${houseColor}" mask="url(#doors)"/>
      <path d="${RIGHT_DOOR_PATH}" fill="${doorColor}"/>
    </svg>`;
  await sharp(Buffer.from(svg.trim()))
    .flatten(backgroundColor ? { background: backgroundColor } : false)
    .toFile(path.join(MOBILE_DIRECTORY, 'assets', fileName));
}

const onBrand = { houseColor: 'white', doorColor: MINT };

await writeIcon('icon.png', { ...onBrand, logoScale: 0.6, backgroundColor: GREEN });
// Android crops an adaptive icon to a circle of 61% of its width.
await writeIcon('adaptive-icon.png', { ...onBrand, logoScale: 0.42 });
await writeIcon('monochrome-icon.png', { houseColor: 'white', logoScale: 0.42 });
await writeIcon('notification-icon.png', { houseColor: 'white', logoScale: 0.9, pixelSize: 96 });
await writeIcon('splash-light.png', {
  houseColor: GREEN,
  doorColor: MINT,
  logoScale: 1,
});
await writeIcon('splash-dark.png', {
  houseColor: MINT,
  doorColor: GREEN,
  logoScale: 1,
});
