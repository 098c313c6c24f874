import type { AuditedChange, AuditSnapshot } from '../audit/service.ts';
import type { AdditionalCampus } from './campus-schemas.ts';
import type { Unit } from './schemas.ts';

function buildSnapshot(unit: Unit): AuditSnapshot {
  return {
    name: unit.name,
    head: unit.head?.fullName ?? null,
    campusPoint: unit.campusLat === null ? null : `${unit.campusLat}, ${unit.campusLng}`,
    radiusM: unit.radiusM,
    campuses: unit.campuses.length > 0 ? unit.campuses.map(({ name }) => name) : null,
    attendanceMode: unit.attendanceMode,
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

function buildCampusSnapshot({ name, lat, lng, radiusM }: AdditionalCampus): AuditSnapshot {
  return { name, campusPoint: `${lat}, ${lng}`, radiusM };
}

export function describeCampusChange(
  oldCampus: AdditionalCampus | null,
  campus: AdditionalCampus,
): AuditedChange {
  return {
    entityType: 'campus',
    entityId: campus.id,
    entityName: campus.name,
    oldValues: oldCampus && buildCampusSnapshot(oldCampus),
    newValues: buildCampusSnapshot(campus),
  };
}
