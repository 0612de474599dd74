import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { translate } from '../locales';
import { SearchScreen } from '../screens/Search/SearchScreen';
import type { TabRoutes } from './routes';
import { createTabIcon, TabPill } from './TabPill';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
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
    </Tab.Navigator>
  );
}
