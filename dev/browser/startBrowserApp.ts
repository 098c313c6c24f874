import type { Session } from '@/core/api/session';
import { type Runtime, startRuntime } from '@/core/runtime';
import { signIn, signOut } from '@/domains/auth/actions';

import { DevClock, getDevApiUrl } from '../devServer';
import testLogins from '../test-logins.json';
import { createBrowserServices } from './services';
import { getSimulation } from './simulation';
import { remeasureSlidersOnPress } from './sliderPosition';
import { urlParameters } from './urlParameters';

const apiUrl = getSimulation().apiUrl ?? getDevApiUrl(window.location.hostname);
const clock = new DevClock(apiUrl);

/** `setting` is `real`, `HH:mm` for today in the browser's zone, or an ISO 8601 instant. */
function setDevClock(setting: string): Promise<void> {
  if (setting === 'real') return clock.setTime(null);
  const isClockTime = /^\d\d:\d\d$/.test(setting);
  return clock.setTime(new Date(isClockTime ? `${new Date().toDateString()} ${setting}` : setting));
}

/** `account` is a key of test-logins.json, or the e-mail of any account with the test password. */
async function switchAccount(session: Session, account: string): Promise<void> {
  const accounts: Partial<Record<string, { email: string }>> = testLogins.accounts;
  await signOut(session);
  await signIn(session, {
    email: accounts[account]?.email ?? account,
    password: testLogins.password,
  });
}

export async function startBrowserApp(): Promise<Runtime> {
  remeasureSlidersOnPress();
  if (urlParameters.clock) await setDevClock(urlParameters.clock);
  await clock.startFollowing();
  const runtime = await startRuntime(await createBrowserServices(apiUrl, clock));
  if (urlParameters.account) await switchAccount(runtime.session, urlParameters.account);
  return runtime;
}
