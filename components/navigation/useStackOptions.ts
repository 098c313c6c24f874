import type { NativeStackNavigationOptions } from 'expo-router';

import { useColors } from '@/core/theme';

/** Screens draw their own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().page } };
}
