import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/currentUser';
import { useEditableListing } from '../../api/ownListings';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { ListingEditor } from './ListingEditor';
import { createInitialValues, toListingValues } from './listingForm';

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>): ReactElement {
  const { city } = useCurrentUser();
  const listingId = route.params?.listingId;
  return listingId ? (
    <ExistingListingEditor key={listingId} listingId={listingId} />
  ) : (
    <ListingEditor savedValues={createInitialValues(city)} />
  );
}

function ExistingListingEditor({ listingId }: { listingId: string }): ReactElement {
  const listing = useEditableListing(listingId);
  if (!listing.data) {
    return (
      <Screen header={<NavigationBar title={getText('listing.edit')} />}>
        <QueryFallback query={listing} skeleton={<RowsSkeleton />} />
      </Screen>
    );
  }
  return <ListingEditor listing={listing.data} savedValues={toListingValues(listing.data)} />;
}
