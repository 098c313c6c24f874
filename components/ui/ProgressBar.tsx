import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '@/core/theme';
import { radii, sizes, type Tone } from '@/tokens';

import { useAnimatedFraction } from './motion';

interface ProgressBarProps {
  fraction: number;
  tone?: Tone | 'onFill';
}

/** Decorative: text beside it states the value. */
export function ProgressBar({ fraction, tone = 'primary' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  const [trackColor, fillColor] =
    tone === 'onFill'
      ? [colors.onFillTrack, colors.onFill]
      : [colors.track, colors.tones[tone].fill];
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor }]}>
      <Animated.View style={[styles.bar, { backgroundColor: fillColor }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.bar, borderRadius: radii.pill, overflow: 'hidden' },
});
