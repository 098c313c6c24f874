import { and, eq, gte, lte, not, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { DateRange } from '../../core/dates.ts';
import { isAppointmentValid, matchCurrentAppointments } from '../../database/approval-routing.ts';
import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import {
  buildPageParameters,
  createPlaceholders,
  matchAfterCursor,
  type PreparedQuery,
} from '../../database/placeholders.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { actingHeads, type NewActingHeadRow } from '../../database/schema/acting-head.ts';
import { staff, type UnitRow, units } from '../../database/schema/staff.ts';
import type { ActingHead, ActingHeadQuery } from './acting-head-schemas.ts';

export type Appointment = Omit<ActingHead, 'status' | 'allowedActions'>;

const MAX_CURRENT_APPOINTMENT_COUNT = 20;

const head = alias(staff, 'head');

function defineAppointmentsQuery(
  name: string,
  condition: SQL | undefined,
): PreparedQuery<Appointment> {
  return definePreparedQuery((executor) =>
    executor
      .select({
        id: actingHeads.id,
        unitId: units.id,
        unitName: units.name,
        person: selectPerson(staff),
        head: selectPerson(head),
        from: actingHeads.fromDate,
        to: actingHeads.toDate,
      })
      .from(actingHeads)
      .innerJoin(units, eq(units.id, actingHeads.unitId))
      .innerJoin(staff, eq(staff.id, actingHeads.staffId))
      .innerJoin(head, eq(head.id, actingHeads.headStaffId))
      .where(condition)
      .orderBy(actingHeads.fromDate, actingHeads.id)
      .limit(sql.placeholder('limit'))
      .prepare(name),
  );
}

const placeholders = createPlaceholders('id', 'unitId', 'partyId', 'today', 'from', 'to');
const isParty = or(
  eq(actingHeads.staffId, placeholders.partyId),
  eq(actingHeads.headStaffId, placeholders.partyId),
);
const isUnexpired = and(
  gte(actingHeads.toDate, placeholders.today),
  isAppointmentValid,
  matchAfterCursor(actingHeads.fromDate, actingHeads.id, 'ascending'),
);

const prepareSingleQuery = defineAppointmentsQuery(
  'find_appointment',
  eq(actingHeads.id, placeholders.id),
);
const prepareOverlapQuery = defineAppointmentsQuery(
  'find_overlapping_appointment',
  and(
    eq(actingHeads.unitId, placeholders.unitId),
    gte(actingHeads.toDate, placeholders.from),
    lte(actingHeads.fromDate, placeholders.to),
  ),
);
const prepareUnexpiredQuery = defineAppointmentsQuery('list_unexpired_appointments', isUnexpired);
const prepareOwnUnexpiredQuery = defineAppointmentsQuery(
  'list_own_unexpired_appointments',
  and(isParty, isUnexpired),
);
const prepareCurrentQuery = defineAppointmentsQuery(
  'list_current_appointments',
  and(isParty, matchCurrentAppointments(placeholders.today)),
);

export async function findAppointment(
  executor: Executor,
  id: string,
): Promise<Appointment | undefined> {
  const [appointment] = await prepareSingleQuery(executor).execute({ id, limit: 1 });
  return appointment;
}

export async function findOverlappingAppointment(
  executor: Executor,
  unitId: string,
  { from, to }: DateRange,
): Promise<Appointment | undefined> {
  const [appointment] = await prepareOverlapQuery(executor).execute({ unitId, from, to, limit: 1 });
  return appointment;
}

/** Lists up to `limit + 1` rows in which `partyId` is the head or acting head; null means anyone. */
export function listUnexpiredAppointments(
  executor: Executor,
  partyId: string | null,
  today: string,
  query: ActingHeadQuery,
): Promise<Appointment[]> {
  const prepareQuery = partyId === null ? prepareUnexpiredQuery : prepareOwnUnexpiredQuery;
  return prepareQuery(executor).execute({ ...buildPageParameters(query), partyId, today });
}

export function listCurrentAppointments(
  executor: Executor,
  partyId: string,
  today: string,
): Promise<Appointment[]> {
  const limit = MAX_CURRENT_APPOINTMENT_COUNT;
  return prepareCurrentQuery(executor).execute({ partyId, today, limit });
}

/** Serializes the appointments of one unit, so the overlap check holds until the commit. */
export async function lockUnit(transaction: Executor, id: string): Promise<UnitRow | undefined> {
  const [unit] = await transaction
    .select()
    .from(units)
    .where(eq(units.id, id))
    .for('no key update');
  return unit;
}

export async function insertAppointment(executor: Executor, row: NewActingHeadRow): Promise<void> {
  await executor.insert(actingHeads).values(row);
}

export async function deleteInvalidAppointments(executor: Executor, unitId: string): Promise<void> {
  await executor
    .delete(actingHeads)
    .where(and(eq(actingHeads.unitId, unitId), not(isAppointmentValid)));
}

/** Returns false when a concurrent call has deleted the row. */
export async function deleteAppointment(executor: Executor, id: string): Promise<boolean> {
  const rows = await executor.delete(actingHeads).where(eq(actingHeads.id, id)).returning();
  return rows.length > 0;
}
