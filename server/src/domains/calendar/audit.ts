import type { AuditedChange, AuditSnapshot } from '../audit/service.ts';
import type { Holiday, University } from './schemas.ts';

function buildUniversitySnapshot({
  name,
  timeZone,
  workingWeekdays,
  periods,
  quotaUnit,
}: University): AuditSnapshot {
  return {
    name,
    timeZone,
    workingWeekdays,
    periods: periods.map(({ number, start, end }) => `${number} · ${start}–${end}`),
    quotaUnit,
  };
}

export function describeUniversityChange(
  oldUniversity: University,
  university: University,
): AuditedChange {
  return {
    entityType: 'university',
    entityName: university.name,
    oldValues: buildUniversitySnapshot(oldUniversity),
    newValues: buildUniversitySnapshot(university),
  };
}

function buildHolidaySnapshot({ name, date, isWorkingDay }: Holiday): AuditSnapshot {
  return { name, date, isWorkingDay };
}

export function describeHolidayChange(oldHoliday: Holiday | null, holiday: Holiday): AuditedChange {
  return {
    entityType: 'holiday',
    entityId: holiday.id,
    entityName: holiday.name,
    oldValues: oldHoliday && buildHolidaySnapshot(oldHoliday),
    newValues: buildHolidaySnapshot(holiday),
  };
}

export function describeHolidayDeletion(holiday: Holiday): AuditedChange {
  return { ...describeHolidayChange(holiday, holiday), newValues: null };
}
