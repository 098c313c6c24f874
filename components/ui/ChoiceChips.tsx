import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './windowMetrics';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Shares the width of its line, so that more chips fit. A narrow screen always does. */
  fill?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
  role = 'radio',
  fill = false,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const color = isSelected ? 'onContrast' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isNarrow && styles.narrow,
        fill && styles.fill,
        isSelected && styles.selected,
      ]}
    >
      {icon && <Icon icon={icon} color={color} size={sizes.smallIcon} />}
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChoiceChipsProps<Value> extends Pick<ChipProps, 'fill'> {
  label: string;
  choices: Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
  fill,
}: ChoiceChipsProps<Value>): ReactNode {
  const gap = useIsNarrow() && fill ? 'xs' : 'sm';
  return (
    <Row wrap gap={gap} role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          label={choice.label}
          icon={choice.icon}
          fill={fill}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  narrow: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
  fill: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.contrast, backgroundColor: colors.contrast },
}));
