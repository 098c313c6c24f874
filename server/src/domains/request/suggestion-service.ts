import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { requireFound } from '../../core/errors.ts';
import {
  findSession,
  listFreeColleagues,
  requireLecturer,
  suggestSlots,
} from '../teaching/rearrangement-service.ts';
import { buildInterval } from '../teaching/timetable-rules.ts';
import { classChangePayloadSchema, type ClassChangeSuggestions } from './class-change-schemas.ts';
import { listPendingRequests } from './repository.ts';

export async function suggestClassChanges(
  { database, clock }: AppContext,
  actor: Actor,
  sessionId: string,
): Promise<ClassChangeSuggestions> {
  const session = requireFound(
    await findSession(database, sessionId),
    `Teaching session ${sessionId}`,
  );
  requireLecturer(actor, session);
  // Otherwise two classes of one leave would both be offered the same slot.
  const requestedIntervals = (await listPendingRequests(database, actor.staffId, 'class_change'))
    .map(({ payload }) => classChangePayloadSchema.parse(payload))
    .filter((payload) => payload.type !== 'substitute')
    .map((slot) => buildInterval(slot, actor.timeZone));
  const [slots, substitutes] = await Promise.all([
    suggestSlots(database, session, requestedIntervals, clock.now()),
    listFreeColleagues(database, session, actor.unitId),
  ]);
  return { slots, substitutes };
}
