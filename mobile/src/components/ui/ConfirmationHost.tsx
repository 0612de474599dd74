import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { getText } from '../../locales';
import {
  answerConfirmation,
  cancelConfirmations,
  settleConfirmation,
  useConfirmationStore,
  type Confirmation,
} from '../../stores/confirmation';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { Scrim } from './Scrim';
import { Text } from './Text';

/** Shows the dialog that `requestConfirmation` asks for. */
export function ConfirmationHost(): ReactElement | null {
  const { current, answer } = useConfirmationStore();
  // The host unmounts when the account changes, and a question must not outlive its account.
  useEffect(() => cancelConfirmations, []);
  if (!current) {
    return null;
  }
  return (
    <ModalLayer
      isOpen={answer === null}
      label={current.confirmation.title}
      onClose={() => answerConfirmation(false)}
      onDismissed={settleConfirmation}
    >
      <Scrim onPress={() => answerConfirmation(false)} />
      <Dialog confirmation={current.confirmation} onAnswer={answerConfirmation} />
    </ModalLayer>
  );
}

interface DialogProps {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

function Dialog({ confirmation, onAnswer }: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
        <Text role="heading" variant="heading">
          {confirmation.title}
        </Text>
        <Text variant="secondary" color="foregroundMuted" style={styles.message}>
          {confirmation.message}
        </Text>
        <Button
          label={confirmation.confirmLabel}
          variant={confirmation.isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button
          label={confirmation.cancelLabel ?? getText('common.cancel')}
          variant="secondary"
          onPress={() => onAnswer(false)}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: sizes.sideInset,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    pointerEvents: 'auto',
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.xs, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
}));
