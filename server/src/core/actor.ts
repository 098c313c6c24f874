import type { Role } from '../database/schema/staff.ts';
import { ApiError } from './errors.ts';
import type { Language } from './language.ts';

/** The signed-in staff member, read from the database on every request. */
export interface Actor {
  staffId: string;
  sessionId: string;
  fullName: string;
  role: Role;
  unitId: string;
  headedUnitIds: string[];
  /** The university's IANA time zone. */
  timeZone: string;
  /** The language of the request's Accept-Language header. */
  language: Language;
}

export function requireHrAdmin(actor: Actor): void {
  if (actor.role !== 'hr_admin') {
    throw new ApiError('forbidden', `Role hr_admin is required; actor.role is ${actor.role}`);
  }
}

export function isUnitHeadOrHr({ role, headedUnitIds }: Actor, unitId: string): boolean {
  return role === 'hr_admin' || headedUnitIds.includes(unitId);
}

export function requireUnitHeadOrHr(actor: Actor, unitId: string): void {
  if (!isUnitHeadOrHr(actor, unitId)) {
    throw new ApiError('forbidden', `Only the head of unit ${unitId} and hr_admin have access`);
  }
}

/** Admits the owner of a record, the head of the owner's unit, and HR administrators. */
export function requireOwnerOrSupervisor(
  actor: Actor,
  owner: { id: string; unitId: string },
): void {
  if (actor.staffId !== owner.id && !isUnitHeadOrHr(actor, owner.unitId)) {
    throw new ApiError('forbidden', 'Only the owner, their unit head and hr_admin have access');
  }
}
