import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/tokens';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { InputFrame } from './InputFrame';

interface PickerButtonProps {
  label: string;
  icon: LucideIcon;
  /** Replaces the icon. */
  leading?: ReactNode;
  valueText: string | undefined;
  placeholder: string;
  hasError?: boolean;
  /** For a choice from a list, as opposed to a date or a time. */
  hasChevron?: boolean;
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
  hasChevron,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const text = valueText ?? placeholder;
  const isClearable = onClear !== undefined && valueText !== undefined;
  return (
    <InputFrame hasError={hasError} style={styles.frame}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.button}>
        {leading ?? <Icon icon={icon} color="secondaryText" />}
        <Text variant="input" color={valueText === undefined ? 'secondaryText' : 'text'} fill>
          {text}
        </Text>
        {hasChevron && !isClearable && <Icon icon={ChevronDown} color="secondaryText" />}
      </Touchable>
      {isClearable && (
        <IconButton
          variant="plain"
          icon={X}
          label={`${t('actions.clear')}: ${label}`}
          onPress={onClear}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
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
});
