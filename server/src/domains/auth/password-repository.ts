import { and, eq, gt, lte } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { credentials, passwordTokens } from '../../database/schema/auth.ts';
import { staff, type StaffRow } from '../../database/schema/staff.ts';

type StaffCredentials = Pick<StaffRow, 'id' | 'authUid' | 'email' | 'fullName' | 'active'> & {
  passwordHash: string | null;
};

export async function findCredentials(
  executor: Executor,
  filter: { email: string } | { staffId: string },
): Promise<StaffCredentials | undefined> {
  const [row] = await executor
    .select({
      id: staff.id,
      authUid: staff.authUid,
      email: staff.email,
      fullName: staff.fullName,
      active: staff.active,
      passwordHash: credentials.passwordHash,
    })
    .from(staff)
    .leftJoin(credentials, eq(credentials.staffId, staff.id))
    .where('email' in filter ? eq(staff.email, filter.email) : eq(staff.id, filter.staffId));
  return row;
}

export async function upsertPasswordHash(
  executor: Executor,
  staffId: string,
  passwordHash: string,
): Promise<void> {
  await executor
    .insert(credentials)
    .values({ staffId, passwordHash })
    .onConflictDoUpdate({ target: credentials.staffId, set: { passwordHash } });
}

export async function insertPasswordToken(
  executor: Executor,
  values: typeof passwordTokens.$inferInsert,
): Promise<void> {
  await executor.insert(passwordTokens).values(values);
}

/** Inside a transaction, the row lock makes a concurrent use of the token wait and then miss. */
export async function lockPasswordToken(
  executor: Executor,
  tokenHash: string,
  now: Date,
): Promise<{ staffId: string; email: string } | undefined> {
  const [owner] = await executor
    .select({ staffId: staff.id, email: staff.email })
    .from(passwordTokens)
    .innerJoin(staff, and(eq(staff.id, passwordTokens.staffId), staff.active))
    .where(and(eq(passwordTokens.tokenHash, tokenHash), gt(passwordTokens.expiresAt, now)))
    .for('update', { of: passwordTokens });
  return owner;
}

export async function deleteStaffPasswordTokens(
  executor: Executor,
  staffId: string,
): Promise<void> {
  await executor.delete(passwordTokens).where(eq(passwordTokens.staffId, staffId));
}

export async function deleteExpiredPasswordTokens(executor: Executor, now: Date): Promise<void> {
  await executor.delete(passwordTokens).where(lte(passwordTokens.expiresAt, now));
}
