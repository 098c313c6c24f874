import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { DayOutcome } from '@/core/api/generated';
import { useColors } from '@/core/theme';
import { type Colors, radii, sizes, spacing } from '@/tokens';

import { STATUS_APPEARANCES } from '../attendance/statusAppearance';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

const OUTCOMES: DayOutcome[] = ['present', 'late', 'absent', 'incomplete', 'leave', 'holiday'];

function getCellColors({ tones, inset }: Colors, outcome: DayOutcome | null): ViewStyle {
  if (outcome === null) return { backgroundColor: inset };
  const status = outcome === 'absent' || outcome === 'incomplete' ? 'missing' : outcome;
  const { fill, tint } = tones[STATUS_APPEARANCES[status].tone];
  return outcome === 'incomplete'
    ? { backgroundColor: tint, borderColor: fill, borderWidth: 1 }
    : { backgroundColor: fill };
}

/** One cell per date. Decorative: text beside it states the totals. */
export function MonthStrip({ outcomes }: { outcomes: (DayOutcome | null)[] }): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden gap="xxs">
      {outcomes.map((outcome, index) => (
        <View key={index} style={[styles.cell, styles.stripCell, getCellColors(colors, outcome)]} />
      ))}
    </Row>
  );
}

export function OutcomeLegend(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row aria-hidden wrap style={styles.legend}>
      {OUTCOMES.map((outcome) => (
        <Row key={outcome} gap="xs" style={styles.legendItem}>
          <View style={[styles.cell, getCellColors(colors, outcome)]} />
          <Text variant="caption" color="secondaryText">
            {t(`timesheet.outcomes.${outcome}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { width: sizes.dot, height: spacing.md, borderRadius: radii.mark / 2 },
  stripCell: { flex: 1 },
  legend: { paddingHorizontal: spacing.xs, rowGap: spacing.xs },
  legendItem: { minWidth: '30%' },
});
