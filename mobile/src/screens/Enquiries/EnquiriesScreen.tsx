import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useEnquiries } from '../../api/enquiries';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';
import { ConversationRow } from '../Chats/ConversationRow';

export function EnquiriesScreen({ route }: ScreenProps<'Enquiries'>): ReactElement {
  const enquiries = useEnquiries(route.params.listingId);
  return (
    <Screen header={<NavigationBar title={getText('enquiries.title')} />}>
      <Text variant="secondary" color="foregroundMuted" numberOfLines={2} style={styles.listing}>
        {route.params.title}
      </Text>
      <QueryList
        query={enquiries}
        items={enquiries.data}
        keyExtractor={(enquiry) => enquiry.id}
        renderItem={({ item, index }) => (
          <>
            {item.isAnswered !== enquiries.data?.[index - 1]?.isAnswered && (
              <Text role="heading" variant="price" style={styles.heading}>
                {getText(item.isAnswered ? 'enquiries.answered' : 'enquiries.unanswered')}
              </Text>
            )}
            {/* The screen names the listing once. */}
            <ConversationRow
              conversation={{ ...item, listing: null }}
              viewingStartsAt={item.viewingStartsAt}
            />
          </>
        )}
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyView={
          <EmptyView
            icon={Inbox}
            title={getText('enquiries.emptyTitle')}
            message={getText('enquiries.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listing: { paddingHorizontal: sizes.sideInset },
  heading: { paddingTop: spacing.lg },
});
