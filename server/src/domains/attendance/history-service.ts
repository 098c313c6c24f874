import { type Actor, requireOwnerOrSupervisor } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import type { DateRange } from '../../core/dates.ts';
import { requireFound } from '../../core/errors.ts';
import type { SerializedList } from '../../core/serializer.ts';
import type { CalendarDay } from '../calendar/schemas.ts';
import { listCalendarDays } from '../calendar/service.ts';
import {
  findExplanationRefusal,
  getExplanationWindow,
  sumAddedWorkHours,
} from './explanation-rules.ts';
import { getPeriodEntries, listRecords, listSerializedRecords } from './history-repository.ts';
import { mapDayLeaves } from './mappers.ts';
import { findRecordWithOwner } from './repository.ts';
import type {
  AttendanceDay,
  AttendancePeriod,
  AttendanceRecord,
  AttendanceToday,
} from './schemas.ts';
import { getAttendanceMode, getDayRequirement } from './staff-day.ts';
import { getStaffDay } from './staff-day-repository.ts';

export async function getAttendanceToday(
  { database, clock }: AppContext,
  actor: Actor,
): Promise<AttendanceToday> {
  const day = await getStaffDay(database, actor.staffId, getToday(clock, actor));
  const requirement = getDayRequirement(day);
  const firstClass =
    requirement && day.classes?.find(({ endTime }) => endTime > requirement.lateThreshold);
  const { date, dayType, holidayName } = day.calendarDay;
  return {
    date,
    dayType,
    holidayName,
    lateThreshold: requirement?.lateThreshold ?? null,
    expectedEndTime: requirement?.expectedEndTime ?? null,
    leaves: mapDayLeaves(day.leaves, day.calendarDay, actor.language),
    attendanceMode: getAttendanceMode(day),
    firstClass: firstClass ?? null,
    campuses: day.campuses,
    record: day.record,
  };
}

export async function getAttendanceRecord(
  { database }: AppContext,
  actor: Actor,
  id: string,
): Promise<AttendanceRecord> {
  const { record, owner } = requireFound(await findRecordWithOwner(database, id), `Record ${id}`);
  requireOwnerOrSupervisor(actor, owner);
  return record;
}

async function summarizePeriod(
  { database, clock }: AppContext,
  actor: Actor,
  range: DateRange,
  staffId: string,
): Promise<Omit<AttendancePeriod, 'items'>> {
  const explanationWindow = getExplanationWindow(getToday(clock, actor));
  const [calendarDays, { records, leaves, explanations }] = await Promise.all([
    listCalendarDays(database, range),
    getPeriodEntries(database, { staffId, ...range }),
  ]);
  const recordsByDate = new Map(records.map((record) => [record.date, record]));

  function buildDay(calendarDay: CalendarDay): AttendanceDay {
    const { date, dayType, holidayName } = calendarDay;
    const record = recordsByDate.get(date);
    const explanation = explanations.find((candidate) => candidate.date === date);
    return {
      date,
      dayType,
      holidayName,
      leaves: mapDayLeaves(leaves, calendarDay, actor.language),
      explanation: explanation
        ? { requestId: explanation.requestId, status: explanation.status }
        : null,
      addedWorkHours: sumAddedWorkHours(explanations, date),
      canExplain:
        staffId === actor.staffId &&
        findExplanationRefusal(record ?? { date }, explanations, explanationWindow) === null,
    };
  }

  const counts = { present: 0, late: 0, missing: 0, leave: 0, holiday: 0 };
  for (const { status } of records) counts[status] += 1;
  return { days: calendarDays.map(buildDay), counts };
}

/** The caller checks access to a `staffId` other than the actor's. */
export async function getAttendancePeriod(
  context: AppContext,
  actor: Actor,
  range: DateRange,
  staffId = actor.staffId,
): Promise<AttendancePeriod> {
  const [items, summary] = await Promise.all([
    listRecords(context.database, { staffId, ...range }),
    summarizePeriod(context, actor, range, staffId),
  ]);
  return { items, ...summary };
}

export async function getOwnHistory(
  context: AppContext,
  actor: Actor,
  range: DateRange,
): Promise<SerializedList<AttendancePeriod>> {
  const [items, summary] = await Promise.all([
    listSerializedRecords(context.database, { staffId: actor.staffId, ...range }),
    summarizePeriod(context, actor, range, actor.staffId),
  ]);
  return { items, ...summary };
}
