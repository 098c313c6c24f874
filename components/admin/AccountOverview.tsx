import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountCounts } from '@/core/api/generated';

import { AccountTiles } from '../staff/AccountTiles';
import { Card } from '../ui/Card';
import { RingSummary } from '../ui/RingSummary';

export function AccountOverview({ counts }: { counts: AccountCounts }): ReactNode {
  const { t } = useTranslation();
  const { passwordSetCount, activeCount } = counts;
  return (
    <>
      <Card>
        <RingSummary
          count={passwordSetCount}
          totalCount={activeCount}
          title={t('admin.signInCount', { passwordSetCount, activeCount })}
          caption={t('admin.signInHint')}
        />
      </Card>
      <AccountTiles
        counts={counts}
        onPress={(accountStatus) =>
          router.push({ pathname: '/admin/staff', params: { accountStatus } })
        }
      />
    </>
  );
}
