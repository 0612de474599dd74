// Usage: npm run seed [-- --photos DIR]

import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { fetchDevConfig, type StackAddress } from '../client/devService.ts';
import { TEST_LOGINS } from '../client/testLogins.ts';
import { checkIsSeeded, seedSampleCity } from '../seed/index.ts';
import { SetupError } from '../stack/errors.ts';
import { DEV_STACK_FILE } from '../stack/paths.ts';
import { runScript } from './runScript.ts';

async function findDevStack(): Promise<StackAddress> {
  try {
    const { devServiceUrl }: StackAddress = JSON.parse(await readFile(DEV_STACK_FILE, 'utf8'));
    return await fetchDevConfig(devServiceUrl);
  } catch (cause) {
    throw new SetupError('The dev server is not running. Start it first: npm run dev', { cause });
  }
}

await runScript(async () => {
  const { values } = parseArgs({ options: { photos: { type: 'string' } } });
  const stack = await findDevStack();

  if (await checkIsSeeded(stack)) {
    console.log('This database already has the sample city.');
  } else {
    console.log('Building a sample Aachen…');
    await seedSampleCity(stack, values.photos);
  }

  console.log('\nTest logins. Press one in the dev panel, or sign in with its address:');
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(26)}${description}`);
  }
});
