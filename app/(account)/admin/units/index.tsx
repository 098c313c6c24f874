import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UNIT_FILTERS, UnitListScreen } from '@/components/unit/UnitListScreen';

export default function UnitListRoute(): ReactNode {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return <UnitListScreen initialFilter={UNIT_FILTERS.find((name) => name === filter)} />;
}
