import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StaffListScreen } from '@/components/staff/StaffListScreen';
import type { AccountStatus } from '@/core/api/generated';

export default function StaffListRoute(): ReactNode {
  const initialFilters = useLocalSearchParams<{ unitId?: string; accountStatus?: AccountStatus }>();
  return <StaffListScreen initialFilters={initialFilters} />;
}
