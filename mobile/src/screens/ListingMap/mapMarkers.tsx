import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import type { Schema } from '../../api/types';
import { MapLabel } from '../../components/listings/MapLabel';
import { getText } from '../../locales';
import type { MapMarker } from '../../services/map';
import { toCoordinate } from '../../utils/mapRegions';
import { formatMoney } from '../../utils/money';
import type { SearchFilters } from '../../utils/searchFilters';
import type { MarkerGroup } from './markerLayout';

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

export function buildListingMarker(
  group: MarkerGroup,
  { onOpenListing, onOpenCluster }: MarkerHandlers,
): MapMarker {
  const { pin, count } = group;
  if (!pin) {
    return {
      id: `cluster/${group.lat},${group.lng},${count}`,
      coordinate: toCoordinate(group),
      accessibilityLabel: getText('map.cluster', { count }),
      content: <MapLabel text={String(count)} variant="accent" />,
      onPress: () => onOpenCluster(group),
    };
  }
  const price = formatMoney(pin.priceMonthly, pin.currency);
  return {
    id: `listing/${pin.id}`,
    coordinate: toCoordinate(group),
    accessibilityLabel: getText('map.pin', { price }),
    content: <MapLabel text={price} variant="price" />,
    onPress: () => onOpenListing(pin.id),
  };
}
