import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LecturerWorkload } from '@/core/api/generated';
import { listPageItems } from '@/core/api/paging';
import { describeAmount, sumWorkload } from '@/domains/teaching/workload';
import { useLecturerWorkloadsQuery } from '@/domains/teaching/workloadQueries';

import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { ListScreen } from '../ui/ListScreen';
import { NoMatches } from '../ui/NoMatches';
import { SearchField, useSearch } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { useIsNarrow } from '../ui/windowMetrics';
import { QuotaSheet } from './QuotaSheet';
import type { SemesterOptions } from './SemesterLoader';
import { SemesterPicker } from './SemesterPicker';
import { WorkloadBar } from './WorkloadBar';
import { WorkloadLegend } from './WorkloadLegend';

function LecturerRow({
  lecturer,
  onPress,
}: {
  lecturer: LecturerWorkload;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { workload } = lecturer;
  const { unit, quota } = workload;
  const total = sumWorkload(workload);
  const isBelowQuota = quota !== null && total < quota;
  return (
    <ListRow
      leading={<Avatar person={lecturer} />}
      title={lecturer.fullName}
      subtitle={lecturer.unitName}
      trailing={isNarrow ? false : undefined}
      onPress={onPress}
    >
      {(total > 0 || quota !== null) && <WorkloadBar workload={workload} />}
      <Row wrap gap="xxs" justify="space-between">
        <Text variant="caption">
          {t('teaching.workload.total', { amount: describeAmount(t, unit, total) })}
        </Text>
        <Text variant="caption" color={isBelowQuota ? 'warning' : 'secondaryText'}>
          {quota === null
            ? t('teaching.workload.quotas.none')
            : t(`teaching.workload.quotas.${isBelowQuota ? 'below' : 'amount'}`, {
                amount: describeAmount(t, unit, quota),
              })}
        </Text>
      </Row>
    </ListRow>
  );
}

export function QuotaScreen({ semesters, defaultSemester }: SemesterOptions): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const [semester, setSemester] = useState(defaultSemester);
  const [editedLecturer, setEditedLecturer] = useState<LecturerWorkload | null>(null);
  const query = useLecturerWorkloadsQuery(semester.id, search.term);
  const lecturers = listPageItems(query.data);

  return (
    <ListScreen
      title={t('teaching.workload.quotas.title')}
      controls={
        <>
          <SemesterPicker semesters={semesters} value={semester} onChange={setSemester} />
          <SearchField label={t('pickers.searchPeople')} search={search} />
        </>
      }
      query={query}
      items={lecturers}
      summary={lecturers.some(({ workload }) => sumWorkload(workload) > 0) && <WorkloadLegend />}
      renderItem={(lecturer) => (
        <LecturerRow lecturer={lecturer} onPress={() => setEditedLecturer(lecturer)} />
      )}
      empty={<NoMatches onClear={() => search.setText('')} />}
    >
      {editedLecturer && (
        <QuotaSheet
          semester={semester}
          lecturer={editedLecturer}
          onClose={() => setEditedLecturer(null)}
        />
      )}
    </ListScreen>
  );
}
