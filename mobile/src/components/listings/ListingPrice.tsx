import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schema } from '../../api/types';
import { formatRentPeriod } from '../../utils/listingText';
import { formatMoney } from '../../utils/money';
import { Text } from '../ui/Text';

interface ListingPriceProps {
  listing: Pick<Schema<'Listing'>, 'priceMonthly' | 'currency' | 'billsIncluded'>;
}

/** The large monthly rent. Renders nothing for a draft without one. */
export function ListingPrice({ listing }: ListingPriceProps): ReactElement | null {
  if (listing.priceMonthly === null || listing.currency === null) {
    return null;
  }
  return (
    <View accessible>
      <Text variant="heading">{formatMoney(listing.priceMonthly, listing.currency)}</Text>
      <Text variant="caption" color="foregroundMuted">
        {formatRentPeriod(listing.billsIncluded)}
      </Text>
    </View>
  );
}
