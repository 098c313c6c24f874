import { ApiError } from '../../core/errors.ts';

const MAX_PASSWORD_ATTEMPTS = 10;
export const MAX_RESET_MAILS = 3;

export function requirePasswordAttemptAllowed(attemptCount: number): void {
  if (attemptCount > MAX_PASSWORD_ATTEMPTS) {
    throw new ApiError(
      'too_many_attempts',
      `More than ${MAX_PASSWORD_ATTEMPTS} failed password attempts`,
    );
  }
}
