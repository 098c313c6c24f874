import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { type DateRange, getLocalDate } from '../../core/dates.ts';
import { listCalendarDays } from '../calendar/service.ts';
import { mapAttendanceRecord } from './mappers.ts';
import { listRecords } from './repository.ts';
import type { AttendancePeriod, AttendanceToday } from './schemas.ts';
import { getDayRequirement } from './staff-day.ts';
import { getStaffDay } from './staff-day-repository.ts';

export async function getAttendanceToday(
  { database, clock }: AppContext,
  actor: Actor,
): Promise<AttendanceToday> {
  const day = await getStaffDay(database, actor.staffId, getLocalDate(clock.now(), actor.timeZone));
  const requirement = getDayRequirement(day);
  return {
    ...day.calendarDay,
    lateThreshold: requirement?.lateThreshold ?? null,
    expectedEndTime: requirement?.expectedEndTime ?? null,
    campus: day.campus,
    record: day.record && mapAttendanceRecord(day.record),
  };
}

export async function getAttendancePeriod(
  { database }: AppContext,
  actor: Actor,
  range: DateRange,
): Promise<AttendancePeriod> {
  const [records, days] = await Promise.all([
    listRecords(database, actor.staffId, range),
    listCalendarDays(database, range),
  ]);
  const counts = { present: 0, late: 0, missing: 0, leave: 0, holiday: 0 };
  for (const { status } of records) counts[status] += 1;
  return { items: records.map(mapAttendanceRecord), days, counts };
}
