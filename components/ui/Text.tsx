import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { customText } from 'react-native-paper';

import { useColors } from '@/core/theme';
import { type Colors, fontScales, type TextVariant, type Tone } from '@/tokens';

const PaperText = customText<TextVariant>();

const BASE_COLOR_NAMES = [
  'text',
  'secondaryText',
  'onFill',
  'onFillSecondary',
  'onContrast',
] as const;
type BaseColorName = (typeof BASE_COLOR_NAMES)[number];
export type ContentColor = BaseColorName | Tone;

/** Variants that are large already, or sit in a fixed frame, grow less with the system font size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1,
  clock: 1,
  tabTitle: 1.25,
  heroTitle: 1.4,
  title: 1.5,
  narrowTitle: 1.8,
  largeTime: 1.5,
  tabLabel: 1.2,
};

function isBaseColorName(color: ContentColor): color is BaseColorName {
  return BASE_COLOR_NAMES.some((name) => name === color);
}

export function resolveContentColor(colors: Colors, color: ContentColor): string {
  return isBaseColorName(color) ? colors[color] : colors.tones[color].text;
}

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? fontScales.maximum}
      style={[
        { color: resolveContentColor(colors, color) },
        fill ? styles.fill : styles.shrink,
        align && styles[align],
        variant === 'groupLabel' && styles.uppercase,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  uppercase: { textTransform: 'uppercase' },
});
