import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { useColors } from '@/core/theme';
import { sizes, type Tone } from '@/tokens';

import { useAnimatedFraction } from './motion';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_RATIO = 0.08;

interface ProgressRingProps extends PropsWithChildren {
  fraction: number;
  tone?: Tone;
  size?: number;
  strokeWidth?: number;
}

/** `children`, centred in the ring, state the value in text. */
export function ProgressRing({
  fraction,
  tone = 'primary',
  size = sizes.ring,
  strokeWidth = Math.max(size * STROKE_RATIO, sizes.bar),
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedFraction = useAnimatedFraction(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size, padding: strokeWidth }]}>
      <View aria-hidden style={styles.graphic}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.track} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={colors.tones[tone].fill}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
