import { eq, lte, sql } from 'drizzle-orm';

import { addMilliseconds, MINUTE_MS } from '../../core/dates.ts';
import type { Executor } from '../../database/client.ts';
import { getSingleRow } from '../../database/queries.ts';
import { attemptCounters } from '../../database/schema/auth.ts';

const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;

type AttemptKey = `${'login' | 'reset' | 'password-change' | 'ip'}:${string}`;

export async function incrementAttemptCounter(
  executor: Executor,
  key: AttemptKey,
  now: Date,
  windowMs: number,
): Promise<{ attemptCount: number; expiresAt: Date }> {
  const isExpired = lte(attemptCounters.expiresAt, now);
  const rows = await executor
    .insert(attemptCounters)
    .values({ key, attemptCount: 1, expiresAt: addMilliseconds(now, windowMs) })
    .onConflictDoUpdate({
      target: attemptCounters.key,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${attemptCounters.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${attemptCounters.expiresAt} end`,
      },
    })
    .returning();
  return getSingleRow(rows);
}

/** Returns the number of attempts in the current window, including this one. */
export async function recordAttempt(
  executor: Executor,
  key: AttemptKey,
  now: Date,
): Promise<number> {
  return (await incrementAttemptCounter(executor, key, now, ATTEMPT_WINDOW_MS)).attemptCount;
}

export async function clearAttempts(executor: Executor, key: AttemptKey): Promise<void> {
  await executor.delete(attemptCounters).where(eq(attemptCounters.key, key));
}

export async function deleteExpiredAttempts(executor: Executor, now: Date): Promise<void> {
  await executor.delete(attemptCounters).where(lte(attemptCounters.expiresAt, now));
}
