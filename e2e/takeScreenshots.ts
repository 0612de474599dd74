// Usage: npm run screenshots -- [AREA...] [--grep TITLE] [--width 390|320] [--scheme light|dark]
//                               [--language de] [--photos DIR] [--axe]

import path from 'node:path';
import { parseArgs } from 'node:util';

import { execa } from 'execa';

import { publishStackAddress } from '../dev/client/stackAddress.ts';
import { runScript } from '../dev/scripts/runScript.ts';
import { seedSampleCity } from '../dev/seed/index.ts';
import { SetupError } from '../dev/stack/errors.ts';
import { startTemporaryStack } from '../dev/stack/index.ts';
import { exportWebApp } from '../dev/stack/webExport.ts';
import { writeContactSheets } from './support/contactSheets.ts';
import { PHONES, type ScreenshotOptions } from './support/screenshotOptions.ts';

/** Returns all of `choices`, or only the one that the option `name` selects. */
function selectChoices<Choice>(
  name: string,
  value: string | undefined,
  choices: Choice[],
): Choice[] {
  const selection = choices.filter((choice) => value === undefined || String(choice) === value);
  if (selection.length === 0) {
    throw new SetupError(`--${name} must be ${choices.join(' or ')}, got ${value}`);
  }
  return selection;
}

await runScript(async () => {
  const { values, positionals: areas } = parseArgs({
    allowPositionals: true,
    options: {
      grep: { type: 'string', default: '.' },
      width: { type: 'string' },
      scheme: { type: 'string' },
      language: { type: 'string', default: 'en' },
      photos: { type: 'string' },
      axe: { type: 'boolean', default: false },
    },
  });
  const allWidths = PHONES.map(({ viewport }) => viewport.width);
  const widths = selectChoices('width', values.width, allWidths);
  const colorSchemes = selectChoices<'light' | 'dark'>('scheme', values.scheme, ['light', 'dark']);

  await using stack = await startTemporaryStack({ webDirectory: await exportWebApp() });
  publishStackAddress(stack);
  const options: ScreenshotOptions = {
    widths,
    colorSchemes,
    language: values.language,
    scansAccessibility: values.axe,
    sessions: await seedSampleCity(stack, values.photos),
  };

  // Playwright receives Ctrl-C too. Outliving it lets this process drop the database.
  process.on('SIGINT', () => {});
  const startTime = new Date();
  const configPath = path.join(import.meta.dirname, 'screenshots.config.ts');
  const { failed } = await execa({
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    env: { SCREENSHOT_OPTIONS: JSON.stringify(options) },
  })`playwright test --config ${configPath} --grep ${values.grep} ${areas.map((area) => `screenshots/${area}`)}`;

  console.log(['Contact sheets:', ...(await writeContactSheets(startTime))].join('\n'));
  process.exitCode = failed ? 1 : 0;
});
