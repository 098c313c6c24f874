import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditSessionForm } from '@/components/teaching/EditSessionForm';
import { QueryForm } from '@/components/ui/form/QueryForm';
import { useSessionQuery } from '@/domains/teaching/queries';

export default function EditSessionRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSessionQuery(id);
  return (
    <QueryForm
      title={t('teaching.timetable.editTitle')}
      query={query}
      notFoundMessage={t('teaching.session.notFound')}
    >
      {(session) => <EditSessionForm session={session} />}
    </QueryForm>
  );
}
