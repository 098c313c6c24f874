import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/core/i18n/useFormatters';
import { useServices } from '@/core/runtime';
import { LocationError } from '@/domains/attendance/acquirePosition';
import type { DayState } from '@/domains/attendance/dayState';
import { CHECK_MUTATION_KEY, type CheckResult, useSubmitCheck } from '@/domains/attendance/queries';
import { useSelfie } from '@/domains/attendance/useSelfie';

import type { ButtonProps } from '../ui/Button';
import { useConfirmation } from '../ui/ConfirmDialog';
import { useToast } from '../ui/Toast';

type CheckAction = Required<Pick<ButtonProps, 'label' | 'icon' | 'isBusy' | 'onPress'>>;

/** Returns the button for the day's next check-in or check-out, or null when there is none. */
export function useCheckAction(day: DayState | undefined): CheckAction | null {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatTime } = useFormatters();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const queryClient = useQueryClient();
  const selfie = useSelfie();
  const { mutateAsync: submitCheck } = useSubmitCheck();
  const isBusy = useIsMutating({ mutationKey: CHECK_MUTATION_KEY }) > 0;
  if (!day?.nextCheck) return null;
  const { nextCheck: kind, campuses, expectedEndTime } = day;

  function confirmCheckOut(): Promise<boolean> {
    const isEarly = expectedEndTime !== null && formatTime(clock.now()) < expectedEndTime;
    return requestConfirmation({
      title: t('attendance.confirmCheckOut.title'),
      message: isEarly
        ? t('attendance.confirmCheckOut.early', { time: expectedEndTime })
        : t('attendance.confirmCheckOut.message'),
      confirmLabel: t('attendance.actions.check_out'),
    });
  }

  function describeResult({ check, record }: CheckResult): string {
    const recordedAt = kind === 'check_in' ? record?.checkIn : record?.checkOut;
    return recordedAt
      ? t(`attendance.results.${kind}`, { time: formatTime(recordedAt) })
      : t('attendance.results.queued', { time: formatTime(check.capturedAt) });
  }

  async function performCheck(): Promise<void> {
    // `isBusy` reaches the button one render later, which a fast second tap can beat.
    if (queryClient.isMutating({ mutationKey: CHECK_MUTATION_KEY }) > 0) return;
    if (kind === 'check_out' && !(await confirmCheckOut())) return;
    try {
      const result = await submitCheck({
        kind,
        campuses,
        selfie: kind === 'check_in' ? selfie.photo : null,
      });
      selfie.removePhoto();
      toast.showSuccess(describeResult(result));
    } catch (error) {
      if (error instanceof LocationError)
        toast.showFailure(t(`attendance.location.problems.${error.problem}`));
      else toast.showError(error);
    }
  }

  return {
    label: t(`attendance.actions.${kind}`),
    icon: kind === 'check_in' ? LogIn : LogOut,
    isBusy,
    onPress: () => void performCheck(),
  };
}
