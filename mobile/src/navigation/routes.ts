import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Search: undefined;
  Chats: undefined;
  MyListings: undefined;
};

type SignInRoutes = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  Onboarding: undefined;
};

type ListingRoutes = {
  ListingDetail: { listingId: string; universityId?: string };
  ListingEditor: { listingId?: string } | undefined;
  ListingMap: undefined;
  SavedListings: undefined;
};

type ChatRoutes = {
  Conversation: { conversationId: string };
  Notifications: undefined;
};

type AccountRoutes = {
  Account: undefined;
  AccountDetails: undefined;
};

type ModerationRoutes = {
  ModerationQueue: undefined;
  ListingReview: { verificationId: string };
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & SignInRoutes &
  ListingRoutes &
  ChatRoutes &
  ModerationRoutes &
  AccountRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
