import type { Schema } from '../api/types';
import type { Unsubscribe } from './system';

/** What a notification is about, such as its `conversationId`. */
export type PushData = Schema<'PushData'>;

/** `denied` means that only the phone's settings can grant it. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<PushPermission>;
  /** Returns the device token. */
  register(): Promise<string>;
  /** Reports a notification that arrives in the foreground. `listener` decides on its banner. */
  onReceive(listener: (data: PushData) => { showsBanner: boolean }): Unsubscribe;
  /** Reports each tap once, including one that preceded the subscription, as on a cold start. */
  onTap(listener: (data: PushData) => void): Unsubscribe;
  /** Removes the app's notifications from the phone's list. */
  dismissAll(): Promise<void>;
}
