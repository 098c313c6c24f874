import type { Actor } from '../../core/actor.ts';
import { ApiError } from '../../core/errors.ts';
import type { TaskDetailRow } from './repository.ts';
import type { TaskAction } from './schemas.ts';

function isEditor(actor: Actor, task: TaskDetailRow): boolean {
  return actor.staffId === task.creatorId || actor.staffId === task.headStaffId;
}

function isContributor(actor: Actor, task: TaskDetailRow): boolean {
  return isEditor(actor, task) || [actor.staffId, actor.unitId].includes(task.assigneeId);
}

function isReader(actor: Actor, task: TaskDetailRow): boolean {
  const taskUnitIds = [task.unitId, ...task.senderUnitIds];
  return isEditor(actor, task) || listActorUnitIds(actor).some((id) => taskUnitIds.includes(id));
}

/** Each level includes the rights of those after it. */
const ACCESS_CHECKS = { editor: isEditor, contributor: isContributor, reader: isReader };

export type AccessLevel = keyof typeof ACCESS_CHECKS;

export function listActorUnitIds({ unitId, headedUnitIds }: Actor): string[] {
  return [...new Set([unitId, ...headedUnitIds])];
}

export function requireAccess(actor: Actor, task: TaskDetailRow, level: AccessLevel): void {
  if (!ACCESS_CHECKS[level](actor, task)) {
    throw new ApiError('forbidden', `Access level ${level} is required on task ${task.id}`);
  }
}

export function canRemoveAttachment(actor: Actor, task: TaskDetailRow, ownerId: string): boolean {
  return isEditor(actor, task) || (isContributor(actor, task) && ownerId === actor.staffId);
}

export function listAllowedActions(actor: Actor, task: TaskDetailRow): TaskAction[] {
  if (!isContributor(actor, task)) return [];
  const actions: TaskAction[] = ['comment', 'attach'];
  if (task.isOpen) actions.push('change_progress');
  if (task.status !== 'cancelled' || isEditor(actor, task)) actions.push('change_status');
  if (isEditor(actor, task)) actions.push('edit', 'delete', task.isOpen ? 'cancel' : 'reopen');
  return actions;
}
