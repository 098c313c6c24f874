import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentsScreen } from '@/components/document/DocumentsScreen';

export default function DocumentsRoute(): ReactNode {
  const { upload } = useLocalSearchParams<{ upload?: string }>();
  return <DocumentsScreen shouldOpenPicker={upload === '1'} />;
}
