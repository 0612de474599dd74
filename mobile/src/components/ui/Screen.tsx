import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, useColors } from '../../theme';
import { ConnectivityBanner } from './ConnectivityBanner';

interface ScreenProps {
  /** A `TitleBar` or a `NavigationBar`. */
  header?: ReactNode;
  /** Replaces the default `ConnectivityBanner`. */
  banner?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: background, top safe area, header and the offline banner. */
export function Screen({
  header,
  banner = <ConnectivityBanner />,
  children,
}: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().background;
  return (
    <View
      style={{ flex: 1, backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View style={[contentColumn, { flex: 1 }]}>
        {header}
        {banner}
        {children}
      </View>
    </View>
  );
}
