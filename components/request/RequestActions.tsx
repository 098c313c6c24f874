import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffRequest } from '@/core/api/generated';
import { useDecideRequest } from '@/domains/approval/queries';
import { useWithdrawRequest } from '@/domains/request/queries';

import { DecisionButtons } from '../approval/DecisionButtons';
import { openClassChangeForm } from '../teaching/classChangeActions';
import { Button, type ButtonProps } from '../ui/Button';
import { useConfirmation } from '../ui/ConfirmDialog';
import { useToast } from '../ui/Toast';

interface RequestActionsProps {
  request: StaffRequest;
  size?: ButtonProps['size'];
}

/** A button for each action that the server allows the reader. */
export function RequestActions({ request, size = 'large' }: RequestActionsProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { id, requester, allowedActions } = request;
  const isSubstitute = request.waitingFor === 'substitute';
  const { mutateAsync: decideRequest } = useDecideRequest(id);
  const { mutateAsync: withdrawRequest, isPending: isWithdrawing } = useWithdrawRequest(id);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('request.withdraw.title'),
      message: t('request.withdraw.message'),
      confirmLabel: t('request.withdraw.action'),
      cancelLabel: t('request.withdraw.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await withdrawRequest();
    toast.showSuccess(t('request.withdraw.done'));
  }

  function openCopy(): void {
    if (request.kind === 'class_change') {
      openClassChangeForm(request.payload.sessionId, request.payload.type);
    } else {
      router.push(`/requests/${request.kind}?sourceId=${id}`);
    }
  }

  return (
    <>
      {allowedActions.includes('decide') && (
        <DecisionButtons
          size={size}
          approveLabel={isSubstitute ? t('teaching.change.accept') : undefined}
          onDecide={async (body) => {
            await decideRequest(body);
            toast.showSuccess(
              isSubstitute && body.decision === 'approved'
                ? t('teaching.change.acceptedResult')
                : t(`approval.results.${body.decision}`, { name: requester.fullName }),
            );
          }}
        />
      )}
      {allowedActions.includes('withdraw') && (
        <Button
          variant="danger"
          size={size}
          icon={Undo2}
          label={t('request.withdraw.action')}
          isBusy={isWithdrawing}
          onPress={() => void confirmWithdrawal().catch(toast.showError)}
        />
      )}
      {allowedActions.includes('cancel') && (
        <Button
          variant="outlined"
          size={size}
          icon={CalendarX}
          label={t('request.cancellation.action')}
          onPress={() => router.push(`/requests/cancellation?sourceId=${id}`)}
        />
      )}
      {allowedActions.includes('copy') && (
        <Button size={size} icon={Copy} label={t('request.copy')} onPress={openCopy} />
      )}
    </>
  );
}
