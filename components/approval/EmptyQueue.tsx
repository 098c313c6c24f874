import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

export function EmptyQueue(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CheckCheck}
      tone="success"
      title={t('approval.emptyTitle')}
      message={t('approval.emptyMessage')}
    />
  );
}
