import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext } from 'react';
import { AppState } from 'react-native';

import { configureApiClient } from './api/client';
import { restoreSession, type Session } from './api/session';
import { useRequiredContext } from './hooks/useRequiredContext';
import { applyLanguage } from './i18n';
import type { Services } from './services';
import { migrateDatabase } from './storage/migrations';
import { loadPreferences, type Preferences } from './storage/preferences';

/** The started app, for React and for code outside it. */
export interface Runtime {
  services: Services;
  session: Session;
  initialPreferences: Preferences;
}

/** React Native sends TanStack Query no focus or online events of its own. */
function connectQueryManagers({ network }: Services): void {
  onlineManager.setEventListener((setOnline) => network.watchConnectivity(setOnline));
  focusManager.setEventListener((setFocused) => {
    // iOS renders the whole app when it starts it for a background task, and sends no event.
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

export async function startRuntime(services: Services): Promise<Runtime> {
  const [session, initialPreferences] = await Promise.all([
    restoreSession(services),
    loadPreferences(),
    migrateDatabase(services.database),
  ]);
  await applyLanguage(initialPreferences.language);
  configureApiClient(services, session);
  connectQueryManagers(services);
  return { services, session, initialPreferences };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): Services {
  return useRuntime().services;
}
