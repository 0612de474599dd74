import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';

import { usePushRegistration } from '../api/notifications';
import { ownListingsKey } from '../api/ownListings';
import { savedSearchesQuery } from '../api/savedSearches';
import { studentVerificationKey } from '../api/students';
import { useOpenAlert } from '../hooks/useOpenSavedSearch';
import type { StackRoutes } from '../navigation/routes';
import { useServices } from '../services';
import type { PushData } from '../services/push';
import { usePushPermission } from './permission';

/** Registers the phone and routes taps. Render it after the navigator, which must mount first. */
export function PushHandler(): null {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const openAlert = useOpenAlert();
  usePushRegistration(usePushPermission() === 'granted');

  function isConversationShown(conversationId: string): boolean {
    const route = container?.getCurrentRoute();
    return (
      route?.name === 'Conversation' &&
      (route.params as StackRoutes['Conversation']).conversationId === conversationId
    );
  }

  const handleReceive = useEffectEvent((data: PushData) => {
    if (data.type === 'listing_status' || data.type === 'listing_availability') {
      void queryClient.invalidateQueries({ queryKey: ownListingsKey });
    } else if (data.type === 'saved_search') {
      void queryClient.invalidateQueries({ queryKey: savedSearchesQuery.queryKey });
    } else if (data.type === 'student_status') {
      void queryClient.invalidateQueries({ queryKey: studentVerificationKey });
    }
    return { showsBanner: !('conversationId' in data && isConversationShown(data.conversationId)) };
  });

  const handleTap = useEffectEvent((data: PushData) => {
    switch (data.type) {
      case 'message':
      case 'match':
      case 'viewing_reminder':
        navigation.navigate('Conversation', { conversationId: data.conversationId }, { pop: true });
        break;
      case 'listing_status':
        navigation.navigate('ListingDetail', { listingId: data.listingId });
        break;
      case 'saved_search':
        void openAlert(data);
        break;
      case 'listing_availability':
        void queryClient.invalidateQueries({ queryKey: ownListingsKey });
        navigation.navigate('Tabs', { screen: 'MyListings' }, { pop: true });
        break;
      case 'student_status':
        void queryClient.invalidateQueries({ queryKey: studentVerificationKey });
        navigation.navigate('StudentVerification');
        break;
    }
  });

  useEffect(() => push.onReceive((data) => handleReceive(data)), [push]);
  useEffect(() => push.onTap((data) => handleTap(data)), [push]);
  return null;
}
