import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAddShortlistEntry, useShortlist } from '../../api/shortlists';
import type { Schema } from '../../api/types';
import { ListingCard } from '../../components/listings/ListingCard';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { getText } from '../../locales';
import { useNewListings } from '../../stores/newListings';
import { useShortlistTarget } from '../../stores/sharedSearch';
import { spacing } from '../../theme';
import { joinFacts } from '../../utils/text';

export function SearchResult({ listing }: { listing: Schema<'ListingCard'> }): ReactElement {
  const isNew = useNewListings(({ listingIds }) => listingIds.includes(listing.id));
  const matchId = useShortlistTarget((target) => target.matchId);
  return (
    <ListingCard listing={listing} isNew={isNew}>
      {/* The key keeps a recycled row from showing another listing's request. */}
      {matchId !== null && <ShortlistButton key={listing.id} matchId={matchId} listing={listing} />}
    </ListingCard>
  );
}

interface ShortlistButtonProps {
  matchId: string;
  listing: Schema<'ListingCard'>;
}

function ShortlistButton({ matchId, listing }: ShortlistButtonProps): ReactElement {
  const { data: shortlist } = useShortlist(matchId);
  const addition = useAddShortlistEntry();
  if (shortlist?.entries.some((entry) => entry.listing.id === listing.id)) {
    const title = getText('shortlist.isAdded');
    return <Notice icon={Check} tone="brand" title={title} style={styles.action} />;
  }
  return (
    <Button
      variant="secondary"
      size="small"
      icon={ListPlus}
      label={getText('shortlist.add')}
      accessibilityLabel={joinFacts([getText('shortlist.add'), listing.title])}
      isLoading={addition.isPending}
      onPress={() => addition.mutate({ matchId, listingId: listing.id })}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({ action: { marginTop: spacing.xs } });
