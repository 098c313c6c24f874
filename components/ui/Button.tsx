import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useColors } from '@/core/theme';
import { type Colors, opacities, radii, sizes, spacing } from '@/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  | 'primary'
  | 'contrast'
  | 'secondary'
  | 'outlined'
  | 'danger'
  | 'link'
  | 'onFill'
  | 'onFillSecondary';

function getVariantColors(
  colors: Colors,
): Record<ButtonVariant, [background: string, content: string]> {
  const { primary, danger } = colors.tones;
  return {
    primary: [primary.fill, colors.onFill],
    contrast: [colors.contrast, colors.onContrast],
    secondary: [colors.inset, colors.text],
    outlined: [colors.card, colors.text],
    danger: [danger.tint, danger.text],
    link: ['transparent', primary.text],
    onFill: [colors.onFill, primary.fill],
    onFillSecondary: [colors.onFillInset, colors.onFill],
  };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `secondary` sits on a card, `outlined` on the page, and `onFill` on the blue card. */
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row. */
  fill?: boolean;
  /** Replaces `label` for screen readers, when several buttons have the same one. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Glyph,
  isBusy = false,
  isDisabled = false,
  fill,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const [backgroundColor, color] = getVariantColors(colors)[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor },
        variant === 'link' && styles.link,
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.hairline },
        fill && styles.fill,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={sizes.icon} color={color} />}
      {!isBusy && Glyph && <Glyph size={sizes.icon} color={color} />}
      <Text variant={size === 'large' ? 'rowTitle' : 'label'} align="center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: sizes.button, borderRadius: radii.button },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: opacities.disabled },
});
