import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useIsForeground } from '../hooks/useAppStatus';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { applyLanguage } from '../i18n';
import { useRuntime } from '../runtime';
import { type Preferences, savePreferences } from './preferences';

interface PreferencesState {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PreferencesContext = createContext<PreferencesState | null>(null);

export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const [preferences, setPreferences] = useState(useRuntime().initialPreferences);
  const isForeground = useIsForeground();

  // Android changes the system language without restarting the app.
  useEffect(() => {
    if (isForeground) void applyLanguage(preferences.language);
  }, [preferences.language, isForeground]);

  function updatePreferences(changes: Partial<Preferences>): void {
    const nextPreferences = { ...preferences, ...changes };
    setPreferences(nextPreferences);
    void savePreferences(nextPreferences);
  }

  return (
    <PreferencesContext value={{ preferences, updatePreferences }}>{children}</PreferencesContext>
  );
}

export function usePreferences(): PreferencesState {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
