import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/core/theme';
import { WORKLOAD_FIGURES } from '@/domains/teaching/workload';
import { radii, sizes, spacing } from '@/tokens';

import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { FIGURE_TONES } from './WorkloadBar';

/** Names the colours of a list of `WorkloadBar`s. */
export function WorkloadLegend(): ReactNode {
  const { t } = useTranslation();
  const { tones } = useColors();
  return (
    <Row aria-hidden wrap gap="md" style={styles.legend}>
      {WORKLOAD_FIGURES.map((figure) => (
        <Row key={figure} gap="xs">
          <View style={[styles.dot, { backgroundColor: tones[FIGURE_TONES[figure]].fill }]} />
          <Text variant="caption" color="secondaryText">
            {t(`teaching.workload.figures.${figure}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: spacing.xs },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
});
