import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';

import { hasErrorCode } from '../../api/errors';
import { useListing } from '../../api/listings';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { ErrorView } from '../../components/ui/ErrorView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { hasQueryFailed } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { ListingDetail } from './ListingDetail';
import { ListingDetailSkeleton } from './ListingDetailSkeleton';

export function ListingDetailScreen({
  route,
  navigation,
}: ScreenProps<'ListingDetail'>): ReactElement {
  const query = useListing(route.params.listingId, route.params.universityId);
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={<NavigationBar />}>
        <EmptyView
          icon={DoorClosed}
          title={getText('listing.gone.title')}
          message={getText('listing.gone.message')}
        >
          <Button
            label={getText('listing.gone.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
          />
        </EmptyView>
      </Screen>
    );
  }
  if (query.data) {
    return <ListingDetail listing={query.data} />;
  }
  if (hasQueryFailed(query)) {
    return (
      <Screen header={<NavigationBar />}>
        <ErrorView error={query.error} onRetry={() => query.refetch()} />
      </Screen>
    );
  }
  return <ListingDetailSkeleton />;
}
