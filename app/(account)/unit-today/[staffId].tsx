import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { StaffMonthScreen } from '@/components/attendance/supervision/StaffMonthScreen';
import { getMonth } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';

export default function StaffMonthRoute(): ReactNode {
  const { staffId, month = '' } = useLocalSearchParams<{ staffId: string; month?: string }>();
  const initialDate = z.iso.date().catch(useToday()).parse(`${month}-01`);
  return <StaffMonthScreen staffId={staffId} initialMonth={getMonth(initialDate)} />;
}
