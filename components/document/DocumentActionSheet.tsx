import FolderPen from 'lucide-react-native/icons/folder-pen';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/core/api/errors';
import type { Document } from '@/core/api/generated';
import type { DocumentMetadata } from '@/domains/document/forms';
import { useDeleteDocument, useUpdateDocument } from '@/domains/document/queries';
import { useOpenFile } from '@/domains/file/useOpenFile';

import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { useToast } from '../ui/Toast';
import { DocumentFormSheet } from './DocumentFormSheet';

interface DocumentActionSheetProps {
  document: Document;
  onClose: () => void;
}

export function DocumentActionSheet({ document, onClose }: DocumentActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const [isEditing, setIsEditing] = useState(false);
  const { mutateAsync: updateDocument } = useUpdateDocument(document.id);
  const deleteMutation = useDeleteDocument(document.id);
  const shareMutation = useOpenFile('shareFile');
  const error = deleteMutation.error ?? shareMutation.error;

  async function saveMetadata(metadata: DocumentMetadata): Promise<void> {
    await updateDocument(metadata);
    toast.showSuccess(t('document.saved'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('document.deleteTitle'),
      message: t('document.deleteMessage', { name: document.name }),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(undefined, {
      onSuccess: () => {
        toast.showSuccess(t('document.deleted'));
        onClose();
      },
    });
  }

  if (isEditing) {
    return (
      <DocumentFormSheet
        title={t('document.edit')}
        submitLabel={t('actions.save')}
        initialMetadata={document}
        onSubmit={saveMetadata}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={document.name} onClose={onClose}>
      {error && <Notice tone="danger" message={describeError(error)} />}
      <Button
        variant="outlined"
        icon={FolderPen}
        label={t('document.edit')}
        onPress={() => setIsEditing(true)}
      />
      <Button
        variant="outlined"
        icon={Share2}
        label={t('document.share')}
        isBusy={shareMutation.isPending}
        onPress={() => shareMutation.mutate(document)}
      />
      <Button
        variant="danger"
        icon={Trash}
        label={t('actions.delete')}
        isBusy={deleteMutation.isPending}
        onPress={() => void confirmDeletion()}
      />
    </Sheet>
  );
}
