import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import { recordAuditEntries } from '../audit/service.ts';
import { lockOrganization } from '../staff/service.ts';
import { describeCampusChange } from './audit.ts';
import * as repository from './campus-repository.ts';
import type { AdditionalCampus, CampusPatch, NewCampus } from './campus-schemas.ts';

async function requireCampus(executor: Executor, id: string): Promise<AdditionalCampus> {
  const [campus] = await repository.listCampuses(executor, id);
  return requireFound(campus, `Campus ${id}`);
}

async function saveCampus(
  transaction: Executor,
  actor: Actor,
  now: Date,
  oldCampus: AdditionalCampus | null,
  campus: AdditionalCampus,
): Promise<void> {
  const isNameInUse = (await repository.listCampuses(transaction)).some(
    ({ id, name }) => id !== campus.id && name.toLowerCase() === campus.name.toLowerCase(),
  );
  if (isNameInUse) {
    throw new ApiError('campus_name_duplicate', `name ${campus.name} is in use`, { field: 'name' });
  }
  await repository.upsertCampus(transaction, campus);
  await recordAuditEntries(transaction, actor, now, [describeCampusChange(oldCampus, campus)]);
}

export function listCampuses({ database }: AppContext, actor: Actor): Promise<AdditionalCampus[]> {
  requireHrAdmin(actor);
  return repository.listCampuses(database);
}

export function createCampus(
  { database, clock }: AppContext,
  actor: Actor,
  { idempotencyKey, ...fields }: NewCampus,
): Promise<AdditionalCampus> {
  requireHrAdmin(actor);
  const idempotencyScope = { staffId: actor.staffId, operation: 'createCampus', idempotencyKey };
  return database.transaction(async (transaction) => {
    await lockOrganization(transaction);
    const campusId = await createEntityOnce(transaction, idempotencyScope, (id) =>
      saveCampus(transaction, actor, clock.now(), null, { ...fields, id, units: [] }),
    );
    return requireCampus(transaction, campusId);
  });
}

export function updateCampus(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
  patch: CampusPatch,
): Promise<AdditionalCampus> {
  requireHrAdmin(actor);
  return database.transaction(async (transaction) => {
    await lockOrganization(transaction);
    const oldCampus = await requireCampus(transaction, id);
    const campus = { ...oldCampus, ...patch };
    await saveCampus(transaction, actor, clock.now(), oldCampus, campus);
    return campus;
  });
}

/** Attendance records store the campus's name, so they need no row. */
export function deleteCampus(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
): Promise<void> {
  requireHrAdmin(actor);
  return database.transaction(async (transaction) => {
    await lockOrganization(transaction);
    const campus = await requireCampus(transaction, id);
    await repository.deleteCampus(transaction, id);
    await recordAuditEntries(transaction, actor, clock.now(), [
      { ...describeCampusChange(campus, campus), newValues: null },
    ]);
  });
}

/** Requires a transaction that holds the organization lock. */
export async function setUnitCampuses(
  transaction: Executor,
  unitId: string,
  campusIds: string[],
): Promise<void> {
  const uniqueIds = [...new Set(campusIds)];
  if ((await repository.countCampuses(transaction, uniqueIds)) < uniqueIds.length) {
    throw new ApiError('campus_unavailable', 'campusIds contains an unknown id', {
      field: 'campusIds',
    });
  }
  await repository.replaceUnitCampuses(transaction, unitId, uniqueIds);
}
