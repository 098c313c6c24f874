import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/core/i18n/useFormatters';
import type { DayState } from '@/domains/attendance/dayState';
import { fontScales, spacing } from '@/tokens';

import { Column } from '../ui/Flex';
import { ProgressRing } from '../ui/ProgressRing';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { useDaySummary } from './useDaySummary';

/** Draws a dot where the ring will start to fill. */
const START_MARKER_FRACTION = 0.001;

export function DayClock({ day }: { day: DayState }): ReactNode {
  const { formatDate } = useFormatters();
  const { currentTime, classSummary, chip, progress } = useDaySummary(day);
  return (
    <Column gap="md" align="center" style={styles.clock}>
      <ProgressRing fraction={Math.max(progress?.fraction ?? 0, START_MARKER_FRACTION)}>
        <Text variant="clock">{currentTime}</Text>
        <Text
          variant="eyebrow"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={fontScales.large}
        >
          {progress?.duration ?? formatDate(day.date)}
        </Text>
      </ProgressRing>
      <StatusChip {...chip} />
      {classSummary && (
        <Text variant="label" align="center">
          {classSummary}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ clock: { paddingVertical: spacing.sm } });
