import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/device';

// app.config.ts stops a build in which the variable is missing or malformed.
const services = createDeviceServices(new URL(process.env.EXPO_PUBLIC_API_URL!).origin);

registerRootComponent(() => createElement(App, { services }));
