import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { type Runtime, RuntimeContext } from '@/core/runtime';
import { PreferencesProvider } from '@/core/storage/PreferencesProvider';

import { AppThemeProvider } from '../ui/AppThemeProvider';
import { ConfirmationProvider } from '../ui/ConfirmDialog';

export function AppProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <RuntimeContext value={runtime}>
          <PreferencesProvider>
            <AppThemeProvider>
              <ConfirmationProvider>{children}</ConfirmationProvider>
            </AppThemeProvider>
          </PreferencesProvider>
        </RuntimeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
