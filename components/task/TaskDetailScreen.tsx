import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRefusal } from '@/core/api/errors';
import { useTaskCommentsQuery } from '@/domains/task/queries';
import { useOptimisticTask } from '@/domains/task/useOptimisticTask';

import { Column } from '../ui/Flex';
import { FormLayout } from '../ui/form/FormLayout';
import { QueryState } from '../ui/QueryState';
import { useToast } from '../ui/Toast';
import { CommentComposer } from './CommentComposer';
import { ProgressCard } from './ProgressCard';
import { TaskAttachments } from './TaskAttachments';
import { TaskComments } from './TaskComments';
import { TaskMenu } from './TaskMenu';
import { TaskOverview } from './TaskOverview';

export function TaskDetailScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { query, task, applyChange } = useOptimisticTask(id);
  const commentsQuery = useTaskCommentsQuery(id);
  // The cache still holds a task that has since been deleted.
  const availableTask = getRefusal(query.error) ? undefined : task;

  return (
    <FormLayout
      header={{
        title: t('task.detail.title'),
        actions: availableTask?.allowedActions.includes('edit') && (
          <TaskMenu task={availableTask} />
        ),
      }}
      footer={availableTask?.allowedActions.includes('comment') && <CommentComposer taskId={id} />}
      onRefresh={() => Promise.all([query.refetch(), commentsQuery.refetch()])}
    >
      <Column gap="md">
        <QueryState
          query={{ ...query, data: task }}
          skeleton={['card', 'rows']}
          notFoundMessage={t('task.detail.notFound')}
        >
          {(loadedTask) => (
            <>
              <TaskOverview task={loadedTask} />
              <ProgressCard
                task={loadedTask}
                onChange={(change) => void applyChange(change).catch(toast.showError)}
              />
              <TaskAttachments task={loadedTask} />
              <TaskComments query={commentsQuery} />
            </>
          )}
        </QueryState>
      </Column>
    </FormLayout>
  );
}
