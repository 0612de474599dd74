import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Schema } from '../api/types';

export type TabRoutes = {
  Search: undefined;
  Roommates: undefined;
  Chats: undefined;
  MyListings: undefined;
};

type SignInRoutes = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  Onboarding: undefined;
  OnboardingVerification: undefined;
};

type ListingRoutes = {
  ListingDetail: { listingId: string; universityId?: string };
  ListingEditor: { listingId?: string } | undefined;
  ListingMap: undefined;
  SavedListings: { section: 'places' | 'searches' };
};

type ChatRoutes = {
  Conversation: { conversationId: string };
  ViewingOffer: { conversationId: string };
  Enquiries: { listingId: string; title: string };
  Notifications: undefined;
};

type RoommateRoutes = {
  StudentVerification: undefined;
  RoommateProfileEditor: undefined;
  /** `profile` is the copy from a card or a match, which shows at once and while offline. */
  RoommateProfile: { userId: string; profile?: Schema<'RoommateProfile'>; canSwipe?: boolean };
  Matches: undefined;
  EndedMatches: undefined;
  Shortlist: { matchId: string };
};

type AccountRoutes = {
  Account: undefined;
  AccountDetails: undefined;
  AccountDeletion: undefined;
  Suspended: undefined;
};

type SafetyRoutes = {
  BlockedUsers: undefined;
  Report: {
    targetType: Schema<'ReportTargetType'>;
    targetId: string;
    /** The reported user, the listing's owner or the message's sender. */
    author: Schema<'PublicUser'>;
    isAuthorBlocked?: boolean;
    /** Selected when the screen opens. */
    reason?: Schema<'ReportReason'>;
  };
};

type ModerationRoutes = {
  ModerationQueue: undefined;
  ListingReview: { verificationId: string };
  ReportReview: { caseId: string };
  /** Null after the last request, which closes the screen. */
  UniversityReview: { request: Schema<'UniversityRequest'> | null };
  SuspendedAccounts: undefined;
  DecisionLog: undefined;
  StudentReview: { verificationId: string };
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & SignInRoutes &
  ListingRoutes &
  RoommateRoutes &
  ChatRoutes &
  ModerationRoutes &
  SafetyRoutes &
  AccountRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
