import { type Actor, requireOwnerOrSupervisor, requireUnitHeadOrHr } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import { addDays, type DateRange, getLocalDate, getLocalTime } from '../../core/dates.ts';
import { requireFound } from '../../core/errors.ts';
import type { Language } from '../../core/language.ts';
import type { Person } from '../../core/person.ts';
import { getSingleRow } from '../../database/queries.ts';
import type { CalendarDay } from '../calendar/schemas.ts';
import { listCalendarDays } from '../calendar/service.ts';
import { findUnitName, getStaffSummary } from '../staff/directory-service.ts';
import { findCorrectionRefusal } from './correction-rules.ts';
import { getAttendancePeriod } from './history-service.ts';
import { mapDayLeave, mapDayLeaves } from './mappers.ts';
import { computePresence } from './presence.ts';
import { getDayRequirement, type StaffDay } from './staff-day.ts';
import { listStaffDaysInRange, listUnitStaffDays } from './staff-day-repository.ts';
import { listMemberLeaves } from './supervision-repository.ts';
import type {
  MemberToday,
  StaffAttendance,
  UnitToday,
  UpcomingLeave,
} from './supervision-schemas.ts';

const UPCOMING_DAY_COUNT = 14;

function resolveSupervisedUnitId(actor: Actor, requestedUnitId: string | undefined): string {
  const { unitId: ownUnitId, headedUnitIds } = actor;
  const defaultUnitId = headedUnitIds.includes(ownUnitId) ? ownUnitId : headedUnitIds[0];
  const unitId = requestedUnitId ?? defaultUnitId ?? ownUnitId;
  requireUnitHeadOrHr(actor, unitId);
  return unitId;
}

function buildMemberToday(
  person: Person,
  day: StaffDay,
  currentTime: string,
  language: Language,
): MemberToday {
  return {
    person,
    presence: computePresence(day, currentTime),
    lateThreshold: getDayRequirement(day)?.lateThreshold ?? null,
    leaves: mapDayLeaves(day.leaves, day.calendarDay, language),
    record: day.record,
  };
}

function countPeopleAway(leaves: UpcomingLeave[], { date, dayType }: CalendarDay): number {
  if (dayType !== 'working') return 0;
  const dayLeaves = leaves.filter(({ from, to }) => from <= date && date <= to);
  return new Set(dayLeaves.map(({ person }) => person.id)).size;
}

export async function getUnitToday(
  { database, clock }: AppContext,
  actor: Actor,
  requestedUnitId?: string,
): Promise<UnitToday> {
  const unitId = resolveSupervisedUnitId(actor, requestedUnitId);
  const { timeZone, language } = actor;
  const now = clock.now();
  const today = getLocalDate(now, timeZone);
  const upcomingRange = { from: addDays(today, 1), to: addDays(today, UPCOMING_DAY_COUNT) };
  const [unitName, members, staffDays, calendarDays] = await Promise.all([
    findUnitName(database, unitId),
    listMemberLeaves(database, unitId, upcomingRange),
    listUnitStaffDays(database, unitId, today),
    listCalendarDays(database, { from: today, to: upcomingRange.to }),
  ]);

  const currentTime = getLocalTime(now, timeZone);
  const daysByStaffId = new Map(staffDays.map((day) => [day.staffId, day]));
  const items = members.flatMap(({ person }) => {
    const day = daysByStaffId.get(person.id);
    return day?.isTracked ? [buildMemberToday(person, day, currentTime, language)] : [];
  });
  const counts = { in: 0, late: 0, away: 0, not_in: 0, not_required: 0 };
  for (const { presence } of items) counts[presence] += 1;

  const upcomingLeaves = members
    .flatMap(({ person, leaves }) =>
      leaves.map((leave) => ({
        ...mapDayLeave(leave, language),
        person,
        from: leave.fromDate,
        to: leave.toDate,
      })),
    )
    .sort((first, second) => first.from.localeCompare(second.from));
  return {
    ...getSingleRow(calendarDays.slice(0, 1)),
    unit: { id: unitId.toLowerCase(), name: requireFound(unitName, `Unit ${unitId}`) },
    counts,
    items,
    upcomingDays: calendarDays
      .slice(1)
      .map((day) => ({ ...day, awayCount: countPeopleAway(upcomingLeaves, day) })),
    upcomingLeaves,
  };
}

export async function getStaffAttendance(
  context: AppContext,
  actor: Actor,
  staffId: string,
  range: DateRange,
): Promise<StaffAttendance> {
  const { database, clock } = context;
  const { person, unitId, unitName } = await getStaffSummary(database, staffId);
  requireOwnerOrSupervisor(actor, { id: person.id, unitId });
  const today = getToday(clock, actor);
  const [period, staffDays] = await Promise.all([
    getAttendancePeriod(context, actor, range, person.id),
    listStaffDaysInRange(database, person.id, range),
  ]);
  const correctableDates = staffDays
    .filter((day) => findCorrectionRefusal(actor, day, today) === null)
    .map(({ date }) => date)
    .sort();
  return { ...period, person, unitName, correctableDates };
}
