import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeErrorResponse } from '@/core/api/errors';
import type { ErrorResponse } from '@/core/api/generated';
import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import {
  useDismissRefusedCheck,
  useExplainableDaysQuery,
  useQueuedChecks,
} from '@/domains/attendance/queries';
import type { QueuedCheck } from '@/domains/attendance/queueStore';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface RefusedCheckNoticeProps {
  check: QueuedCheck;
  refusal: ErrorResponse;
  hasDayEnded: boolean;
}

function RefusedCheckNotice({ check, refusal, hasDayEnded }: RefusedCheckNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const { mutate: dismissCheck } = useDismissRefusedCheck();
  const explainableDays = useExplainableDaysQuery().data?.items ?? [];
  const { kind, date, capturedAt } = check;
  const isTooOld = refusal.code === `${kind}_too_old`;
  const canExplain = isTooOld && explainableDays.some((day) => day.date === date);
  // A day becomes missing, and so explainable, only once it has ended.
  const isExplanationDeferred = isTooOld && !canExplain && !hasDayEnded;
  const cause = describeErrorResponse(refusal);

  function openExplanation(): void {
    const reason = t(`request.explanation.offlineReasons.${kind}`, {
      time: formatTime(capturedAt),
    });
    router.push({ pathname: '/requests/explanation', params: { date, reason } });
  }

  return (
    <Notice
      tone="danger"
      title={t(`attendance.refusals.${kind}`, { time: formatDateTime(capturedAt) })}
      message={
        isExplanationDeferred ? `${cause} ${t('attendance.refusals.explainTomorrow')}` : cause
      }
    >
      {canExplain && (
        <Button
          variant="contrast"
          size="small"
          label={t('attendance.history.explain')}
          onPress={openExplanation}
        />
      )}
      <Button
        variant="outlined"
        size="small"
        label={t('actions.dismiss')}
        onPress={() => dismissCheck(check)}
      />
    </Notice>
  );
}

/** Queued checks that the server refused. A toast could be missed, so each stays until dismissed. */
export function RefusedCheckNotices(): ReactNode {
  const today = useToday();
  return useQueuedChecks().map(
    (check) =>
      check.refusal && (
        <RefusedCheckNotice
          key={check.id}
          check={check}
          refusal={check.refusal}
          hasDayEnded={check.date < today}
        />
      ),
  );
}
