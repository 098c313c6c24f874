import { type Actor, isUnitHeadOrHr, requireUnitHeadOrHr } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import { addDays, type DateRange, getLocalDate } from '../../core/dates.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import { recordAuditEntries } from '../audit/service.ts';
import { actingHeadChangedKind } from '../notification/kinds/acting-head.ts';
import { notifyStaff } from '../notification/service.ts';
import { isActiveStaff } from '../staff/directory-service.ts';
import * as repository from './acting-head-repository.ts';
import type { ActingHead, ActingHeadQuery, NewActingHead } from './acting-head-schemas.ts';

const MAX_APPOINTMENT_DAYS = 366;

function requireValidRange({ from, to }: DateRange, today: string): void {
  if (to < from || to < today) {
    throw new ApiError(
      'acting_head_range_invalid',
      `to ${to} is before from ${from} or today ${today}`,
      { field: 'to' },
    );
  }
  if (to >= addDays(from, MAX_APPOINTMENT_DAYS)) {
    throw new ApiError(
      'acting_head_range_too_long',
      `${from} to ${to} exceeds ${MAX_APPOINTMENT_DAYS} days`,
      { field: 'to', limit: MAX_APPOINTMENT_DAYS },
    );
  }
}

function mapActingHead(
  appointment: repository.Appointment,
  actor: Actor,
  today: string,
): ActingHead {
  return {
    ...appointment,
    status: appointment.from > today ? 'upcoming' : 'current',
    allowedActions: isUnitHeadOrHr(actor, appointment.unitId) ? ['end'] : [],
  };
}

async function getAppointment(executor: Executor, id: string): Promise<repository.Appointment> {
  return requireFound(await repository.findAppointment(executor, id), `Acting head ${id}`);
}

async function storeAppointment(
  transaction: Executor,
  id: string,
  { unitId, staffId, from, to }: NewActingHead,
): Promise<void> {
  const unit = await repository.lockUnit(transaction, unitId);
  const { headStaffId } = requireFound(unit, `Unit ${unitId}`);
  if (headStaffId === null || !(await isActiveStaff(transaction, headStaffId))) {
    throw new ApiError('acting_head_requires_head', `Unit ${unitId} has no active head`, {
      field: 'unitId',
    });
  }
  if (staffId.toLowerCase() === headStaffId || !(await isActiveStaff(transaction, staffId))) {
    throw new ApiError(
      'acting_head_ineligible',
      `staffId ${staffId} is unknown, deactivated or the unit's head`,
      { field: 'staffId' },
    );
  }
  // An invalid row must not block the dates, nor overlap the new row if it becomes valid again.
  await repository.deleteInvalidAppointments(transaction, unitId);
  const conflict = await repository.findOverlappingAppointment(transaction, unitId, { from, to });
  if (conflict) {
    throw new ApiError('acting_head_overlap', `${from} to ${to} overlaps ${conflict.id}`, {
      field: 'from',
      name: conflict.person.fullName,
    });
  }
  const row = { id, unitId, staffId, headStaffId, fromDate: from, toDate: to };
  await repository.insertAppointment(transaction, row);
}

/** Writes the audit entry, and notifies the acting head and the head. */
async function recordChange(
  transaction: Executor,
  actor: Actor,
  { id, unitId, unitName, person, head, from, to }: repository.Appointment,
  change: 'appointed' | 'ended',
  now: Date,
): Promise<void> {
  const values = { actingHead: person.fullName, from, to };
  const [oldValues, newValues] = change === 'appointed' ? [null, values] : [values, null];
  await recordAuditEntries(transaction, actor, now, [
    { entityType: 'acting_head', entityId: unitId, entityName: unitName, oldValues, newValues },
  ]);
  await notifyStaff(
    transaction,
    actingHeadChangedKind,
    [person, head].map((recipient) => ({
      senderId: actor.staffId,
      recipientIds: [recipient.id],
      refId: id,
      createdAt: now,
      parameters: {
        change,
        unitName,
        from,
        to,
        actingHeadName: recipient === person ? null : person.fullName,
      },
    })),
  );
}

export async function appointActingHead(
  { database, clock }: AppContext,
  actor: Actor,
  input: NewActingHead,
): Promise<ActingHead> {
  requireUnitHeadOrHr(actor, input.unitId);
  const now = clock.now();
  const today = getLocalDate(now, actor.timeZone);
  requireValidRange(input, today);
  const { idempotencyKey } = input;
  const scope = { staffId: actor.staffId, operation: 'appointActingHead', idempotencyKey };
  const appointmentId = await database.transaction((transaction) =>
    createEntityOnce(transaction, scope, async (id) => {
      await storeAppointment(transaction, id, input);
      const appointment = await getAppointment(transaction, id);
      await recordChange(transaction, actor, appointment, 'appointed', now);
    }),
  );
  return mapActingHead(await getAppointment(database, appointmentId), actor, today);
}

/** Takes effect at once. Past decisions keep on whose behalf they were made. */
export async function endActingHead(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const appointment = await getAppointment(transaction, id);
    requireUnitHeadOrHr(actor, appointment.unitId);
    if (await repository.deleteAppointment(transaction, id)) {
      await recordChange(transaction, actor, appointment, 'ended', clock.now());
    }
  });
}

/** Lists current and upcoming appointments: all for HR, otherwise those that involve the actor. */
export async function listActingHeads(
  { database, clock }: AppContext,
  actor: Actor,
  query: ActingHeadQuery,
): Promise<Page<ActingHead>> {
  const today = getToday(clock, actor);
  const partyId = actor.role === 'hr_admin' ? null : actor.staffId;
  const rows = await repository.listUnexpiredAppointments(database, partyId, today, query);
  const items = rows.map((row) => mapActingHead(row, actor, today));
  return buildPage(items, query.limit, ({ from, id }) => [from, id]);
}

/** Lists today's appointments in which the actor is the head or the acting head. */
export async function listCurrentActingHeads(
  { database, clock }: AppContext,
  actor: Actor,
): Promise<ActingHead[]> {
  const today = getToday(clock, actor);
  const rows = await repository.listCurrentAppointments(database, actor.staffId, today);
  return rows.map((row) => mapActingHead(row, actor, today));
}
