import { App } from '@semestead/mobile/src/App';
import { createDeviceServices } from '@semestead/mobile/src/services/device';
import Constants from 'expo-constants';
import { use, type ReactNode } from 'react';

import { fetchDevConfig } from '../../client/devService.ts';
import { DevPanel } from '../panel/DevPanel';
import { DevPanelDrawer } from '../panel/DevPanelDrawer';
import { FakePushBanner } from '../push/FakePushBanner';
import { createFakePushService } from '../push/FakePushService';

// The dev service runs on the computer that served this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const devServiceUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVICE_PORT}`;

const configPromise = fetchDevConfig(devServiceUrl);
const servicesPromise = configPromise.then((config) => ({
  ...createDeviceServices(config.apiUrl),
  push: createFakePushService(config),
}));

export default function PhoneRoot(): ReactNode {
  const config = use(configPromise);
  const services = use(servicesPromise);

  return (
    <>
      <App services={services} />
      <FakePushBanner push={services.push} />
      <DevPanelDrawer>
        <DevPanel config={config} services={services} />
      </DevPanelDrawer>
    </>
  );
}
