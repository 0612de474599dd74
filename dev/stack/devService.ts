// The HTTP side of the stack: the routes of ../client/devService.ts, the stand-ins that the server
// calls, and the static web export.

import { once } from 'node:events';
import type { Server } from 'node:http';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import pWaitFor from 'p-wait-for';

import type { DevConfig, Mail } from '../client/devService.ts';
import { drawRoom } from '../seed/pictures/rooms.ts';
import { queryDatabase } from './database.ts';
import { createFakeGeocoder } from './fakeGeocoder.ts';
import { createFakePushGateway } from './fakePushGateway.ts';
import type { ServerCommandRunner } from './serverBinary.ts';
import { importTestUniversity } from './testUniversities.ts';

const MAIL_TIMEOUT_MS = 20_000;

interface DevServiceOptions {
  host: string;
  port: number;
  apiPort: number;
  allowedOrigins: string[];
  databaseUrl: string;
  mails: Mail[];
  runServerCommand: ServerCommandRunner;
  /** With a web export the service is in a test run, so the app hides the dev panel's handle. */
  webDirectory?: string;
}

function createMailRoutes(mails: Mail[]): Hono {
  function filterMails(recipient = ''): Mail[] {
    const address = recipient.trim().toLowerCase();
    return mails.filter((mail) => !address || mail.recipient.toLowerCase() === address);
  }

  return new Hono()
    .get('/mail', (context) => context.json(filterMails(context.req.query('recipient'))))
    .get('/code', async (context) => {
      const { recipient, afterId } = context.req.query();
      const code = await pWaitFor<string>(
        () => {
          const mail = filterMails(recipient).findLast(({ code }) => code !== null);
          return mail?.code && mail.id > Number(afterId) ? pWaitFor.resolveWith(mail.code) : false;
        },
        {
          timeout: { milliseconds: MAIL_TIMEOUT_MS, message: `no code was mailed to ${recipient}` },
        },
      );
      return context.json(code);
    });
}

function createOperatorRoutes(runServerCommand: ServerCommandRunner): Hono {
  let universityCount = 0;

  return new Hono()
    .post('/moderators', async (context) => {
      const { email } = await context.req.json<{ email: string }>();
      return context.json(await runServerCommand('grant-moderator', '--', email));
    })
    .post('/universities', async (context) =>
      context.json(await importTestUniversity(runServerCommand, universityCount++)),
    );
}

/** Stands in for 30 days without activity on a listing. */
function createAvailabilityRoutes(databaseUrl: string): Hono {
  return new Hono().post('/availability-questions', async (context) => {
    const { listingId } = await context.req.json<{ listingId: string }>();
    const sql = 'UPDATE listings SET availability_asked_at = now() WHERE id = $1';
    return context.json(await queryDatabase(databaseUrl, sql, [listingId]));
  });
}

function createPhotoRoutes(): Hono {
  let photoCount = 0;

  return new Hono().get(
    '/room-photo',
    async () => new Response(await drawRoom('bedroom', photoCount++)),
  );
}

function createRoutes(options: DevServiceOptions): Hono {
  const routes = new Hono()
    .use(cors({ origin: options.allowedOrigins }))
    .onError((error, context) => context.text(error.message, 500))
    .get('/dev/config', (context) => {
      // A phone reaches this computer under another address than its own browser does.
      const { hostname, origin } = new URL(context.req.url);
      return context.json<DevConfig>({
        apiUrl: `http://${hostname}:${options.apiPort}`,
        devServiceUrl: origin,
        showsPanel: !options.webDirectory,
      });
    })
    .route('/dev', createMailRoutes(options.mails))
    .route('/dev', createOperatorRoutes(options.runServerCommand))
    .route('/dev', createPhotoRoutes())
    .route('/dev', createAvailabilityRoutes(options.databaseUrl))
    .route('/push', createFakePushGateway())
    .route('/geocoder', createFakeGeocoder(options.databaseUrl));

  const root = options.webDirectory;
  return root
    ? routes.get('*', serveStatic({ root }), serveStatic({ root, path: 'index.html' }))
    : routes;
}

export async function startDevService(options: DevServiceOptions): Promise<AsyncDisposable> {
  const server = serve({
    fetch: createRoutes(options).fetch,
    hostname: options.host,
    port: options.port,
    overrideGlobalObjects: false,
  }) as Server;
  // Jest blocks its event loop while it loads a file, and would reuse a socket closed meanwhile.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  return {
    async [Symbol.asyncDispose]() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
