import { and, eq, getTableColumns, ne, not, or, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { selectAvatarPath } from '../../database/person.ts';
import { credentials } from '../../database/schema/auth.ts';
import { type NewStaffRow, staff, units } from '../../database/schema/staff.ts';
import { collateAlphabetically, matchSearchWords } from '../../database/search.ts';
import { selectAccountStatus } from './account-repository.ts';
import type { UnitName } from './directory-schemas.ts';
import type { StaffMember, StaffQuery } from './schemas.ts';

const sortName = collateAlphabetically(staff.fullName);

/**
 * Serializes the transactions that change staff or units. Their rules span rows (the last HR
 * administrator, active heads, empty archived units), so row locks would not enforce them.
 */
export async function lockOrganization(transaction: Executor): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('organization'))`);
}

function selectStaffMembers(
  executor: Executor,
  now: Date,
  condition: SQL | undefined,
  limit: number,
): Promise<StaffMember[]> {
  return executor
    .select({
      ...getTableColumns(staff),
      avatarPath: selectAvatarPath(staff),
      unitName: units.name,
      accountStatus: selectAccountStatus(now),
    })
    .from(staff)
    .innerJoin(units, eq(units.id, staff.unitId))
    .leftJoin(credentials, eq(credentials.staffId, staff.id))
    .where(condition)
    .orderBy(sortName, staff.id)
    .limit(limit);
}

export function listStaffMembers(
  executor: Executor,
  { search, unitId, role, accountStatus, cursor, limit }: StaffQuery,
  now: Date,
): Promise<StaffMember[]> {
  const condition = and(
    unitId ? eq(staff.unitId, unitId) : undefined,
    role && eq(staff.role, role),
    accountStatus && eq(selectAccountStatus(now), accountStatus),
    or(
      matchSearchWords(sql`${staff.fullName} || ' ' || ${staff.email}`, search),
      matchSearchWords(staff.staffCode, search),
    ),
    cursor && sql`(${sortName}, ${staff.id}) > ${cursor}`,
  );
  return selectStaffMembers(executor, now, condition, limit + 1);
}

export async function findStaffMember(
  executor: Executor,
  id: string,
  now: Date,
): Promise<StaffMember | undefined> {
  const [member] = await selectStaffMembers(executor, now, eq(staff.id, id), 1);
  return member;
}

/** Returns the name of whoever other than `excludedId` has `value` in `field`, ignoring case. */
export async function findHolderName(
  executor: Executor,
  field: 'email' | 'staffCode',
  value: string,
  excludedId: string,
): Promise<string | undefined> {
  const [holder] = await executor
    .select({ fullName: staff.fullName })
    .from(staff)
    .where(and(sql`lower(${staff[field]}) = lower(${value})`, ne(staff.id, excludedId)));
  return holder?.fullName;
}

export async function isUnitAvailable(executor: Executor, unitId: string): Promise<boolean> {
  return (await executor.$count(units, and(eq(units.id, unitId), not(units.archived)))) > 0;
}

export async function countActiveHrAdmins(executor: Executor): Promise<number> {
  return await executor.$count(staff, and(eq(staff.role, 'hr_admin'), staff.active));
}

export function listHeadedUnits(executor: Executor, staffId: string): Promise<UnitName[]> {
  return executor
    .select({ id: units.id, name: units.name })
    .from(units)
    .where(eq(units.headStaffId, staffId))
    .orderBy(collateAlphabetically(units.name));
}

/** Writes `units` here and not in a job, so that no queue ever points to a deactivated head. */
export function clearHeadships(transaction: Executor, staffId: string): Promise<UnitName[]> {
  return transaction
    .update(units)
    .set({ headStaffId: null })
    .where(eq(units.headStaffId, staffId))
    .returning({ id: units.id, name: units.name });
}

export async function insertStaff(transaction: Executor, values: NewStaffRow): Promise<void> {
  await transaction.insert(staff).values(values);
}

export async function updateStaff(
  transaction: Executor,
  id: string,
  values: Partial<NewStaffRow>,
): Promise<void> {
  // Setting `id` keeps the statement valid when `values` is empty.
  await transaction
    .update(staff)
    .set({ ...values, id })
    .where(eq(staff.id, id));
}
