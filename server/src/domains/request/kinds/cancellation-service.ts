import { addDays, getInstant } from '../../../core/dates.ts';
import { ApiError, requireFound } from '../../../core/errors.ts';
import type { Executor } from '../../../database/client.ts';
import { recomputeStaffDays, restoreEndedDayClasses } from '../../attendance/recompute-service.ts';
import { getUniversity } from '../../calendar/service.ts';
import { restoreUncoveredSessions } from '../../teaching/leave-cover-repository.ts';
import { getLeaveUsage } from '../balance-repository.ts';
import * as repository from '../cancellation-repository.ts';
import { getCancellableRange } from '../cancellation-rules.ts';
import {
  type CancellationInput,
  cancellationInputSchema,
  type CancellationPayload,
  cancellationPayloadSchema,
} from '../cancellation-schemas.ts';
import { countWorkingDays, getCoveringYears } from '../leave-days.ts';
import { leavePayloadSchema } from '../leave-schemas.ts';
import { listLeaveTypes } from '../leave-type-repository.ts';
import { insertRequest } from '../repository.ts';
import type { RequestKindHandler } from './definition.ts';
import { getLeaveSubject } from './leave-service.ts';

async function resolvePayload(
  transaction: Executor,
  staffId: string,
  { leaveRequestId, from: requestedFrom, reason }: CancellationInput,
): Promise<CancellationPayload> {
  const leave = requireFound(
    await repository.findLeaveRequest(transaction, leaveRequestId),
    `Leave request ${leaveRequestId}`,
  );
  if (leave.staffId !== staffId) {
    throw new ApiError('forbidden', `Request ${leave.id} belongs to another staff member`);
  }
  const leavePayload = leavePayloadSchema.parse(leave.payload);
  const cancellations = await repository.listCancellations(transaction, [leave]);
  const range = getCancellableRange(leave.status, leavePayload, cancellations);
  if (!range) {
    throw new ApiError(
      'leave_not_cancellable',
      `Request ${leave.id} is not approved, is wholly cancelled or has a pending cancellation`,
    );
  }
  const from = requestedFrom ?? range.from;
  if (from < range.from || from > range.to) {
    throw new ApiError(
      'cancellation_date_invalid',
      `from ${from} is outside ${range.from} to ${range.to}`,
      { field: 'payload.from' },
    );
  }
  return { ...leavePayload, leaveRequestId: leave.id, from, to: range.to, reason };
}

export const cancellationHandler: RequestKindHandler = {
  async storeRequest(transaction, { staffId }, draft) {
    const input = cancellationInputSchema.parse(draft.payload);
    const payload = await resolvePayload(transaction, staffId, input);
    return insertRequest(transaction, { ...draft, payload, date: payload.from });
  },

  async applyOutcome(transaction, { staffId, status, payload }, now) {
    if (status !== 'approved') return;
    const { leaveRequestId, from, to } = cancellationPayloadSchema.parse(payload);
    const { timeZone } = await getUniversity(transaction);
    const dayStart = getInstant(from, '00:00', timeZone);
    await repository.truncateIntervals(transaction, leaveRequestId, from, dayStart);
    const endsAt = getInstant(addDays(to, 1), '00:00', timeZone);
    const interval = { staffId, startsAt: dayStart, endsAt };
    const restoredIds = await restoreUncoveredSessions(transaction, interval);
    await restoreEndedDayClasses(transaction, staffId, { from, to }, restoredIds);
    await recomputeStaffDays(transaction, staffId, { from, to }, now);
  },

  getSubject: getLeaveSubject,

  async addDetails(executor, actor, baseRequests) {
    const requests = baseRequests.map((request) => ({
      ...request,
      payload: cancellationPayloadSchema.parse(request.payload),
    }));
    const leaveTypes = await listLeaveTypes(executor);
    const years = getCoveringYears(requests.map(({ payload }) => payload));
    const { calendar } = await getLeaveUsage(executor, actor.staffId, years);
    return requests.map((request) => {
      const { payload, allowedActions } = request;
      const { names, category } = requireFound(
        leaveTypes.find(({ code }) => code === payload.leaveType),
        `Leave type ${payload.leaveType}`,
      );
      return {
        ...request,
        kind: 'leave_cancellation',
        leaveTypeName: names[actor.language],
        leaveCategory: category,
        workingDayCount: payload.time ? 0 : countWorkingDays(payload, calendar),
        // Another attempt starts from the leave, whose remaining dates may have changed.
        allowedActions: allowedActions.filter((action) => action !== 'copy'),
      };
    });
  },
};
