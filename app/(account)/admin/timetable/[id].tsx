import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditSessionForm } from '@/components/teaching/EditSessionForm';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSessionQuery } from '@/domains/teaching/queries';

export default function EditSessionRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSessionQuery(id);
  if (query.data) return <EditSessionForm session={query.data} />;
  return (
    <Screen variant="form" title={t('teaching.timetable.editTitle')}>
      <QueryState query={query} notFoundMessage={t('teaching.session.notFound')}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
