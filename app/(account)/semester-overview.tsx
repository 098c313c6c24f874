import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverviewScreen } from '@/components/overview/OverviewScreen';
import { SemesterLoader } from '@/components/teaching/SemesterLoader';

export default function SemesterOverviewRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <SemesterLoader title={t('overview.title')} skeleton={['input', 'ring', 'tiles', 'card']}>
      {(options) => <OverviewScreen {...options} />}
    </SemesterLoader>
  );
}
