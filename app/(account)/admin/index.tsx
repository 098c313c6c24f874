import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/domains/auth/account';

export default function AdminRoute(): ReactNode {
  const { t } = useTranslation();
  return <Screen eyebrow={useAccount().universityName} title={t('admin.title')} />;
}
