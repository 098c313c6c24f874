import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeachingSession } from '@/core/api/generated';
import { useNow } from '@/core/hooks/useNow';
import { formatDuration } from '@/core/i18n/duration';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import {
  buildClusters,
  getDurationMinutes,
  type SessionCluster,
} from '@/domains/teaching/scheduleLayout';
import { radii, sizes, spacing } from '@/tokens';

import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { SessionBlock } from './SessionBlock';

const HEIGHT_PER_MINUTE = 0.85;
const MIN_COLUMN_WIDTH = 88;

/** Heights are minimums, so a short class or a large font never clips a block's text. */
function ClusterRow({ cluster }: { cluster: SessionCluster }): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();

  function renderBlock(
    session: TeachingSession,
    index: number,
    column: TeachingSession[],
  ): ReactNode {
    const gap = {
      startsAt: column[index - 1]?.endsAt ?? cluster.startsAt,
      endsAt: session.startsAt,
    };
    return (
      <SessionBlock
        key={session.id}
        session={session}
        isNarrow={cluster.columns.length > 1}
        style={{
          marginTop: getDurationMinutes(gap) * HEIGHT_PER_MINUTE,
          minHeight: getDurationMinutes(session) * HEIGHT_PER_MINUTE,
        }}
      />
    );
  }

  return (
    <Row gap="md" align="stretch">
      <Column aria-hidden gap="xs" align="center">
        <Text variant="time">{formatTime(cluster.startsAt)}</Text>
        <View style={styles.axis} />
        <Text variant="time" color="secondaryText">
          {formatTime(cluster.endsAt)}
        </Text>
      </Column>
      <Row fill wrap gap="xs" align="flex-start">
        {cluster.columns.map((column, index) => (
          <Column key={index} gap="xs" style={styles.column}>
            {column.map(renderBlock)}
          </Column>
        ))}
      </Row>
    </Row>
  );
}

/** A moved class is cancelled in its original slot. */
function isCancelled({ columns }: SessionCluster): boolean {
  return columns.flat().every(({ status }) => status === 'cancelled');
}

/** The free time before `cluster`, or the current-time line while that class is the next of today. */
function GapRow({
  cluster,
  previousCluster,
}: {
  cluster: SessionCluster;
  previousCluster: SessionCluster | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, getLocalDate } = useFormatters();
  const now = useNow().toISOString();
  const formatTimeUntilCluster = (startsAt: string): string =>
    formatDuration(getDurationMinutes({ startsAt, endsAt: cluster.startsAt }));
  const hasGapBegun = previousCluster
    ? previousCluster.endsAt <= now
    : getLocalDate(now) === getLocalDate(cluster.startsAt);

  if (isCancelled(cluster)) return null;
  if (hasGapBegun && now < cluster.startsAt) {
    return (
      <Row>
        <Text variant="time" color="danger">
          {formatTime(now)}
        </Text>
        <View style={styles.nowLine}>
          <View style={styles.nowDot} />
        </View>
        <Text variant="chip" color="danger">
          {t('teaching.nextClass.startsIn', { duration: formatTimeUntilCluster(now) })}
        </Text>
      </Row>
    );
  }
  if (!previousCluster || isCancelled(previousCluster)) return null;
  if (previousCluster.endsAt === cluster.startsAt) return null;
  return (
    <Row>
      <View style={styles.gapLine} />
      <Text variant="caption" color="secondaryText">
        {t('teaching.schedule.free', { duration: formatTimeUntilCluster(previousCluster.endsAt) })}
      </Text>
    </Row>
  );
}

/** Free time is collapsed to one line, so a day with an early and an evening class fits a screen. */
export function DayTimeline({ sessions }: { sessions: TeachingSession[] }): ReactNode {
  return (
    <Column gap="sm">
      {buildClusters(sessions).map((cluster, index, clusters) => (
        <Fragment key={cluster.startsAt}>
          <GapRow cluster={cluster} previousCluster={clusters[index - 1]} />
          <ClusterRow cluster={cluster} />
        </Fragment>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  axis: { flex: 1, width: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.border },
  column: { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH },
  gapLine: { flex: 1, height: 1, backgroundColor: colors.border },
  nowLine: {
    flex: 1,
    justifyContent: 'center',
    height: spacing.xxs,
    backgroundColor: colors.tones.danger.fill,
  },
  nowDot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.danger.fill,
  },
}));
