import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import { useListingMap } from '../../api/listings';
import type { Schema } from '../../api/types';
import { FilterBar } from '../../components/search/FilterBar';
import { IconButton } from '../../components/ui/IconButton';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Screen } from '../../components/ui/Screen';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services';
import type { MapHandle, MapRegion } from '../../services/map';
import { useSearchFilters, useSearchSort } from '../../stores/searchFilters';
import { contentColumn, FLOATING_SHADOW, sizes, spacing } from '../../theme';
import { createRegion, fitBounds, toBounds, toCoordinate } from '../../utils/mapRegions';
import { toSearchParameters } from '../../utils/searchFilters';
import { ClusterSheet } from './ClusterSheet';
import { buildListingMarker, buildUniversityMarker, getMapFocus } from './mapMarkers';
import { MapStatus } from './MapStatus';
import { calculateLabelSpan, layOutMarkers } from './markerLayout';

const CITY_SPAN_METERS = 2_400;
const STREET_SPAN_METERS = 500;

export function ListingMapScreen({ navigation }: ScreenProps<'ListingMap'>): ReactElement {
  const filters = useSearchFilters();
  const { university, center } = getMapFocus(filters, useCurrentUser());
  const homeRegion = createRegion(toCoordinate(center), CITY_SPAN_METERS);
  return (
    <Screen header={<NavigationBar title={filters.city?.name ?? getText('map.title')} />}>
      <FilterBar />
      {/* The key moves the map when a filter changes the city or the university. */}
      <ResultsMap
        key={`${center.lat},${center.lng}`}
        homeRegion={homeRegion}
        university={university}
        onOpenListing={(listingId) =>
          navigation.navigate('ListingDetail', { listingId, universityId: filters.university?.id })
        }
      />
    </Screen>
  );
}

interface ResultsMapProps {
  homeRegion: MapRegion;
  university: Schema<'University'> | null;
  onOpenListing: (listingId: string) => void;
}

function ResultsMap({ homeRegion, university, onOpenListing }: ResultsMapProps): ReactElement {
  const { MapView, location } = useServices();
  const bottom = useBottomClearance();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState(homeRegion);
  const [targetRegion, setTargetRegion] = useState<MapRegion | null>(null);
  const [showsUserLocation, setShowsUserLocation] = useState(false);
  const [listedBounds, setListedBounds] = useState<Schema<'MapBounds'> | null>(null);
  const parameters = toSearchParameters(useSearchFilters(), useSearchSort());
  const query = useListingMap({ ...parameters, ...toBounds(region) });
  const mapWidth = Math.min(useWindowDimensions().width, contentColumn.maxWidth);
  const labelSpan = calculateLabelSpan(region, mapWidth);
  const groups = query.data ? layOutMarkers(query.data, labelSpan, university) : [];

  useEffect(() => {
    if (targetRegion) {
      mapRef.current?.moveToRegion(targetRegion);
    }
  }, [targetRegion]);

  function openCluster({ bounds }: Schema<'ListingCluster'>): void {
    const zoomedRegion = fitBounds(bounds, STREET_SPAN_METERS);
    const isOnePoint = bounds.south === bounds.north && bounds.west === bounds.east;
    if (isOnePoint || zoomedRegion.longitudeDelta > region.longitudeDelta * 0.75) {
      setListedBounds(bounds);
    } else {
      setTargetRegion(zoomedRegion);
    }
  }

  async function showUserLocation(): Promise<void> {
    const coordinate = await location.getCurrentCoordinate();
    setShowsUserLocation(coordinate !== null);
    setTargetRegion(createRegion(coordinate ?? homeRegion, CITY_SPAN_METERS));
  }

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        accessibilityLabel={getText('map.label')}
        initialRegion={homeRegion}
        isInteractive
        showsUserLocation={showsUserLocation}
        markers={[
          ...groups.map((group) =>
            buildListingMarker(group, { onOpenListing, onOpenCluster: openCluster }),
          ),
          ...(university ? [buildUniversityMarker(university)] : []),
        ]}
        onRegionChange={setRegion}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.controls, { bottom }]}>
        <MapStatus query={query} />
        <IconButton
          icon={LocateFixed}
          label={getText('map.locate')}
          fill="elevatedBackground"
          diameter={sizes.button}
          onPress={showUserLocation}
          style={styles.locateButton}
        />
      </View>
      <ClusterSheet
        parameters={parameters}
        bounds={listedBounds}
        onClose={() => setListedBounds(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginTop: spacing.xs },
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  locateButton: { boxShadow: FLOATING_SHADOW, pointerEvents: 'auto' },
});
