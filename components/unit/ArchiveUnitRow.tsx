import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/core/api/generated';
import { useUpdateUnit } from '@/domains/unit/queries';

import { useConfirmation } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { useToast } from '../ui/Toast';

export function ArchiveUnitRow({ unit: { id, name, archived } }: { unit: Unit }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: updateUnit } = useUpdateUnit(id);
  const action = archived ? 'restore' : 'archive';

  async function toggleArchived(): Promise<void> {
    const isConfirmed =
      archived ||
      (await requestConfirmation({
        title: t('unit.archive.confirmTitle', { name }),
        message: t('unit.archive.confirmMessage'),
        confirmLabel: t('unit.archive.action'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await updateUnit({ archived: !archived });
    toast.showSuccess(t(`unit.${action}.done`, { name }));
  }

  return (
    <ListRow
      icon={archived ? ArchiveRestore : Archive}
      tone={archived ? 'success' : 'danger'}
      title={t(`unit.${action}.action`)}
      subtitle={t(`unit.${action}.hint`)}
      trailing={false}
      onPress={() => void toggleArchived().catch(toast.showError)}
    />
  );
}
