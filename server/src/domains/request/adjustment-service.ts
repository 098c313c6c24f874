import { type Actor, requireOwnerOrSupervisor } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import { ApiError } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import type { LeaveTypeRow } from '../../database/schema/request.ts';
import { recordAuditEntries } from '../audit/service.ts';
import { leaveBalanceAdjustedKind } from '../notification/kinds/leave-adjustment.ts';
import { notifyStaff } from '../notification/service.ts';
import { getStaffSummary } from '../staff/directory-service.ts';
import * as repository from './adjustment-repository.ts';
import type { LeaveStatement, NewLeaveAdjustment } from './adjustment-schemas.ts';
import { getLeaveUsage } from './balance-repository.ts';
import { getAllowanceDays } from './balance-rules.ts';
import { listStaffBalances } from './balance-service.ts';
import { getYear, getYearRange } from './leave-days.ts';
import { findLeaveTypeByCode } from './leave-type-repository.ts';
import { lockRequester } from './repository.ts';

function canAdjustBalance(actor: Actor, ownerId: string): boolean {
  return actor.role === 'hr_admin' && actor.staffId !== ownerId.toLowerCase();
}

/** Returns the adjusted leave type. */
async function validateAdjustment(
  transaction: Executor,
  staffId: string,
  { leaveType: code, year, days }: NewLeaveAdjustment,
): Promise<LeaveTypeRow> {
  const leaveType = await findLeaveTypeByCode(transaction, code);
  const usage = await getLeaveUsage(transaction, staffId, getYearRange(year));
  const allowanceDays = leaveType ? getAllowanceDays(usage, leaveType, year) : null;
  if (!leaveType || allowanceDays === null) {
    throw new ApiError(
      'adjustment_requires_allowance',
      `leaveType ${code} is unknown or has no annualAllowanceDays`,
      { field: 'leaveType' },
    );
  }
  if (allowanceDays + days < 0) {
    throw new ApiError(
      'adjustment_exceeds_allowance',
      `days ${days} makes the allowance of ${allowanceDays} negative`,
      { field: 'days', limit: allowanceDays },
    );
  }
  return leaveType;
}

export async function getLeaveStatement(
  { database, clock }: AppContext,
  actor: Actor,
  staffId: string,
  year = getYear(getToday(clock, actor)),
): Promise<LeaveStatement> {
  const { person, unitId } = await getStaffSummary(database, staffId);
  requireOwnerOrSupervisor(actor, { id: person.id, unitId });
  const [balances, adjustments] = await Promise.all([
    listStaffBalances(database, staffId, year, actor.language),
    repository.listAdjustments(database, staffId, year, actor.language),
  ]);
  const canAdjust =
    canAdjustBalance(actor, staffId) &&
    balances.some(({ allowanceDays }) => allowanceDays !== null);
  return { person, year, balances, adjustments, allowedActions: canAdjust ? ['adjust'] : [] };
}

export async function adjustLeaveBalance(
  context: AppContext,
  actor: Actor,
  staffId: string,
  input: NewLeaveAdjustment,
): Promise<LeaveStatement> {
  if (!canAdjustBalance(actor, staffId)) {
    throw new ApiError('forbidden', 'Only an hr_admin other than the owner can adjust a balance');
  }
  const { year, days, reason, idempotencyKey } = input;
  const authorId = actor.staffId;
  const createdAt = context.clock.now();
  const scope = { staffId: authorId, operation: 'adjustLeaveBalance', idempotencyKey };
  await context.database.transaction((transaction) =>
    createEntityOnce(transaction, scope, async (id) => {
      await lockRequester(transaction, staffId);
      const { person } = await getStaffSummary(transaction, staffId);
      const leaveType = await validateAdjustment(transaction, staffId, input);
      const row = { id, staffId, year, days, reason, authorId, createdAt };
      await repository.insertAdjustment(transaction, { ...row, leaveTypeId: leaveType.id });
      await recordAuditEntries(transaction, actor, createdAt, [
        {
          entityType: 'leave_balance',
          entityId: staffId,
          entityName: person.fullName,
          oldValues: null,
          newValues: {
            leaveType: leaveType.names[actor.language],
            year: String(year),
            dayCount: days,
            reason,
          },
        },
      ]);
      await notifyStaff(transaction, leaveBalanceAdjustedKind, [
        {
          senderId: authorId,
          recipientIds: [person.id],
          refId: id,
          parameters: { leaveTypeNames: leaveType.names, year, days, reason },
          createdAt,
        },
      ]);
    }),
  );
  return getLeaveStatement(context, actor, staffId, year);
}
