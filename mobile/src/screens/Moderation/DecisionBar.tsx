import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Decision } from '../../api/moderation';
import { Button } from '../../components/ui/Button';
import { SubmitError } from '../../components/ui/SubmitError';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { RejectSheet } from './RejectSheet';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface DecisionBarProps {
  commonReasons: string[];
  decision: UseMutationResult<unknown, Error, Decision>;
  onDecide: (decision: Decision) => void;
}

/** Mount it anew for each item. */
export function DecisionBar({ commonReasons, decision, onDecide }: DecisionBarProps): ReactElement {
  const isGuarding = useDoubleTapGuard();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isPending, error, variables } = decision;

  const isRejecting = isPending && variables.verdict === 'reject';
  return (
    <>
      {variables && <SubmitError error={error} onRetry={() => onDecide(variables)} />}
      <View style={styles.buttons}>
        <Button
          label={getText('moderation.reject')}
          variant="destructive"
          isLoading={isRejecting}
          isDisabled={isPending && !isRejecting}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          label={getText('moderation.approve')}
          isLoading={isPending && !isRejecting}
          isDisabled={isGuarding || isRejecting}
          onPress={() => onDecide({ verdict: 'approve' })}
          style={styles.approve}
        />
      </View>
      <RejectSheet
        isOpen={isSheetOpen}
        commonReasons={commonReasons}
        onReject={(reason) => onDecide({ verdict: 'reject', reason })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  approve: { flex: 1 },
});
