import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProcessStep } from '@/core/api/generated';
import { useColors } from '@/core/theme';
import { radii, spacing } from '@/tokens';

import { Row } from '../ui/Flex';
import { STATUS_TONES } from './processAppearance';

/** One segment per step, coloured by its state. Decorative: text beside it states the progress. */
export function StepBar({ steps }: { steps: ProcessStep[] }): ReactNode {
  const { tones, border } = useColors();
  return (
    <Row aria-hidden gap="xs">
      {steps.map(({ order, state }) => {
        const backgroundColor = state === 'waiting' ? border : tones[STATUS_TONES[state]].fill;
        return <View key={order} style={[styles.segment, { backgroundColor }]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: spacing.xs + spacing.xxs, borderRadius: radii.pill },
});
