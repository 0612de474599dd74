import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PushData, PushPermission, PushService } from '@semestead/mobile/src/services/push';
import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { StackAddress } from '../../client/devService.ts';
import { collectPushes, type PushNotification } from '../../client/push.ts';

const TOKEN_KEY = 'dev.pushToken';
const PERMISSION_KEY = 'dev.pushPermission';

export interface FakePushService extends PushService {
  /** The notification that `FakePushBanner` shows. */
  bannerStore: StoreApi<{ notification: PushNotification | null }>;
  setPermission(permission: string): Promise<void>;
  /** Takes this device's notifications from the fake gateway. */
  collectNotifications(): Promise<void>;
  simulateTap(data: PushData): void;
}

/** Stands in for APNs, FCM and the phone's notification list. Its prompt always grants. */
export function createFakePushService(stack: StackAddress): FakePushService {
  const bannerStore: FakePushService['bannerStore'] = createStore(() => ({ notification: null }));
  let receiveListener: Parameters<PushService['onReceive']>[0] | undefined;
  let tapListener: ((data: PushData) => void) | undefined;
  let unreportedTap: PushData | undefined;

  function receiveNotification(notification: PushNotification): void {
    console.info(`[dev] Push: ${notification.title}: ${notification.body}`);
    const decision = focusManager.isFocused() ? receiveListener?.(notification.data) : undefined;
    if (decision?.showsBanner ?? true) {
      bannerStore.setState({ notification });
    }
  }

  function reportTap(): void {
    if (tapListener && unreportedTap) {
      tapListener(unreportedTap);
      unreportedTap = undefined;
    }
  }

  return {
    bannerStore,
    setPermission: (permission) => AsyncStorage.setItem(PERMISSION_KEY, permission),
    async getPermission() {
      return ((await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'undetermined') as PushPermission;
    },
    async requestPermission() {
      console.info('[dev] A phone asks for the notification permission here.');
      await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
      return 'granted';
    },
    async register() {
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `fake-${randomUUID()}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },
    onReceive(listener) {
      receiveListener = listener;
      return () => (receiveListener = undefined);
    },
    onTap(listener) {
      tapListener = listener;
      reportTap();
      return () => (tapListener = undefined);
    },
    dismissAll: async () => bannerStore.setState({ notification: null }),
    async collectNotifications() {
      const token = await AsyncStorage.getItem(TOKEN_KEY);
      // An offline device collects them later.
      const notifications = token ? await collectPushes(stack, token).catch(() => []) : [];
      notifications.forEach(receiveNotification);
    },
    simulateTap(data) {
      bannerStore.setState({ notification: null });
      unreportedTap = data;
      reportTap();
    },
  };
}
