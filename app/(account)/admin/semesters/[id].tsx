import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SemesterForm } from '@/components/teaching/SemesterForm';
import { QueryState, UnavailableState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSemestersQuery } from '@/domains/teaching/semesterQueries';

export default function EditSemesterRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSemestersQuery();
  const semester = query.data?.items.find((item) => item.id === id);
  if (semester) return <SemesterForm semester={semester} />;
  return (
    <Screen variant="form" title={t('teaching.semesters.editTitle')}>
      <QueryState query={query} skeleton={['form']}>
        {() => <UnavailableState message={t('errors.not_found')} />}
      </QueryState>
    </Screen>
  );
}
