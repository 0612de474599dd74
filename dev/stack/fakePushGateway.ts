import { Hono } from 'hono';

import type { PushNotification } from '../client/push.ts';

/** Takes the server's notifications, and holds each until its device collects it. */
export function createFakePushGateway(): Hono {
  const notificationsByToken = new Map<string, PushNotification[]>();

  return new Hono()
    .post('/', async (context) => {
      const notification = await context.req.json<PushNotification>();
      const waiting = notificationsByToken.get(notification.token) ?? [];
      notificationsByToken.set(notification.token, [...waiting, notification]);
      return context.body(null, 202);
    })
    .post('/collect', async (context) => {
      const { token } = await context.req.json<{ token: string }>();
      const waiting = notificationsByToken.get(token) ?? [];
      notificationsByToken.delete(token);
      return context.json(waiting);
    });
}
