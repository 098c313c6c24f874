import { and, eq, exists, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';

import type { JsonRow } from '../../database/json.ts';
import { selectPerson } from '../../database/person.ts';
import { attendanceRecords } from '../../database/schema/attendance.ts';
import { leaveIntervals, requests } from '../../database/schema/request.ts';
import { staff } from '../../database/schema/staff.ts';
import { teachingSessions } from '../../database/schema/teaching.ts';
import type { LinkedSession, SessionStatus } from './schedule-schemas.ts';

/** The placeholder values of every query that selects `sessionStatus`. */
export type StatusParameters = { now: Date; timeZone: string };

const { staffId, startsAt, endsAt, cancelled, heldOverride } = teachingSessions;

/**
 * Matches the sessions that overlap `interval`, whose fields are values or SQL. A session lasts at
 * most 24 hours, which bounds the index scan.
 */
export function matchSessionOverlap(interval: Record<'startsAt' | 'endsAt', unknown>): SQL {
  return sql`${startsAt} > ${interval.startsAt}::timestamptz - interval '24 hours'
    and ${startsAt} < ${interval.endsAt} and ${endsAt} > ${interval.startsAt}`;
}

/** Matches pending and approved leave. Each field of `interval` is a value or a column. */
export function matchLeaveOverlap(
  interval: Record<'staffId' | 'startsAt' | 'endsAt', unknown>,
): SQL {
  return sql`${leaveIntervals.staffId} = ${interval.staffId}
    and tstzrange(${leaveIntervals.startsAt}, ${leaveIntervals.endsAt}) && tstzrange(${interval.startsAt}, ${interval.endsAt})`;
}

/**
 * Narrows the sessions that overlap `leave`: arriving late or leaving early, which have a `time`,
 * cover a session only when they include its midpoint.
 */
export function matchCoverage(leave: Record<'startsAt' | 'endsAt' | 'time', unknown>): SQL {
  return sql`(${leave.time}::time is null
    or tstzrange(${leave.startsAt}, ${leave.endsAt}) @> ${startsAt} + (${endsAt} - ${startsAt}) / 2)`;
}

export const isCoveringLeave = and(
  matchLeaveOverlap(teachingSessions),
  matchCoverage(leaveIntervals),
);

export const coveringLeave = new QueryBuilder()
  .select({ id: leaveIntervals.id })
  .from(leaveIntervals)
  .where(and(isCoveringLeave, leaveIntervals.isApproved));

// An approved explanation or an HR correction replaces the reason, so both take effect here.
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
      eq(attendanceRecords.missingReason, 'no_check_in'),
    ),
  );

/** The only definition of whether a session was held. */
export const sessionStatus = sql<SessionStatus>`case
  when ${cancelled} then 'cancelled'
  when ${endsAt} > ${sql.placeholder('now')} then 'scheduled'
  when ${heldOverride} then 'held'
  when not ${heldOverride} then 'marked_not_held'
  when ${exists(coveringLeave)} then 'on_leave'
  when ${unexplainedAbsenceId} is not null then 'no_check_in'
  else 'held'
end`;

export const sessionHours = sql`extract(epoch from ${endsAt} - ${startsAt}) / 3600`;

const linked = alias(teachingSessions, 'linked');
const linkedLecturer = alias(staff, 'linked_lecturer');

/** JSON carries the instants as strings. */
export function decodeSessionInstants<Session extends Record<'startsAt' | 'endsAt', string>>(
  session: Session,
): Omit<Session, 'startsAt' | 'endsAt'> & Record<'startsAt' | 'endsAt', Date> {
  return { ...session, startsAt: new Date(session.startsAt), endsAt: new Date(session.endsAt) };
}

function selectLinkedSession(condition: SQL): SQL<LinkedSession | null> {
  const subquery = new QueryBuilder()
    .select({
      session: sql`json_build_object('id', ${linked.id}, 'room', ${linked.room}, 'startsAt', ${linked.startsAt},
        'endsAt', ${linked.endsAt}, 'lecturer', ${selectPerson(linkedLecturer)})`,
    })
    .from(linked)
    .innerJoin(linkedLecturer, eq(linkedLecturer.id, linked.staffId))
    .where(condition);
  return sql`${subquery}`.mapWith(decodeSessionInstants<JsonRow<LinkedSession>>);
}

const pendingRequestId = new QueryBuilder()
  .select({ id: requests.id })
  .from(requests)
  .where(
    sql`${requests.staffId} = ${staffId} and ${requests.status} = 'pending'
      and ${requests.payload} ->> 'sessionId' = ${teachingSessions.id}::text`,
  );

export const sessionColumns = {
  ...getTableColumns(teachingSessions),
  original: selectLinkedSession(eq(linked.id, teachingSessions.originalId)),
  replacement: selectLinkedSession(eq(linked.originalId, teachingSessions.id)),
  pendingRequestId: sql<string | null>`${pendingRequestId}`,
  status: sessionStatus,
  held: sql<boolean>`${sessionStatus} = 'held'`,
};

/** Requires a join with `staff`. */
export const entryColumns = { ...sessionColumns, lecturer: selectPerson(staff) };
