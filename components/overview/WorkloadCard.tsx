import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Workload } from '@/core/api/generated';
import { useColors } from '@/core/theme';
import {
  describeAmount,
  roundAmount,
  sumWorkload,
  WORKLOAD_FIGURES,
} from '@/domains/teaching/workload';
import { radii, sizes, spacing } from '@/tokens';

import { FIGURE_TONES, WorkloadBar } from '../teaching/WorkloadBar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface WorkloadCardProps {
  semesterId: string;
  workload: Workload;
}

export function WorkloadCard({ semesterId, workload }: WorkloadCardProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useColors();
  const { unit, quota } = workload;
  const total = sumWorkload(workload);
  const formatAmount = (amount: number): string => describeAmount(t, unit, amount);
  if (total === 0 && quota === null) return null;

  function renderDifference(difference: number): ReactNode {
    const amount = formatAmount(Math.abs(difference));
    if (difference < 0) {
      return <StatusChip tone="warning" label={t('teaching.workload.shortfall', { amount })} />;
    }
    const label =
      difference > 0 ? t('teaching.workload.surplus', { amount }) : t('teaching.workload.met');
    return <StatusChip tone="success" label={label} />;
  }

  return (
    <>
      <SectionHeader
        title={t(quota === null ? 'teaching.workload.title' : 'teaching.workload.quotaTitle')}
        caption={quota === null ? undefined : formatAmount(quota)}
      />
      <Card style={styles.card}>
        <Row wrap justify="space-between">
          <Text variant="section">
            {t('teaching.workload.total', { amount: formatAmount(total) })}
          </Text>
          {quota !== null && renderDifference(roundAmount(total - quota))}
        </Row>
        <WorkloadBar workload={workload} height={spacing.lg} />
        <Column>
          {WORKLOAD_FIGURES.map((figure) => (
            <Touchable
              key={figure}
              onPress={() => router.push({ pathname: '/sessions', params: { figure, semesterId } })}
              style={styles.figure}
            >
              <View
                style={[styles.swatch, { backgroundColor: tones[FIGURE_TONES[figure]].fill }]}
              />
              <Text variant="input" fill>
                {t(`teaching.workload.figures.${figure}`)}
              </Text>
              <Text variant="rowTitle">{formatAmount(workload[figure])}</Text>
              <Icon icon={ChevronRight} color="secondaryText" />
            </Touchable>
          ))}
        </Column>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderRadius: radii.mark,
  },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.mark },
});
