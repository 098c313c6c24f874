import * as api from '@/core/api/generated';
import type { Session } from '@/core/api/session';

import type { PasswordChangeValues, ResetValues, SignInValues } from './forms';

// These calls read and change no cached data, so they bypass TanStack Query.

export async function signIn(session: Session, credentials: SignInValues): Promise<void> {
  const { data } = await api.logIn({ body: credentials });
  await session.startSession(data);
}

/** Does not wait for the server, so it works offline; the session there then expires unused. */
export async function signOut(session: Session): Promise<void> {
  const refreshToken = session.getTokens()?.refreshToken;
  if (!refreshToken) return;
  await session.endSession();
  await api.logOut({ body: { refreshToken }, throwOnError: false });
}

export async function requestPasswordReset(values: ResetValues): Promise<void> {
  await api.requestPasswordReset({ body: values });
}

export async function changePassword({
  currentPassword,
  newPassword,
}: PasswordChangeValues): Promise<void> {
  await api.changePassword({ body: { currentPassword, newPassword } });
}
