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
import { spacing } from '../../theme';
import { ConversationRow } from '../Chats/ConversationRow';

export function EnquiriesScreen({ route }: ScreenProps<'Enquiries'>): ReactElement {
  const enquiries = useEnquiries(route.params.listingId);
  const title = (
    <>
      <Text role="heading" variant="heading" numberOfLines={1}>
        {getText('enquiries.title')}
      </Text>
      <Text variant="caption" color="foregroundMuted" numberOfLines={1}>
        {route.params.title}
      </Text>
    </>
  );
  return (
    <Screen header={<NavigationBar title={title} />}>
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

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md } });
