import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** A centre with the visible height and width in degrees. */
export interface MapRegion extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  /** Drawn centred on `coordinate`. */
  content: ReactNode;
  onPress?: () => void;
}

export interface MapCircle {
  center: Coordinate;
  radiusMeters: number;
}

export interface MapHandle {
  moveToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialRegion: MapRegion;
  isInteractive: boolean;
  markers?: MapMarker[];
  circle?: MapCircle;
  showsUserLocation?: boolean;
  /** Called with the visible region once the map is laid out, and after each movement ends. */
  onRegionChange?: (region: MapRegion) => void;
  style?: StyleProp<ViewStyle>;
}

export interface LocationService {
  /** Asks for the permission if needed. Returns null when it is denied or there is no position. */
  getCurrentCoordinate(): Promise<Coordinate | null>;
}
