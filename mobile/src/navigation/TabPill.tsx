import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BackgroundFade } from '../components/ui/BackgroundFade';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { IconButton } from '../components/ui/IconButton';
import { Touchable } from '../components/ui/Touchable';
import { useTabBarOffset } from '../hooks/useBottomClearance';
import { getText } from '../locales';
import { contentColumn, createStylesHook, FLOATING_SHADOW, radii, sizes, spacing } from '../theme';
import { joinFacts } from '../utils/text';

const ICON_SIZE = 24;

export function createTabIcon(icon: LucideIcon): BottomTabNavigationOptions['tabBarIcon'] {
  return function renderTabIcon({ focused }) {
    return <Icon icon={icon} size={ICON_SIZE} color={focused ? 'brand' : 'foregroundMuted'} />;
  };
}

/** The floating tabs, and beside them the round button that starts a listing. */
export function TabPill({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const bottom = useTabBarOffset();

  function selectTab(route: { key: string; name: string }): void {
    // Pressing the focused tab scrolls its list to the top through this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.frame, { paddingBottom: bottom }]}>
      <BackgroundFade
        edge="bottom"
        height={bottom + sizes.tabBar + spacing.md}
        gradientHeight={spacing.xl}
        maxOpacity={0.96}
      />
      <View style={styles.bar}>
        <View role="tablist" style={styles.pill}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              options={descriptors[route.key]?.options ?? {}}
              isSelected={index === state.index}
              onPress={() => selectTab(route)}
            />
          ))}
        </View>
        <IconButton
          icon={Plus}
          label={getText('tabs.addListing')}
          fill="brand"
          diameter={sizes.tabBar}
          onPress={() => navigation.navigate('ListingEditor')}
          style={styles.addButton}
        />
      </View>
    </View>
  );
}

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ options, isSelected, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const count = Number(options.tabBarBadge ?? 0);
  return (
    <Touchable
      role="tab"
      aria-label={joinFacts([options.title, count > 0 && getText('tabs.unread', { count })])}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <View>
        {options.tabBarIcon?.({ focused: isSelected, color: '', size: ICON_SIZE })}
        <CountBadge count={count} style={styles.badge} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  bar: {
    ...contentColumn,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: sizes.sideInset,
    pointerEvents: 'box-none',
  },
  pill: {
    flex: 1,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.elevatedBackground,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'auto',
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.activeTabBackground },
  badge: { position: 'absolute', top: -9, left: 14 },
  addButton: { boxShadow: FLOATING_SHADOW, pointerEvents: 'auto' },
}));
