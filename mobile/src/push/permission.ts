import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getText } from '../locales';
import { useServices } from '../services';
import type { PushPermission } from '../services/push';
import { requestConfirmation } from '../stores/confirmation';
import { createDeviceStore } from '../stores/persistedStore';

const permissionKey = ['pushPermission'];

const useOfferStore = createDeviceStore('notification-offer', { wasShown: false });

/** Reads the permission again on each return to the app, such as from the phone's settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: permissionKey,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  }).data;
}

export function useRequestPushPermission(): () => Promise<void> {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return async function requestPushPermission() {
    queryClient.setQueryData(permissionKey, await push.requestPermission());
  };
}

/**
 * Returns a function to call when the user starts to wait for someone: after a message, a match or
 * a published listing. It explains notifications once, before the system's only prompt is spent.
 */
export function useOfferNotifications(): () => Promise<void> {
  const permission = usePushPermission();
  const requestPushPermission = useRequestPushPermission();
  return async function offerNotifications() {
    if (permission !== 'undetermined' || useOfferStore.getState().wasShown) {
      return;
    }
    useOfferStore.setState({ wasShown: true });
    const isAccepted = await requestConfirmation({
      title: getText('notifications.offer.title'),
      message: getText('notifications.offer.message'),
      confirmLabel: getText('notifications.turnOn'),
      cancelLabel: getText('common.notNow'),
    });
    if (isAccepted) {
      await requestPushPermission();
    }
  };
}
