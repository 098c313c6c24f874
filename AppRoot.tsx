import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, Suspense, use, useEffect } from 'react';

import { AppProviders } from './components/navigation/AppProviders';
import type { Runtime } from './core/runtime';
import { fontAssets } from './tokens/fontAssets';

void SplashScreen.preventAutoHideAsync();

/** One element for the app's lifetime: rendering ExpoRoot again remounts every screen. */
const routerElement = <ExpoRoot context={require.context('./app')} />;

interface AppRootProps {
  /** The result of `startRuntime(services)`. */
  runtimePromise: Promise<Runtime>;
}

function StartedApp({ runtimePromise }: AppRootProps): ReactNode {
  const runtime = use(runtimePromise);
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return <AppProviders runtime={runtime}>{routerElement}</AppProviders>;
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
