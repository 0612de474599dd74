import type { MapViewProps } from '@semestead/mobile/src/services/map';
import { useTheme } from '@semestead/mobile/src/theme';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { drawBackdrop } from './backdrop';
import { fitCamera, getVisibleRegion, type Camera, type Size } from './camera';
import { CircleOverlay, MarkerOverlay, UserLocationOverlay } from './MapOverlays';
import { useMapGestures } from './useMapGestures';

/** A movement has ended when the camera rests for this long. */
const REGION_CHANGE_DELAY_MS = 150;

export function FakeMapView({ ref, ...props }: MapViewProps): ReactNode {
  const { colorScheme } = useTheme();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const requestedRegion = useRef(props.initialRegion);
  const [size, setSize] = useState<Size | null>(null);
  const [camera, setCamera] = useState<Camera | null>(null);
  const gestureHandlers = useMapGestures((update) => setCamera((value) => value && update(value)));

  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      requestedRegion.current = region;
      setCamera(size && fitCamera(region, size));
    },
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
      setCamera((value) => value ?? fitCamera(requestedRegion.current, layout));
    }
  }

  useEffect(() => {
    if (canvasRef.current && camera && size) {
      drawBackdrop(canvasRef.current, camera, size, colorScheme);
    }
  }, [camera, size, colorScheme]);

  const reportRegion = useEffectEvent(() => {
    if (camera && size) {
      props.onRegionChange?.(getVisibleRegion(camera, size));
    }
  });
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), REGION_CHANGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      style={props.style}
      onLayout={handleLayout}
    >
      <div
        style={props.isInteractive ? interactiveSurfaceStyle : surfaceStyle}
        {...(props.isInteractive && gestureHandlers)}
      >
        <canvas ref={canvasRef} style={{ width: '100%', height: '100%' }} />
        {camera && size && (
          <>
            {props.circle && <CircleOverlay circle={props.circle} camera={camera} size={size} />}
            {props.showsUserLocation && <UserLocationOverlay camera={camera} size={size} />}
            {props.markers?.map((marker) => (
              <MarkerOverlay key={marker.id} marker={marker} camera={camera} size={size} />
            ))}
          </>
        )}
      </div>
    </View>
  );
}

const surfaceStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  borderRadius: 'inherit',
  userSelect: 'none',
};

const interactiveSurfaceStyle: CSSProperties = {
  ...surfaceStyle,
  cursor: 'grab',
  touchAction: 'none',
};
