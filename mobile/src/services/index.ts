import { createContext, useContext, type ComponentType } from 'react';

import type { DatePickerProps } from './datePicker';
import type { FileService } from './files';
import type { LocationService, MapViewProps } from './map';
import type { PushService } from './push';
import type { SystemService, TokenStorage } from './system';

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  files: FileService;
  location: LocationService;
  push: PushService;
  system: SystemService;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called below ServicesContext');
  }
  return services;
}
