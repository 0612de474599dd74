import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../api/currentUser';
import { translate } from '../locales';
import { MyListingsScreen } from '../screens/MyListings/MyListingsScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { useListingLinks } from './listingLinks';
import type { TabRoutes } from './routes';
import { createTabIcon, TabPill } from './TabPill';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  useListingLinks();
  const { roles } = useCurrentUser();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabPill {...tabBarProps} />}
    >
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={{ title: translate('tabs.search'), tabBarIcon: createTabIcon(Search) }}
      />
      {roles.includes('lister') && (
        <Tab.Screen
          name="MyListings"
          component={MyListingsScreen}
          options={{ title: translate('tabs.myListings'), tabBarIcon: createTabIcon(House) }}
        />
      )}
    </Tab.Navigator>
  );
}
