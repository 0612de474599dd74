// A stack is the real server with its database and the stand-ins for the services that it calls.
// `npm run dev`, the tests and the screenshots all start theirs here.

import { randomBytes } from 'node:crypto';
import { mkdir, mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import getPort from 'get-port';

import type { Mail, StackAddress } from '../client/devService.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from './database.ts';
import { startDevService } from './devService.ts';
import { RAISED_RATE_LIMITS } from './rateLimits.ts';
import { buildServer, createServerCommandRunner, type BuildProfile } from './serverBinary.ts';
import { startServerProcess, type ServerProcess } from './serverProcess.ts';
import { startSmtpSink } from './smtpSink.ts';

const LOOPBACK_HOST = '127.0.0.1';

interface StackOptions {
  databaseUrl: string;
  mediaDirectory: string;
  jwtSecret: string;
  /** The default is the loopback address. */
  host?: string;
  /** A free port is used instead when the preferred one is taken or not given. */
  preferredApiPort?: number;
  preferredDevServicePort?: number;
  /** Browser origins that may call the stack, beside the dev service's own. */
  allowedOrigins?: string[];
  /** A static export of the dev entry, for the dev service to serve. */
  webDirectory?: string;
  buildProfile?: BuildProfile;
  /** Overrides the server's variables. */
  environment?: Record<string, string>;
  onMail?: (mail: Mail) => void;
}

export interface Stack extends StackAddress, AsyncDisposable {
  databaseUrl: string;
  serverProcess: ServerProcess;
}

export async function startStack(options: StackOptions): Promise<Stack> {
  const { databaseUrl, host = LOOPBACK_HOST } = options;
  await using resources = new AsyncDisposableStack();

  await createDatabaseIfMissing(databaseUrl);
  await mkdir(options.mediaDirectory, { recursive: true });
  const executablePath = await buildServer(options.buildProfile);
  const smtpSink = resources.use(await startSmtpSink(options.onMail));

  const apiPort = await getPort({ host, port: options.preferredApiPort });
  const devServicePort = await getPort({ host, port: options.preferredDevServicePort });
  const apiUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
  const devServiceUrl = `http://${LOOPBACK_HOST}:${devServicePort}`;
  const allowedOrigins = [devServiceUrl, ...(options.allowedOrigins ?? [])];

  const environment = {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: options.jwtSecret,
    BIND_ADDRESS: `${host}:${apiPort}`,
    PUBLIC_URL: apiUrl,
    CORS_ALLOWED_ORIGINS: allowedOrigins.join(','),
    MEDIA_STORAGE_URL: pathToFileURL(options.mediaDirectory).href,
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'Semestead <hello@semestead.example>',
    GEOCODER_URL: `${devServiceUrl}/geocoder/`,
    PUSH_GATEWAY_URL: `${devServiceUrl}/push`,
    ...RAISED_RATE_LIMITS,
    ...options.environment,
  };

  resources.use(
    await startDevService({
      host,
      port: devServicePort,
      apiPort,
      allowedOrigins,
      databaseUrl,
      mails: smtpSink.mails,
      runServerCommand: createServerCommandRunner(executablePath, environment),
      webDirectory: options.webDirectory,
    }),
  );
  const serverProcess = resources.use(
    await startServerProcess(executablePath, environment, apiUrl),
  );

  const ownedResources = resources.move();
  return {
    apiUrl,
    devServiceUrl,
    databaseUrl,
    serverProcess,
    [Symbol.asyncDispose]: () => ownedResources.disposeAsync(),
  };
}

/** Starts a stack with a database and a media directory of its own, which disposal deletes. */
export async function startTemporaryStack(
  options: Pick<StackOptions, 'webDirectory' | 'buildProfile' | 'environment'> = {},
): Promise<Stack> {
  await using resources = new AsyncDisposableStack();

  const databaseName = `semestead_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  resources.defer(() => dropDatabase(databaseUrl));
  const directory = resources.use(await mkdtempDisposable(path.join(tmpdir(), 'semestead-media-')));

  const stack = resources.use(
    await startStack({
      ...options,
      databaseUrl,
      mediaDirectory: directory.path,
      jwtSecret: randomBytes(32).toString('hex'),
      environment: {
        DATABASE_MAX_CONNECTIONS: '8',
        RUST_LOG: process.env.RUST_LOG ?? 'error',
        ...options.environment,
      },
    }),
  );

  const ownedResources = resources.move();
  return { ...stack, [Symbol.asyncDispose]: () => ownedResources.disposeAsync() };
}
