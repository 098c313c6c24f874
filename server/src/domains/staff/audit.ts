import type { AuditedChange, AuditSnapshot } from '../audit/service.ts';
import type { UnitName } from './directory-schemas.ts';
import type { StaffMember } from './schemas.ts';

function buildSnapshot(member: StaffMember): AuditSnapshot {
  return {
    fullName: member.fullName,
    staffCode: member.staffCode,
    email: member.email,
    unit: member.unitName,
    role: member.role,
    title: member.title,
    degree: member.degree,
    phone: member.phone,
    dateOfBirth: member.dateOfBirth,
    address: member.address,
    startDate: member.startDate,
    active: member.active,
  };
}

export function describeStaffChange(
  oldMember: StaffMember | null,
  member: StaffMember,
): AuditedChange {
  return {
    entityType: 'staff',
    entityId: member.id,
    entityName: member.fullName,
    oldValues: oldMember && buildSnapshot(oldMember),
    newValues: buildSnapshot(member),
  };
}

export function describeHeadRemoval(unit: UnitName, head: StaffMember): AuditedChange {
  return {
    entityType: 'unit',
    entityId: unit.id,
    entityName: unit.name,
    oldValues: { head: head.fullName },
    newValues: { head: null },
  };
}
