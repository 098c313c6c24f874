import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../core/dates.ts';
import { ApiError } from '../../core/errors.ts';
import { enqueueJob } from '../../core/jobs.ts';
import type { Language } from '../../core/language.ts';
import type { Executor } from '../../database/client.ts';
import { clearAttempts, recordAttempt } from './attempt-repository.ts';
import { type PasswordLinkPurpose, type PasswordMailRequest, sendPasswordMailJob } from './jobs.ts';
import { buildPasswordMail } from './password-mail.ts';
import * as repository from './password-repository.ts';
import type { PasswordChange, ResetConfirmation } from './schemas.ts';
import { generateToken, hashPassword, hashToken, verifyPassword } from './secrets.ts';
import { deleteStaffSessions } from './session-repository.ts';
import { MAX_RESET_MAILS, requirePasswordAttemptAllowed } from './throttling.ts';

export const PASSWORD_PAGE_PATH = '/auth/set-password';

export const LINK_LIFETIMES_MS: Record<PasswordLinkPurpose, number> = {
  reset: HOUR_MS,
  invitation: 7 * DAY_MS,
};

interface PasswordLinkOptions {
  staffId: string;
  purpose: PasswordLinkPurpose;
  publicUrl: string;
  now: Date;
}

export async function createPasswordLink(
  executor: Executor,
  { staffId, purpose, publicUrl, now }: PasswordLinkOptions,
): Promise<string> {
  const token = generateToken();
  await repository.insertPasswordToken(executor, {
    staffId,
    tokenHash: hashToken(token),
    expiresAt: addMilliseconds(now, LINK_LIFETIMES_MS[purpose]),
  });
  return `${publicUrl}${PASSWORD_PAGE_PATH}?token=${token}`;
}

/** Succeeds for every address, so the response does not reveal which ones have an account. */
export async function requestPasswordReset(
  { database, clock }: AppContext,
  email: string,
  language: Language,
): Promise<void> {
  const account = await repository.findCredentials(database, { email });
  if (!account) return;
  const attemptCount = await recordAttempt(database, `reset:${account.id}`, clock.now());
  if (attemptCount > MAX_RESET_MAILS) return;
  await enqueueJob(database, sendPasswordMailJob, {
    staffId: account.id,
    purpose: 'reset',
    language,
  });
}

export async function sendPasswordMail(
  { database, clock, config, mailer }: AppContext,
  mailRequest: PasswordMailRequest,
): Promise<void> {
  const { staffId, purpose } = mailRequest;
  const account = await repository.findCredentials(database, { staffId });
  if (!account?.active) return;
  const link = await createPasswordLink(database, {
    staffId,
    purpose,
    publicUrl: config.PUBLIC_URL,
    now: clock.now(),
  });
  await mailer.sendMail(buildPasswordMail(account, mailRequest, link));
}

/** Returns the e-mail of the account that `token` can set a password for. */
export async function findPasswordTokenEmail(
  { database, clock }: AppContext,
  token: string,
): Promise<string | undefined> {
  const owner = await repository.lockPasswordToken(database, hashToken(token), clock.now());
  return owner?.email;
}

async function replacePassword(
  transaction: Executor,
  staffId: string,
  password: string,
  currentSessionId?: string,
): Promise<void> {
  await repository.upsertPasswordHash(transaction, staffId, await hashPassword(password));
  await repository.deleteStaffPasswordTokens(transaction, staffId);
  await deleteStaffSessions(transaction, staffId, currentSessionId);
  await clearAttempts(transaction, `login:${staffId}`);
  await clearAttempts(transaction, `password-change:${staffId}`);
}

export async function confirmPasswordReset(
  { database, clock }: AppContext,
  { token, password }: ResetConfirmation,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const owner = await repository.lockPasswordToken(transaction, hashToken(token), clock.now());
    if (!owner) throw new ApiError('password_token_invalid', 'token is unknown, used or expired');
    await replacePassword(transaction, owner.staffId, password);
  });
}

export async function changePassword(
  { database, clock }: AppContext,
  { staffId, sessionId }: Actor,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  requirePasswordAttemptAllowed(
    await recordAttempt(database, `password-change:${staffId}`, clock.now()),
  );
  const account = await repository.findCredentials(database, { staffId });
  if (!(await verifyPassword(account?.passwordHash ?? null, currentPassword))) {
    throw new ApiError('current_password_incorrect', 'currentPassword is incorrect', {
      field: 'currentPassword',
    });
  }
  await database.transaction((transaction) =>
    replacePassword(transaction, staffId, newPassword, sessionId),
  );
}
