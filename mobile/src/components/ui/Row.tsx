import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook, sizes, spacing, type ColorName } from '../../theme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has by default. Pass null to show nothing. */
  trailing?: ReactNode;
  color?: ColorName;
  error?: string;
  hasSeparator?: boolean;
  onPress?: () => void;
  /** Announces a pressable row as one option of a single choice. */
  isChecked?: boolean;
}

/** A label and value line with a hairline under it. */
export function Row({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  color = 'foreground',
  error,
  hasSeparator = true,
  onPress,
  isChecked,
}: RowProps): ReactElement {
  const styles = useStyles();
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <Text color={color} style={styles.text}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="secondary" color="foregroundMuted" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="foregroundMuted">
            {description}
          </Text>
        )}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} size={18} color="foregroundMuted" /> : trailing}
    </>
  );
  return (
    <View style={hasSeparator && styles.separator}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'radio'}
          aria-checked={isChecked}
          onPress={() => onPress()}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  separator: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.separator },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 7,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.xxs },
  // A value that does not fit beside its label moves under it.
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { maxWidth: '100%' },
  error: { marginTop: -spacing.xxs, paddingBottom: spacing.sm },
}));
