import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { translate } from '../../locales';
import {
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
  const confirmation = useConfirmationStore((state) => state.confirmation);
  const [answer, setAnswer] = useState<boolean | null>(null);
  if (!confirmation) {
    return null;
  }
  return (
    <ModalLayer
      isOpen={answer === null}
      label={confirmation.title}
      onClose={() => setAnswer(false)}
      onDismissed={() => {
        settleConfirmation(answer === true);
        setAnswer(null);
      }}
    >
      <Scrim onPress={() => setAnswer(false)} />
      <Dialog confirmation={confirmation} onAnswer={setAnswer} />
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
          label={confirmation.cancelLabel ?? translate('common.cancel')}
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
