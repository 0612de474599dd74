import { glob, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { PHONES, SCREENSHOT_DIRECTORY } from './screenshotOptions.ts';

const COLUMN_COUNT = 5;
const GAP = 16;
const LABEL_HEIGHT = 28;

async function listPaths(pattern: string): Promise<string[]> {
  return (await Array.fromAsync(glob(pattern))).sort();
}

async function writeContactSheet(imagePaths: string[], outputPath: string): Promise<void> {
  const { width, height } = PHONES.find(({ viewport }) =>
    path.basename(outputPath).startsWith(String(viewport.width)),
  )!.viewport;
  const layers = await Promise.all(
    imagePaths.map(async (imagePath, index) => {
      const left = GAP + index * (width + GAP);
      const label = `<svg width="${width}" height="${LABEL_HEIGHT}"><text y="20" font-size="15" font-family="sans-serif">${path.parse(imagePath).name}</text></svg>`;
      return [
        { input: Buffer.from(label), left, top: 0 },
        { input: await sharp(imagePath).resize(width).toBuffer(), left, top: LABEL_HEIGHT },
      ];
    }),
  );
  const size = {
    width: GAP + imagePaths.length * (width + GAP),
    height: LABEL_HEIGHT + height + GAP,
  };
  await sharp({ create: { ...size, channels: 3, background: '#C9D2CF' } })
    .composite(layers.flat())
    .toFile(outputPath);
}

async function filterModifiedSince(filePaths: string[], time: Date): Promise<string[]> {
  const stats = await Promise.all(filePaths.map((filePath) => stat(filePath)));
  return filePaths.filter((_, index) => stats[index]!.mtime >= time);
}

/** Puts the screenshots taken since `startTime` side by side, per area and variant. Returns the paths. */
export async function writeContactSheets(startTime: Date): Promise<string[]> {
  const sheetPaths: string[] = [];
  for (const directory of await listPaths(`${SCREENSHOT_DIRECTORY}/*/*/`)) {
    const imagePaths = await filterModifiedSince(await listPaths(`${directory}/*.png`), startTime);
    if (imagePaths.length > 0) {
      await Promise.all((await listPaths(`${directory}-*.png`)).map((oldPath) => rm(oldPath)));
    }
    for (let start = 0; start < imagePaths.length; start += COLUMN_COUNT) {
      const sheetPath = `${directory}-${start / COLUMN_COUNT + 1}.png`;
      await writeContactSheet(imagePaths.slice(start, start + COLUMN_COUNT), sheetPath);
      sheetPaths.push(sheetPath);
    }
  }
  return sheetPaths;
}
