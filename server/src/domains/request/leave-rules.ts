import { addDays, getInstant } from '../../core/dates.ts';
import { ApiError } from '../../core/errors.ts';
import type { LeaveCategory } from '../../database/schema/request.ts';
import type { UnitRow } from '../../database/schema/staff.ts';
import type { CoveredSession } from '../teaching/schedule-schemas.ts';
import type { LeavePayload, LeavePreview } from './leave-schemas.ts';

const MAX_LEAVE_DAYS = 366;
const LISTED_SESSION_COUNT = 20;

export type SessionCoverage = Pick<LeavePreview, 'coveredSessionCount' | 'coveredSessions'>;
export type UnitTimes = Pick<UnitRow, 'morningEndTime' | 'afternoonStartTime'>;

export interface TimeInterval {
  startsAt: Date;
  /** Exclusive. */
  endsAt: Date;
}

/** Checks the period against `category`, and clears the fields that the category does not use. */
export function normalizeLeavePayload(
  payload: LeavePayload,
  category: LeaveCategory,
): LeavePayload {
  const { from, to } = payload;
  const isTimed = category === 'arrive_late' || category === 'leave_early';
  const halfDay = payload.halfDay && !isTimed;
  if (to < from) {
    throw new ApiError('leave_range_invalid', `to ${to} is before from ${from}`, {
      field: 'payload.to',
    });
  }
  if (to >= addDays(from, MAX_LEAVE_DAYS)) {
    throw new ApiError('leave_too_long', `${from} to ${to} exceeds ${MAX_LEAVE_DAYS} days`, {
      field: 'payload.to',
      limit: MAX_LEAVE_DAYS,
    });
  }
  if ((isTimed || halfDay) && from !== to) {
    throw new ApiError('leave_single_date_required', 'to must equal from for part of a day', {
      field: 'payload.to',
    });
  }
  if (halfDay && !payload.halfDayPeriod) {
    throw new ApiError('half_day_period_required', 'halfDayPeriod is required with halfDay', {
      field: 'payload.halfDayPeriod',
    });
  }
  if (isTimed && !payload.time) {
    throw new ApiError('permission_time_required', `time is required for ${category}`, {
      field: 'payload.time',
    });
  }
  return {
    ...payload,
    halfDay,
    halfDayPeriod: halfDay ? payload.halfDayPeriod : null,
    time: isTimed ? payload.time : null,
  };
}

/** The time that a normalized payload covers. Two requests overlap when their intervals do. */
export function computeLeaveInterval(
  { from, to, halfDayPeriod, time }: LeavePayload,
  category: LeaveCategory,
  { morningEndTime, afternoonStartTime }: UnitTimes,
  timeZone: string,
): TimeInterval {
  const resolveTime = (clockTime: string): Date => getInstant(from, clockTime, timeZone);
  const startsAt = resolveTime('00:00');
  const endsAt = getInstant(addDays(to, 1), '00:00', timeZone);
  if (halfDayPeriod === 'morning') return { startsAt, endsAt: resolveTime(morningEndTime) };
  if (halfDayPeriod === 'afternoon') return { startsAt: resolveTime(afternoonStartTime), endsAt };
  if (time === null) return { startsAt, endsAt };
  return category === 'arrive_late'
    ? { startsAt, endsAt: resolveTime(time) }
    : { startsAt: resolveTime(time), endsAt };
}

export function buildCoverage(sessions: CoveredSession[]): SessionCoverage {
  return {
    coveredSessionCount: sessions.length,
    coveredSessions: sessions.slice(0, LISTED_SESSION_COUNT),
  };
}
