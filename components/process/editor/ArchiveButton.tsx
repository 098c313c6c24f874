import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProcessTemplate } from '@/core/api/generated';
import { useSetTemplateArchived } from '@/domains/process/templateQueries';

import { Button } from '../../ui/Button';
import { useConfirmation } from '../../ui/ConfirmDialog';
import { useToast } from '../../ui/Toast';

/** Archives the template, or restores an archived one. */
export function ArchiveButton({ template }: { template: ProcessTemplate }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: setArchived, isPending } = useSetTemplateArchived(template.id);

  async function archiveTemplate(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('process.editor.archiveTitle'),
      message: t('process.editor.archiveMessage'),
      confirmLabel: t('process.editor.archive'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await setArchived(true);
    toast.showSuccess(t('process.editor.archived'));
  }

  async function restoreTemplate(): Promise<void> {
    await setArchived(false);
    toast.showSuccess(t('process.editor.restored'));
  }

  return template.archived ? (
    <Button
      variant="outlined"
      size="small"
      icon={ArchiveRestore}
      label={t('process.editor.restore')}
      isBusy={isPending}
      onPress={() => void restoreTemplate().catch(toast.showError)}
    />
  ) : (
    <Button
      variant="danger"
      size="small"
      icon={Archive}
      label={t('process.editor.archive')}
      isBusy={isPending}
      onPress={() => void archiveTemplate().catch(toast.showError)}
    />
  );
}
