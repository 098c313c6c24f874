import type { Actor } from '../../core/actor.ts';
import { ApiError } from '../../core/errors.ts';
import type { InstanceRecord } from './repository.ts';
import type { Process } from './schemas.ts';

function canDecideActiveStep({ staffId }: Actor, { steps }: InstanceRecord): boolean {
  return steps.some((step) => step.state === 'active' && step.eligibleIds.includes(staffId));
}

export function isCancellable({ status, currentStep }: InstanceRecord): boolean {
  return status === 'in_progress' && currentStep === 1;
}

export function requireReadAccess(actor: Actor, instance: InstanceRecord): void {
  const isAllowed =
    actor.staffId === instance.starterId ||
    actor.role === 'hr_admin' ||
    instance.steps.some((step) => step.actorId === actor.staffId) ||
    canDecideActiveStep(actor, instance);
  if (!isAllowed) {
    throw new ApiError(
      'forbidden',
      'Only the starter, past actors, staff eligible for the active step and hr_admin have access',
    );
  }
}

export function listAllowedActions(
  actor: Actor,
  instance: InstanceRecord,
): Process['allowedActions'] {
  if (canDecideActiveStep(actor, instance)) return ['decide'];
  if (actor.staffId !== instance.starterId) return [];
  if (isCancellable(instance)) return ['cancel'];
  const isUnsuccessful = instance.status === 'rejected' || instance.status === 'cancelled';
  return isUnsuccessful && !instance.isTemplateArchived ? ['restart'] : [];
}
