import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { devicePushService } from '../../src/services/device/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = jest.mocked(Notifications);
const data = { type: 'message', conversationId: 'conversation' };
const notification = { request: { content: { data } } } as unknown as Notifications.Notification;
const tapResponse = { notification, actionIdentifier: 'default' };

beforeEach(() => jest.clearAllMocks());

describe('devicePushService', () => {
  it('returns the native device token', async () => {
    expect(await devicePushService.register()).toBe('native-token');
  });

  it('creates a channel on Android only', async () => {
    await devicePushService.register();

    expect(mocks.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  it.each([
    { granted: true, canAskAgain: true, expected: 'granted' },
    { granted: false, canAskAgain: true, expected: 'undetermined' },
    { granted: false, canAskAgain: false, expected: 'denied' },
  ])('reports the permission as $expected', async ({ expected, ...status }) => {
    mocks.getPermissionsAsync.mockResolvedValue(
      status as Notifications.NotificationPermissionsStatus,
    );

    expect(await devicePushService.getPermission()).toBe(expected);
  });

  it('reports the tap that started the app', () => {
    mocks.getLastNotificationResponse.mockReturnValue(tapResponse);
    const listener = jest.fn();

    devicePushService.onTap(listener);

    expect(listener).toHaveBeenCalledWith(data);
  });

  it('clears a tap that it has reported', () => {
    mocks.getLastNotificationResponse.mockReturnValue(tapResponse);

    devicePushService.onTap(jest.fn());

    expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('shows no banner that the listener declines', async () => {
    devicePushService.onReceive(() => ({ showsBanner: false }));
    const [handler] = mocks.setNotificationHandler.mock.lastCall!;

    expect(await handler!.handleNotification(notification)).toMatchObject({
      shouldShowBanner: false,
    });
  });
});
