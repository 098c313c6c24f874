import { getLocalDate } from '../../../core/dates.ts';
import { ApiError } from '../../../core/errors.ts';
import type { Executor } from '../../../database/client.ts';
import {
  EXPLANATION_WINDOW_DAYS,
  getExplanationWindow,
} from '../../attendance/explanation-rules.ts';
import {
  listExplainedRecords,
  requireExplainableDay,
} from '../../attendance/explanation-service.ts';
import { getPeriodEntries } from '../../attendance/history-repository.ts';
import { recomputeStaffDays } from '../../attendance/recompute-service.ts';
import { insertRequest } from '../repository.ts';
import { type ExplanationPayload, explanationPayloadSchema } from '../schemas.ts';
import type { RequestKindHandler } from './definition.ts';

const MAX_ADDED_WORK_HOURS = 8;

/** Checks the added work and returns its date, or null when the payload has none. */
function resolveAddedWorkDate(
  { date, addedWorkDate, addedWorkHours }: ExplanationPayload,
  today: string,
): string | null {
  if (addedWorkHours === null && addedWorkDate === null) return null;
  if (addedWorkHours === null || addedWorkHours <= 0 || addedWorkHours > MAX_ADDED_WORK_HOURS) {
    throw new ApiError(
      'added_work_hours_invalid',
      `addedWorkHours ${addedWorkHours} must be above 0 and at most ${MAX_ADDED_WORK_HOURS}`,
      { field: 'payload.addedWorkHours', limit: MAX_ADDED_WORK_HOURS },
    );
  }
  const workDate = addedWorkDate ?? date;
  const { from, to } = getExplanationWindow(today);
  if (workDate < from || workDate > to) {
    throw new ApiError(
      'added_work_date_invalid',
      `addedWorkDate ${workDate} is outside ${from} to ${to}`,
      { field: 'payload.addedWorkDate', limit: EXPLANATION_WINDOW_DAYS },
    );
  }
  return workDate;
}

/** The limit also holds for the sum of a date's pending and approved added work. */
async function requireDailyLimit(
  executor: Executor,
  staffId: string,
  { addedWorkDate: date, addedWorkHours }: ExplanationPayload,
): Promise<void> {
  if (date === null || addedWorkHours === null) return;
  const { explanations } = await getPeriodEntries(executor, { staffId, from: date, to: date });
  const claimedHours = explanations
    .filter(({ addedWorkDate }) => addedWorkDate === date)
    .reduce((sum, explanation) => sum + (explanation.addedWorkHours ?? 0), 0);
  if (claimedHours + addedWorkHours > MAX_ADDED_WORK_HOURS) {
    throw new ApiError(
      'added_work_limit_exceeded',
      `addedWorkDate ${date} already has ${claimedHours} of ${MAX_ADDED_WORK_HOURS} hours`,
      { field: 'payload.addedWorkHours', limit: MAX_ADDED_WORK_HOURS, claimedHours },
    );
  }
}

export const explanationHandler: RequestKindHandler = {
  async storeRequest(transaction, actor, draft) {
    const input = explanationPayloadSchema.parse(draft.payload);
    const today = getLocalDate(draft.createdAt, actor.timeZone);
    await requireExplainableDay(transaction, actor.staffId, input.date, today);
    const payload = { ...input, addedWorkDate: resolveAddedWorkDate(input, today) };
    await requireDailyLimit(transaction, actor.staffId, payload);
    return insertRequest(transaction, { ...draft, payload, date: payload.date });
  },

  async applyOutcome(transaction, { staffId, date, status }, now) {
    if (status !== 'approved') return;
    await recomputeStaffDays(transaction, staffId, { from: date, to: date }, now);
  },

  async addDetails(executor, actor, requests) {
    const records = await listExplainedRecords(executor, requests);
    return requests.map((request) => {
      // A former head can still read the request that they decided, but not flags or coordinates.
      const canReadRecord = request.status === 'pending' || request.staffId === actor.staffId;
      const record = records.find(
        ({ staffId, date }) => staffId === request.staffId && date === request.date,
      );
      return {
        ...request,
        kind: 'explanation',
        payload: explanationPayloadSchema.parse(request.payload),
        record: canReadRecord && record ? record : null,
      };
    });
  },
};
