import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OvertimeForm } from '@/components/request/OvertimeForm';
import { SourceRequestLoader } from '@/components/request/SourceRequestLoader';

export default function OvertimeRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <SourceRequestLoader title={t('request.overtime.title')}>
      {(source) => <OvertimeForm source={source?.kind === 'overtime' ? source : undefined} />}
    </SourceRequestLoader>
  );
}
