import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/core/api/generated';
import { useReopenTask } from '@/domains/task/queries';

import { Button } from '../ui/Button';
import { CommentSheet } from '../ui/form/CommentSheet';
import { useToast } from '../ui/Toast';

/** Reopening a done task asks what is missing. A cancelled task reopens at once. */
export function ReopenButton({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useReopenTask(task.id);

  async function reopenTask(comment?: string): Promise<void> {
    await mutation.mutateAsync(comment);
    toast.showSuccess(t('task.detail.reopened'));
  }

  function startReopening(): void {
    if (task.status === 'done') setIsSheetOpen(true);
    else reopenTask().catch(toast.showError);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={RotateCcw}
        label={t('task.detail.reopen')}
        isBusy={mutation.isPending}
        onPress={startReopening}
      />
      {isSheetOpen && (
        <CommentSheet
          title={t('task.detail.reopen')}
          label={t('task.detail.reopenComment')}
          submitLabel={t('task.detail.reopen')}
          onSubmit={reopenTask}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
