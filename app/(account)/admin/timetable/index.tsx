import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TimetableScreen } from '@/components/teaching/TimetableScreen';

export default function TimetableRoute(): ReactNode {
  const { staffId, staffName } = useLocalSearchParams<{ staffId?: string; staffName?: string }>();
  return <TimetableScreen staffId={staffId} staffName={staffName} />;
}
