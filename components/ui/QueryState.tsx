import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, getRefusal } from '@/core/api/errors';
import { useIsOnline } from '@/core/hooks/useAppStatus';
import { useToday } from '@/core/hooks/useNow';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Row } from './Flex';
import { Icon } from './Icon';
import { navigateBack } from './navigateBack';
import { Skeleton, type SkeletonShape } from './Skeleton';
import { Text } from './Text';

/** The fields that `useQuery` and `useInfiniteQuery` have in common. */
export interface QueryResult<Data> extends Pick<UseQueryResult, 'dataUpdatedAt' | 'isFetching'> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function LastUpdatedBar({
  query,
  isOnline,
}: {
  query: QueryResult<unknown>;
  isOnline: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, formatDateTime, getLocalDate } = useFormatters();
  const formatInstant =
    getLocalDate(query.dataUpdatedAt) === useToday() ? formatTime : formatDateTime;
  return (
    <Row style={styles.bar}>
      <Icon icon={CloudOff} color="secondaryText" size={sizes.smallIcon} />
      <Text variant="caption" color="secondaryText" fill>
        {joinMetadata(
          t(isOnline ? 'states.refreshFailed' : 'states.offline'),
          t('states.lastUpdated', { time: formatInstant(query.dataUpdatedAt) }),
        )}
      </Text>
      <Button
        variant="link"
        size="small"
        label={t('actions.retry')}
        isBusy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </Row>
  );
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

export interface QueryStateProps<Data> {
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
  const isOnline = useIsOnline();
  const { data, error } = query;

  const refusal = getRefusal(error);
  if (refusal) {
    const message = refusal.code === 'not_found' ? notFoundMessage : undefined;
    return <UnavailableState message={message ?? describeError(error)} />;
  }
  if (data !== undefined) {
    const isOutdated = (error !== null || !isOnline) && query.dataUpdatedAt > 0;
    return (
      <>
        {isOutdated && <LastUpdatedBar query={query} isOnline={isOnline} />}
        {children(data)}
      </>
    );
  }
  if (!error) return <Skeleton shapes={skeleton} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={t('states.loadFailed')}
      message={describeError(error)}
      action={{
        label: t('actions.retry'),
        isBusy: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
}));
