import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TaskWorkload } from '@/core/api/generated';
import { getDayOfMonth } from '@/core/dates';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import { radii, spacing } from '@/tokens';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { useIsNarrow } from '../ui/windowMetrics';

const MARK_SIZE = spacing.md;
const CHART_HEIGHT = MARK_SIZE * 3;

/** A column per day, as tall as its number of deadlines. The high-priority share is red. */
export function DeadlineStrip({ days }: Pick<TaskWorkload, 'days'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const labelInterval = useIsNarrow() ? 2 : 1;
  const totalCount = days.reduce((sum, day) => sum + day.taskCount, 0);
  const maxCount = Math.max(...days.map((day) => day.taskCount));
  const heightPerTask = Math.min(MARK_SIZE, CHART_HEIGHT / maxCount);
  const dayDescriptions = days
    .filter((day) => day.taskCount > 0)
    .map((day) => `${formatDate(day.date)}: ${t('task.list.dueCount', { count: day.taskCount })}`);

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="label">{t('task.list.stripTitle')}</Text>
        <Text variant="caption" color="secondaryText">
          {totalCount > 0
            ? t('task.list.dueCount', { count: totalCount })
            : t('task.list.nothingDue')}
        </Text>
      </Row>
      {totalCount > 0 && (
        <Row
          accessible
          role="img"
          aria-label={joinMetadata(...dayDescriptions)}
          gap="xxs"
          align="flex-start"
        >
          {days.map(({ date, taskCount, highPriorityCount }, index) => (
            <Column key={date} fill gap="xs">
              <View style={[styles.track, index === 0 && styles.todayTrack]}>
                {taskCount > 0 && (
                  <View style={[styles.mark, { height: taskCount * heightPerTask }]}>
                    <View
                      style={[styles.priorityShare, { height: highPriorityCount * heightPerTask }]}
                    />
                  </View>
                )}
              </View>
              <Text
                variant="tabLabel"
                align="center"
                color={index === 0 ? 'primary' : 'secondaryText'}
                maxFontSizeMultiplier={1}
              >
                {index % labelInterval === 0 && getDayOfMonth(date)}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      {days.some(({ highPriorityCount }) => highPriorityCount > 0) && (
        <Row gap="xs">
          <View style={[styles.mark, styles.priorityShare, { height: MARK_SIZE }]} />
          <Text variant="caption" color="secondaryText">
            {t('task.priorityLabels.high')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones, inset }) => ({
  track: {
    height: CHART_HEIGHT + spacing.sm,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    borderRadius: radii.mark + spacing.xxs,
    backgroundColor: inset,
  },
  todayTrack: { backgroundColor: tones.primary.tint },
  mark: {
    width: MARK_SIZE,
    minHeight: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.mark,
    backgroundColor: tones.work.fill,
  },
  priorityShare: { backgroundColor: tones.danger.fill },
}));
