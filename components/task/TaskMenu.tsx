import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskDetail } from '@/core/api/generated';
import { useDeleteTask, useUpdateTask } from '@/domains/task/queries';

import { RowCard } from '../ui/Card';
import { useConfirmation } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { navigateBack } from '../ui/navigateBack';
import { Sheet } from '../ui/Sheet';
import { useToast } from '../ui/Toast';

/** The header buttons of a person who may edit the task. */
export function TaskMenu({ task }: { task: TaskDetail }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const [isOpen, setIsOpen] = useState(false);
  const updateMutation = useUpdateTask(task.id);
  const deleteMutation = useDeleteTask(task.id);

  async function cancelTask(): Promise<void> {
    await updateMutation.mutateAsync({ status: 'cancelled' });
    toast.showSuccess(t('task.detail.cancelled'));
  }

  async function deleteTask(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('task.detail.deleteTitle'),
      message: t('task.detail.deleteMessage', { title: task.title }),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // onSuccess is skipped when the user has already left the screen.
    await deleteMutation.mutateAsync(undefined, { onSuccess: navigateBack });
    toast.showSuccess(t('task.detail.deleted'));
  }

  function runAction(action: () => Promise<void>): void {
    setIsOpen(false);
    action().catch(toast.showError);
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('task.detail.edit')}
        onPress={() => router.push(`/tasks/${task.id}/edit`)}
      />
      <IconButton
        icon={Ellipsis}
        label={t('task.detail.moreActions')}
        isDisabled={updateMutation.isPending || deleteMutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('task.detail.moreActions')} onClose={() => setIsOpen(false)}>
          <RowCard>
            {task.allowedActions.includes('cancel') && (
              <ListRow
                icon={Ban}
                title={t('task.detail.cancel')}
                subtitle={t('task.detail.cancelHint')}
                onPress={() => runAction(cancelTask)}
              />
            )}
            {task.allowedActions.includes('delete') && (
              <ListRow
                icon={Trash}
                tone="danger"
                title={t('task.detail.delete')}
                onPress={() => runAction(deleteTask)}
              />
            )}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
