import { systemClock } from '../../src/core/clock.ts';
import type { StaffRow } from '../../src/database/schema/staff.ts';
import { issueTokens } from '../../src/domains/auth/authentication.ts';
import { createSession } from '../../src/domains/auth/session-service.ts';
import type { TestServer } from './server.ts';

export async function postJson(url: string, body: object, accessToken?: string) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: response.status === 204 ? null : await response.json() };
}

/** Returns a token for a server process, which reads the system clock. */
export async function createAccessToken(server: TestServer, member: StaffRow) {
  const context = { ...server.context, clock: systemClock };
  return issueTokens(server.app, context, await createSession(context, member)).accessToken;
}
