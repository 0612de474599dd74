import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing without a message. */
export function FieldError({ message, style }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.error, style]}>
      <Icon icon={CircleAlert} size={18} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
