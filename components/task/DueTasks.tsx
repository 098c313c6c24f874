import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskSummary } from '@/core/api/generated';

import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { openTaskList } from './navigation';
import { TaskRow } from './TaskRow';

export function DueTasks({ summary: { dueTasks, dueCount } }: { summary: TaskSummary }): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = dueCount - dueTasks.length;
  const openOwnTasks = (): void => openTaskList({ scope: 'mine' });
  return (
    <>
      <SectionHeader
        title={t('task.home.title')}
        action={{
          label: t('actions.seeAll'),
          accessibilityLabel: t('task.home.seeAll'),
          onPress: openOwnTasks,
        }}
      />
      <RowCard>
        {dueTasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {dueTasks.length === 0 && (
          <ListRow icon={CircleCheck} tone="success" title={t('task.home.empty')} />
        )}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            size="small"
            label={t('task.home.moreCount', { count: hiddenCount })}
            onPress={openOwnTasks}
          />
        )}
      </RowCard>
    </>
  );
}
