import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radii } from '@/tokens';

interface InputFrameProps extends ViewProps {
  isFocused?: boolean;
  hasError?: boolean;
}

/** The border and background that every form control shares. */
export function InputFrame({ isFocused, hasError, style, ...props }: InputFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.tones.primary.text },
  invalid: { borderColor: colors.tones.danger.fill },
}));
