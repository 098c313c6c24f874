import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeErrorResponse } from '@/core/api/errors';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useDismissRefusedCheck, useQueuedChecks } from '@/domains/attendance/queries';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Queued checks that the server refused. A toast could be missed, so each stays until dismissed. */
export function RefusedCheckNotices(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { mutate: dismissCheck } = useDismissRefusedCheck();
  return useQueuedChecks().map(
    (check) =>
      check.refusal && (
        <Notice
          key={check.id}
          tone="danger"
          title={t(`attendance.refusals.${check.kind}`, { time: formatDateTime(check.capturedAt) })}
          message={describeErrorResponse(check.refusal)}
        >
          <Button
            variant="outlined"
            size="small"
            label={t('actions.dismiss')}
            onPress={() => dismissCheck(check)}
          />
        </Notice>
      ),
  );
}
