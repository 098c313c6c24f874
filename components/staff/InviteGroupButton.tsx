import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendInvitations } from '@/domains/staff/queries';

import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/ConfirmDialog';
import { useToast } from '../ui/Toast';

interface InviteGroupButtonProps {
  /** Without a unit, the whole university is invited. */
  unitId: string | undefined;
  uninvitedCount: number;
}

export function InviteGroupButton({ unitId, uninvitedCount }: InviteGroupButtonProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { mutate: sendInvitations, isPending } = useSendInvitations();

  async function inviteGroup(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('staff.invitation.confirmTitle', { count: uninvitedCount }),
      message: t(unitId ? 'staff.invitation.confirmUnit' : 'staff.invitation.confirmUniversity'),
      confirmLabel: t('staff.invitation.confirm'),
    });
    if (!isConfirmed) return;
    sendInvitations(unitId ? { scope: 'unit', unitId } : { scope: 'university' }, {
      onSuccess: ({ invitedCount }) =>
        toast.showSuccess(t('staff.invitation.sentCount', { count: invitedCount })),
      onError: toast.showError,
    });
  }

  return (
    <Button
      icon={Send}
      label={t('staff.invitation.inviteCount', { count: uninvitedCount })}
      isBusy={isPending}
      onPress={() => void inviteGroup()}
    />
  );
}
