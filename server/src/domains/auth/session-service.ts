import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { addMilliseconds, DAY_MS } from '../../core/dates.ts';
import { ApiError } from '../../core/errors.ts';
import type { Language } from '../../core/language.ts';
import type { Executor } from '../../database/client.ts';
import { announceRevocation } from '../notification/push-hub.ts';
import { clearAttempts, recordAttempt } from './attempt-repository.ts';
import { deleteStaffPasswordTokens, findCredentials } from './password-repository.ts';
import type { Account, Login } from './schemas.ts';
import { deriveNextRefreshToken, generateToken, hashToken, verifyPassword } from './secrets.ts';
import * as repository from './session-repository.ts';
import { requirePasswordAttemptAllowed } from './throttling.ts';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

export interface Session extends repository.SessionIdentity {
  refreshToken: string;
}

export async function createSession(
  { database, clock }: AppContext,
  { id: staffId, authUid }: { id: string; authUid: string },
): Promise<Session> {
  const refreshToken = generateToken();
  const sessionId = await repository.insertSession(database, {
    staffId,
    refreshTokenHash: hashToken(refreshToken),
    expiresAt: addMilliseconds(clock.now(), SESSION_IDLE_TIMEOUT_MS),
  });
  return { sessionId, staffId, authUid, refreshToken };
}

export async function logIn(context: AppContext, { email, password }: Login): Promise<Session> {
  const { database, clock } = context;
  const account = await findCredentials(database, { email });
  if (!account) throw new ApiError('account_not_linked', 'Account not linked to a staff record');

  // Counted before the verification, so concurrent guesses cannot exceed the limit.
  requirePasswordAttemptAllowed(await recordAttempt(database, `login:${account.id}`, clock.now()));
  if (!(await verifyPassword(account.passwordHash, password))) {
    throw new ApiError('invalid_credentials', 'password is incorrect', { field: 'password' });
  }
  await clearAttempts(database, `login:${account.id}`);
  if (!account.active) throw new ApiError('account_deactivated', 'staff.active is false');
  return createSession(context, account);
}

export async function refreshSession(
  { database, clock, config }: AppContext,
  refreshToken: string,
): Promise<Session> {
  const now = clock.now();
  const nextToken = deriveNextRefreshToken(refreshToken, config.JWT_SECRET);
  const identity = await repository.rotateRefreshToken(database, {
    presentedHash: hashToken(refreshToken),
    nextHash: hashToken(nextToken),
    now,
    expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS),
  });
  if (!identity) throw new ApiError('unauthenticated', 'refreshToken is expired or revoked');
  return { ...identity, refreshToken: nextToken };
}

export async function logOut(
  { database, config }: AppContext,
  refreshToken: string,
): Promise<void> {
  const nextToken = deriveNextRefreshToken(refreshToken, config.JWT_SECRET);
  await repository.deleteSessionByTokenHash(database, [refreshToken, nextToken].map(hashToken));
}

/** Invalidates the invitation and reset links that have been mailed to `staffId`. */
export async function revokePasswordLinks(transaction: Executor, staffId: string): Promise<void> {
  await deleteStaffPasswordTokens(transaction, staffId);
}

/** Signs `staffId` out on every device and closes their sockets. */
export async function revokeSessions(transaction: Executor, staffId: string): Promise<void> {
  await repository.deleteStaffSessions(transaction, staffId);
  await announceRevocation(transaction);
}

export async function getActor(
  { database }: AppContext,
  sessionId: string,
  language: Language,
): Promise<Actor> {
  const actor = await repository.findActor(database, { sessionId });
  if (!actor)
    throw new ApiError('unauthenticated', 'The session is revoked or staff.active is false');
  return { language, ...actor };
}

export async function getAccount({ database }: AppContext, actor: Actor): Promise<Account> {
  const details = await repository.getAccountDetails(database, actor.staffId);
  return { ...details, headedUnitIds: actor.headedUnitIds };
}
