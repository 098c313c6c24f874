import type { CoveredSession, SessionSlot, TeachingSession } from '@/core/api/generated';

export type ChangeableSession = CoveredSession &
  Partial<Pick<TeachingSession, 'original' | 'pendingRequestId'>>;

export interface SessionChange {
  state: 'requested' | 'toMakeUp' | 'movedTo' | 'movedFrom' | 'handedTo' | 'takenFrom';
  /** The session at the other end of the change. */
  counterpart?: SessionSlot;
}

/** The latest way in which a session departs from the timetable; undefined when it does not. */
export function findSessionChange({
  staffId,
  makeUpStatus,
  pendingRequestId,
  original,
  replacement,
}: ChangeableSession): SessionChange | undefined {
  if (pendingRequestId) return { state: 'requested' };
  if (makeUpStatus === 'pending') return { state: 'toMakeUp' };
  if (replacement) {
    const state = replacement.lecturer.id === staffId ? 'movedTo' : 'handedTo';
    return { state, counterpart: replacement };
  }
  if (!original) return undefined;
  const state = original.lecturer.id === staffId ? 'movedFrom' : 'takenFrom';
  return { state, counterpart: original };
}

export function isChanged(session: TeachingSession): boolean {
  return session.status === 'cancelled' || session.original !== null;
}
