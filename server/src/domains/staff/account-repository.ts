import { and, count, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { credentials } from '../../database/schema/auth.ts';
import { staff } from '../../database/schema/staff.ts';
import type { AccountCounts, AccountStatus } from './schemas.ts';

export interface InviteeFilter {
  accountStatuses: AccountStatus[];
  staffId?: string;
  unitId?: string;
}

/** For a query on `staff` that left-joins `credentials`. */
export function selectAccountStatus(now: Date): SQL<AccountStatus> {
  return sql`case
    when not ${staff.active} then 'deactivated'
    when ${credentials.staffId} is not null then 'password_set'
    when ${gt(staff.invitationExpiresAt, now)} then 'invited'
    else 'uninvited' end`;
}

export async function countAccounts(
  executor: Executor,
  now: Date,
  unitId?: string,
): Promise<AccountCounts> {
  const rows = await executor
    .select({ status: selectAccountStatus(now).as('status'), staffCount: count() })
    .from(staff)
    .leftJoin(credentials, eq(credentials.staffId, staff.id))
    .where(and(staff.active, unitId ? eq(staff.unitId, unitId) : undefined))
    .groupBy(({ status }) => status);
  const getCount = (status: AccountStatus): number =>
    rows.find((row) => row.status === status)?.staffCount ?? 0;
  return {
    activeCount: rows.reduce((sum, { staffCount }) => sum + staffCount, 0),
    passwordSetCount: getCount('password_set'),
    invitedCount: getCount('invited'),
    uninvitedCount: getCount('uninvited'),
  };
}

/** Returns the ids of the staff that `filter` matches. */
export async function markStaffInvited(
  transaction: Executor,
  { accountStatuses, staffId, unitId }: InviteeFilter,
  now: Date,
  invitationExpiresAt: Date,
): Promise<string[]> {
  const inviteeIds = transaction
    .select({ id: staff.id })
    .from(staff)
    .leftJoin(credentials, eq(credentials.staffId, staff.id))
    .where(
      and(
        inArray(selectAccountStatus(now), accountStatuses),
        staffId ? eq(staff.id, staffId) : undefined,
        unitId ? eq(staff.unitId, unitId) : undefined,
      ),
    );
  const rows = await transaction
    .update(staff)
    .set({ invitationExpiresAt })
    .where(inArray(staff.id, inviteeIds))
    .returning({ id: staff.id });
  return rows.map(({ id }) => id);
}
