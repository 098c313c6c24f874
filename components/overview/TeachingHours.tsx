import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseLoad, SemesterOverview } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { getCategoryTone } from '@/tokens';

import { CourseTile } from '../teaching/CourseTile';
import { RowCard } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { ProgressRing } from '../ui/ProgressRing';
import { SectionHeader } from '../ui/SectionHeader';
import { StatTile, StatTileRow } from '../ui/StatTile';
import { Text } from '../ui/Text';

function CourseLoadRow({ load }: { load: CourseLoad }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { course, doneHours, plannedHours, heldCount, sessionCount } = load;
  return (
    <ListRow leading={<CourseTile course={course} />} title={course}>
      <Column gap="xs">
        <Text variant="detail" color="secondaryText">
          {joinMetadata(
            t('overview.courseHours', {
              done: formatNumber(doneHours),
              planned: formatNumber(plannedHours),
            }),
            t('overview.courseClasses', { heldCount, count: sessionCount }),
          )}
        </Text>
        <ProgressBar tone={getCategoryTone(course)} fraction={doneHours / plannedHours} />
      </Column>
    </ListRow>
  );
}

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
          <Text variant="label" align="center">
            {t('overview.hoursDone')}
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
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

export function CourseLoads({ courses }: { courses: CourseLoad[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('overview.courses')} />
      <RowCard>
        {courses.map((load) => (
          <CourseLoadRow key={load.course} load={load} />
        ))}
      </RowCard>
    </>
  );
}
