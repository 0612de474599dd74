import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConversation } from '../../api/conversations';
import { hasErrorCode } from '../../api/errors';
import { Button } from '../../components/ui/Button';
import { ConnectivityBanner } from '../../components/ui/ConnectivityBanner';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ConversationFooter } from './ConversationFooter';
import { ConversationHeader } from './ConversationHeader';
import { MessageHistory } from './MessageHistory';
import { MessagesSkeleton } from './MessagesSkeleton';

export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>): ReactElement {
  const query = useConversation(route.params.conversationId);
  const { bottom: bottomInset } = useSafeAreaInsets();
  const isGone = hasErrorCode(query.error, 'not_found');

  if (query.data && !isGone) {
    return (
      // The footer's own padding for the home indicator moves under the keyboard.
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.screen}
      >
        <Screen
          header={<ConversationHeader conversation={query.data} />}
          banner={
            <ConnectivityBanner message={getText('conversation.offline')} style={styles.banner} />
          }
        >
          <MessageHistory conversation={query.data} />
          <ConversationFooter conversation={query.data} />
        </Screen>
      </KeyboardAvoidingView>
    );
  }
  return (
    <Screen header={<NavigationBar />}>
      {isGone ? (
        <EmptyView
          icon={MessageCircleOff}
          title={getText('conversation.gone.title')}
          message={getText('conversation.gone.message')}
        >
          <Button
            label={getText('conversation.gone.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Chats' })}
          />
        </EmptyView>
      ) : (
        <QueryFallback query={query} skeleton={<MessagesSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, banner: { marginHorizontal: spacing.md } });
