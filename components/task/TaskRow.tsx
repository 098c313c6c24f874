import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { sizes, spacing } from '@/tokens';

import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';
import { useIsNarrow } from '../ui/windowMetrics';
import { PRIORITY_APPEARANCES, STATUS_APPEARANCES, URGENCY_TONES } from './taskAppearance';

function Deadline({ task: { deadline, completedAt, urgency, status } }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, getLocalDate } = useFormatters();
  const date = formatDate(getLocalDate(completedAt ?? deadline), 'short');
  const [label, detail] = {
    overdue: [t('task.urgencies.overdue'), date],
    today: [t('dates.today'), formatTime(deadline)],
    next_7_days: [date, formatTime(deadline)],
    later: [date, formatTime(deadline)],
    closed: [t(`task.statuses.${status}`), date],
  }[urgency];
  const tone = urgency === 'closed' ? STATUS_APPEARANCES[status].tone : URGENCY_TONES[urgency];
  return (
    <>
      <Text variant="chip" color={tone}>
        {label}
      </Text>
      <Text variant={detail === date ? 'caption' : 'time'} color="secondaryText">
        {detail}
      </Text>
    </>
  );
}

export function TaskRow({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const deadline = <Deadline task={task} />;
  return (
    <ListRow
      leading={
        <ProgressRing
          size={sizes.touchTarget}
          strokeWidth={spacing.xs}
          fraction={task.progress / 100}
          tone={STATUS_APPEARANCES[task.status].tone}
        >
          {task.status === 'done' ? (
            <Icon icon={STATUS_APPEARANCES.done.icon} color="success" />
          ) : (
            <Text variant="tabLabel" maxFontSizeMultiplier={1}>{`${task.progress}%`}</Text>
          )}
        </ProgressRing>
      }
      title={task.title}
      titleLineCount={3}
      subtitle={task.assigneeName}
      trailing={
        !isNarrow && (
          <Column align="flex-end" gap="xxs">
            {deadline}
          </Column>
        )
      }
      onPress={() => router.push(`/tasks/${task.id}`)}
    >
      {isNarrow && <Row wrap>{deadline}</Row>}
      {task.priority === 'high' && (
        <Row gap="xs">
          <Icon icon={PRIORITY_APPEARANCES.high.icon} color="danger" size={spacing.md} />
          <Text variant="caption" color="danger">
            {t('task.priorityLabels.high')}
          </Text>
        </Row>
      )}
    </ListRow>
  );
}
