import type { Actor } from '../../core/actor.ts';
import { ApiError } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import type { TaskRow } from '../../database/schema/task.ts';
import { findStaffSummary } from '../staff/directory-service.ts';
import { isUnitAvailable } from '../staff/repository.ts';
import { listActorUnitIds } from './access.ts';
import * as repository from './assignee-repository.ts';
import type { ScopeIds } from './conditions.ts';
import type { TaskScope } from './schemas.ts';

export type Assignee = Pick<TaskRow, 'assigneeStaffId' | 'assigneeUnitId'>;
type Assignment = Assignee & Pick<TaskRow, 'senderUnitIds'>;

function createUnavailableError(field: keyof Assignee): ApiError {
  return new ApiError('task_assignee_unavailable', `${field} is unknown or inactive`, { field });
}

function createForbiddenError(field: keyof Assignee): ApiError {
  return new ApiError('task_assignment_forbidden', `The actor may not assign to this ${field}`, {
    field,
  });
}

async function requireAssignableStaff(
  executor: Executor,
  actor: Actor,
  staffId: string,
): Promise<void> {
  const assignee = await findStaffSummary(executor, staffId);
  if (!assignee?.active) throw createUnavailableError('assigneeStaffId');
  if (staffId !== actor.staffId && !actor.headedUnitIds.includes(assignee.unitId)) {
    throw createForbiddenError('assigneeStaffId');
  }
}

async function requireAssignableUnit(
  executor: Executor,
  actor: Actor,
  unitId: string,
): Promise<void> {
  if (actor.headedUnitIds.length === 0) throw createForbiddenError('assigneeUnitId');
  if (!(await isUnitAvailable(executor, unitId))) throw createUnavailableError('assigneeUnitId');
}

/** Checks that the actor may assign to the one given assignee, and returns the columns to store. */
export async function resolveAssignment(
  executor: Executor,
  actor: Actor,
  { assigneeStaffId = null, assigneeUnitId = null }: Partial<Assignee>,
  previousSenderUnitIds: string[] = [],
): Promise<Assignment> {
  if ((assigneeStaffId === null) === (assigneeUnitId === null)) {
    throw new ApiError(
      'task_assignee_required',
      'Exactly one of assigneeStaffId and assigneeUnitId is required',
    );
  }
  if (assigneeStaffId) await requireAssignableStaff(executor, actor, assigneeStaffId);
  if (assigneeUnitId) await requireAssignableUnit(executor, actor, assigneeUnitId);

  const isSent = assigneeUnitId !== null && !actor.headedUnitIds.includes(assigneeUnitId);
  const senderUnitIds = new Set([...previousSenderUnitIds, ...(isSent ? actor.headedUnitIds : [])]);
  return { assigneeStaffId, assigneeUnitId, senderUnitIds: [...senderUnitIds] };
}

/** The assigned person, or the active members of the assigned unit. */
export async function listAssignedStaffIds(
  executor: Executor,
  { assigneeStaffId, assigneeUnitId }: Assignee,
): Promise<string[]> {
  if (assigneeUnitId) return repository.listActiveMemberIds(executor, assigneeUnitId);
  return assigneeStaffId ? [assigneeStaffId] : [];
}

/** Replaces a unit's assignment with one per active member. */
export async function splitAssignmentByMember(
  executor: Executor,
  actor: Actor,
  { assigneeUnitId }: Assignee,
): Promise<Assignment[]> {
  if (!assigneeUnitId) {
    throw new ApiError('task_assignee_required', 'copyPerMember requires assigneeUnitId');
  }
  if (!actor.headedUnitIds.includes(assigneeUnitId)) throw createForbiddenError('assigneeUnitId');
  const memberIds = await repository.listActiveMemberIds(executor, assigneeUnitId);
  if (memberIds.length === 0) throw createUnavailableError('assigneeUnitId');
  return memberIds.map((id) => ({ assigneeStaffId: id, assigneeUnitId: null, senderUnitIds: [] }));
}

export function getPersonalScopeIds(staffId: string): ScopeIds {
  return { assigneeIds: [staffId], unitIds: [] };
}

export async function resolveScopeIds(
  executor: Executor,
  actor: Actor,
  scope: TaskScope,
): Promise<ScopeIds> {
  if (scope === 'mine') return getPersonalScopeIds(actor.staffId);
  const unitIds = listActorUnitIds(actor);
  const memberIds = await repository.listMemberIds(executor, { unitIds });
  return { assigneeIds: [...unitIds, ...memberIds], unitIds };
}
