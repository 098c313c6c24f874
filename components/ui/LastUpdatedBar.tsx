import CloudOff from 'lucide-react-native/icons/cloud-off';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { getRefusal } from '@/core/api/errors';
import { useIsOnline } from '@/core/hooks/useAppStatus';
import { useToday } from '@/core/hooks/useNow';
import { useRequiredContext } from '@/core/hooks/useRequiredContext';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useServices } from '@/core/runtime';
import { createThemedStyles } from '@/core/theme';
import { sizes, spacing } from '@/tokens';

import { Button } from './Button';
import { Row } from './Flex';
import { Icon } from './Icon';
import type { QueryResult } from './QueryState';
import { Text } from './Text';

interface OutdatedQuery {
  updatedAtMs: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

type SetOutdatedQueries = Dispatch<SetStateAction<OutdatedQuery[]>>;

const OutdatedQueriesContext = createContext<SetOutdatedQueries | null>(null);

/** Adds `query` to the screen's "Last updated" bar while its cached data cannot be refreshed. */
export function useLastUpdatedBar(query: QueryResult<unknown>): void {
  const setQueries = useRequiredContext(OutdatedQueriesContext, 'OutdatedQueriesContext');
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const { data, error, dataUpdatedAt, isFetching } = query;
  const hasCachedData = data !== undefined && dataUpdatedAt > 0 && !getRefusal(error);
  const isOutdated = hasCachedData && (error !== null || !isOnline);

  // A screen that combines queries passes a new `refetch` on every render.
  const refetchRef = useRef(query.refetch);
  useEffect(() => {
    refetchRef.current = query.refetch;
  });

  useEffect(() => {
    if (!isOutdated) return;
    // TanStack Query sets `dataUpdatedAt` from the system time, not from `clock`.
    const updatedAtMs = clock.now().getTime() - (Date.now() - dataUpdatedAt);
    const entry = { updatedAtMs, isFetching, refetch: () => refetchRef.current() };
    setQueries((queries) => [...queries, entry]);
    return () => setQueries((queries) => queries.filter((other) => other !== entry));
  }, [isOutdated, dataUpdatedAt, isFetching, clock, setQueries]);
}

interface LastUpdatedBarProps {
  queries: OutdatedQuery[];
  style?: StyleProp<ViewStyle>;
}

function LastUpdatedBar({ queries, style }: LastUpdatedBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { formatTime, formatDateTime, getLocalDate } = useFormatters();
  const oldestUpdateMs = Math.min(...queries.map(({ updatedAtMs }) => updatedAtMs));
  const formatInstant = getLocalDate(oldestUpdateMs) === useToday() ? formatTime : formatDateTime;
  return (
    <Row style={[styles.bar, style]}>
      <Icon icon={CloudOff} color="warning" size={sizes.smallIcon} />
      <Text variant="caption" aria-live="polite" fill>
        {joinMetadata(
          t(isOnline ? 'states.refreshFailed' : 'states.offline'),
          t('states.lastUpdated', { time: formatInstant(oldestUpdateMs) }),
        )}
      </Text>
      <Button
        variant="link"
        size="small"
        label={t('actions.retry')}
        isBusy={queries.some(({ isFetching }) => isFetching)}
        onPress={() => queries.forEach(({ refetch }) => void refetch())}
      />
    </Row>
  );
}

/** Shows one bar for all queries in `children`. It follows them, so it moves no control in them. */
export function LastUpdatedHost({
  barStyle,
  children,
}: PropsWithChildren<{ barStyle?: StyleProp<ViewStyle> }>): ReactNode {
  const [queries, setQueries] = useState<OutdatedQuery[]>([]);
  return (
    <OutdatedQueriesContext value={setQueries}>
      {children}
      {queries.length > 0 && <LastUpdatedBar queries={queries} style={barStyle} />}
    </OutdatedQueriesContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingLeft: spacing.page,
    paddingRight: spacing.md,
    backgroundColor: colors.tones.warning.tint,
  },
}));
