import type { ReactElement } from 'react';

import { useLanguageSync } from '../hooks/useLanguageSync';
import { AccountDeletionScreen } from '../screens/Account/AccountDeletionScreen';
import { AccountDetailsScreen } from '../screens/Account/AccountDetailsScreen';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsers/BlockedUsersScreen';
import { ConversationScreen } from '../screens/Conversation/ConversationScreen';
import { EnquiriesScreen } from '../screens/Enquiries/EnquiriesScreen';
import { ListingDetailScreen } from '../screens/ListingDetail/ListingDetailScreen';
import { ListingEditorScreen } from '../screens/ListingEditor/ListingEditorScreen';
import { ListingMapScreen } from '../screens/ListingMap/ListingMapScreen';
import { EndedMatchesScreen } from '../screens/Matches/EndedMatchesScreen';
import { MatchesScreen } from '../screens/Matches/MatchesScreen';
import { DecisionLogScreen } from '../screens/Moderation/DecisionLogScreen';
import { ListingReviewScreen } from '../screens/Moderation/ListingReviewScreen';
import { ModerationQueueScreen } from '../screens/Moderation/ModerationQueueScreen';
import { ReportReviewScreen } from '../screens/Moderation/ReportReviewScreen';
import { StudentReviewScreen } from '../screens/Moderation/StudentReviewScreen';
import { SuspendedAccountsScreen } from '../screens/Moderation/SuspendedAccountsScreen';
import { UniversityReviewScreen } from '../screens/Moderation/UniversityReviewScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { RoommateProfileScreen } from '../screens/RoommateProfile/RoommateProfileScreen';
import { RoommateProfileEditorScreen } from '../screens/RoommateProfileEditor/RoommateProfileEditorScreen';
import { SavedListingsScreen } from '../screens/SavedListings/SavedListingsScreen';
import { ShortlistScreen } from '../screens/Shortlist/ShortlistScreen';
import { StudentVerificationScreen } from '../screens/StudentVerification/StudentVerificationScreen';
import { ViewingOfferScreen } from '../screens/ViewingOffer/ViewingOfferScreen';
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

      <Stack.Screen name="StudentVerification" component={StudentVerificationScreen} />
      <Stack.Screen
        name="RoommateProfileEditor"
        component={RoommateProfileEditorScreen}
        options={EDITOR_OPTIONS}
      />
      <Stack.Screen name="RoommateProfile" component={RoommateProfileScreen} />
      <Stack.Screen name="Matches" component={MatchesScreen} />
      <Stack.Screen name="EndedMatches" component={EndedMatchesScreen} />
      <Stack.Screen name="Shortlist" component={ShortlistScreen} />

      <Stack.Screen
        name="Conversation"
        component={ConversationScreen}
        getId={({ params }) => params.conversationId}
      />
      <Stack.Screen name="ViewingOffer" component={ViewingOfferScreen} />
      <Stack.Screen name="Enquiries" component={EnquiriesScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />

      <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
      <Stack.Screen name="ListingReview" component={ListingReviewScreen} />
      <Stack.Screen name="StudentReview" component={StudentReviewScreen} />
      <Stack.Screen name="ReportReview" component={ReportReviewScreen} />
      <Stack.Screen name="UniversityReview" component={UniversityReviewScreen} />
      <Stack.Screen name="SuspendedAccounts" component={SuspendedAccountsScreen} />
      <Stack.Screen name="DecisionLog" component={DecisionLogScreen} />

      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />

      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="AccountDetails" component={AccountDetailsScreen} />
      <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
    </Stack.Navigator>
  );
}
