import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { actingHeads } from './schema/acting-head.ts';

// SQL fragments that the queues of requests and process steps share.

export type SqlValue = string | SQLWrapper;

/** False once the unit has another head, or the head or the acting head is deactivated. */
export const isAppointmentValid = sql`(
  ${actingHeads.headStaffId} is not distinct from
    (select unit.head_staff_id from units unit where unit.id = ${actingHeads.unitId})
  and (select bool_and(party.active) from staff party
    where party.id in (${actingHeads.staffId}, ${actingHeads.headStaffId})))`;

export function matchCurrentAppointments(today: SqlValue): SQL {
  return sql`${today}::date between ${actingHeads.fromDate} and ${actingHeads.toDate}
    and ${isAppointmentValid}`;
}

/** Null when the unit has no acting head, or `requesterId` is the acting head or the head. */
export function selectActingHeadId(unitId: SqlValue, requesterId: SqlValue, today: SqlValue): SQL {
  return sql`(
    select ${actingHeads.staffId} from ${actingHeads}
    where ${actingHeads.unitId} = ${unitId} and ${matchCurrentAppointments(today)}
      and ${requesterId} not in (${actingHeads.staffId}, ${actingHeads.headStaffId}))`;
}

export function matchHrAdmin(staffId: SqlValue): SQL {
  return sql`exists (select from staff where id = ${staffId} and role = 'hr_admin')`;
}

// The next two arrays are supersets that an index can probe, so a queue evaluates eligibility only
// for the items that could concern `staffId`.

/** The units that `staffId` heads or acts for, and for HR also those without an active head. */
export function selectQueueUnitIds(staffId: SqlValue, today: SqlValue): SQL {
  return sql`array(
    select id from units where head_staff_id = ${staffId}
    union all
    select unit_id from acting_heads
    where staff_id = ${staffId} and ${today}::date between from_date and to_date
    union all
    select unit.id from units unit
    where ${matchHrAdmin(staffId)}
      and (select active from staff where id = unit.head_staff_id) is not true)`;
}

/** The members of those units, and for HR also every head. */
export function selectQueueRequesterIds(staffId: SqlValue, today: SqlValue): SQL {
  return sql`array(
    select id from staff where unit_id = any(${selectQueueUnitIds(staffId, today)})
    union all
    select head_staff_id from units where ${matchHrAdmin(staffId)})`;
}
