import { and, eq, exists, getTableColumns, isNull, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import { selectPerson } from '../../database/person.ts';
import { attendanceRecords } from '../../database/schema/attendance.ts';
import { leaveIntervals } from '../../database/schema/request.ts';
import { staff } from '../../database/schema/staff.ts';
import { teachingSessions } from '../../database/schema/teaching.ts';
import type { SessionStatus } from './schedule-schemas.ts';

/** The placeholder values of every query that selects `sessionStatus`. */
export type StatusParameters = { now: Date; timeZone: string };

const { staffId, startsAt, endsAt, cancelled, heldOverride } = teachingSessions;

const overlappingLeave = new QueryBuilder()
  .select({ id: leaveIntervals.id })
  .from(leaveIntervals)
  .where(
    and(
      eq(leaveIntervals.staffId, staffId),
      leaveIntervals.isApproved,
      sql`tstzrange(${leaveIntervals.startsAt}, ${leaveIntervals.endsAt}) && tstzrange(${startsAt}, ${endsAt})`,
    ),
  );

// An approved explanation or an HR correction changes the status, so the day no longer matches.
// Used as a scalar subquery: PostgreSQL can answer an EXISTS by hashing the whole table.
const unexplainedAbsenceId = new QueryBuilder()
  .select({ id: attendanceRecords.id })
  .from(attendanceRecords)
  .where(
    and(
      eq(attendanceRecords.staffId, staffId),
      eq(
        attendanceRecords.date,
        sql`(${startsAt} at time zone ${sql.placeholder('timeZone')})::date`,
      ),
      eq(attendanceRecords.status, 'missing'),
      isNull(attendanceRecords.checkIn),
    ),
  );

/** The only definition of whether a session was held. */
export const sessionStatus = sql<SessionStatus>`case
  when ${cancelled} then 'cancelled'
  when ${endsAt} > ${sql.placeholder('now')} then 'scheduled'
  when ${heldOverride} then 'held'
  when not ${heldOverride} then 'marked_not_held'
  when ${exists(overlappingLeave)} then 'on_leave'
  when ${unexplainedAbsenceId} is not null then 'no_check_in'
  else 'held'
end`;

export const sessionColumns = {
  ...getTableColumns(teachingSessions),
  status: sessionStatus,
  held: sql<boolean>`${sessionStatus} = 'held'`,
};

/** Requires a join with `staff`. */
export const entryColumns = { ...sessionColumns, lecturer: selectPerson(staff) };
