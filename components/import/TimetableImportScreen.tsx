import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Semester } from '@/core/api/generated';
import { useSemestersQuery } from '@/domains/teaching/semesterQueries';

import { NoSemesters } from '../teaching/NoSemesters';
import { SemesterRow } from '../teaching/SemesterRow';
import { RowCard } from '../ui/Card';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { ImportFlow } from './ImportFlow';
import { TimetableChanges } from './TimetableChanges';

interface SemesterChoiceProps {
  semesters: Semester[];
  onSelect: (semesterId: string) => void;
}

function SemesterChoice({ semesters, onSelect }: SemesterChoiceProps): ReactNode {
  const { t } = useTranslation();
  if (semesters.length === 0) return <NoSemesters />;
  return (
    <>
      <SectionHeader title={t('spreadsheetImport.semesterQuestion')} />
      <RowCard>
        {semesters.map((semester) => (
          <SemesterRow
            key={semester.id}
            semester={semester}
            onPress={() => onSelect(semester.id)}
          />
        ))}
      </RowCard>
    </>
  );
}

/** Week numbers fit any semester, so none is preselected among several. */
export function TimetableImportScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSemestersQuery();
  const routeParameters = useLocalSearchParams<{ semesterId?: string }>();
  const [semesterId, setSemesterId] = useState(routeParameters.semesterId);
  const semesters = query.data?.items ?? [];
  const semester = semesters.find(({ id }) => id === semesterId || semesters.length === 1);

  if (!semester) {
    return (
      <Screen title={t('spreadsheetImport.timetable.title')} onRefresh={query.refetch}>
        <QueryState query={query}>
          {({ items }) => <SemesterChoice semesters={items} onSelect={setSemesterId} />}
        </QueryState>
      </Screen>
    );
  }
  return (
    <ImportFlow
      kind="timetable"
      eyebrow={semester.name}
      parameters={{ semesterId: semester.id }}
      renderChanges={({ report }) => <TimetableChanges report={report} />}
    >
      <RowCard>
        <SemesterRow
          semester={semester}
          onPress={semesters.length > 1 ? () => setSemesterId(undefined) : undefined}
        />
      </RowCard>
    </ImportFlow>
  );
}
