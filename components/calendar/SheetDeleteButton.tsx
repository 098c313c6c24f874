import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/ConfirmDialog';
import { useToast } from '../ui/Toast';

interface SheetDeleteButtonProps {
  confirmationTitle: string;
  confirmationMessage: string;
  successMessage: string;
  isBusy: boolean;
  onDelete: () => Promise<unknown>;
  /** Also called on failure, because the sheet would cover the toast. */
  onClose: () => void;
}

export function SheetDeleteButton({
  confirmationTitle: title,
  confirmationMessage: message,
  successMessage,
  isBusy,
  onDelete,
  onClose,
}: SheetDeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const label = t('actions.delete');

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete().finally(onClose);
    toast.showSuccess(successMessage);
  }

  return (
    <Button
      variant="danger"
      size="small"
      label={label}
      isBusy={isBusy}
      onPress={() => void confirmDeletion().catch(toast.showError)}
    />
  );
}
