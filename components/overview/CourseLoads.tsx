import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseLoad } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { getCategoryTone } from '@/tokens';

import { CourseTile } from '../teaching/CourseTile';
import { RowCard } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionHeader } from '../ui/SectionHeader';
import { Subtitle } from '../ui/Subtitle';

function CourseLoadRow({ load }: { load: CourseLoad }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { course, doneHours, plannedHours, heldCount, sessionCount } = load;
  return (
    <ListRow leading={<CourseTile course={course} />} title={course}>
      <Column gap="xs">
        <Subtitle
          text={joinMetadata(
            t('overview.courseHours', {
              done: formatNumber(doneHours),
              planned: formatNumber(plannedHours),
            }),
            t('overview.courseClasses', { heldCount, count: sessionCount }),
          )}
        />
        <ProgressBar tone={getCategoryTone(course)} fraction={doneHours / plannedHours} />
      </Column>
    </ListRow>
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
