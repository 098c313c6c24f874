import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/core/theme';
import { radii, sizes, spacing, type Tone } from '@/tokens';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export interface StatusChipProps {
  label: string;
  /** `onFill` sits on the blue card. */
  tone: Tone | 'onFill';
  icon?: LucideIcon;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactNode {
  const colors = useColors();
  const backgroundColor = tone === 'onFill' ? colors.onFillInset : colors.tones[tone].tint;
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={tone} size={sizes.smallIcon} />}
      <Text variant="chip" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
  },
});
