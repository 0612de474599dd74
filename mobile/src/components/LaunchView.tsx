import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../locales';
import { useColors } from '../theme';
import { Logo } from './ui/Logo';

/** Continues the splash screen while the app starts. */
export function LaunchView(): ReactElement {
  const backgroundColor = useColors().background;
  return (
    <View
      role="progressbar"
      aria-label={getText('common.loading')}
      style={{ flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor }}
    >
      <Logo size={96} />
    </View>
  );
}
