import { useNavigation } from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ownListingsKey, useOwnListings } from '../../api/ownListings';
import type { Schema } from '../../api/types';
import { AccountButton } from '../../components/AccountButton';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { Notice } from '../../components/ui/Notice';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { TitleBar } from '../../components/ui/TitleBar';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getText } from '../../locales';
import { sizes, spacing } from '../../theme';
import { usePersistedForms } from '../ListingEditor/persistedForms';
import { groupByStatus } from './listingGroups';
import { OwnListingRow } from './OwnListingRow';

export function MyListingsScreen(): ReactElement {
  const navigation = useNavigation();
  const listings = useOwnListings();
  const hasUnfinishedForm = usePersistedForms(({ forms }) => forms.some((form) => !form.listingId));
  const startListing = (): void => navigation.navigate('ListingEditor');
  useRefetchOnFocus(ownListingsKey);
  return (
    <Screen
      header={
        <TitleBar title={getText('tabs.myListings')}>
          <AccountButton />
        </TitleBar>
      }
    >
      {hasUnfinishedForm && (
        <Notice
          icon={PencilLine}
          tone="brand"
          title={getText('myListings.unfinishedTitle')}
          style={styles.unfinished}
        >
          <TextButton
            label={getText('myListings.continueUnfinished')}
            onPress={startListing}
            style={styles.noticeButton}
          />
        </Notice>
      )}
      <QueryList
        query={listings}
        items={listings.data && groupByStatus(listings.data)}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        renderItem={({ item }) =>
          item.kind === 'heading' ? (
            <GroupHeading status={item.status} />
          ) : (
            // The list recycles rows, and a row's pending write must not pass to another listing.
            <OwnListingRow key={item.id} listing={item.listing} />
          )
        }
        skeleton={<RowsSkeleton leading="photo" />}
        emptyView={
          <EmptyView
            icon={HousePlus}
            title={getText('myListings.emptyTitle')}
            message={getText('myListings.emptyMessage')}
          >
            <Button label={getText('myListings.emptyAction')} onPress={startListing} />
          </EmptyView>
        }
      />
    </Screen>
  );
}

function GroupHeading({ status }: { status: Schema<'ListingStatus'> }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="price">
        {getText(`myListings.group.${status}.title`)}
      </Text>
      <Text variant="caption" color="foregroundMuted">
        {getText(`myListings.group.${status}.hint`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unfinished: { marginHorizontal: sizes.sideInset, marginVertical: spacing.xxs },
  noticeButton: { marginVertical: -10 },
  heading: { gap: 2, paddingTop: spacing.lg },
});
