import type { Actor } from '../../core/actor.ts';
import type { LeaveTypeRow } from '../../database/schema/request.ts';
import type { AuditedChange, AuditSnapshot } from '../audit/service.ts';

function buildLeaveTypeSnapshot(row: LeaveTypeRow, { language }: Actor): AuditSnapshot {
  const { code, names, annualAllowanceDays, requiresAttachment, archived } = row;
  return { code, name: names[language], annualAllowanceDays, requiresAttachment, archived };
}

export function describeLeaveTypeChange(
  actor: Actor,
  oldRow: LeaveTypeRow | null,
  newRow: LeaveTypeRow,
): AuditedChange {
  return {
    entityType: 'leave_type',
    entityId: newRow.id,
    entityName: newRow.names[actor.language],
    oldValues: oldRow && buildLeaveTypeSnapshot(oldRow, actor),
    newValues: buildLeaveTypeSnapshot(newRow, actor),
  };
}
