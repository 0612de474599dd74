import { App } from '@semestead/mobile/src/App';
import { hydrateStores } from '@semestead/mobile/src/stores/persistedStore';
import { startSession } from '@semestead/mobile/src/stores/sessionLifecycle';
import { use, type ReactNode } from 'react';

import { fetchDevConfig, type StackAddress } from '../../client/devService.ts';
import { DevPanel } from '../panel/DevPanel';
import { DevPanelDrawer } from '../panel/DevPanelDrawer';
import { FakePushBanner } from '../push/FakePushBanner';
import { readLaunchOption } from './launchOptions';
import { PhoneFrame } from './PhoneFrame';
import { createBrowserServices, type BrowserServices } from './services';
import { loadSystemFont } from './systemFont';

const MIN_FRAMED_WINDOW_WIDTH = 800;

// `npm run dev` names the port. A static export is served by the dev service itself.
const devServicePort = process.env.EXPO_PUBLIC_DEV_SERVICE_PORT ?? window.location.port;
const devServiceUrl = `http://${window.location.hostname}:${devServicePort}`;

const isInsideFrame = window.parent !== window;
const isWideWindow = window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;

async function prepareServices(stack: StackAddress): Promise<BrowserServices> {
  const services = await createBrowserServices(stack);
  await hydrateStores();
  const [token, userId] = [readLaunchOption('token'), readLaunchOption('userId')];
  if (token && userId) {
    await startSession(services, { token, userId });
  }
  return services;
}

const configPromise = fetchDevConfig(devServiceUrl);
const servicesPromise = configPromise.then(prepareServices);
const fontPromise = loadSystemFont();

export default function BrowserRoot(): ReactNode {
  const config = use(configPromise);
  const services = use(servicesPromise);
  use(fontPromise);

  const panel = <DevPanel config={config} services={services} />;
  if (isWideWindow && !isInsideFrame) {
    return <PhoneFrame>{panel}</PhoneFrame>;
  }
  return (
    <>
      <App services={services} />
      <FakePushBanner push={services.push} />
      {config.showsPanel && !isInsideFrame && <DevPanelDrawer>{panel}</DevPanelDrawer>}
    </>
  );
}
