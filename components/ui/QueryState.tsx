import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, getRefusal, isRecordMissing } from '@/core/api/errors';

import { EmptyState } from './EmptyState';
import { useLastUpdatedBar } from './LastUpdatedBar';
import { navigateBack } from './navigateBack';
import { Skeleton, type SkeletonShape } from './Skeleton';

/** The fields that `useQuery` and `useInfiniteQuery` have in common. */
export interface QueryResult<Data> extends Pick<UseQueryResult, 'dataUpdatedAt' | 'isFetching'> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function UnavailableState({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('states.unavailable')}
      message={message}
      action={{ label: t('actions.goBack'), onPress: navigateBack }}
    />
  );
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: SkeletonShape[];
  /** Replaces the general sentence for a record that has been deleted. */
  notFoundMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Gives every read screen the same loading, failed, stale, deleted and forbidden states. */
export function QueryState<Data>({
  query,
  skeleton = ['rows'],
  notFoundMessage,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  useLastUpdatedBar(query);

  const refusal = getRefusal(error);
  if (refusal && isRecordMissing(refusal)) {
    return <UnavailableState message={notFoundMessage ?? t('errors.not_found')} />;
  }
  if (refusal) return <UnavailableState message={describeError(error)} />;
  if (data !== undefined) return children(data);
  if (!error) return <Skeleton shapes={skeleton} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={t('states.loadFailed')}
      message={describeError(error)}
      action={{
        icon: RotateCw,
        label: t('actions.retry'),
        isBusy: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}
