import type { Coordinate, MapCircle, MapMarker } from '@semestead/mobile/src/services/map';
import { useColors } from '@semestead/mobile/src/theme';
import { useEffect, useState, type CSSProperties, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { fakeLocationService } from '../system';
import {
  convertMetersToPixels,
  convertToPixels,
  projectCoordinate,
  type Camera,
  type Size,
} from './camera';

interface Viewport {
  camera: Camera;
  size: Size;
}

function centerOnCoordinate(coordinate: Coordinate, { camera, size }: Viewport): CSSProperties {
  const { x, y } = convertToPixels(projectCoordinate(coordinate), camera, size);
  return { position: 'absolute', left: x, top: y, translate: '-50% -50%', width: 'max-content' };
}

export function MarkerOverlay({
  marker,
  ...viewport
}: Viewport & { marker: MapMarker }): ReactNode {
  return (
    <div style={centerOnCoordinate(marker.coordinate, viewport)}>
      {marker.onPress ? (
        <Pressable role="button" aria-label={marker.accessibilityLabel} onPress={marker.onPress}>
          {marker.content}
        </Pressable>
      ) : (
        <View role="img" aria-label={marker.accessibilityLabel}>
          {marker.content}
        </View>
      )}
    </div>
  );
}

export function CircleOverlay({
  circle,
  ...viewport
}: Viewport & { circle: MapCircle }): ReactNode {
  const { brand } = useColors();
  const { center, radiusMeters } = circle;
  const diameter = 2 * convertMetersToPixels(radiusMeters, center.latitude, viewport.camera);
  return (
    <div
      style={{
        ...centerOnCoordinate(center, viewport),
        width: diameter,
        height: diameter,
        borderRadius: '50%',
        border: `2px solid ${brand}`,
        background: `${brand}2E`,
      }}
    />
  );
}

export function UserLocationOverlay(viewport: Viewport): ReactNode {
  const [coordinate, setCoordinate] = useState<Coordinate | null>(null);
  useEffect(() => {
    void fakeLocationService.getCurrentCoordinate().then(setCoordinate);
  }, []);

  return coordinate && <div style={{ ...centerOnCoordinate(coordinate, viewport), ...dotStyle }} />;
}

const dotStyle: CSSProperties = {
  width: 14,
  height: 14,
  borderRadius: '50%',
  border: '3px solid white',
  background: '#0A84FF',
  boxShadow: '0 0 0 8px rgba(10, 132, 255, 0.2)',
};
