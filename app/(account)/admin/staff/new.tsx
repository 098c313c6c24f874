import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewStaffForm } from '@/components/staff/StaffForm';

export default function NewStaffRoute(): ReactNode {
  const { unitId } = useLocalSearchParams<{ unitId?: string }>();
  return <NewStaffForm unitId={unitId} />;
}
