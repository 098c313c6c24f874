import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, type MD3Theme, PaperProvider } from 'react-native-paper';

import { usePreferences } from '@/core/storage/PreferencesProvider';
import { ThemeNameContext } from '@/core/theme';
import { type Colors, darkColors, fontFamilies, lightColors, typography } from '@/tokens';

/** Paper's Babel plugin has no mapping for `MD3DarkTheme`: importing it bundles the whole library. */
function buildPaperTheme(colors: Colors): MD3Theme {
  const fonts = configureFonts({
    config: { fontFamily: fontFamilies.bold, fontWeight: undefined, letterSpacing: 0 },
  });
  return {
    ...DefaultTheme,
    fonts: {
      ...fonts,
      ...typography,
      headlineSmall: { ...fonts.headlineSmall, ...typography.title },
    },
    colors: {
      ...DefaultTheme.colors,
      primary: colors.tones.primary.text,
      error: colors.badge,
      onError: colors.onFill,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.inset,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.border,
      outlineVariant: colors.hairline,
      backdrop: colors.scrim,
      elevation: { ...DefaultTheme.colors.elevation, level3: colors.card },
    },
  };
}

const PAPER_THEMES = {
  light: buildPaperTheme(lightColors),
  dark: { ...buildPaperTheme(darkColors), dark: true },
};

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = usePreferences().preferences;
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = appearance === 'system' ? systemThemeName : appearance;
  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={PAPER_THEMES[themeName]}>{children}</PaperProvider>
    </ThemeNameContext>
  );
}
