import type { AuditedChange, AuditSnapshot } from '../audit/service.ts';
import type { DayRecord, StaffDay } from './staff-day.ts';
import type { CorrectionInput } from './supervision-schemas.ts';

function buildRecordSnapshot(record: DayRecord | null): AuditSnapshot {
  return {
    attendanceStatus: record?.status ?? null,
    missingReason: record?.missingReason ?? null,
    isCorrected: Boolean(record?.correction),
  };
}

export function describeDayChange(
  fullName: string,
  oldDay: StaffDay,
  { staffId, date, record }: StaffDay,
  reason: CorrectionInput['reason'],
): AuditedChange {
  return {
    entityType: 'attendance_day',
    entityId: staffId,
    entityName: fullName,
    oldValues: buildRecordSnapshot(oldDay.record),
    newValues: { ...buildRecordSnapshot(record), date, reason },
  };
}
