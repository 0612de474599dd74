import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import { useListing } from '../../api/listings';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { radii, sizes, spacing } from '../../theme';
import { ListingDetail } from './ListingDetail';

export function ListingDetailScreen({
  route,
  navigation,
}: ScreenProps<'ListingDetail'>): ReactElement {
  const query = useListing(route.params.listingId, route.params.universityId);
  const isGone = hasErrorCode(query.error, 'not_found');
  if (query.data && !isGone) {
    return <ListingDetail listing={query.data} />;
  }
  return (
    <Screen header={<NavigationBar />}>
      {isGone ? (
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
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}

function DetailSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock aspectRatio={4 / 3} borderRadius={radii.photo} />
      <SkeletonBlock width="80%" height={26} />
      <SkeletonBlock width="60%" />
      <SkeletonBlock height={64} borderRadius={radii.field} />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: sizes.sideInset },
});
