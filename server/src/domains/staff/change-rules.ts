import { ApiError } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import * as repository from './repository.ts';
import type { StaffMember, StaffPatch } from './schemas.ts';

// Every check assumes that the transaction holds the organization lock.

const UNIQUE_FIELDS = [
  { field: 'email', errorCode: 'staff_email_duplicate' },
  { field: 'staffCode', errorCode: 'staff_code_duplicate' },
] as const;

export async function requireUniqueIdentifiers(
  transaction: Executor,
  staffId: string,
  fields: StaffPatch,
): Promise<void> {
  for (const { field, errorCode } of UNIQUE_FIELDS) {
    const value = fields[field];
    const holderName =
      value && (await repository.findHolderName(transaction, field, value, staffId));
    if (holderName) {
      throw new ApiError(errorCode, `${field} ${value} is in use`, { field, holderName });
    }
  }
}

export async function requireAvailableUnit(transaction: Executor, unitId: string): Promise<void> {
  if (!(await repository.isUnitAvailable(transaction, unitId))) {
    throw new ApiError('staff_unit_unavailable', `unitId ${unitId} is unknown or archived`, {
      field: 'unitId',
    });
  }
}

function isActiveHrAdmin({ role, active }: Pick<StaffMember, 'role' | 'active'>): boolean {
  return active && role === 'hr_admin';
}

export async function requireAllowedPatch(
  transaction: Executor,
  member: StaffMember,
  patch: StaffPatch,
): Promise<void> {
  const { unitId = member.unitId, role = member.role, active = member.active } = patch;
  await requireUniqueIdentifiers(transaction, member.id, patch);
  if (active || unitId !== member.unitId) await requireAvailableUnit(transaction, unitId);

  const removesHrAdmin = isActiveHrAdmin(member) && !isActiveHrAdmin({ role, active });
  if (removesHrAdmin && (await repository.countActiveHrAdmins(transaction)) === 1) {
    throw new ApiError('last_hr_admin', `Staff ${member.id} is the only active hr_admin`, {
      field: active ? 'role' : 'active',
    });
  }
  if (active && patch.role === 'lecturer') {
    const [headedUnit] = await repository.listHeadedUnits(transaction, member.id);
    if (headedUnit) {
      throw new ApiError(
        'staff_heads_unit',
        `The head of unit ${headedUnit.id} cannot have role lecturer`,
        {
          field: 'role',
          unitName: headedUnit.name,
        },
      );
    }
  }
}
