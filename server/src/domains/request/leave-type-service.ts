import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import type { LeaveTypeRow } from '../../database/schema/request.ts';
import { recordAuditEntries } from '../audit/service.ts';
import { describeLeaveTypeChange } from './audit.ts';
import { LEAVE_TYPE_PRESETS } from './leave-type-presets.ts';
import * as repository from './leave-type-repository.ts';
import type { LeaveType, LeaveTypePatch, NewLeaveType } from './leave-type-schemas.ts';

function mapLeaveType({ names, ...columns }: LeaveTypeRow, { language }: Actor): LeaveType {
  return { ...columns, name: names[language] };
}

function requireValidAllowance({ category, annualAllowanceDays }: LeaveTypeRow): void {
  if (category !== 'leave' && annualAllowanceDays !== null) {
    throw new ApiError(
      'leave_type_allowance_not_allowed',
      `annualAllowanceDays must be null for category ${category}`,
      { field: 'annualAllowanceDays' },
    );
  }
}

export async function insertPresetLeaveTypes(executor: Executor): Promise<void> {
  await repository.insertLeaveTypes(executor, LEAVE_TYPE_PRESETS);
}

export async function listLeaveTypes({ database }: AppContext, actor: Actor): Promise<LeaveType[]> {
  return (await repository.listLeaveTypes(database)).map((row) => mapLeaveType(row, actor));
}

export function createLeaveType(
  { database, clock }: AppContext,
  actor: Actor,
  { name, idempotencyKey, ...columns }: NewLeaveType,
): Promise<LeaveType> {
  requireHrAdmin(actor);
  const scope = { staffId: actor.staffId, operation: 'createLeaveType', idempotencyKey };
  return database.transaction(async (transaction) => {
    const leaveTypeId = await createEntityOnce(transaction, scope, async (id) => {
      const [row] = await repository.insertLeaveTypes(transaction, [
        { ...columns, id, names: { en: name, vi: name } },
      ]);
      if (!row) {
        throw new ApiError('leave_type_code_duplicate', `code ${columns.code} is in use`, {
          field: 'code',
        });
      }
      requireValidAllowance(row);
      await recordAuditEntries(transaction, actor, clock.now(), [
        describeLeaveTypeChange(actor, null, row),
      ]);
    });
    const row = await repository.lockLeaveType(transaction, leaveTypeId);
    return mapLeaveType(requireFound(row, `Leave type ${leaveTypeId}`), actor);
  });
}

export function updateLeaveType(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
  { name, ...columns }: LeaveTypePatch,
): Promise<LeaveType> {
  requireHrAdmin(actor);
  return database.transaction(async (transaction) => {
    const oldRow = requireFound(
      await repository.lockLeaveType(transaction, id),
      `Leave type ${id}`,
    );
    // A form sends back the name that it showed, which must not erase a preset's translations.
    const isRenamed = name !== undefined && name !== oldRow.names[actor.language];
    const names = isRenamed ? { en: name, vi: name } : oldRow.names;
    const newRow = await repository.updateLeaveType(transaction, id, { ...columns, names });
    requireValidAllowance(newRow);
    await recordAuditEntries(transaction, actor, clock.now(), [
      describeLeaveTypeChange(actor, oldRow, newRow),
    ]);
    return mapLeaveType(newRow, actor);
  });
}
