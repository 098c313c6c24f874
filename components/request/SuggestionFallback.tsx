import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';

interface SuggestionFallbackProps {
  query: UseQueryResult;
  emptyMessage: string;
}

/** Stands in for suggestions that are loading, have failed to load, or do not exist. */
export function SuggestionFallback({ query, emptyMessage }: SuggestionFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) return <Skeleton shapes={['rows']} />;
  return <Notice message={query.isError ? t('teaching.change.suggestionsFailed') : emptyMessage} />;
}
