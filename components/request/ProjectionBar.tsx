import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BalanceProjection } from '@/core/api/generated';
import { useColors } from '@/core/theme';
import { describeProjection } from '@/domains/request/describeBalance';
import { radii, sizes, spacing } from '@/tokens';

import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { LegendItem, type LegendItemProps } from './LegendItem';

/** A year's allowance as a stacked bar, with the share that a request would take. */
export function ProjectionBar({ projection }: { projection: BalanceProjection }): ReactNode {
  const { t } = useTranslation();
  const { track, tones } = useColors();
  const isExceeded = projection.exceededDays > 0;
  const allSegments: LegendItemProps[] = [
    { label: t('request.balance.used'), dayCount: projection.usedDays, tone: 'neutral' },
    { label: t('request.balance.pending'), dayCount: projection.pendingDays, tone: 'warning' },
    {
      label: t('request.balance.requested'),
      dayCount: projection.requestedDays,
      tone: isExceeded ? 'danger' : 'leave',
    },
  ];
  const segments = allSegments.filter(({ dayCount }) => dayCount > 0);

  return (
    <Column gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="eyebrow" color="secondaryText">
          {t('request.balance.title', { year: projection.year })}
        </Text>
        <Text variant="label" color={isExceeded ? 'danger' : 'text'}>
          {describeProjection(t, projection)}
        </Text>
      </Row>
      <View aria-hidden style={[styles.track, { backgroundColor: track }]}>
        {segments.map(({ label, dayCount, tone }) => (
          <View key={label} style={{ flex: dayCount, backgroundColor: tones[tone].fill }} />
        ))}
        {projection.projectedDays > 0 && <View style={{ flex: projection.projectedDays }} />}
      </View>
      <Row wrap gap="md">
        {segments.map((segment) => (
          <LegendItem key={segment.label} {...segment} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: sizes.bar,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
