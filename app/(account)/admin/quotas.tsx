import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuotaScreen } from '@/components/teaching/QuotaScreen';
import { SemesterLoader } from '@/components/teaching/SemesterLoader';

export default function QuotasRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <SemesterLoader
      title={t('teaching.workload.quotas.title')}
      skeleton={['input', 'input', 'rows']}
    >
      {(options) => <QuotaScreen {...options} />}
    </SemesterLoader>
  );
}
