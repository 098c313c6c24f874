import { and, between, eq, gte, isNull, lt, sql } from 'drizzle-orm';

import { attendanceRecords } from '../../database/schema/attendance.ts';
import { requests } from '../../database/schema/request.ts';
import { staff } from '../../database/schema/staff.ts';
import { teachingSessions } from '../../database/schema/teaching.ts';
import type { OvertimePayload } from '../request/schemas.ts';
import {
  sessionColumns,
  sessionHours,
  type StatusParameters,
} from '../teaching/session-columns.ts';
import type { DayOutcome } from './timesheet-schemas.ts';

// Each subquery is correlated with a `staff` row.

/** The placeholder values of the subqueries. `end` is exclusive. */
export type MonthParameters = StatusParameters & {
  from: string;
  to: string;
  start: Date;
  end: Date;
};

export interface DayRecord {
  outcome: DayOutcome;
  isScheduled: boolean;
}

export const from = sql.placeholder('from');
export const to = sql.placeholder('to');

const isMonthRecord = and(
  eq(attendanceRecords.staffId, staff.id),
  between(attendanceRecords.date, from, to),
);
const isOwnRequest = eq(requests.staffId, staff.id);

export const recordsByDate = sql<Record<string, DayRecord>>`(
  select coalesce(json_object_agg(${attendanceRecords.date}, json_build_object(
    'isScheduled', ${attendanceRecords.isScheduled},
    'outcome', case
      when ${attendanceRecords.status} <> 'missing' then ${attendanceRecords.status}::text
      when ${attendanceRecords.missingReason} = 'no_check_in' then 'absent'
      else 'incomplete'
    end)), '{}')
  from ${attendanceRecords} where ${isMonthRecord})`;

// An approved explanation has already changed the status, so only a pending one is looked for.
export const unexplainedDayCount = sql<number>`(
  select count(*)::int from ${attendanceRecords}
  where ${isMonthRecord} and ${attendanceRecords.status} in ('late', 'missing')
    and ${isNull(attendanceRecords.correction)}
    and not exists (
      select from ${requests}
      where ${isOwnRequest} and ${eq(requests.date, attendanceRecords.date)}
        and ${requests.kind} = 'explanation' and ${requests.status} = 'pending'))`;

export const pendingRequestCount = sql<number>`(
  select count(*)::int from ${requests}
  where ${isOwnRequest} and ${requests.status} = 'pending' and (
    ${between(requests.date, from, to)} or case
      when ${requests.kind} in ('leave', 'leave_cancellation')
        then ${from} between ${requests.date} and (${requests.payload} ->> 'to')::date
      when ${requests.kind} = 'explanation'
        then (${requests.payload} ->> 'addedWorkDate')::date between ${from} and ${to}
    end))`;

export const approvedOvertimes = sql<OvertimePayload[]>`(
  select coalesce(json_agg(${requests.payload}), '[]') from ${requests}
  where ${isOwnRequest} and ${between(requests.date, from, to)}
    and ${requests.kind} = 'overtime' and ${requests.status} = 'approved')`;

export const teachingHours = sql`(
  select coalesce(sum(${sessionHours}), 0) from ${teachingSessions}
  where ${and(
    eq(teachingSessions.staffId, staff.id),
    gte(teachingSessions.startsAt, sql.placeholder('start')),
    lt(teachingSessions.startsAt, sql.placeholder('end')),
    sessionColumns.held,
  )})`.mapWith(Number);
