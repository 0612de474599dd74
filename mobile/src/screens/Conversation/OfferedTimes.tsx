import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { useBookViewing } from '../../api/viewings';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { createStylesHook, sizes, spacing, useColors } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { joinFacts } from '../../utils/text';

interface OfferedTimesProps {
  viewing: Schema<'Viewing'>;
  canChoose: boolean;
}

export function OfferedTimes({ viewing, canChoose }: OfferedTimesProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { system } = useServices();
  const booking = useBookViewing(viewing.id);

  function renderTime({ startsAt, isAvailable }: Schema<'OfferedTime'>): ReactElement {
    const time = formatDateTime(new Date(startsAt));
    const timeText = (
      <Text
        variant="secondary"
        color={isAvailable ? 'foreground' : 'foregroundMuted'}
        style={styles.time}
      >
        {time}
      </Text>
    );
    if (!isAvailable || !canChoose) {
      return (
        <View key={startsAt} accessible style={styles.row}>
          {timeText}
          <Text variant="caption" color="foregroundMuted">
            {getText(isAvailable ? 'viewing.available' : 'viewing.unavailable')}
          </Text>
        </View>
      );
    }
    return (
      <Touchable
        key={startsAt}
        aria-label={joinFacts([time, getText('viewing.choose')])}
        disabled={booking.isPending}
        onPress={() => booking.mutate(startsAt, { onSuccess: () => system.playHaptic('success') })}
        style={styles.row}
      >
        {timeText}
        {booking.isPending && booking.variables === startsAt ? (
          <ActivityIndicator color={colors.brand} />
        ) : (
          <Text variant="secondaryStrong" color="brand">
            {getText('viewing.choose')}
          </Text>
        )}
      </Touchable>
    );
  }

  return <View style={styles.list}>{viewing.times.map(renderTime)}</View>;
}

const useStyles = createStylesHook((colors) => ({
  list: { paddingTop: spacing.xxs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  time: { flex: 1 },
}));
