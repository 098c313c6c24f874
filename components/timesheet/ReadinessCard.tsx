import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimesheetSummary } from '@/core/api/generated';

import { Card } from '../ui/Card';
import { RingSummary } from '../ui/RingSummary';
import { OpenItemChips } from './OpenItemChips';

export function ReadinessCard({ summary }: { summary: TimesheetSummary }): ReactNode {
  const { t } = useTranslation();
  const { staffCount, openStaffCount } = summary;
  const readyCount = staffCount - openStaffCount;
  return (
    <Card>
      <RingSummary
        count={readyCount}
        totalCount={staffCount}
        title={t('timesheet.readyCount', { readyCount, count: staffCount })}
        caption={t('timesheet.ready')}
      />
      <OpenItemChips counts={summary} />
    </Card>
  );
}
