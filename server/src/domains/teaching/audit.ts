import type { SemesterRow, TeachingSessionRow } from '../../database/schema/teaching.ts';
import type { AuditedChange, AuditSnapshot } from '../audit/service.ts';
import { getLocalSlot } from './timetable-rules.ts';

export type AuditedSession = TeachingSessionRow & { lecturerName: string };

function buildSemesterSnapshot({ name, start, end }: SemesterRow): AuditSnapshot {
  return { name, start, end };
}

export function describeSemesterChange(
  oldSemester: SemesterRow | null,
  semester: SemesterRow,
): AuditedChange {
  return {
    entityType: 'semester',
    entityId: semester.id,
    entityName: semester.name,
    oldValues: oldSemester && buildSemesterSnapshot(oldSemester),
    newValues: buildSemesterSnapshot(semester),
  };
}

export function describeSemesterDeletion(semester: SemesterRow): AuditedChange {
  return { ...describeSemesterChange(semester, semester), newValues: null };
}

function buildSessionSnapshot(session: AuditedSession, timeZone: string): AuditSnapshot {
  const { lecturerName: lecturer, course, sectionCode, room, cancelled } = session;
  return { lecturer, course, sectionCode, room, ...getLocalSlot(session, timeZone), cancelled };
}

export function describeSessionChange(
  oldSession: AuditedSession | null,
  newSession: AuditedSession | null,
  sessionCount: number,
  timeZone: string,
): AuditedChange {
  const oldValues = oldSession && buildSessionSnapshot(oldSession, timeZone);
  const newValues = newSession && buildSessionSnapshot(newSession, timeZone);
  const latestValues = newValues ?? oldValues;
  // Set on one side only, because the log omits a value that is equal on both.
  if (latestValues && sessionCount > 1) latestValues.sessionCount = sessionCount;
  return {
    entityType: 'teaching_session',
    entityId: (newSession ?? oldSession)?.id,
    entityName: [latestValues?.course, latestValues?.lecturer].join(' · '),
    oldValues,
    newValues,
  };
}
