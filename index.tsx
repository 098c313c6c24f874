import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from './AppRoot';
import { registerBackgroundPoll } from './core/device/backgroundPoll';
import { createDeviceServices } from './core/device/services';
import { startRuntime } from './core/runtime';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const runtimePromise = startRuntime(createDeviceServices(apiUrl));
registerBackgroundPoll(runtimePromise);

function ProductionApp(): ReactNode {
  return <AppRoot runtimePromise={runtimePromise} />;
}

registerRootComponent(ProductionApp);
