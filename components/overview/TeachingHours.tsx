import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SemesterOverview } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { fontScales } from '@/tokens';

import { Column } from '../ui/Flex';
import { ProgressRing } from '../ui/ProgressRing';
import { StatTile, StatTileRow } from '../ui/StatTile';
import { Text } from '../ui/Text';

/** `overview` has at least one course. */
export function TeachingHours({
  overview: { courses, doneHours, plannedHours },
}: {
  overview: SemesterOverview;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const sumCounts = (key: 'sessionCount' | 'heldCount' | 'upcomingCount'): number =>
    courses.reduce((sum, load) => sum + load[key], 0);
  const heldCount = sumCounts('heldCount');
  const upcomingCount = sumCounts('upcomingCount');

  return (
    <>
      <ProgressRing fraction={doneHours / plannedHours}>
        <Column accessible align="center">
          <Text variant="figure">{formatNumber(doneHours)}</Text>
          <Text variant="label" align="center" maxFontSizeMultiplier={fontScales.large}>
            {t('overview.hoursDone')}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={fontScales.large}
          >
            {t('overview.hoursPlanned', { hours: formatNumber(plannedHours) })}
          </Text>
        </Column>
      </ProgressRing>
      <StatTileRow>
        <StatTile tone="success" label={t('overview.classCounts.held')} value={heldCount} />
        <StatTile
          tone="danger"
          label={t('overview.classCounts.notHeld')}
          value={sumCounts('sessionCount') - heldCount - upcomingCount}
        />
        <StatTile label={t('overview.classCounts.upcoming')} value={upcomingCount} />
      </StatTileRow>
    </>
  );
}
