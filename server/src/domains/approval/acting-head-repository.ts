import { and, eq, gte, lte, not, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { DateRange } from '../../core/dates.ts';
import { isAppointmentValid, matchCurrentAppointments } from '../../database/approval-routing.ts';
import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import { actingHeads, type NewActingHeadRow } from '../../database/schema/acting-head.ts';
import { staff, type UnitRow, units } from '../../database/schema/staff.ts';
import type { ActingHead, ActingHeadQuery } from './acting-head-schemas.ts';

export type Appointment = Omit<ActingHead, 'status' | 'allowedActions'>;

const MAX_CURRENT_APPOINTMENT_COUNT = 20;

const head = alias(staff, 'head');

function listAppointments(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<Appointment[]> {
  return executor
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
    .limit(limit);
}

function matchParty(staffId: string): SQL | undefined {
  return or(eq(actingHeads.staffId, staffId), eq(actingHeads.headStaffId, staffId));
}

export async function findAppointment(
  executor: Executor,
  id: string,
): Promise<Appointment | undefined> {
  const [appointment] = await listAppointments(executor, eq(actingHeads.id, id), 1);
  return appointment;
}

export async function findOverlappingAppointment(
  executor: Executor,
  unitId: string,
  { from, to }: DateRange,
): Promise<Appointment | undefined> {
  const condition = and(
    eq(actingHeads.unitId, unitId),
    gte(actingHeads.toDate, from),
    lte(actingHeads.fromDate, to),
  );
  const [appointment] = await listAppointments(executor, condition, 1);
  return appointment;
}

/** Lists up to `limit + 1` rows in which `partyId` is the head or acting head; null means anyone. */
export function listUnexpiredAppointments(
  executor: Executor,
  partyId: string | null,
  today: string,
  { cursor, limit }: ActingHeadQuery,
): Promise<Appointment[]> {
  const condition = and(
    gte(actingHeads.toDate, today),
    isAppointmentValid,
    partyId === null ? undefined : matchParty(partyId),
    cursor && sql`(${actingHeads.fromDate}, ${actingHeads.id}) > ${cursor}`,
  );
  return listAppointments(executor, condition, limit + 1);
}

export function listCurrentAppointments(
  executor: Executor,
  partyId: string,
  today: string,
): Promise<Appointment[]> {
  const condition = and(matchParty(partyId), matchCurrentAppointments(today));
  return listAppointments(executor, condition, MAX_CURRENT_APPOINTMENT_COUNT);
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
