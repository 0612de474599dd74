import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenConversation } from '../../api/conversations';
import { useSwipe } from '../../api/deck';
import { Button } from '../../components/ui/Button';
import { SubmitError } from '../../components/ui/SubmitError';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { spacing } from '../../theme';

export function MessageButton({ matchId, name }: { matchId: string; name: string }): ReactElement {
  const opening = useOpenConversation();
  return (
    <Button
      label={getText('roommateProfile.message', { name })}
      isLoading={opening.isPending}
      onPress={() => opening.mutate({ matchId })}
    />
  );
}

interface SwipeButtonsProps {
  userId: string;
  onSwiped: () => void;
}

export function SwipeButtons({ userId, onSwiped }: SwipeButtonsProps): ReactElement {
  const { system } = useServices();
  const { mutate, isPending, error, variables } = useSwipe();

  function submitSwipe(liked: boolean): void {
    if (liked) {
      system.playHaptic('selection');
    }
    mutate({ toId: userId, liked }, { onSuccess: onSwiped });
  }

  return (
    <>
      {variables && <SubmitError error={error} onRetry={() => submitSwipe(variables.liked)} />}
      <View style={styles.buttons}>
        {[false, true].map((liked) => (
          <Button
            key={String(liked)}
            icon={liked ? Check : X}
            label={getText(liked ? 'deck.like' : 'deck.pass')}
            variant={liked ? 'primary' : 'secondary'}
            isLoading={isPending && variables.liked === liked}
            isDisabled={isPending && variables.liked !== liked}
            onPress={() => submitSwipe(liked)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
