import type { Schemas } from './api.ts';
import { callDevService, type StackAddress } from './devService.ts';

/** The body that the server posts to `PUSH_GATEWAY_URL`. */
export interface PushNotification {
  id: string;
  token: string;
  title: string;
  body: string;
  data: Schemas['PushData'];
}

/** Returns the notifications for a device token that have arrived since the last call. */
export function collectPushes(stack: StackAddress, token: string): Promise<PushNotification[]> {
  return callDevService(`${stack.devServiceUrl}/push/collect`, { token });
}
