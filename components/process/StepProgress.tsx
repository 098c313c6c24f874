import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProcessStep } from '@/core/api/generated';
import { useColors } from '@/core/theme';
import { radii, spacing } from '@/tokens';

import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { STATUS_TONES } from './appearance';

interface StepProgressProps {
  steps: ProcessStep[];
  caption: string;
}

/** A bar with one segment per step, coloured by its state. */
export function StepProgress({ steps, caption }: StepProgressProps): ReactNode {
  const { tones, border } = useColors();
  return (
    <Column gap="sm">
      <Row aria-hidden gap="xs">
        {steps.map(({ order, state }) => {
          const backgroundColor = state === 'waiting' ? border : tones[STATUS_TONES[state]].fill;
          return <View key={order} style={[styles.segment, { backgroundColor }]} />;
        })}
      </Row>
      <Text variant="eyebrow" color="secondaryText">
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: spacing.xs + spacing.xxs, borderRadius: radii.pill },
});
