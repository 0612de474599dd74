import type { ReactElement } from 'react';

import { AccountScreen } from '../screens/Account/AccountScreen';
import { ListingDetailScreen } from '../screens/ListingDetail/ListingDetailScreen';
import { ListingMapScreen } from '../screens/ListingMap/ListingMapScreen';
import { SavedListingsScreen } from '../screens/SavedListings/SavedListingsScreen';
import { SCREEN_OPTIONS, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function MainNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <Stack.Screen name="ListingMap" component={ListingMapScreen} />
      <Stack.Screen name="SavedListings" component={SavedListingsScreen} />

      <Stack.Screen name="Account" component={AccountScreen} />
    </Stack.Navigator>
  );
}
