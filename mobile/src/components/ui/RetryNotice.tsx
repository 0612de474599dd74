import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '../../api/errorText';
import { getText } from '../../locales';
import { sizes, spacing } from '../../theme';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

interface RetryNoticeProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown above cached content whose refetch has failed. */
export function RetryNotice({ error, onRetry }: RetryNoticeProps): ReactElement {
  return (
    <Notice icon={CloudAlert} tone="warning" message={getErrorText(error)} style={styles.notice}>
      <TextButton label={getText('common.retry')} onPress={onRetry} style={styles.retry} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: sizes.sideInset, marginBottom: spacing.xs },
  retry: { marginVertical: -10 },
});
