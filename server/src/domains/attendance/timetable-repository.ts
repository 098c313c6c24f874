import { and, between, eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { DateRange } from '../../core/dates.ts';
import type { Executor } from '../../database/client.ts';
import { splitIntoBatches } from '../../database/queries.ts';
import {
  attendanceRecords,
  type DayClass,
  finalizedDays,
  timetableDays,
} from '../../database/schema/attendance.ts';
import { university } from '../../database/schema/calendar.ts';
import { staff, units } from '../../database/schema/staff.ts';
import { teachingSessions } from '../../database/schema/teaching.ts';
import type { StaffDay } from './staff-day.ts';

function selectCurrentClasses(date: SQLWrapper, condition?: SQL): SQL<DayClass[]> {
  const { staffId, startsAt, endsAt, course, room, cancelled } = teachingSessions;
  const { timeZone } = university;
  return sql`(
    select coalesce(jsonb_agg(jsonb_build_object(
      'course', ${course},
      'room', ${room},
      'startTime', to_char(${startsAt} at time zone ${timeZone}, 'HH24:MI'),
      'endTime', to_char(least(${endsAt} at time zone ${timeZone}, ${date} + time '23:59'), 'HH24:MI'))
      order by ${startsAt}), '[]')
    from ${teachingSessions}
    where ${and(eq(staffId, staff.id), condition)} and not ${cancelled}
      and ${startsAt} >= ${date}::timestamp at time zone ${timeZone}
      and ${startsAt} < (${date} + 1)::timestamp at time zone ${timeZone})`;
}

/**
 * Selects `StaffDay.classes` in a query that joins `staff`, `units`, `university` and the day's
 * record. A finalized day uses its stored classes; an open one follows the timetable.
 */
export function selectDayClasses(date: SQLWrapper): SQL<DayClass[] | null> {
  return sql`case
    when ${date} <= (select max(${finalizedDays.date}) from ${finalizedDays}) then (
      select ${timetableDays.classes} from ${timetableDays}
      where ${eq(timetableDays.staffId, staff.id)} and ${eq(timetableDays.date, date)})
    when coalesce(${attendanceRecords.checkInMode}, ${units.attendanceMode}) = 'timetable'
      then ${selectCurrentClasses(date)}
  end`;
}

/** Stores the classes of those `days` that are in timetable mode. */
export async function insertTimetableDays(transaction: Executor, days: StaffDay[]): Promise<void> {
  const rows = days.flatMap(({ staffId, date, isTracked, classes }) =>
    isTracked && classes ? [{ staffId, date, classes }] : [],
  );
  for (const batch of splitIntoBatches(rows)) await transaction.insert(timetableDays).values(batch);
}

/** Adds each of `sessionIds` to the stored classes of its day, unless they include it. */
export async function addTimetableDayClasses(
  transaction: Executor,
  staffId: string,
  { from, to }: DateRange,
  sessionIds: string[],
): Promise<void> {
  const addedClasses = selectCurrentClasses(
    timetableDays.date,
    inArray(teachingSessions.id, sessionIds),
  );
  await transaction
    .update(timetableDays)
    .set({
      classes: sql`(
        select coalesce(jsonb_agg(day_class order by day_class ->> 'startTime'), '[]')
        from (select distinct jsonb_array_elements(${timetableDays.classes} || ${addedClasses}))
          as day_classes (day_class))`,
    })
    .from(staff)
    .innerJoin(university, eq(university.id, 1))
    .where(
      and(
        eq(staff.id, staffId),
        eq(timetableDays.staffId, staffId),
        between(timetableDays.date, from, to),
      ),
    );
}
