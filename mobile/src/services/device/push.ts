import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getText } from '../../locales';
import type { PushData, PushPermission, PushService } from '../push';

const ANDROID_CHANNEL_ID = 'default';

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither the permission prompt nor a banner without a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: getText('notifications.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function readPushData({ request }: Notifications.Notification): PushData | undefined {
  const { data } = request.content;
  return data?.type ? (data as PushData) : undefined;
}

export const devicePushService: PushService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  async register() {
    await createAndroidChannel();
    // The APNs or FCM token, for the operator's own gateway.
    const { data } = await Notifications.getDevicePushTokenAsync();
    return String(data);
  },
  onReceive(listener) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const data = readPushData(notification);
        const isShown = !data || listener(data).showsBanner;
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },
  onTap(listener) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      const data = response && readPushData(response.notification);
      if (data) {
        // Otherwise the next account to sign in would get this tap too.
        Notifications.clearLastNotificationResponse();
        listener(data);
      }
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
