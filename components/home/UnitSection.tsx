import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/domains/auth/account';

import { SectionHeader } from '../ui/SectionHeader';
import { GroupRows } from './GroupRows';

/** The rows that only a unit head or HR has. */
export function UnitSection(): ReactNode {
  const { t } = useTranslation();
  const { role, headedUnitIds } = useAccount();
  const isHrAdmin = role === 'hr_admin';
  if (!isHrAdmin && headedUnitIds.length === 0) return null;
  return (
    <>
      <SectionHeader title={t(isHrAdmin ? 'home.allUnits' : 'home.yourUnit')} />
      <GroupRows name="unit" />
    </>
  );
}
