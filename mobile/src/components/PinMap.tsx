import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getText } from '../locales';
import { useServices } from '../services';
import type { Coordinate, MapHandle, MapRegion } from '../services/map';
import { radii, spacing } from '../theme';
import { AddressPin } from './AddressPin';
import { IconButton } from './ui/IconButton';

/** The visible height of the map, in degrees. */
const STREET_SPAN = 0.003;
const CITY_SPAN = 0.03;
const MIN_SPAN = 0.0005;
const MAX_SPAN = 1;

/** As fractions of the visible height. */
const BUTTON_STEP = 0.1;
const CENTER_TOLERANCE = 0.02;

const DIRECTIONS = [
  { name: 'west', icon: ArrowLeft, north: 0, east: -1 },
  { name: 'north', icon: ArrowUp, north: 1, east: 0 },
  { name: 'south', icon: ArrowDown, north: -1, east: 0 },
  { name: 'east', icon: ArrowRight, north: 0, east: 1 },
] as const;

function toRegion({ latitude, longitude }: Coordinate, span: number): MapRegion {
  return { latitude, longitude, latitudeDelta: span, longitudeDelta: span };
}

/** A map reports its centre with rounding errors, which must not count as a move of the pin. */
function isCenteredOn(region: MapRegion, { latitude, longitude }: Coordinate): boolean {
  const offset = Math.hypot(region.latitude - latitude, region.longitude - longitude);
  return offset < region.latitudeDelta * CENTER_TOLERANCE;
}

interface PinMapProps {
  /** The map's name for screen readers. */
  label: string;
  /** Null until the geocoder or the user has set it. */
  pin: Coordinate | null;
  cityCenter: Coordinate;
  onMove: (pin: Coordinate) => void;
}

/** The pin stays in the middle, and the user moves the map under it by dragging or with buttons. */
export function PinMap({ label, pin, cityCenter, onMove }: PinMapProps): ReactElement {
  const { MapView } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(toRegion(pin ?? cityCenter, pin ? STREET_SPAN : CITY_SPAN));
  const visibleRegion = useRef(initialRegion);

  function showRegion(region: MapRegion): void {
    visibleRegion.current = region;
    mapRef.current?.moveToRegion(region);
  }

  useEffect(() => {
    if (pin && !isCenteredOn(visibleRegion.current, pin)) {
      showRegion(toRegion(pin, STREET_SPAN));
    }
  }, [pin]);

  function handleRegionChange(region: MapRegion): void {
    const hasMoved = !isCenteredOn(region, visibleRegion.current);
    visibleRegion.current = region;
    if (hasMoved) {
      onMove({ latitude: region.latitude, longitude: region.longitude });
    }
  }

  function movePin({ north, east }: (typeof DIRECTIONS)[number]): void {
    const { latitude, longitude, latitudeDelta } = visibleRegion.current;
    const step = latitudeDelta * BUTTON_STEP;
    const target = {
      latitude: latitude + north * step,
      longitude: longitude + (east * step) / Math.cos((latitude * Math.PI) / 180),
    };
    showRegion(toRegion(target, latitudeDelta));
    onMove(target);
  }

  function scaleSpan(factor: number): void {
    const span = visibleRegion.current.latitudeDelta * factor;
    showRegion(toRegion(visibleRegion.current, Math.min(Math.max(span, MIN_SPAN), MAX_SPAN)));
  }

  return (
    <View style={styles.field}>
      <View>
        <MapView
          ref={mapRef}
          accessibilityLabel={label}
          initialRegion={initialRegion}
          isInteractive
          onRegionChange={handleRegionChange}
          style={styles.map}
        />
        <View style={[StyleSheet.absoluteFill, styles.pinLayer]}>
          <AddressPin color={pin ? 'brand' : 'foregroundMuted'} />
        </View>
      </View>
      <View style={styles.buttons}>
        {DIRECTIONS.map((direction) => (
          <IconButton
            key={direction.name}
            icon={direction.icon}
            label={getText(`editor.address.move.${direction.name}`)}
            onPress={() => movePin(direction)}
          />
        ))}
        <IconButton icon={Minus} label={getText('photos.zoomOut')} onPress={() => scaleSpan(2)} />
        <IconButton icon={Plus} label={getText('photos.zoomIn')} onPress={() => scaleSpan(0.5)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  map: { height: 200, borderRadius: radii.photo },
  pinLayer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
