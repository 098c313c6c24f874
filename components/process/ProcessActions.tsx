import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProcessInstance } from '@/core/api/generated';
import { useCancelProcess } from '@/domains/process/queries';

import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/ConfirmDialog';
import { useToast } from '../ui/Toast';
import { StepDecisionButtons } from './StepDecisionButtons';

export function ProcessActions({ process }: { process: ProcessInstance }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { id, templateId, allowedActions } = process;
  const { mutateAsync: cancelProcess, isPending } = useCancelProcess(id);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('process.detail.cancelTitle'),
      message: t('process.detail.cancelMessage'),
      confirmLabel: t('process.detail.cancel'),
      cancelLabel: t('process.detail.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelProcess();
    toast.showSuccess(t('process.detail.cancelled'));
  }

  return (
    <>
      {allowedActions.includes('decide') && <StepDecisionButtons process={process} size="large" />}
      {allowedActions.includes('cancel') && (
        <Button
          variant="danger"
          label={t('process.detail.cancel')}
          isBusy={isPending}
          onPress={() => void confirmCancellation().catch(toast.showError)}
        />
      )}
      {allowedActions.includes('restart') && (
        <Button
          icon={RotateCcw}
          label={t('process.detail.restart')}
          onPress={() =>
            router.push({ pathname: '/processes/start', params: { templateId, previousId: id } })
          }
        />
      )}
    </>
  );
}
