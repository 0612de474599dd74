import sharp from 'sharp';

import { convertToJpegBlob, pickCyclic } from './shapes.ts';

const FRAME = { width: 1200, height: 900 };
const CROP = { width: 880, height: 660 };
const CROP_OFFSETS = [
  { left: 160, top: 120 },
  { left: 0, top: 220 },
  { left: 320, top: 220 },
  { left: 0, top: 100 },
  { left: 320, top: 100 },
];

/** Returns a part of `photo` that the server takes for another photo. */
export async function cropPhoto(photo: Blob, variant: number): Promise<Blob> {
  const region = { ...CROP, ...pickCyclic(CROP_OFFSETS, variant) };
  const framedPhoto = await sharp(await photo.bytes())
    .resize(FRAME)
    .toBuffer();
  return convertToJpegBlob(sharp(framedPhoto).extract(region));
}

/** Returns a smaller, recompressed copy, which the server takes for the same photo. */
export async function shrinkPhoto(photo: Blob): Promise<Blob> {
  const jpeg = await sharp(await photo.bytes())
    .resize(800)
    .jpeg({ quality: 60 })
    .toBuffer();
  return new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' });
}
