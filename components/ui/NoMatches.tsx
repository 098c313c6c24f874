import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('filters.noMatches')}
      message={t('filters.noMatchesHint')}
      action={{ variant: 'contrast', label: t('filters.clear'), onPress: onClear }}
    />
  );
}
