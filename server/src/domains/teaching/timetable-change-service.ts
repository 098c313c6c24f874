import type { Actor } from '../../core/actor.ts';
import type { Executor } from '../../database/client.ts';
import type { TeachingSessionRow } from '../../database/schema/teaching.ts';
import { recordAuditEntries } from '../audit/service.ts';
import {
  sessionAddedKind,
  sessionCancelledKind,
  sessionChangedKind,
  type SessionNotificationKind,
  sessionRemovedKind,
} from '../notification/kinds/teaching.ts';
import { notifyStaff } from '../notification/service.ts';
import { getStaffSummary } from '../staff/directory-service.ts';
import { type AuditedSession, describeSessionChange } from './audit.ts';

/** A write to `sessionCount` sessions, described by the first of them. */
interface TimetableChange {
  /** Null when the sessions are created. */
  oldSession: TeachingSessionRow | null;
  /** Null when the sessions are deleted. */
  newSession: TeachingSessionRow | null;
  sessionCount: number;
}

async function addLecturerName(
  transaction: Executor,
  session: TeachingSessionRow,
): Promise<AuditedSession> {
  const { person } = await getStaffSummary(transaction, session.staffId);
  return { ...session, lecturerName: person.fullName };
}

/** A change of lecturer is a removal for one lecturer and an addition for the other. */
function listNotificationKinds({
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
  await recordAuditEntries(transaction, actor, now, [
    describeSessionChange(
      oldSession && (await addLecturerName(transaction, oldSession)),
      newSession && (await addLecturerName(transaction, newSession)),
      sessionCount,
      actor.timeZone,
    ),
  ]);

  for (const [kind, session] of listNotificationKinds(change)) {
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
