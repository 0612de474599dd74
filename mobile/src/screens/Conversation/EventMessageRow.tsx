import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { ViewingCard } from './ViewingCard';

const EVENT_ICONS = {
  viewing_offered: CalendarPlus,
  viewing_booked: CalendarCheck,
  viewing_cancelled: CalendarX,
  listing_rented: KeyRound,
};

interface EventMessageRowProps {
  event: Schema<'MessageEvent'>;
  viewingId: string | undefined;
  isOwn: boolean;
}

/** An offer is a card that follows the viewing's state. Any other event is one line. */
export function EventMessageRow({ event, viewingId, isOwn }: EventMessageRowProps): ReactElement {
  if (event === 'viewing_offered' && viewingId) {
    return <ViewingCard viewingId={viewingId} isLister={isOwn} />;
  }
  return (
    <View style={styles.line}>
      <Icon icon={EVENT_ICONS[event]} size={16} color="foregroundMuted" />
      <Text variant="captionStrong" color="foregroundMuted" style={styles.text}>
        {getText(`messageEvents.${event}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
});
