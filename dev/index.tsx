import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, type ReactNode, Suspense } from 'react';
import { Platform } from 'react-native';

// Each root imports modules that fail to load on the other platform.
const rootModulePromise =
  Platform.OS === 'web' ? import('./browser/BrowserRoot') : import('./phone/PhoneRoot');
const PlatformRoot = lazy(() => rootModulePromise);

function DevApp(): ReactNode {
  return (
    <Suspense>
      <PlatformRoot />
    </Suspense>
  );
}

registerRootComponent(DevApp);
