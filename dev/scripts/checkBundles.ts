// Usage: npm run check:bundles
// Exports the production bundles for iOS and Android, and fails if one holds development code.

import { glob, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { SetupError } from '../stack/errors.ts';
import { EXPO_ENVIRONMENT } from '../stack/expo.ts';
import { MOBILE_DIRECTORY } from '../stack/paths.ts';
import { runScript } from './runScript.ts';

const PLATFORMS = ['ios', 'android'];
const APP_SOURCE_PATH = '/mobile/src/App.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|mobile\/tests)\/|^\/mobile\/src\/.*\.test\./;

async function checkBundle(outputDirectory: string, platform: string): Promise<void> {
  const [bundlePath] = await Array.fromAsync(glob(`${outputDirectory}/**/${platform}/*.hbc`));
  if (!bundlePath) {
    throw new SetupError(`the export has no Hermes bundle for ${platform}`);
  }
  const sources: string[] = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')).sources;
  // The pattern would match nothing if the source map changed its form of paths.
  if (!sources.includes(APP_SOURCE_PATH)) {
    throw new SetupError(`the ${platform} source map does not list ${APP_SOURCE_PATH}`);
  }
  const devSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new SetupError(`the ${platform} bundle holds development code: ${devSources.join(', ')}`);
  }
  const megabytes = ((await stat(bundlePath)).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB from ${sources.length} files, none of them for development`,
  );
}

await runScript(async () => {
  const outputDirectory = path.join(MOBILE_DIRECTORY, 'dist');
  await execa({
    cwd: MOBILE_DIRECTORY,
    preferLocal: true,
    env: { EXPO_PUBLIC_API_URL: 'https://api.semestead.example', ...EXPO_ENVIRONMENT },
  })`expo export --source-maps --output-dir ${outputDirectory}`;

  for (const platform of PLATFORMS) {
    await checkBundle(outputDirectory, platform);
  }
});
