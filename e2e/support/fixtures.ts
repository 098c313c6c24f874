import { expect, test as baseTest } from '@playwright/test';

import { seedDemoUniversity } from '../../server/dev/seed/index.ts';
import { createUniversity } from '../../server/test/factories/calendar.ts';
import { parseCampusTime, TIME_ZONE } from '../../server/test/support/time.ts';
import { startTestServer } from './server.ts';

export { expect };

const SEED_FUNCTIONS = {
  empty: async () => {},
  university: ({ database }) => createUniversity(database),
  demo: (context) => {
    context.clock.setTime(parseCampusTime('2027-03-24 07:18'));
    return seedDemoUniversity(context, TIME_ZONE);
  },
};

export const test = baseTest.extend({
  /** A key of SEED_FUNCTIONS. */
  seed: ['university', { option: true }],

  server: async ({ seed }, provideFixture, testInfo) => {
    const server = await startTestServer(testInfo.outputPath('storage'), SEED_FUNCTIONS[seed]);
    await provideFixture(server);
    await server.stopServer();
  },

  /** Opens the app in a new tab, signed in as `member` unless it is null. `parameters` are the dev panel's. */
  openApp: async ({ context, server }, provideFixture) => {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await provideFixture(async (member, route = '/', parameters = {}) => {
      const url = new URL(route, process.env.E2E_PREVIEW_URL);
      const allParameters = {
        apiUrl: server.url,
        ...(member && { account: member.email }),
        ...parameters,
      };
      for (const [name, value] of Object.entries(allParameters)) url.searchParams.set(name, value);
      const page = await context.newPage();
      await page.goto(url.href);
      return page;
    });
    expect(pageErrors).toEqual([]);
  },
});

export function getButton(page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the current one stay in the page, so text is matched only where it is visible. */
export function getVisibleText(page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
