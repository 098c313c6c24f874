import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isSupervisor, useAccount } from '@/domains/auth/account';

import { SectionHeader } from '../ui/SectionHeader';
import { GroupRows } from './GroupRows';

/** The rows that only a unit head or HR has. */
export function UnitSection(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  if (!isSupervisor(account)) return null;
  return (
    <>
      <SectionHeader title={t(account.role === 'hr_admin' ? 'home.allUnits' : 'home.yourUnit')} />
      <GroupRows name="unit" />
    </>
  );
}
