// Usage: npm run dev [-- --localhost]
// With --localhost, nothing listens on the network, so a phone cannot connect.

import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs, styleText } from 'node:util';

import { execa } from 'execa';
import getPort from 'get-port';

import type { Mail } from '../client/devService.ts';
import { getDevDatabaseUrl } from '../stack/database.ts';
import { EXPO_ENVIRONMENT } from '../stack/expo.ts';
import { startStack, type Stack } from '../stack/index.ts';
import { DATA_DIRECTORY, DEV_DIRECTORY, DEV_STACK_FILE } from '../stack/paths.ts';
import { runScript } from './runScript.ts';

/** Fixed, so that sessions outlive a restart. */
const DEV_JWT_SECRET = 'semestead-development-secret-never-used-in-production';

function listBrowserOrigins(port: number): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap((interfaceAddresses) => interfaceAddresses ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  return ['localhost', ...addresses].map((host) => `http://${host}:${port}`);
}

function printMail({ recipient, subject, code }: Mail): void {
  console.log(`Email to ${recipient}: ${code ? `code ${styleText('bold', code)}` : subject}`);
}

/** Runs Expo until it ends, the server ends or this process is told to stop. */
async function runExpo(stack: Stack, port: number, isLocalOnly: boolean): Promise<void> {
  const expo = execa({
    cwd: DEV_DIRECTORY,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_SERVICE_PORT: new URL(stack.devServiceUrl).port },
  })`expo start --port ${port} ${isLocalOnly ? '--localhost' : '--lan'}`;

  await Promise.race([
    expo,
    stack.serverProcess.exited,
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  expo.kill();
  await expo;
}

await runScript(async () => {
  const { values } = parseArgs({ options: { localhost: { type: 'boolean', default: false } } });
  const host = values.localhost ? '127.0.0.1' : '0.0.0.0';
  const expoPort = await getPort({ host, port: 8081 });

  await using stack = await startStack({
    databaseUrl: getDevDatabaseUrl(),
    mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
    jwtSecret: DEV_JWT_SECRET,
    host,
    preferredApiPort: 3000,
    preferredDevServicePort: 3001,
    allowedOrigins: listBrowserOrigins(expoPort),
    onMail: printMail,
  });
  const { apiUrl, devServiceUrl } = stack;
  await writeFile(DEV_STACK_FILE, JSON.stringify({ apiUrl, devServiceUrl }));

  console.log(`
  App  ${styleText('bold', `http://localhost:${expoPort}`)}
  API  ${apiUrl}

  Emailed codes appear here and in the dev panel. For sample data: npm run seed
`);
  await runExpo(stack, expoPort, values.localhost);
});
