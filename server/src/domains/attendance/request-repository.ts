import { and, between, eq, gte, lte, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { leaveIntervals, leaveTypes, requests } from '../../database/schema/request.ts';
import { staff } from '../../database/schema/staff.ts';
import type { ApprovedLeave } from './day-requirement.ts';
import type { DayExplanation } from './explanation-rules.ts';

// What attendance reads from the request tables. Each subquery is correlated with a `staff` row.

const isOwnExplanation = sql`${requests.staffId} = ${staff.id} and ${requests.kind} = 'explanation'`;

export function selectApprovedLeaves(from: SQLWrapper, to: SQLWrapper): SQL<ApprovedLeave[]> {
  return sql`(
    select coalesce(json_agg(json_build_object(
      'requestId', ${leaveIntervals.requestId},
      'fromDate', ${leaveIntervals.fromDate},
      'toDate', ${leaveIntervals.toDate},
      'halfDayPeriod', ${leaveIntervals.halfDayPeriod},
      'time', to_char(${leaveIntervals.time}, 'HH24:MI'),
      'category', ${leaveTypes.category},
      'names', ${leaveTypes.names}) order by ${leaveIntervals.startsAt}), '[]')
    from ${leaveIntervals} join ${leaveTypes} on ${eq(leaveTypes.id, leaveIntervals.leaveTypeId)}
    where ${leaveIntervals.isApproved} and ${and(
      eq(leaveIntervals.staffId, staff.id),
      gte(leaveIntervals.toDate, from),
      lte(leaveIntervals.fromDate, to),
    )})`;
}

export function selectStaffIdsOnLeave(date: SQLWrapper): SQL {
  return sql`(
    select ${leaveIntervals.staffId} from ${leaveIntervals}
    where ${leaveIntervals.isApproved}
      and ${date} between ${leaveIntervals.fromDate} and ${leaveIntervals.toDate})`;
}

export function selectIsExplained(date: SQLWrapper): SQL<boolean> {
  return sql`exists (
    select from ${requests}
    where ${isOwnExplanation} and ${eq(requests.date, date)} and ${requests.status} = 'approved')`;
}

export function selectExplanations(from: SQLWrapper, to: SQLWrapper): SQL<DayExplanation[]> {
  const addedWorkDate = sql`(${requests.payload} ->> 'addedWorkDate')::date`;
  return sql`(
    select coalesce(json_agg(json_build_object(
      'requestId', ${requests.id},
      'status', ${requests.status},
      'date', ${requests.date},
      'addedWorkDate', ${addedWorkDate},
      'addedWorkHours', ${requests.payload} -> 'addedWorkHours')), '[]')
    from ${requests}
    where ${isOwnExplanation} and ${requests.status} in ('pending', 'approved')
      and ${or(between(requests.date, from, to), between(addedWorkDate, from, to))})`;
}
