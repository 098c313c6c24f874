import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { requireFound } from '../../core/errors.ts';
import { type FeedOwner, markFeedTokenUsed, upsertFeedToken } from './feed-token-repository.ts';
import { generateToken, hashToken } from './secrets.ts';

export { deleteFeedToken, findFeedToken } from './feed-token-repository.ts';

/** Replaces the actor's token. Only its hash is stored, so it cannot be read again. */
export async function issueFeedToken(
  { database, clock }: AppContext,
  { staffId, language }: Actor,
): Promise<string> {
  const token = generateToken();
  await upsertFeedToken(database, {
    staffId,
    language,
    tokenHash: hashToken(token),
    createdAt: clock.now(),
    lastUsedAt: null,
  });
  return token;
}

/** Refuses with 404, because a 401 makes a calendar app ask for a password. */
export async function authenticateFeedToken(
  { database, clock }: AppContext,
  token: string,
): Promise<FeedOwner> {
  const owner = await markFeedTokenUsed(database, hashToken(token), clock.now());
  return requireFound(owner, 'The calendar feed');
}
