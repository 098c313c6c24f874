import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '@/components/navigation/useStackOptions';
import { useSessionTokens } from '@/core/hooks/useSessionTokens';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout(): ReactNode {
  const screenOptions = useStackOptions();
  const isSignedIn = useSessionTokens() !== null;
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
    </Stack>
  );
}
