// First, because expo-router reads the address when it is imported.
import './urlParameters';
import './preview.css';

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { lightColors, radii, spacing } from '@/tokens';

import { DevPanel } from './DevPanel';
import { APP_FRAME_ID } from './notifications';
import { startBrowserApp } from './startBrowserApp';

const MIN_FRAMED_WIDTH = 500;
const MIN_PANEL_WIDTH = 760;

const runtimePromise = startBrowserApp();

/** Centres the app at phone size, with the dev panel beside it when the window is wide enough. */
export default function BrowserRoot(): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.window}>
      <View
        id={APP_FRAME_ID}
        style={width < MIN_FRAMED_WIDTH ? styles.fullScreen : styles.phoneFrame}
      >
        <AppRoot runtimePromise={runtimePromise} />
      </View>
      {width >= MIN_PANEL_WIDTH && <DevPanel />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    backgroundColor: lightColors.border,
  },
  fullScreen: { width: '100%', height: '100%', overflow: 'hidden' },
  phoneFrame: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    boxShadow: lightColors.cardShadow,
  },
});
