import { readdirSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';

import testLogins from '../dev/test-logins.json' with { type: 'json' };
import { resolveDemoRoutes, ROUTE_GROUPS } from './routes.ts';
import { expect, getVisibleText, test } from './support/fixtures.ts';

const MIN_TARGET_SIZE = 44;
const TARGET_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
const TARGET_SELECTOR = [
  'input',
  'textarea',
  ...TARGET_ROLES.map((role) => `[role=${role}]`),
].join();
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const FAILURE_TITLE = /^(Not available|Could not load this|Something went wrong)$/;

function listRouteFiles() {
  return readdirSync(new URL('../app', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
}

async function findAxeViolations(page) {
  // Legacy mode opens no second page for each run, and the app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.map(
    ({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0].html} ${nodes[0].failureSummary}`,
  );
}

async function findSmallTargets(page) {
  const targets = await page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `touch target "${name}" is ${width} x ${height}`);
}

async function auditRoute(page, route: string) {
  await page.goto(new URL(route, page.url()).href);
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  if (route !== '/+not-found') {
    expect.soft(await getVisibleText(page, FAILURE_TITLE).allTextContents(), route).toEqual([]);
  }
  expect.soft(await findAxeViolations(page), route).toEqual([]);
  expect.soft(await findSmallTargets(page), route).toEqual([]);
}

test.use({ seed: 'demo', contextOptions: { reducedMotion: 'reduce' } });

test('ROUTE_GROUPS lists every route file', () => {
  const listedPaths = ROUTE_GROUPS.flatMap(({ routes }) =>
    routes.map((entry) => [entry].flat()[0].split('?')[0]),
  );
  expect(new Set(listedPaths)).toEqual(new Set(listRouteFiles()));
});

for (const group of ROUTE_GROUPS) {
  test(`the ${group.name} routes pass axe and have 44-point targets`, async ({
    openApp,
    request,
    server,
  }) => {
    test.slow();
    const routes = await resolveDemoRoutes(group, request, server.url);
    const page = await openApp(testLogins.accounts[group.account]);
    await page.getByRole('heading').first().waitFor();
    for (const { pattern, path } of routes) await test.step(pattern, () => auditRoute(page, path));
  });
}
