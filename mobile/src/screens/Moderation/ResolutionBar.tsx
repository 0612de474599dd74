import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ResolveMutation } from '../../api/reportModeration';
import type { Schema } from '../../api/types';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { Button } from '../../components/ui/Button';
import { SubmitError } from '../../components/ui/SubmitError';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { RejectSheet } from './RejectSheet';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const COMMON_REASONS = ['scam', 'misleading', 'abuse', 'offensive', 'spam'] as const;

interface ResolutionBarProps {
  reportCase: Schema<'ReportCase'>;
  resolution: ResolveMutation;
  onResolve: (request: Schema<'ResolveReportRequest'>) => void;
}

/** Mount it anew for each case. */
export function ResolutionBar({
  reportCase,
  resolution,
  onResolve,
}: ResolutionBarProps): ReactElement {
  const { targetType, reportCount, isAuthorDeleted } = reportCase;
  const { isPending, error, variables } = resolution;
  const isGuarding = useDoubleTapGuard();
  const [openSheet, setOpenSheet] = useState<'actions' | 'reasons' | null>(null);
  const [action, setAction] = useState<'remove' | 'suspend'>('remove');
  const isDismissing = isPending && variables.action === 'dismiss';

  function askForReason(chosenAction: typeof action): void {
    setAction(chosenAction);
    setOpenSheet('reasons');
  }

  const removeAction = {
    label: getText(`reportReview.remove.${targetType}`),
    icon: EyeOff,
    onPress: () => askForReason('remove'),
  };
  const suspendAction = {
    label: getText('reportReview.suspend'),
    icon: Ban,
    isDestructive: true,
    onPress: () => askForReason('suspend'),
  };

  return (
    <>
      {variables && <SubmitError error={error} onRetry={() => onResolve(variables)} />}
      <View style={styles.buttons}>
        <Button
          label={getText('reportReview.dismiss')}
          variant="secondary"
          isLoading={isDismissing}
          isDisabled={isGuarding || (isPending && !isDismissing)}
          onPress={() => onResolve({ action: 'dismiss', reportCount })}
        />
        <Button
          label={getText('reportReview.act')}
          isLoading={isPending && !isDismissing}
          isDisabled={isDismissing}
          onPress={() => setOpenSheet('actions')}
          style={styles.wide}
        />
      </View>
      <ActionSheet
        isOpen={openSheet === 'actions'}
        title={getText('reportReview.act')}
        // A deleted account has no content left, but its addresses can still be suspended.
        actions={isAuthorDeleted ? [suspendAction] : [removeAction, suspendAction]}
        onClose={() => setOpenSheet(null)}
      />
      <RejectSheet
        isOpen={openSheet === 'reasons'}
        title={getText(`reportReview.reasonTitle.${action}`)}
        confirmLabel={getText(`reportReview.confirmReason.${action}`)}
        commonReasons={COMMON_REASONS.map((name) => getText(`reportReview.reasons.${name}`))}
        onReject={(reason) => onResolve({ action, reason })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  wide: { flex: 1 },
});
