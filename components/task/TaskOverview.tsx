import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskDetail } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';

import { Avatar } from '../ui/Avatar';
import { Card, RowCard } from '../ui/Card';
import { Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { PRIORITY_APPEARANCES, STATUS_APPEARANCES, URGENCY_TONES } from './taskAppearance';

export function TaskOverview({ task }: { task: TaskDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, getLocalDate } = useFormatters();
  const formatRelativeDate = useRelativeDate();
  const { status, priority, assigneeStaff } = task;
  const formatInstant = (instant: string): string =>
    joinMetadata(formatRelativeDate(getLocalDate(instant)), formatTime(instant));

  return (
    <>
      <Card>
        <Row wrap>
          <StatusChip {...STATUS_APPEARANCES[status]} label={t(`task.statuses.${status}`)} />
          {task.isOverdue && (
            <StatusChip icon={ClockAlert} tone="danger" label={t('task.urgencies.overdue')} />
          )}
          {priority !== 'normal' && (
            <StatusChip
              {...PRIORITY_APPEARANCES[priority]}
              label={t(`task.priorityLabels.${priority}`)}
            />
          )}
        </Row>
        <Text role="heading" variant="title" selectable>
          {task.title}
        </Text>
        {task.description !== '' && <Text selectable>{task.description}</Text>}
        <Text variant="caption" color="secondaryText">
          {joinMetadata(
            t('task.detail.createdBy', { name: task.creator.fullName }),
            formatRelativeDate(getLocalDate(task.createdAt)),
          )}
        </Text>
      </Card>
      <RowCard>
        <ListRow
          icon={Building}
          tone="work"
          leading={assigneeStaff && <Avatar person={assigneeStaff} />}
          title={task.assigneeName}
          subtitle={t(assigneeStaff ? 'task.fields.assignee' : 'task.detail.sharedStatus')}
        />
        <ListRow
          icon={CalendarClock}
          tone={URGENCY_TONES[task.urgency]}
          title={formatInstant(task.deadline)}
          subtitle={t('task.fields.deadline')}
        />
        {task.completedAt !== null && (
          <ListRow
            icon={CircleCheck}
            tone={task.isOnTime ? 'success' : 'warning'}
            title={formatInstant(task.completedAt)}
            subtitle={t(`task.detail.${task.isOnTime ? 'completedOnTime' : 'completedLate'}`)}
          />
        )}
      </RowCard>
    </>
  );
}
