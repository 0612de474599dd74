import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMarkMatchSeen } from '../../api/matches';
import type { Schema } from '../../api/types';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { useOfferNotifications } from '../../push/permission';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { getFirstName } from '../../utils/roommateText';
import { MatchPortraits } from './MatchPortraits';

interface MatchSheetProps {
  match: Schema<'Match'>;
  /** Called once the sheet has gone. */
  onDone: () => void;
}

export function MatchSheet({ match, onDone }: MatchSheetProps): ReactElement {
  const navigation = useNavigation();
  const { system } = useServices();
  const offerNotifications = useOfferNotifications();
  const { mutate: markSeen } = useMarkMatchSeen();
  const [isOpen, setIsOpen] = useState(true);
  const title = getText('matches.sheet.title');

  useEffect(() => system.playHaptic('success'), [system]);

  function closeSheet(): void {
    setIsOpen(false);
    markSeen(match.id);
  }

  function openConversation(): void {
    closeSheet();
    navigation.navigate('Conversation', { conversationId: match.conversationId }, { pop: true });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      isTitleHidden
      footer={
        <>
          <Button label={getText('matches.sheet.open')} onPress={openConversation} />
          <TextButton label={getText('matches.sheet.close')} onPress={closeSheet} />
        </>
      }
      onClose={closeSheet}
      onDismissed={() => {
        onDone();
        void offerNotifications();
      }}
    >
      <View style={styles.content}>
        <MatchPortraits match={match} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="foregroundMuted" align="center">
          {getText('matches.sheet.message', { name: getFirstName(match.user) })}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
