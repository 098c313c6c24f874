import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/core/i18n/useFormatters';
import { useColors } from '@/core/theme';
import { radii, sizes, type Tone } from '@/tokens';

import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

export interface LegendItemProps {
  label: string;
  dayCount: number;
  tone: Tone;
}

export function LegendItem({ label, dayCount, tone }: LegendItemProps): ReactNode {
  const { formatNumber } = useFormatters();
  const { fill } = useColors().tones[tone];
  return (
    <Row accessible gap="xs">
      <View style={[styles.dot, { backgroundColor: fill }]} />
      <Text variant="detail" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <Text variant="label">{formatNumber(dayCount)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
  label: { flexGrow: 1 },
});
