import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getStackAddress } from '../../../dev/client/stackAddress';
import type { Services } from '../../src/services';
import type { DatePickerProps } from '../../src/services/datePicker';
import type { FileService } from '../../src/services/files';
import type { LocationService, MapViewProps } from '../../src/services/map';
import type { PushService } from '../../src/services/push';
import type { SystemService, TokenStorage } from '../../src/services/system';
import { createFakeFileService } from './fakeFiles';

export interface FakeServices extends Services {
  files: jest.Mocked<FileService>;
  location: jest.Mocked<LocationService>;
  push: jest.Mocked<PushService>;
  system: jest.Mocked<SystemService>;
  setOnline(isOnline: boolean): void;
  setForeground(isForeground: boolean): void;
}

interface ObservableFlag {
  subscribe(listener: (value: boolean) => void): () => void;
  setValue(value: boolean): void;
}

function createObservableFlag(): ObservableFlag {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** Pick a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function FakeDatePicker({ accessibilityLabel, value }: DatePickerProps): ReactElement {
  return <View accessible aria-label={accessibilityLabel} aria-valuetext={value.toISOString()} />;
}

/** Move the map with `fireEvent(screen.getByLabelText(label), 'regionChange', region)`. */
function FakeMapView({ ref, ...props }: MapViewProps): ReactElement {
  const [region, setRegion] = useState(props.initialRegion);
  const reportRegion = useEffectEvent(() => props.onRegionChange?.(region));
  useImperativeHandle(ref, () => ({ moveToRegion: setRegion }));
  useEffect(() => reportRegion(), [region]);

  return (
    <View aria-label={props.accessibilityLabel}>
      {props.markers?.map(({ id, accessibilityLabel, onPress, content }) => (
        <Pressable
          key={id}
          role={onPress ? 'button' : 'img'}
          aria-label={accessibilityLabel}
          onPress={onPress}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}

/** A phone that is online, in the foreground, and denies its location and notifications. */
export function createFakeServices(): FakeServices {
  const connectivity = createObservableFlag();
  const foreground = createObservableFlag();
  return {
    apiUrl: getStackAddress().apiUrl,
    tokenStorage: createFakeTokenStorage(),
    files: createFakeFileService(),
    location: { getCurrentCoordinate: jest.fn().mockResolvedValue(null) },
    push: {
      getPermission: jest.fn().mockResolvedValue('denied'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      register: jest.fn().mockResolvedValue(crypto.randomUUID()),
      onReceive: jest.fn().mockReturnValue(jest.fn()),
      onTap: jest.fn().mockReturnValue(jest.fn()),
      dismissAll: jest.fn().mockResolvedValue(undefined),
    },
    system: {
      subscribeToConnectivity: jest.fn(connectivity.subscribe),
      subscribeToForeground: jest.fn(foreground.subscribe),
      subscribeToLinks: jest.fn().mockReturnValue(() => undefined),
      getLanguageTags: jest.fn().mockReturnValue(['en-GB']),
      shareText: jest.fn().mockResolvedValue(undefined),
      applyAppearance: jest.fn(),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      openWebPage: jest.fn().mockResolvedValue(undefined),
      playHaptic: jest.fn(),
    },
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
    setOnline: connectivity.setValue,
    setForeground: foreground.setValue,
  };
}
