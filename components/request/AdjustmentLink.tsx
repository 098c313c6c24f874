import { router } from 'expo-router';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveBalance } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { describeAdjustmentDays } from '@/domains/request/describeBalance';

import { ListRow } from '../ui/ListRow';

/** Leads from the reader's adjusted balances to HR's reasons. */
export function AdjustmentLink({ balances }: { balances: LeaveBalance[] }): ReactNode {
  const { t } = useTranslation();
  const lines = balances.map(({ leaveTypeName, adjustmentDays }) =>
    joinMetadata(leaveTypeName, describeAdjustmentDays(t, adjustmentDays)),
  );
  return (
    <ListRow
      icon={Diff}
      tone="leave"
      title={t('request.adjustment.listTitle')}
      subtitle={lines.join('\n')}
      onPress={() => router.push('/leave-balance')}
    />
  );
}
