import type { Actor } from '../../../core/actor.ts';
import type { AppContext } from '../../../core/context.ts';
import { ApiError } from '../../../core/errors.ts';
import type { Executor } from '../../../database/client.ts';
import type { LeaveTypeRow, RequestRow } from '../../../database/schema/request.ts';
import { recomputeStaffDays } from '../../attendance/recompute-service.ts';
import type { RequestSubject } from '../../notification/kinds/request.ts';
import {
  cancelCoveredSessions,
  previewCoveredSessions,
} from '../../teaching/leave-cover-repository.ts';
import { getLeaveUsage } from '../balance-repository.ts';
import type { LeaveUsage } from '../balance-rules.ts';
import * as intervals from '../interval-repository.ts';
import { countWorkingDays, getCoveringYears } from '../leave-days.ts';
import {
  buildCoverage,
  computeLeaveInterval,
  normalizeLeavePayload,
  type TimeInterval,
} from '../leave-rules.ts';
import {
  type LeavePayload,
  leavePayloadSchema,
  type LeavePreview,
  type LeavePreviewQuery,
} from '../leave-schemas.ts';
import { findLeaveTypeByCode } from '../leave-type-repository.ts';
import { insertRequest } from '../repository.ts';
import type { RequestKindHandler } from './definition.ts';
import { addLeaveDetails, computeLeaveTotals } from './leave-detail-service.ts';

interface ValidatedLeave {
  payload: LeavePayload;
  leaveType: LeaveTypeRow;
  interval: TimeInterval;
  usage: LeaveUsage;
}

export async function getLeaveSubject(
  executor: Executor,
  { kind, payload }: RequestRow,
): Promise<RequestSubject> {
  const { leaveType: code, from, to } = leavePayloadSchema.parse(payload);
  const leaveType = await findLeaveTypeByCode(executor, code);
  return { kind, leaveTypeNames: leaveType?.names, from, to };
}

async function validateLeave(
  executor: Executor,
  actor: Actor,
  input: LeavePayload,
): Promise<ValidatedLeave> {
  const leaveType = await findLeaveTypeByCode(executor, input.leaveType);
  if (!leaveType || leaveType.archived) {
    throw new ApiError(
      'leave_type_unavailable',
      `leaveType ${input.leaveType} is unknown or archived`,
      { field: 'payload.leaveType' },
    );
  }
  const payload = normalizeLeavePayload(input, leaveType.category);
  const period = `${payload.from} to ${payload.to}`;
  const usage = await getLeaveUsage(executor, actor.staffId, getCoveringYears([payload]));
  if (countWorkingDays(payload, usage.calendar) === 0) {
    throw new ApiError('leave_no_working_day', `${period} has no working day`, {
      field: 'payload.from',
    });
  }
  const unitTimes = await intervals.getUnitTimes(executor, actor.unitId);
  const interval = computeLeaveInterval(payload, leaveType.category, unitTimes, actor.timeZone);
  const requestId = await intervals.findOverlappingRequestId(executor, actor.staffId, interval);
  if (requestId) {
    throw new ApiError('leave_overlap', `${period} overlaps request ${requestId}`, {
      field: 'payload.from',
      requestId,
    });
  }
  return { payload, leaveType, interval, usage };
}

/** Applies the submission rules without storing anything, for the form's live summary. */
export async function previewLeave(
  { database }: AppContext,
  actor: Actor,
  query: LeavePreviewQuery,
): Promise<LeavePreview> {
  const input = leavePayloadSchema.parse({ ...query, halfDay: query.halfDayPeriod !== undefined });
  const { payload, leaveType, interval, usage } = await validateLeave(database, actor, input);
  const leave = { ...interval, staffId: actor.staffId, time: payload.time };
  const coverage = buildCoverage(await previewCoveredSessions(database, leave));
  return { ...computeLeaveTotals(payload, leaveType, usage), ...coverage };
}

export const leaveHandler: RequestKindHandler = {
  async storeRequest(transaction, actor, draft) {
    const input = leavePayloadSchema.parse(draft.payload);
    const { payload, leaveType, interval } = await validateLeave(transaction, actor, input);
    if (leaveType.requiresAttachment && !draft.attachmentFileId) {
      throw new ApiError(
        'attachment_required',
        `leaveType ${leaveType.code} requires attachmentFileId`,
        { field: 'attachmentFileId' },
      );
    }
    const request = await insertRequest(transaction, { ...draft, payload, date: payload.from });
    await intervals.insertInterval(transaction, {
      ...interval,
      requestId: request.id,
      staffId: request.staffId,
      leaveTypeId: leaveType.id,
      fromDate: payload.from,
      toDate: payload.to,
      halfDayPeriod: payload.halfDayPeriod,
      time: payload.time,
    });
    return request;
  },

  async applyOutcome(transaction, { id, staffId, status, payload }, now) {
    if (status === 'approved') {
      for (const interval of await intervals.approveIntervals(transaction, id)) {
        await cancelCoveredSessions(transaction, interval);
      }
      await recomputeStaffDays(transaction, staffId, leavePayloadSchema.parse(payload), now);
    } else {
      await intervals.deleteIntervals(transaction, id);
    }
  },

  getSubject: getLeaveSubject,
  addDetails: addLeaveDetails,
};
