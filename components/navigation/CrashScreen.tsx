import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors } from '@/core/theme';

import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Flex';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column fill justify="center" style={{ backgroundColor: colors.page }}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('failure.title')}
        message={t('failure.unexpected')}
        action={{ label: t('actions.retry'), onPress: () => void retry() }}
      />
    </Column>
  );
}
