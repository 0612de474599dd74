import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import type { Schema } from '../../api/types';
import { MapLabel } from '../../components/listings/MapLabel';
import { getText } from '../../locales';
import type { MapMarker } from '../../services/map';
import { toCoordinate } from '../../utils/mapRegions';
import { formatMoney } from '../../utils/money';
import type { SearchFilters } from '../../utils/searchFilters';

const CENTER_OF_EUROPE = { lat: 50, lng: 10 };

interface MapFocus {
  university: Schema<'University'> | null;
  center: { lat: number; lng: number };
}

/** Picks the filter's university, or else the user's own unless another city is searched. */
export function getMapFocus(filters: SearchFilters, user: Schema<'User'>): MapFocus {
  const isOtherCity = filters.city !== null && filters.city.id !== user.university?.city.id;
  const university = filters.university ?? (isOtherCity ? null : user.university);
  return { university, center: university ?? filters.city ?? user.city ?? CENTER_OF_EUROPE };
}

export function buildUniversityMarker(university: Schema<'University'>): MapMarker {
  return {
    id: `university/${university.id}`,
    coordinate: toCoordinate(university),
    accessibilityLabel: university.name,
    content: <MapLabel icon={GraduationCap} variant="landmark" />,
  };
}

interface MarkerHandlers {
  onOpenListing: (listingId: string) => void;
  onOpenCluster: (cluster: Schema<'ListingCluster'>) => void;
}

export function buildListingMarkers(
  map: Schema<'ListingMap'> | undefined,
  { onOpenListing, onOpenCluster }: MarkerHandlers,
): MapMarker[] {
  const pins = (map?.pins ?? []).map((pin) => {
    const price = formatMoney(pin.priceMonthly, pin.currency);
    return {
      id: `listing/${pin.id}`,
      coordinate: toCoordinate(pin),
      accessibilityLabel: getText('map.pin', { price }),
      content: <MapLabel text={price} variant="price" />,
      onPress: () => onOpenListing(pin.id),
    };
  });
  const clusters = (map?.clusters ?? []).map((cluster) => ({
    id: `cluster/${cluster.lat},${cluster.lng},${cluster.count}`,
    coordinate: toCoordinate(cluster),
    accessibilityLabel: getText('map.cluster', { count: cluster.count }),
    content: <MapLabel text={String(cluster.count)} variant="accent" />,
    onPress: () => onOpenCluster(cluster),
  }));
  return [...pins, ...clusters];
}
