import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceRecord } from '@/core/api/generated';
import { describeMissingReason } from '@/domains/attendance/historyDays';

import { StatusChip } from '../ui/StatusChip';
import { STATUS_APPEARANCES } from './statusAppearance';

/** The status, missing reason and flags of a record, for a wrapping row. */
export function RecordChips({ record }: { record: AttendanceRecord }): ReactNode {
  const { t } = useTranslation();
  const { status, missingReason, flags, correction } = record;
  return (
    <>
      <StatusChip label={t(`attendance.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />
      {missingReason && (
        <StatusChip
          tone="neutral"
          label={describeMissingReason(t, missingReason, correction !== null)}
        />
      )}
      {flags.map((flag) => (
        <StatusChip key={flag} tone="neutral" label={t(`attendance.flags.${flag}`)} />
      ))}
    </>
  );
}
