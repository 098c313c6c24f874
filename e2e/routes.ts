import testLogins from '../dev/test-logins.json' with { type: 'json' };

/** Resolves a route's `[parameter]` to the id of the first item of an API list. */
function selectFirstId(listPath: string) {
  return async (fetchJson) => (await fetchJson(listPath)).items[0].id;
}

/**
 * Every route, for the accessibility test and the screenshots. An entry is a pattern, or a pattern
 * with the function that resolves its `[parameter]`.
 */
export const ROUTE_GROUPS = [
  { name: 'signed-out', account: null, routes: ['/sign-in', '/reset-password', '/+not-found'] },
  {
    name: 'daily',
    account: 'lecturer',
    routes: [
      '/',
      '/more',
      ['/groups/[name]', () => 'hr'],
      '/notifications',
      '/attendance',
      '/attendance?tab=history',
      ['/attendance-records/[id]', selectFirstId('/attendance?month=2027-03')],
      '/schedule',
      ['/sessions/[id]', selectFirstId('/schedule')],
      '/sessions',
      '/semester-overview',
      '/documents',
      '/profile',
      '/profile/edit',
      '/settings',
      '/settings/calendar',
      '/settings/password',
    ],
  },
  {
    name: 'request and process',
    account: 'lecturer',
    routes: [
      '/leave-balance',
      '/requests',
      '/requests/leave',
      '/requests/overtime',
      '/requests/explanation',
      ['/requests/[id]', selectFirstId('/requests')],
      [
        '/requests/cancellation?sourceId=[id]',
        selectFirstId('/requests?kind=leave&status=approved'),
      ],
      ['/requests/class-change?sessionId=[id]', selectFirstId('/schedule?week=2027-04-05')],
      '/processes',
      ['/processes/[id]', selectFirstId('/processes')],
      '/processes/library',
      ['/processes/library/[id]', selectFirstId('/process-templates')],
      ['/processes/start?templateId=[id]', selectFirstId('/process-templates')],
    ],
  },
  {
    name: 'unit head',
    account: 'head',
    routes: [
      '/tasks',
      '/tasks/new',
      '/tasks/statistics?scope=unit',
      ['/tasks/[id]', selectFirstId('/tasks?status=in_progress')],
      ['/tasks/[id]/edit', selectFirstId('/tasks?scope=unit')],
      '/approvals',
      '/approve-several',
      '/acting-head',
      '/acting-head/new',
      '/timesheet',
      '/unit-today',
      ['/unit-today/[staffId]', async (fetchJson) => (await fetchJson('/me')).id],
    ],
  },
  {
    name: 'staff administration',
    account: 'hr',
    routes: [
      '/admin',
      '/admin/audit',
      '/admin/campuses',
      '/admin/import/staff',
      '/admin/profile-changes',
      '/admin/quotas',
      '/admin/staff',
      '/admin/staff/new',
      ['/admin/staff/[id]', selectFirstId('/staff')],
      ['/admin/staff/[id]/edit', selectFirstId('/staff')],
      ['/admin/staff/[id]/handover', selectFirstId('/staff')],
      '/admin/units',
      '/admin/units/new',
      ['/admin/units/[id]', selectFirstId('/units')],
      ['/admin/units/[id]/edit', selectFirstId('/units')],
    ],
  },
  {
    name: 'university administration',
    account: 'hr',
    routes: [
      '/admin/university',
      '/admin/university/edit',
      '/admin/holidays',
      '/admin/leave-types',
      '/admin/leave-types/new',
      ['/admin/leave-types/[id]', selectFirstId('/leave-types')],
      '/admin/semesters',
      '/admin/semesters/new',
      ['/admin/semesters/[id]', selectFirstId('/semesters')],
      '/admin/templates',
      '/admin/templates/new',
      '/admin/templates/starters',
      ['/admin/templates/[id]', selectFirstId('/process-templates')],
      '/admin/import/timetable',
      '/admin/timetable',
      '/admin/timetable/new',
      ['/admin/timetable/[id]', selectFirstId('/teaching-sessions')],
    ],
  },
];

/** Returns `{ pattern, path }` for each route. `getParameter` receives the entry's resolver. */
export function resolveRoutes(routes, getParameter) {
  return Promise.all(
    routes.map(async (entry) => {
      const [pattern, resolveParameter] = [entry].flat();
      const parameter = resolveParameter && (await getParameter(resolveParameter));
      return { pattern, path: pattern.replace(/\[\w+\]/, parameter) };
    }),
  );
}

/** Fills each route's `[parameter]` with a demo record that the group's account may read. */
export async function resolveDemoRoutes({ account, routes }, request, apiUrl: string) {
  const fetchJson = account && (await createJsonFetcher(request, apiUrl, account));
  return resolveRoutes(routes, (resolveParameter) => resolveParameter(fetchJson));
}

async function createJsonFetcher(request, apiUrl: string, account: string) {
  const data = { email: testLogins.accounts[account].email, password: testLogins.password };
  const { accessToken } = await (await request.post(`${apiUrl}/auth/login`, { data })).json();
  const options = { headers: { Authorization: `Bearer ${accessToken}` }, failOnStatusCode: true };
  return async (path: string) => (await request.get(`${apiUrl}${path}`, options)).json();
}
