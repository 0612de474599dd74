import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/dates';
import { formatDistance, isAvailableNow } from '../../utils/listingText';
import { formatMoney } from '../../utils/money';
import { joinFacts } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { UserAvatar } from '../UserAvatar';
import { ListingLocation, type LocatedListing } from './ListingLocation';

type ListingTerms = Pick<
  Schema<'Listing'>,
  'availableFrom' | 'availableUntil' | 'deposit' | 'currency' | 'furnished' | 'billsIncluded'
>;

interface ListingFactsProps {
  listing: Pick<Schema<'Listing'>, 'owner' | 'type' | 'title' | 'description' | 'distance'> &
    ListingTerms &
    LocatedListing;
  /** Notices to show under the title. */
  children?: ReactNode;
}

/** Everything that a seeker reads about a listing, between its photos and its price. */
export function ListingFacts({ listing, children }: ListingFactsProps): ReactElement {
  const { owner, type, street } = listing;
  return (
    <View style={styles.facts}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {listing.title}
        </Text>
        <Text variant="secondary" color="foregroundMuted">
          {joinFacts([
            type && street && getText(`listing.typeOnStreet.${type}`, { street }),
            listing.city?.name,
          ])}
        </Text>
        {listing.distance && (
          <View style={styles.distance}>
            <Icon icon={GraduationCap} size={18} color="brand" />
            <Text variant="secondary" style={styles.distanceText}>
              {formatDistance(listing.distance)}
            </Text>
          </View>
        )}
      </View>
      {children}
      <View style={styles.rows}>
        <TermRows listing={listing} />
        <Row
          leading={<UserAvatar name={owner.firstName} avatarKey={owner.avatarKey} diameter={40} />}
          label={owner.firstName ?? getText('listing.lister')}
          description={getText(owner.studentVerified ? 'listing.studentLister' : 'listing.lister')}
        />
      </View>
      {listing.description !== null && <Text selectable>{listing.description}</Text>}
      <ListingLocation listing={listing} />
    </View>
  );
}

function TermRows({ listing }: { listing: ListingTerms }): ReactElement {
  const { availableFrom, availableUntil, deposit, currency } = listing;
  return (
    <>
      {availableFrom && (
        <Row
          label={getText('listing.availableFrom')}
          value={
            isAvailableNow(availableFrom)
              ? getText('listing.now')
              : formatCalendarDate(availableFrom)
          }
        />
      )}
      {availableUntil && (
        <Row label={getText('listing.availableUntil')} value={formatCalendarDate(availableUntil)} />
      )}
      <Row
        label={getText('listing.deposit')}
        value={
          deposit > 0 && currency ? formatMoney(deposit, currency) : getText('listing.noDeposit')
        }
      />
      <Row
        label={getText('listing.furnished')}
        value={getText(listing.furnished ? 'common.yes' : 'common.no')}
      />
      <Row
        label={getText('listing.billsIncluded')}
        value={getText(listing.billsIncluded ? 'common.yes' : 'common.no')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
  heading: { gap: spacing.xxs },
  distance: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  distanceText: { flex: 1 },
  rows: { marginTop: -spacing.xs },
});
