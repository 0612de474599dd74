import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** Returns the gap between the tab pill and the bottom edge of the screen. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.sm);
}

/** Returns the bottom padding that keeps content clear of the home indicator and the tab pill. */
export function useBottomClearance(): number {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return useTabBarOffset() + (isTabScreen ? sizes.tabBar : 0) + spacing.md;
}
