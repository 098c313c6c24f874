import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, Suspense, use, useEffect } from 'react';

import { AppProviders } from './components/navigation/AppProviders';
import type { Runtime } from './core/runtime';
import { fontAssets } from './tokens/fontAssets';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app');

interface AppRootProps {
  /** The result of `startRuntime(services)`. */
  runtimePromise: Promise<Runtime>;
}

function StartedApp({ runtimePromise }: AppRootProps): ReactNode {
  const runtime = use(runtimePromise);
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}

export function AppRoot({ runtimePromise }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <Suspense>
      <StartedApp runtimePromise={runtimePromise} />
    </Suspense>
  );
}
