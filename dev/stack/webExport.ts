import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { glob, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { EXPO_ENVIRONMENT } from './expo.ts';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from './paths.ts';

const SOURCE_PATTERNS = [
  'package-lock.json',
  'mobile/{src,assets}/**/*.*',
  'dev/{app,client,public}/**/*.*',
  'dev/{index.ts,app.*}',
];

async function hashSources(): Promise<string> {
  const filePaths = await Array.fromAsync(glob(SOURCE_PATTERNS, { cwd: ROOT_DIRECTORY }));
  const hash = createHash('sha256');
  for (const filePath of filePaths.sort()) {
    hash.update(filePath).update(await readFile(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex');
}

/** Exports the dev entry for the browser, unless its sources are unchanged. Returns the directory. */
export async function exportWebApp(): Promise<string> {
  const outputDirectory = path.join(DEV_DIRECTORY, 'dist');
  const markerPath = path.join(outputDirectory, `sources-${await hashSources()}`);
  if (!existsSync(markerPath)) {
    console.log('Exporting the app for the browser…');
    await execa({
      cwd: DEV_DIRECTORY,
      preferLocal: true,
      env: EXPO_ENVIRONMENT,
    })`expo export --platform web --no-minify --output-dir ${outputDirectory}`;
    await writeFile(markerPath, '');
  }
  return outputDirectory;
}
