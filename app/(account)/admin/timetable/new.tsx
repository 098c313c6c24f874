import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewSessionForm } from '@/components/teaching/NewSessionForm';
import { SemesterLoader } from '@/components/teaching/SemesterLoader';

export default function NewSessionRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <SemesterLoader variant="form" title={t('teaching.timetable.newTitle')} skeleton={['form']}>
      {(options) => <NewSessionForm {...options} />}
    </SemesterLoader>
  );
}
