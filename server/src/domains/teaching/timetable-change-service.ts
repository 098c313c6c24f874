import type { Actor } from '../../core/actor.ts';
import { requireFound } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import type { TeachingSessionRow } from '../../database/schema/teaching.ts';
import { type AuditSnapshot, recordAuditEntries } from '../audit/service.ts';
import {
  sessionAddedKind,
  sessionCancelledKind,
  sessionChangedKind,
  type SessionNotificationKind,
  sessionRemovedKind,
} from '../notification/kinds/teaching.ts';
import { notifyStaff } from '../notification/service.ts';
import { findLecturer } from './timetable-repository.ts';
import { getLocalSlot } from './timetable-rules.ts';

/** A write to `sessionCount` sessions, described by the first of them. */
interface TimetableChange {
  /** Null when the sessions are created. */
  oldSession: TeachingSessionRow | null;
  /** Null when the sessions are deleted. */
  newSession: TeachingSessionRow | null;
  sessionCount: number;
}

async function buildSnapshot(
  transaction: Executor,
  session: TeachingSessionRow,
  timeZone: string,
): Promise<AuditSnapshot> {
  const { staffId, course, sectionCode, room, cancelled } = session;
  const { fullName } = requireFound(await findLecturer(transaction, staffId), `Staff ${staffId}`);
  return {
    lecturer: fullName,
    course,
    sectionCode,
    room,
    ...getLocalSlot(session, timeZone),
    cancelled,
  };
}

/** A change of lecturer is a removal for one lecturer and an addition for the other. */
function listNotifications({
  oldSession,
  newSession,
}: TimetableChange): [SessionNotificationKind, TeachingSessionRow | null][] {
  if (oldSession && oldSession.staffId === newSession?.staffId) {
    return [[newSession.cancelled ? sessionCancelledKind : sessionChangedKind, newSession]];
  }
  return [
    [sessionRemovedKind, oldSession],
    [sessionAddedKind, newSession],
  ];
}

/** Writes one audit entry, and one notification per affected lecturer. */
export async function reportTimetableChange(
  transaction: Executor,
  actor: Actor,
  now: Date,
  change: TimetableChange,
): Promise<void> {
  const { oldSession, newSession, sessionCount } = change;
  const oldValues = oldSession && (await buildSnapshot(transaction, oldSession, actor.timeZone));
  const newValues = newSession && (await buildSnapshot(transaction, newSession, actor.timeZone));
  const latestValues = newValues ?? oldValues;
  // Set on one side only, because the log omits a value that is equal on both.
  if (latestValues && sessionCount > 1) latestValues.sessionCount = sessionCount;
  await recordAuditEntries(transaction, actor, now, [
    {
      entityType: 'teaching_session',
      entityId: (newSession ?? oldSession)?.id,
      entityName: [latestValues?.course, latestValues?.lecturer].join(' · '),
      oldValues,
      newValues,
    },
  ]);

  for (const [kind, session] of listNotifications(change)) {
    if (!session) continue;
    const { course, room, startsAt } = session;
    await notifyStaff(transaction, kind, [
      {
        senderId: actor.staffId,
        recipientIds: [session.staffId],
        refId: kind.refType === 'semester' ? session.semesterId : session.id,
        parameters: { course, room, startsAt: startsAt.toISOString(), sessionCount },
        createdAt: now,
      },
    ]);
  }
}
