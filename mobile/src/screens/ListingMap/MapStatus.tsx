import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schema } from '../../api/types';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { createStylesHook, FLOATING_SHADOW, sizes, spacing } from '../../theme';

type MapQuery = UseQueryResult<Schema<'ListingMap'>>;

/** Says how many places are in view, or why none can be shown. */
export function MapStatus({ query }: { query: MapQuery }): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.status}>
      <Text variant="secondaryStrong" style={styles.text}>
        {getStatusText(query)}
      </Text>
      {query.isError && (
        <IconButton
          icon={RotateCw}
          label={getText('common.retry')}
          fill="elevatedBackground"
          color="brand"
          onPress={query.refetch}
          style={styles.retry}
        />
      )}
    </View>
  );
}

function getStatusText({ data, isError, isPaused }: MapQuery): string {
  if (isPaused) {
    return getText('map.offline');
  }
  if (isError) {
    return getText('map.error');
  }
  if (!data) {
    return getText('map.loading');
  }
  const count = data.clusters.reduce((total, cluster) => total + cluster.count, data.pins.length);
  return count === 0 ? getText('map.empty') : getText('map.count', { count });
}

const useStyles = createStylesHook((colors) => ({
  status: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.elevatedBackground,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'auto',
  },
  text: { flexShrink: 1, paddingVertical: spacing.xs },
  retry: { marginRight: -spacing.sm },
}));
