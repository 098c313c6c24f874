import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountOverview } from '@/components/admin/AccountOverview';
import { AdminMenu } from '@/components/admin/AdminMenu';
import { SetupChecklist } from '@/components/admin/SetupChecklist';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAdminSummaryQuery } from '@/domains/admin/queries';
import { useAccount } from '@/domains/auth/account';

export default function AdminRoute(): ReactNode {
  const { t } = useTranslation();
  const { universityName } = useAccount();
  const query = useAdminSummaryQuery();
  return (
    <Screen eyebrow={universityName} title={t('admin.title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={['card', 'tiles', 'rows']}>
        {(summary) => (
          <>
            {summary.checklist.every(({ isDone }) => isDone) ? (
              <AccountOverview counts={summary.accounts} />
            ) : (
              <SetupChecklist summary={summary} />
            )}
            <AdminMenu summary={summary} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
