import type { Services } from '@semestead/mobile/src/services';

import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFileService } from './files';
import { FakeMapView } from './map/FakeMapView';
import { fakeLocationService, fakeSystemService, fakeTokenStorage } from './system';

export async function createBrowserServices(apiUrl: string): Promise<Services> {
  return {
    apiUrl,
    tokenStorage: fakeTokenStorage,
    files: await createFakeFileService(),
    location: fakeLocationService,
    system: fakeSystemService,
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
  };
}
