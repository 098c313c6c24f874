import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuditLogScreen } from '@/components/audit/AuditLogScreen';

export default function AuditLogRoute(): ReactNode {
  const { entityId } = useLocalSearchParams<{ entityId?: string }>();
  return <AuditLogScreen entityId={entityId} />;
}
