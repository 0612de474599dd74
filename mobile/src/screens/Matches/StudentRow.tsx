import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { UserAvatar } from '../../components/UserAvatar';
import { createStylesHook, spacing } from '../../theme';

interface StudentRowProps {
  name: string;
  photoKey: string | null;
  facts: (string | undefined)[];
  onPress?: () => void;
  /** The row's menu. */
  children: ReactNode;
}

export function StudentRow(props: StudentRowProps): ReactElement {
  const { name, photoKey, facts, onPress, children } = props;
  const styles = useStyles();
  const content = (
    <>
      <UserAvatar name={name} avatarKey={photoKey} diameter={60} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        {facts.filter(Boolean).map((fact) => (
          <Text key={fact} variant="caption" color="foregroundMuted" numberOfLines={2}>
            {fact}
          </Text>
        ))}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 1 },
}));
