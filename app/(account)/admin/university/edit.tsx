import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UniversityForm } from '@/components/calendar/UniversityForm';
import { QueryForm } from '@/components/ui/form/QueryForm';
import { useUniversityQuery } from '@/domains/calendar/queries';

export default function EditUniversityRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useUniversityQuery();
  return (
    <QueryForm title={t('calendar.university.edit')} query={query}>
      {(university) => <UniversityForm university={university} />}
    </QueryForm>
  );
}
