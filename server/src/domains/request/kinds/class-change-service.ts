import { getLocalDate } from '../../../core/dates.ts';
import { ApiError, requireFound } from '../../../core/errors.ts';
import type { Executor } from '../../../database/client.ts';
import type { RequestRow } from '../../../database/schema/request.ts';
import type { TeachingSessionRow } from '../../../database/schema/teaching.ts';
import { recomputeStaffDays } from '../../attendance/recompute-service.ts';
import { getUniversity } from '../../calendar/service.ts';
import {
  substituteAssignedKind,
  type SubstituteNotificationKind,
  substituteReleasedKind,
} from '../../notification/kinds/class-change.ts';
import { notifyStaff } from '../../notification/service.ts';
import { listRearrangements } from '../../teaching/rearrangement-rules.ts';
import * as sessions from '../../teaching/rearrangement-service.ts';
import {
  buildInterval,
  type Interval,
  requireDateInSemester,
} from '../../teaching/timetable-rules.ts';
import {
  type ClassChangePayload,
  classChangePayloadSchema,
  storedClassChangeSchema,
} from '../class-change-schemas.ts';
import { insertRequest } from '../repository.ts';
import type { RequestKindHandler } from './definition.ts';

function isSameInterval(first: Interval, second: Interval): boolean {
  return (
    first.startsAt.getTime() === second.startsAt.getTime() &&
    first.endsAt.getTime() === second.endsAt.getTime()
  );
}

/** The fields of a session that `payload` changes. */
function buildSessionPatch(
  payload: ClassChangePayload,
  timeZone: string,
): { staffId: string } | (Interval & { room: string }) {
  return payload.type === 'substitute'
    ? { staffId: payload.substituteId }
    : { room: payload.room, ...buildInterval(payload, timeZone) };
}

/** Checks `payload` for clashes, and returns the session as it would be taught. */
async function planReplacement(
  transaction: Executor,
  { session, semester }: sessions.LockedSession,
  payload: ClassChangePayload,
  timeZone: string,
): Promise<TeachingSessionRow> {
  const candidate = { ...session, ...buildSessionPatch(payload, timeZone) };
  if (payload.type === 'substitute') {
    await sessions.requireFreeSubstitute(transaction, candidate, session.staffId);
  } else {
    requireDateInSemester(payload.date, semester, 'payload.date');
    await sessions.requireFreeSlot(transaction, candidate);
  }
  return candidate;
}

function requireNewSlot(
  session: TeachingSessionRow,
  candidate: TeachingSessionRow,
  now: Date,
): void {
  const details = { field: 'payload.date' };
  if (candidate.startsAt <= now) {
    throw new ApiError('slot_in_past', 'date and startTime must be in the future', details);
  }
  if (isSameInterval(session, candidate) && session.room === candidate.room) {
    throw new ApiError('slot_unchanged', "The time and room equal the session's", details);
  }
}

async function notifySubstitute(
  transaction: Executor,
  kind: SubstituteNotificationKind,
  { staffId, substituteId, approverId, payload }: RequestRow,
  event: { refId: string; createdAt: Date },
): Promise<void> {
  if (!substituteId) return;
  const { course, room, startsAt } = storedClassChangeSchema.parse(payload).session;
  const colleagueName = await sessions.getLecturerName(transaction, staffId);
  await notifyStaff(transaction, kind, [
    {
      ...event,
      senderId: approverId ?? staffId,
      recipientIds: [substituteId],
      parameters: { course, room, startsAt: startsAt.toISOString(), colleagueName },
    },
  ]);
}

async function applyApproval(transaction: Executor, request: RequestRow, now: Date): Promise<void> {
  const { timeZone } = await getUniversity(transaction);
  const payload = storedClassChangeSchema.parse(request.payload);
  // The status as of the submission, so that a late approval still credits whoever taught.
  const statusParameters = { now: request.createdAt, timeZone };
  const locked = await sessions.lockSession(transaction, payload.sessionId, statusParameters);
  if (
    locked?.session.staffId !== request.staffId ||
    !isSameInterval(locked.session, payload.session) ||
    listRearrangements(locked.session, request.createdAt).length === 0
  ) {
    throw new ApiError(
      'class_change_stale',
      `Teaching session ${payload.sessionId} has changed since the submission`,
    );
  }

  const candidate = await planReplacement(transaction, locked, payload, timeZone);
  const refId = await sessions.replaceSession(transaction, locked.session, candidate);
  const today = getLocalDate(now, timeZone);
  for (const staffId of new Set([request.staffId, candidate.staffId].sort())) {
    await recomputeStaffDays(transaction, staffId, { from: today, to: today }, now);
  }
  await notifySubstitute(transaction, substituteAssignedKind, request, { refId, createdAt: now });
}

export const classChangeHandler: RequestKindHandler = {
  async storeRequest(transaction, actor, draft) {
    const { timeZone } = actor;
    const now = draft.createdAt;
    const payload = classChangePayloadSchema.parse(draft.payload);
    const locked = requireFound(
      await sessions.lockSession(transaction, payload.sessionId, { now, timeZone }),
      `Teaching session ${payload.sessionId}`,
    );
    const { session } = locked;
    sessions.requireLecturer(actor, session);

    if (session.pendingRequestId) {
      throw new ApiError(
        'class_change_already_pending',
        `Request ${session.pendingRequestId} is pending for this session`,
      );
    }
    if (!listRearrangements(session, now).includes(payload.type)) {
      throw new ApiError(
        'class_change_not_allowed',
        `type ${payload.type} is not allowed while status is ${session.status}`,
      );
    }
    const candidate = await planReplacement(transaction, locked, payload, timeZone);
    if (payload.type !== 'substitute') requireNewSlot(session, candidate, now);

    return insertRequest(transaction, {
      ...draft,
      payload: storedClassChangeSchema.parse({ ...payload, session }),
      date: getLocalDate(session.startsAt, timeZone),
      substituteId: payload.type === 'substitute' ? payload.substituteId : null,
    });
  },

  async applyOutcome(transaction, request, now) {
    if (request.status === 'approved') {
      await applyApproval(transaction, request, now);
    } else if (request.acceptedAt) {
      const event = { refId: request.id, createdAt: now };
      await notifySubstitute(transaction, substituteReleasedKind, request, event);
    }
  },

  async getSubject(executor, { kind, date, substituteId, payload: storedPayload }) {
    const { timeZone } = await getUniversity(executor);
    const payload = storedClassChangeSchema.parse(storedPayload);
    const { course, room, startsAt } = {
      ...payload.session,
      ...buildSessionPatch(payload, timeZone),
    };
    const classChange = {
      type: payload.type,
      course,
      room,
      startsAt: startsAt.toISOString(),
      oldStartsAt: payload.session.startsAt.toISOString(),
      substituteName: substituteId ? await sessions.getLecturerName(executor, substituteId) : '',
    };
    return { kind, from: date, to: date, classChange };
  },

  addDetails(_executor, { timeZone }, requests) {
    return requests.map((request) => {
      const { session, ...payload } = storedClassChangeSchema.parse(request.payload);
      const oldSlot = { ...session, lecturer: request.requester };
      return {
        ...request,
        kind: 'class_change',
        payload,
        course: session.course,
        sectionCode: session.sectionCode,
        oldSlot,
        newSlot: {
          ...oldSlot,
          ...buildSessionPatch(payload, timeZone),
          lecturer: request.substitute ?? request.requester,
        },
      };
    });
  },
};
