// Usage: npm run generate:api [-- --check] [-- --types-only]
// With --check, it writes nothing and fails when a file is stale.
// With --types-only, it reads the existing openapi.json instead of building the server.

import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { SetupError } from '../stack/errors.ts';
import { MOBILE_DIRECTORY, SERVER_DIRECTORY } from '../stack/paths.ts';
import { buildServer, createServerCommandRunner } from '../stack/serverBinary.ts';
import { runScript } from './runScript.ts';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.join(MOBILE_DIRECTORY, 'src/api/schema.generated.ts');

async function writeGeneratedFile(filePath: string, content: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function checkGeneratedFile(filePath: string, content: string): Promise<void> {
  if ((await readFile(filePath, 'utf8')) !== content) {
    throw new SetupError(`${filePath} is stale. Run: npm run generate:api`);
  }
}

async function exportOpenapi(): Promise<string> {
  const runServerCommand = createServerCommandRunner(await buildServer());
  return `${await runServerCommand('export-openapi')}\n`;
}

await runScript(async () => {
  const { values } = parseArgs({
    options: { check: { type: 'boolean' }, 'types-only': { type: 'boolean' } },
  });
  const handleFile = values.check ? checkGeneratedFile : writeGeneratedFile;

  if (!values['types-only']) {
    await handleFile(OPENAPI_PATH, await exportOpenapi());
  }
  const openapi = JSON.parse(await readFile(OPENAPI_PATH, 'utf8'));
  const types = await generateTypes(openapi, { defaultNonNullable: false });
  await handleFile(TYPES_PATH, COMMENT_HEADER + astToString(types));
});
