import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { type DateRange, getLocalDate } from '../../core/dates.ts';
import type { CalendarDay } from '../calendar/schemas.ts';
import { listCalendarDays } from '../calendar/service.ts';
import { findExplanationRefusal } from './explanation-rules.ts';
import { mapAttendanceRecord, mapDayLeaves } from './mappers.ts';
import { listRecords } from './repository.ts';
import { getPeriodRequests } from './request-repository.ts';
import type { AttendanceDay, AttendancePeriod, AttendanceToday } from './schemas.ts';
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
    leaves: mapDayLeaves(day.leaves, day.calendarDay, actor.language),
    campus: day.campus,
    record: day.record && mapAttendanceRecord(day.record),
  };
}

export async function getAttendancePeriod(
  { database, clock }: AppContext,
  actor: Actor,
  range: DateRange,
): Promise<AttendancePeriod> {
  const today = getLocalDate(clock.now(), actor.timeZone);
  const [records, calendarDays, { leaves, explanations }] = await Promise.all([
    listRecords(database, actor.staffId, range),
    listCalendarDays(database, range),
    getPeriodRequests(database, actor.staffId, range),
  ]);

  function buildDay(calendarDay: CalendarDay): AttendanceDay {
    const { date } = calendarDay;
    const status = records.find((record) => record.date === date)?.status;
    return {
      ...calendarDay,
      leaves: mapDayLeaves(leaves, calendarDay, actor.language),
      explanation: explanations.find((explanation) => explanation.date === date) ?? null,
      addedWorkHours: explanations
        .filter((item) => item.status === 'approved' && item.addedWorkDate === date)
        .reduce((sum, { addedWorkHours }) => sum + (addedWorkHours ?? 0), 0),
      canExplain: findExplanationRefusal({ date, status }, explanations, today) === null,
    };
  }

  const counts = { present: 0, late: 0, missing: 0, leave: 0, holiday: 0 };
  for (const { status } of records) counts[status] += 1;
  return { items: records.map(mapAttendanceRecord), days: calendarDays.map(buildDay), counts };
}
