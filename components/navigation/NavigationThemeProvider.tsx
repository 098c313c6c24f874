import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { useThemeName } from '@/core/theme';
import { darkColors, lightColors } from '@/tokens';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: lightColors.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkColors.page } },
};

/** Colours the native container that shows behind the screens during a transition. */
export function NavigationThemeProvider({ children }: PropsWithChildren): ReactNode {
  return <ThemeProvider value={NAVIGATION_THEMES[useThemeName()]}>{children}</ThemeProvider>;
}
