import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { removeMessage, retryMessage, type OutgoingMessage } from '../../chat/outbox';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { requestConfirmation } from '../../stores/confirmation';
import { spacing } from '../../theme';
import { BUBBLE_IMAGE_STYLE, MessageBubble } from './MessageBubble';

export function OutgoingMessageRow({ message }: { message: OutgoingMessage }): ReactElement {
  const { files } = useServices();
  const { body, image, failure, clientMessageId } = message;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('conversation.discard.title'),
      message: getText('conversation.discard.message'),
      confirmLabel: getText('conversation.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMessage(files, clientMessageId);
    }
  }

  return (
    <MessageBubble
      isOwn
      variant={failure ? 'failed' : 'own'}
      text={body}
      image={
        image && (
          <Image
            accessible
            accessibilityLabel={getText('conversation.photo')}
            source={{ uri: files.getFileUri(image) }}
            style={BUBBLE_IMAGE_STYLE}
          />
        )
      }
      caption={getText(failure ? 'conversation.state.failed' : 'conversation.state.queued')}
      markIcon={failure ? CircleAlert : Clock}
    >
      {failure && (
        <View style={styles.actions}>
          <TextButton
            label={getText('conversation.discard.label')}
            color="foregroundMuted"
            onPress={confirmDiscard}
          />
          <TextButton
            label={getText('common.retry')}
            icon={RotateCw}
            onPress={() => retryMessage(message)}
          />
        </View>
      )}
    </MessageBubble>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.lg, paddingRight: spacing.xxs },
});
