import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import { recordAuditEntries } from '../audit/service.ts';
import {
  applyStaffPatch,
  findStaffMember,
  listHeadedUnits,
  lockOrganization,
} from '../staff/service.ts';
import { describeUnitChange } from './audit.ts';
import { setUnitCampuses } from './campus-service.ts';
import * as repository from './repository.ts';
import { requireConsistentUnit } from './rules.ts';
import type { NewUnit, Unit, UnitPatch } from './schemas.ts';

async function requireUnit(executor: Executor, id: string): Promise<Unit> {
  return requireFound(await repository.findUnit(executor, id), `Unit ${id}`);
}

export function listUnits({ database }: AppContext, actor: Actor): Promise<Unit[]> {
  requireHrAdmin(actor);
  return repository.listUnits(database);
}

export function getUnit({ database }: AppContext, actor: Actor, id: string): Promise<Unit> {
  requireHrAdmin(actor);
  return requireUnit(database, id);
}

async function requireAvailableNameAndHead(
  transaction: Executor,
  now: Date,
  unitId: string,
  { name, headStaffId }: UnitPatch,
): Promise<void> {
  if (name && (await repository.isNameInUse(transaction, name, unitId))) {
    throw new ApiError('unit_name_duplicate', `name ${name} is in use`, { field: 'name' });
  }
  if (headStaffId && !(await findStaffMember(transaction, headStaffId, now))?.active) {
    throw new ApiError(
      'unit_head_unavailable',
      `headStaffId ${headStaffId} is unknown or deactivated`,
      {
        field: 'headStaffId',
      },
    );
  }
}

/** Makes `staffId` an approver while they head a unit, and a lecturer otherwise. HR keeps its role. */
async function updateHeadRole(
  transaction: Executor,
  actor: Actor,
  now: Date,
  staffId: string,
): Promise<void> {
  const member = await findStaffMember(transaction, staffId, now);
  if (!member || member.role === 'hr_admin') return;
  const headedUnits = await listHeadedUnits(transaction, staffId);
  const role = headedUnits.length > 0 ? 'approver' : 'lecturer';
  await applyStaffPatch(transaction, actor, now, member, { role });
}

/** Checks the row as written, so that the rules see the column defaults. A refusal rolls it back. */
async function completeUnitWrite(
  transaction: Executor,
  actor: Actor,
  now: Date,
  id: string,
  oldUnit: Unit | null,
): Promise<Unit> {
  const unit = await requireUnit(transaction, id);
  requireConsistentUnit(unit);
  if (unit.headStaffId !== oldUnit?.headStaffId) {
    for (const staffId of [oldUnit?.headStaffId, unit.headStaffId]) {
      if (staffId) await updateHeadRole(transaction, actor, now, staffId);
    }
  }
  await recordAuditEntries(transaction, actor, now, [describeUnitChange(oldUnit, unit)]);
  return unit;
}

export function createUnit(
  { database, clock }: AppContext,
  actor: Actor,
  { idempotencyKey, campusIds, ...fields }: NewUnit,
): Promise<Unit> {
  requireHrAdmin(actor);
  const now = clock.now();
  const idempotencyScope = { staffId: actor.staffId, operation: 'createUnit', idempotencyKey };
  return database.transaction(async (transaction) => {
    await lockOrganization(transaction);
    const unitId = await createEntityOnce(transaction, idempotencyScope, async (id) => {
      await requireAvailableNameAndHead(transaction, now, id, fields);
      await repository.insertUnit(transaction, { ...fields, id });
      if (campusIds) await setUnitCampuses(transaction, id, campusIds);
      await completeUnitWrite(transaction, actor, now, id, null);
    });
    return requireUnit(transaction, unitId);
  });
}

export function updateUnit(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
  { campusIds, ...patch }: UnitPatch,
): Promise<Unit> {
  requireHrAdmin(actor);
  const now = clock.now();
  return database.transaction(async (transaction) => {
    await lockOrganization(transaction);
    const oldUnit = await requireUnit(transaction, id);
    await requireAvailableNameAndHead(transaction, now, id, patch);
    const isArchived = patch.archived ?? oldUnit.archived;
    await repository.updateUnit(transaction, id, {
      ...patch,
      ...(isArchived && { headStaffId: null }),
    });
    if (campusIds) await setUnitCampuses(transaction, id, campusIds);
    return completeUnitWrite(transaction, actor, now, id, oldUnit);
  });
}
