import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { Tag } from '../../components/ui/Tag';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { ConversationRow } from '../Chats/ConversationRow';

export function EnquiryRow({ enquiry }: { enquiry: Schema<'Enquiry'> }): ReactElement {
  const { otherMember, viewingStartsAt } = enquiry;
  const verified = otherMember.studentVerified && getText('enquiries.verified');
  const time = viewingStartsAt && formatDateTime(new Date(viewingStartsAt));
  return (
    // The screen names the listing once.
    <ConversationRow
      conversation={{ ...enquiry, listing: null }}
      childrenLabel={joinFacts([verified, time && getText('enquiries.viewingAt', { time })])}
    >
      {(verified || time) && (
        <View style={styles.tags}>
          {verified && <Tag icon={BadgeCheck} tone="brand" label={verified} />}
          {time && <Tag icon={CalendarCheck} tone="neutral" label={time} />}
        </View>
      )}
    </ConversationRow>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: spacing.xxs },
});
