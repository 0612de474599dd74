import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';

import { useMatchCount } from '../../api/matches';
import { CountBadge } from '../../components/ui/CountBadge';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { getText } from '../../locales';
import { createStylesHook, radii, sizes, spacing } from '../../theme';

export function MatchesButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompact = useIsCompactWindow();
  const count = useMatchCount().data ?? 0;
  return (
    <Touchable
      aria-label={getText('matches.buttonLabel', { count })}
      onPress={() => navigation.navigate('Matches')}
      style={[styles.button, isCompact && styles.compactButton]}
    >
      {isCompact ? (
        <Icon icon={HeartHandshake} />
      ) : (
        <Text variant="secondaryStrong">{getText('matches.title')}</Text>
      )}
      <CountBadge count={count} style={isCompact && styles.cornerBadge} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBackground,
  },
  compactButton: { width: sizes.touchTarget, paddingHorizontal: 0 },
  cornerBadge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
}));
