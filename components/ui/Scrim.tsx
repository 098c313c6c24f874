import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useColors } from '@/core/theme';

import { fadeInAnimation } from './motion';

/** Dims the screen behind an overlay. Screen readers use the overlay's Close button instead. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const { scrim } = useColors();
  return (
    <Animated.View
      aria-hidden
      entering={fadeInAnimation}
      style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
    >
      <Pressable tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
