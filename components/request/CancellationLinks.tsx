import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffRequest } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { describeCancellationState } from '@/domains/request/describeRequest';

import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { getLeaveAppearance, KIND_APPEARANCES } from './requestAppearance';

/** Qualifies the status of a leave, which stays approved after a cancellation. */
export function CancellationNote({ request }: { request: StaffRequest }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const note = request.kind === 'leave' && describeCancellationState(t, formatters, request);
  if (!note) return null;
  return (
    <Text variant="eyebrow" color={KIND_APPEARANCES.leave_cancellation.tone}>
      {note}
    </Text>
  );
}

/** Links a leave to its cancellations, and a cancellation to its leave. */
export function CancellationLinks({ request }: { request: StaffRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  if (request.kind === 'leave_cancellation') {
    return (
      <RowCard>
        <ListRow
          {...getLeaveAppearance(request.payload.leaveType, request.leaveCategory)}
          title={t('request.cancellation.original')}
          subtitle={request.leaveTypeName}
          onPress={() => router.push(`/requests/${request.payload.leaveRequestId}`)}
        />
      </RowCard>
    );
  }
  if (request.kind !== 'leave' || request.cancellations.length === 0) return null;
  return (
    <RowCard>
      {request.cancellations.map(({ requestId, status, from, to }) => (
        <ListRow
          key={requestId}
          {...KIND_APPEARANCES.leave_cancellation}
          title={t('request.kinds.leave_cancellation')}
          subtitle={joinMetadata(formatDateRange(from, to), t(`request.statuses.${status}`))}
          onPress={() => router.push(`/requests/${requestId}`)}
        />
      ))}
    </RowCard>
  );
}
