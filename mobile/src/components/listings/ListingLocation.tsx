import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { radii, spacing } from '../../theme';
import { createRegion, toCoordinate } from '../../utils/mapRegions';
import { joinFacts } from '../../utils/text';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { MapLabel } from './MapLabel';

const MAP_SPAN_METERS = 900;
/** Covers the whole grid cell that the server's approximate point stands for. */
const AREA_RADIUS_METERS = 170;

export type LocatedListing = Pick<
  Schema<'Listing'>,
  | 'city'
  | 'street'
  | 'exactAddress'
  | 'exactAddressAfterReply'
  | 'lat'
  | 'lng'
  | 'isLocationExact'
  | 'universities'
>;

/** The address and a small map: the pin for those who may see it, and otherwise the area. */
export function ListingLocation({ listing }: { listing: LocatedListing }): ReactElement | null {
  const { MapView } = useServices();
  const { lat, lng, isLocationExact, universities } = listing;
  if (lat === null || lng === null) {
    return null;
  }
  const center = toCoordinate({ lat, lng });
  const address = joinFacts([listing.exactAddress ?? listing.street, listing.city?.name]);
  const pin = {
    id: 'listing',
    coordinate: center,
    accessibilityLabel: address,
    content: <MapLabel icon={House} variant="accent" />,
  };
  const addressRule = listing.exactAddressAfterReply ? 'afterReply' : 'afterMessage';
  return (
    <View style={styles.section}>
      <Section
        title={getText('listing.location.title')}
        footnote={isLocationExact ? undefined : getText(`listing.location.${addressRule}`)}
      >
        <Text selectable>{address}</Text>
        {universities.length > 0 && (
          <Text variant="secondary" color="foregroundMuted">
            {getText('listing.location.near', {
              universities: joinFacts(universities.map((university) => university.shortName)),
            })}
          </Text>
        )}
        <MapView
          key={`${lat},${lng}`}
          accessibilityLabel={getText('listing.location.map')}
          initialRegion={createRegion(center, MAP_SPAN_METERS)}
          isInteractive={false}
          markers={isLocationExact ? [pin] : []}
          circle={isLocationExact ? undefined : { center, radiusMeters: AREA_RADIUS_METERS }}
          style={styles.map}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  map: { height: 190, marginTop: spacing.sm, borderRadius: radii.photo, overflow: 'hidden' },
});
