import type { Services } from '..';
import { DeviceDatePicker } from './DeviceDatePicker';
import { DeviceMapView } from './DeviceMapView';
import { deviceFileService } from './files';
import { deviceLocationService } from './location';
import { devicePushService } from './push';
import { createDeviceSystemService } from './system';
import { deviceTokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage: deviceTokenStorage,
    files: deviceFileService,
    location: deviceLocationService,
    push: devicePushService,
    system: createDeviceSystemService(apiUrl),
    DatePicker: DeviceDatePicker,
    MapView: DeviceMapView,
  };
}
