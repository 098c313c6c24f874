import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CancellationForm } from '@/components/request/CancellationForm';
import { SourceRequestLoader } from '@/components/request/SourceRequestLoader';

export default function CancellationRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <SourceRequestLoader title={t('request.cancellation.title')}>
      {(source) =>
        source?.kind === 'leave' ? (
          <CancellationForm leave={source} />
        ) : (
          <Redirect href="/requests" />
        )
      }
    </SourceRequestLoader>
  );
}
