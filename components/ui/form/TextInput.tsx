import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createThemedStyles, useColors, useThemeName } from '@/core/theme';
import { fontScales, sizes, spacing, typography } from '@/tokens';

import { Icon } from '../Icon';
import { InputFrame } from './InputFrame';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<NativeTextInput>;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hasError?: boolean;
  /** A multiline input that starts one line high and grows with its text. */
  isCompact?: boolean;
}

export function TextInput({
  icon,
  trailing,
  hasError,
  isCompact,
  onBlur,
  ...props
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} hasError={hasError} style={styles.frame}>
      {icon && <Icon icon={icon} color="secondaryText" />}
      <NativeTextInput
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={fontScales.maximum}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, isCompact && styles.compact]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.md,
    color: colors.text,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  compact: { minHeight: sizes.input, maxHeight: sizes.multilineInput },
  multiline: {
    minHeight: sizes.multilineInput,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
}));
