import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimesheetSummary } from '@/core/api/generated';

import { Row } from '../ui/Flex';
import { StatusChip } from '../ui/StatusChip';

export function OpenItemChips({
  counts: { unexplainedDayCount, pendingRequestCount },
}: {
  counts: Pick<TimesheetSummary, 'unexplainedDayCount' | 'pendingRequestCount'>;
}): ReactNode {
  const { t } = useTranslation();
  if (unexplainedDayCount + pendingRequestCount === 0) return null;
  return (
    <Row wrap gap="xs">
      {unexplainedDayCount > 0 && (
        <StatusChip
          tone="danger"
          label={t('timesheet.unexplainedDayCount', { count: unexplainedDayCount })}
        />
      )}
      {pendingRequestCount > 0 && (
        <StatusChip
          tone="warning"
          label={t('timesheet.pendingRequestCount', { count: pendingRequestCount })}
        />
      )}
    </Row>
  );
}
