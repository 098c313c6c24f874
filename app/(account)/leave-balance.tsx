import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LeaveStatementScreen } from '@/components/request/LeaveStatementScreen';
import { useAccount } from '@/domains/auth/account';

export default function LeaveBalanceRoute(): ReactNode {
  const account = useAccount();
  const { staffId = account.id } = useLocalSearchParams<{ staffId?: string }>();
  return <LeaveStatementScreen staffId={staffId} />;
}
