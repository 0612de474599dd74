import type { Services } from '@semestead/mobile/src/services';

import type { StackAddress } from '../../client/devService.ts';
import { createFakePushService, type FakePushService } from '../push/FakePushService';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFileService } from './files';
import { readLaunchOption } from './launchOptions';
import { FakeMapView } from './map/FakeMapView';
import { fakeLocationService, fakeSystemService, fakeTokenStorage } from './system';

export type BrowserServices = Services & { push: FakePushService };

async function preparePushService(stack: StackAddress): Promise<FakePushService> {
  const push = createFakePushService(stack);
  const [permission, tappedPush] = [
    readLaunchOption('pushPermission'),
    readLaunchOption('tappedPush'),
  ];
  if (permission) {
    await push.setPermission(permission);
  }
  if (tappedPush) {
    push.simulateTap(JSON.parse(tappedPush));
  }
  return push;
}

export async function createBrowserServices(stack: StackAddress): Promise<BrowserServices> {
  return {
    apiUrl: stack.apiUrl,
    tokenStorage: fakeTokenStorage,
    files: await createFakeFileService(),
    location: fakeLocationService,
    push: await preparePushService(stack),
    system: fakeSystemService,
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
  };
}
