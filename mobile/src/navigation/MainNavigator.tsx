import type { ReactElement } from 'react';

import { useLanguageSync } from '../hooks/useLanguageSync';
import { AccountDetailsScreen } from '../screens/Account/AccountDetailsScreen';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { ConversationScreen } from '../screens/Conversation/ConversationScreen';
import { ListingDetailScreen } from '../screens/ListingDetail/ListingDetailScreen';
import { ListingEditorScreen } from '../screens/ListingEditor/ListingEditorScreen';
import { ListingMapScreen } from '../screens/ListingMap/ListingMapScreen';
import { ListingReviewScreen } from '../screens/Moderation/ListingReviewScreen';
import { ModerationQueueScreen } from '../screens/Moderation/ModerationQueueScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { SavedListingsScreen } from '../screens/SavedListings/SavedListingsScreen';
import { EDITOR_OPTIONS, SCREEN_OPTIONS, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function MainNavigator(): ReactElement {
  useLanguageSync();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <Stack.Screen name="ListingEditor" component={ListingEditorScreen} options={EDITOR_OPTIONS} />
      <Stack.Screen name="ListingMap" component={ListingMapScreen} />
      <Stack.Screen name="SavedListings" component={SavedListingsScreen} />

      <Stack.Screen
        name="Conversation"
        component={ConversationScreen}
        getId={({ params }) => params.conversationId}
      />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />

      <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
      <Stack.Screen name="ListingReview" component={ListingReviewScreen} />

      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="AccountDetails" component={AccountDetailsScreen} />
    </Stack.Navigator>
  );
}
