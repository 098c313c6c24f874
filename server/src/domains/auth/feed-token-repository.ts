import { and, eq } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { type FeedTokenRow, feedTokens } from '../../database/schema/calendar-feed.ts';
import { staff } from '../../database/schema/staff.ts';

export type FeedOwner = Pick<FeedTokenRow, 'staffId' | 'language'> & { unitId: string };

export async function findFeedToken(
  executor: Executor,
  staffId: string,
): Promise<FeedTokenRow | undefined> {
  const [row] = await executor.select().from(feedTokens).where(eq(feedTokens.staffId, staffId));
  return row;
}

export async function upsertFeedToken(executor: Executor, row: FeedTokenRow): Promise<void> {
  await executor
    .insert(feedTokens)
    .values(row)
    .onConflictDoUpdate({ target: feedTokens.staffId, set: row });
}

export async function deleteFeedToken(executor: Executor, staffId: string): Promise<void> {
  await executor.delete(feedTokens).where(eq(feedTokens.staffId, staffId));
}

/** Returns undefined unless `tokenHash` belongs to an active staff member. */
export async function markFeedTokenUsed(
  executor: Executor,
  tokenHash: string,
  now: Date,
): Promise<FeedOwner | undefined> {
  const [owner] = await executor
    .update(feedTokens)
    .set({ lastUsedAt: now })
    .from(staff)
    .where(and(eq(feedTokens.tokenHash, tokenHash), eq(staff.id, feedTokens.staffId), staff.active))
    .returning({ staffId: staff.id, unitId: staff.unitId, language: feedTokens.language });
  return owner;
}
