import type { AuditedChange, AuditSnapshot } from '../audit/service.ts';
import type { Unit } from './schemas.ts';

function buildSnapshot(unit: Unit): AuditSnapshot {
  return {
    name: unit.name,
    head: unit.head?.fullName ?? null,
    campusPoint: unit.campusLat === null ? null : `${unit.campusLat}, ${unit.campusLng}`,
    radiusM: unit.radiusM,
    lateThreshold: unit.lateThreshold,
    morningEndTime: unit.morningEndTime,
    afternoonStartTime: unit.afternoonStartTime,
    workdayEndTime: unit.workdayEndTime,
    archived: unit.archived,
  };
}

export function describeUnitChange(oldUnit: Unit | null, unit: Unit): AuditedChange {
  return {
    entityType: 'unit',
    entityId: unit.id,
    entityName: unit.name,
    oldValues: oldUnit && buildSnapshot(oldUnit),
    newValues: buildSnapshot(unit),
  };
}
