import type { Actor } from '../../core/actor.ts';
import { getLocalDate } from '../../core/dates.ts';
import type { ClassChangeType, TeachingSession } from './schedule-schemas.ts';

/** The class changes that a session's status permits at `now`. */
export function listRearrangements(
  { status, makeUpStatus, endsAt }: TeachingSession,
  now: Date,
): ClassChangeType[] {
  if (status === 'scheduled') return ['move', 'substitute'];
  if (status === 'held' || (status === 'cancelled' && makeUpStatus !== 'pending')) return [];
  return endsAt > now ? ['make_up', 'substitute'] : ['make_up'];
}

export function listAllowedChanges(
  actor: Actor,
  session: TeachingSession & { semesterEnd: string },
  now: Date,
): ClassChangeType[] {
  const canRequest =
    actor.staffId === session.staffId &&
    session.pendingRequestId === null &&
    session.semesterEnd >= getLocalDate(now, actor.timeZone);
  return canRequest ? listRearrangements(session, now) : [];
}
