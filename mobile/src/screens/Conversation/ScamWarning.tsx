import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useConversation } from '../../api/conversations';
import type { Schema } from '../../api/types';
import { Notice } from '../../components/ui/Notice';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { spacing } from '../../theme';

interface ScamWarningProps {
  /** A message from the other member. */
  message: Schema<'Message'>;
  category: Schema<'WordingCategory'>;
}

export function ScamWarning({ message, category }: ScamWarningProps): ReactElement {
  const navigation = useNavigation();
  const conversation = useConversation(message.conversationId).data;
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title={getText(`scamWarning.title.${category}`)}
      message={getText('scamWarning.advice')}
      style={styles.notice}
    >
      {conversation && (
        <TextButton
          icon={Flag}
          color="warning"
          label={getText('scamWarning.report')}
          style={styles.button}
          onPress={() =>
            navigation.navigate('Report', {
              targetType: 'message',
              targetId: message.id,
              author: conversation.otherMember,
              isAuthorBlocked: conversation.status === 'blocked',
              reason: 'scam',
            })
          }
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch', alignItems: 'flex-start', marginVertical: spacing.xxs },
  button: { marginBottom: -spacing.xs },
});
