import { createHrAdmin, createStaff, createUnitHead } from '../../server/test/factories/staff.ts';
import { resolveDemoRoutes, resolveRoutes, ROUTE_GROUPS } from '../routes.ts';
import { expect } from '../support/fixtures.ts';
import { accounts, holdRequests, test as baseTest } from './fixtures.ts';
import { waitForStableDom } from './variants.ts';

const ROUTE_FILTER = new RegExp(process.env.SCREENSHOT_ROUTES ?? '');
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const MEMBER_FACTORIES = { lecturer: createStaff, head: createUnitHead, hr: createHrAdmin };
/** The calls without which no signed-in route mounts. */
const SESSION_PATH = /^\/(me$|auth\/|dev\/)/;

const test = baseTest.extend({
  /** Resolves once the page is stable and has no request in flight. */
  waitForResponses: ({ context }, provideFixture) => {
    const pendingRequests = new Set();
    context.on('request', (request) => pendingRequests.add(request));
    context.on('response', (response) => pendingRequests.delete(response.request()));
    context.on('requestfailed', (request) => pendingRequests.delete(request));
    return provideFixture(async (page) => {
      // A request that a closed page had in flight never ends.
      const countPendingRequests = async () => {
        await waitForStableDom(page);
        return [...pendingRequests].filter((request) => request.frame().page() === page).length;
      };
      await expect.poll(countPendingRequests, { intervals: [0] }).toBe(0);
      await waitForStableDom(page);
    });
  },
});

/** `/tasks/[id]/edit` becomes `routes/tasks-id-edit.<state>`. */
function buildName(pattern: string, state: string) {
  return `routes/${pattern.match(/\w+/g)?.join('-') ?? 'home'}.${state}`;
}

/** Opens `path` as the browser's Back button does, which is much faster than a page load. */
async function navigateInApp(page, path: string) {
  await page.getByRole('heading').first().waitFor();
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await waitForStableDom(page);
}

for (const { name, account, routes: allEntries } of ROUTE_GROUPS) {
  const entries = allEntries.filter((entry) => ROUTE_FILTER.test([entry].flat()[0]));
  if (entries.length === 0) continue;

  test(`${name} routes`, async ({
    openApp,
    context,
    request,
    server,
    captureScreen,
    waitForResponses,
  }) => {
    const routes = await resolveDemoRoutes({ account, routes: entries }, request, server.url);
    const capturedTexts = new Set();

    /** Skips a state with the same text as an earlier one, as on a route that reads nothing. */
    async function captureState(page, pattern: string, state: string) {
      const key = `${pattern} ${await page.locator('body').innerText()}`;
      if (capturedTexts.has(key)) return;
      capturedTexts.add(key);
      await captureScreen(page, buildName(pattern, state), { isFullHeight: state === 'data' });
    }

    const page = await openApp(accounts[account]);
    for (const { pattern, path } of routes) {
      await navigateInApp(page, path);
      await waitForResponses(page);
      await captureState(page, pattern, 'data');
      await context.setOffline(true);
      await waitForStableDom(page);
      await captureState(page, pattern, 'offline');
      await context.setOffline(false);
    }
    await waitForResponses(page);
    await page.close();

    // A new tab has an empty cache, which stays empty because every read fails.
    const isScreenCall = (url) => url.origin === server.url && !SESSION_PATH.test(url.pathname);
    await context.route(isScreenCall, (route) => route.abort());
    const uncachedPage = await openApp(accounts[account]);
    for (const { pattern, path } of routes) {
      const failRequests = await holdRequests(context, isScreenCall);
      await navigateInApp(uncachedPage, path);
      await captureState(uncachedPage, pattern, 'loading');
      failRequests();
      await waitForResponses(uncachedPage);
      await captureState(uncachedPage, pattern, 'error');
    }
  });

  if (!account) continue;
  test.describe('an empty university', () => {
    test.use({ seed: 'university' });

    test(`${name} routes`, async ({ openApp, server, captureScreen, waitForResponses }) => {
      const page = await openApp(await MEMBER_FACTORIES[account](server.database));
      for (const { pattern, path } of await resolveRoutes(entries, () => UNKNOWN_ID)) {
        await navigateInApp(page, path);
        await waitForResponses(page);
        await captureScreen(page, buildName(pattern, 'empty'));
      }
    });
  });
}
