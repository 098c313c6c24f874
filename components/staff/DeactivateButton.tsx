import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffMember } from '@/core/api/generated';
import { useUpdateStaff } from '@/domains/staff/queries';

import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/ConfirmDialog';
import { navigateBack } from '../ui/navigateBack';
import { useToast } from '../ui/Toast';

export function DeactivateButton({ member: { id, fullName } }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: updateStaff, isPending } = useUpdateStaff(id);

  async function deactivateMember(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('staff.deactivation.confirmTitle', { fullName }),
      message: t('staff.deactivation.confirmMessage'),
      confirmLabel: t('staff.deactivation.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateStaff({ active: false });
    toast.showSuccess(t('staff.deactivation.done', { fullName }));
    navigateBack();
  }

  return (
    <Button
      variant="danger"
      label={t('staff.deactivation.action')}
      isBusy={isPending}
      onPress={() => void deactivateMember().catch(toast.showError)}
    />
  );
}
