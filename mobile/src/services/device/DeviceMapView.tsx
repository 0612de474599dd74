import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { useTheme } from '../../theme';
import type { MapRegion, MapViewProps } from '../map';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** The alpha channel of the circle's fill, in hexadecimal. */
const CIRCLE_FILL_ALPHA = '2E';

export function DeviceMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const isMapReady = useRef(false);
  const deferredRegion = useRef<MapRegion | null>(null);
  const hasReportedRegion = useRef(false);
  // A native map applies initialRegion once. One that is created anew must start where this ended.
  const [latestRegion, setLatestRegion] = useState(props.initialRegion);

  function reportRegion(region: MapRegion): void {
    hasReportedRegion.current = true;
    setLatestRegion(region);
    props.onRegionChange?.(region);
  }

  // The native map drops a movement that is requested before it is ready.
  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      if (isMapReady.current) {
        mapRef.current?.animateToRegion(region);
      } else {
        deferredRegion.current = region;
      }
    },
  }));

  function handleMapReady(): void {
    isMapReady.current = true;
    const targetRegion = deferredRegion.current;
    deferredRegion.current = null;
    if (targetRegion) {
      mapRef.current?.animateToRegion(targetRegion, 0);
    }
    // The native map does not always report its first region.
    if (!hasReportedRegion.current) {
      reportRegion(targetRegion ?? props.initialRegion);
    }
  }

  return (
    <View style={[styles.container, !props.isInteractive && styles.inert, props.style]}>
      <MapView
        // Android reads userInterfaceStyle only when it creates the view.
        key={colorScheme}
        ref={mapRef}
        accessibilityLabel={props.accessibilityLabel}
        userInterfaceStyle={colorScheme}
        initialRegion={latestRegion}
        showsUserLocation={props.showsUserLocation}
        scrollEnabled={props.isInteractive}
        zoomEnabled={props.isInteractive}
        // A region describes the visible area only while north is up and the view is flat.
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={reportRegion}
        style={StyleSheet.absoluteFill}
      >
        {props.circle && (
          <Circle
            center={props.circle.center}
            radius={props.circle.radiusMeters}
            strokeWidth={2}
            strokeColor={colors.brand}
            fillColor={colors.brand + CIRCLE_FILL_ALPHA}
          />
        )}
        {props.markers?.map((marker) => (
          <Marker
            key={marker.id}
            accessible
            role={marker.onPress ? 'button' : 'img'}
            accessibilityLabel={marker.accessibilityLabel}
            coordinate={marker.coordinate}
            anchor={CENTER_ANCHOR}
            onPress={() => marker.onPress?.()}
          >
            {/* Android measures a marker by its first native child, so this one must stay. */}
            <View collapsable={false}>{marker.content}</View>
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
