import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

export interface PagingState {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/** Busy while the next page loads. After a failure, it is the way to try again. */
export function NextPageIndicator({ query }: { query: Partial<PagingState> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={t('actions.showMore')}
      isBusy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage?.()}
    />
  );
}
