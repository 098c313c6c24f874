import { addDays, getLocalDate, parseMinutes } from '../../../core/dates.ts';
import { ApiError } from '../../../core/errors.ts';
import type { RequestRow } from '../../../database/schema/request.ts';
import { insertRequest, listActiveRequests } from '../repository.ts';
import { type OvertimePayload, overtimePayloadSchema } from '../schemas.ts';
import type { RequestKindHandler } from './definition.ts';

const MAX_DURATION_HOURS = 8;
const MAX_AGE_DAYS = 30;

export function getDurationMinutes({ start, end }: Pick<OvertimePayload, 'start' | 'end'>): number {
  return parseMinutes(end) - parseMinutes(start);
}

function requireValidPeriod(payload: OvertimePayload, today: string): void {
  const { date, start, end } = payload;
  if (date < addDays(today, -MAX_AGE_DAYS)) {
    throw new ApiError('overtime_too_old', `date ${date} is over ${MAX_AGE_DAYS} days ago`, {
      field: 'payload.date',
      limit: MAX_AGE_DAYS,
    });
  }
  if (end <= start) {
    throw new ApiError('overtime_range_invalid', `end ${end} is not after start ${start}`, {
      field: 'payload.end',
    });
  }
  if (getDurationMinutes(payload) > MAX_DURATION_HOURS * 60) {
    throw new ApiError(
      'overtime_too_long',
      `${start} to ${end} exceeds ${MAX_DURATION_HOURS} hours`,
      { field: 'payload.end', limit: MAX_DURATION_HOURS },
    );
  }
}

function requireNoOverlap({ start, end }: OvertimePayload, sameDayRequests: RequestRow[]): void {
  for (const request of sameDayRequests) {
    const otherPayload = overtimePayloadSchema.parse(request.payload);
    if (start < otherPayload.end && otherPayload.start < end) {
      throw new ApiError('overtime_overlap', `${start} to ${end} overlaps request ${request.id}`, {
        field: 'payload.start',
        start: otherPayload.start,
        end: otherPayload.end,
      });
    }
  }
}

export const overtimeHandler: RequestKindHandler = {
  async storeRequest(transaction, actor, draft) {
    const payload = overtimePayloadSchema.parse(draft.payload);
    const row = { ...draft, date: payload.date };
    requireValidPeriod(payload, getLocalDate(draft.createdAt, actor.timeZone));
    requireNoOverlap(payload, await listActiveRequests(transaction, row));
    return insertRequest(transaction, row);
  },

  addDetails(_executor, _actor, requests) {
    return requests.map((request) => {
      const payload = overtimePayloadSchema.parse(request.payload);
      return {
        ...request,
        kind: 'overtime',
        payload,
        durationMinutes: getDurationMinutes(payload),
      };
    });
  },
};
