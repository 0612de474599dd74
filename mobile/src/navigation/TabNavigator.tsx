import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { useUnreadMessageCount } from '../api/conversations';
import { useCurrentUser } from '../api/currentUser';
import { getText } from '../locales';
import { ChatsScreen } from '../screens/Chats/ChatsScreen';
import { MyListingsScreen } from '../screens/MyListings/MyListingsScreen';
import { RoommatesScreen } from '../screens/Roommates/RoommatesScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import type { TabRoutes } from './routes';
import { createTabIcon, TabPill } from './TabPill';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { roles } = useCurrentUser();
  const unreadCount = useUnreadMessageCount();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabPill {...tabBarProps} />}
    >
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={{ title: getText('tabs.search'), tabBarIcon: createTabIcon(Search) }}
      />
      {roles.includes('seeker') && (
        <Tab.Screen
          name="Roommates"
          component={RoommatesScreen}
          options={{ title: getText('tabs.roommates'), tabBarIcon: createTabIcon(UsersRound) }}
        />
      )}
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{
          title: getText('tabs.chats'),
          tabBarIcon: createTabIcon(MessageCircle),
          tabBarBadge: unreadCount,
        }}
      />
      {roles.includes('lister') && (
        <Tab.Screen
          name="MyListings"
          component={MyListingsScreen}
          options={{ title: getText('tabs.myListings'), tabBarIcon: createTabIcon(House) }}
        />
      )}
    </Tab.Navigator>
  );
}
