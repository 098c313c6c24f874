import { useEffect } from 'react';
import {
  Easing,
  FadeIn,
  FadeInDown,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/tokens';

// Reanimated skips every animation here under the system's reduced-motion setting.

export const easing = Easing.bezier(...motion.bezier);
export const fadeInAnimation = FadeIn.duration(motion.entranceMs);
export const slideInAnimation = FadeInDown.duration(motion.entranceMs).easing(easing);

/** Moves from 0 to `fraction`, clamped to between 0 and 1, and follows its later changes. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    const target = Math.min(1, Math.max(0, fraction));
    animatedFraction.set(withTiming(target, { duration: motion.chartMs, easing }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
