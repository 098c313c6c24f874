import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskAttachment, TaskDetail } from '@/core/api/generated';
import { useUpload } from '@/domains/file/useUpload';
import { useAddTaskAttachment, useRemoveTaskAttachment } from '@/domains/task/queries';

import { FileRow } from '../file/FileRow';
import { UploadProgressCard } from '../file/UploadProgressCard';
import { RowCard } from '../ui/Card';
import { useConfirmation } from '../ui/ConfirmDialog';
import { useDiscardGuard } from '../ui/form/useDiscardGuard';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { useToast } from '../ui/Toast';

export function TaskAttachments({ task }: { task: TaskDetail }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { progress, pickAllowedFile, startUpload, cancelUpload } = useUpload();
  const { mutateAsync: addAttachment } = useAddTaskAttachment(task.id);
  const { mutateAsync: removeAttachment } = useRemoveTaskAttachment(task.id);
  useDiscardGuard(progress !== null);

  async function addFile(): Promise<void> {
    const localFile = await pickAllowedFile();
    const storedFile = localFile && (await startUpload(localFile));
    if (!storedFile) return;
    await addAttachment(storedFile.id);
    toast.showSuccess(t('task.attachments.added'));
  }

  async function removeFile({ id, name }: TaskAttachment): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('task.attachments.removeTitle'),
      message: t('task.attachments.removeMessage', { name }),
      confirmLabel: t('actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeAttachment(id);
    toast.showSuccess(t('task.attachments.removed'));
  }

  const addAction = {
    icon: Paperclip,
    label: t('task.attachments.add'),
    onPress: () => void addFile().catch(toast.showError),
  };
  const rows = task.attachments.map((attachment) => (
    <FileRow
      key={attachment.id}
      file={attachment}
      path={attachment.path}
      note={attachment.uploaderName}
      action={
        attachment.isRemovable && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('file.remove', { name: attachment.name })}
            onPress={() => void removeFile(attachment).catch(toast.showError)}
          />
        )
      }
    />
  ));

  return (
    <>
      <SectionHeader
        title={t('task.attachments.title')}
        action={task.allowedActions.includes('attach') && !progress ? addAction : undefined}
      />
      {progress && <UploadProgressCard progress={progress} onCancel={cancelUpload} />}
      {rows.length > 0 && <RowCard>{rows}</RowCard>}
      {rows.length === 0 && !progress && (
        <RowCard>
          <ListRow icon={Paperclip} title={t('task.attachments.empty')} />
        </RowCard>
      )}
    </>
  );
}
