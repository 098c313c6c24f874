import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PickerButtonProps {
  label: string;
  icon: LucideIcon;
  /** Replaces the icon. */
  leading?: ReactNode;
  valueText: string | undefined;
  placeholder: string;
  hasError?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input, shows the chosen value, and opens a picker. */
export function PickerButton({
  label,
  icon,
  leading,
  valueText,
  placeholder,
  hasError,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = valueText ?? placeholder;
  return (
    <View style={[styles.frame, hasError && styles.invalid]}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.button}>
        {leading ?? <Icon icon={icon} color="secondaryText" />}
        <Text variant="input" color={valueText === undefined ? 'secondaryText' : 'text'} fill>
          {text}
        </Text>
      </Touchable>
      {onClear && valueText !== undefined && (
        <IconButton
          variant="plain"
          icon={X}
          label={`${t('actions.clear')}: ${label}`}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.tones.danger.fill },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
}));
