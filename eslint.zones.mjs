/** From the top down: a layer imports only those after it. */
const APP_LAYERS = ['dev', 'app', 'components', 'domains', 'core', 'tokens'];

/** From the bottom up: a server domain imports only those before it. */
// prettier-ignore
const SERVER_DOMAINS = [
  'audit', 'file', 'notification', 'calendar', 'auth', 'staff', 'unit', 'teaching', 'document',
  'attendance', 'request', 'task', 'process', 'approval', 'import', 'report', 'home',
];

const DOMAINS_DIRECTORY = 'server/src/domains';
const ROUTES = `${DOMAINS_DIRECTORY}/**/*routes.ts`;
const SERVICES = `${DOMAINS_DIRECTORY}/**/*service.ts`;
const REPOSITORIES = `${DOMAINS_DIRECTORY}/**/*repository.ts`;

export const appImportZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: [...APP_LAYERS.slice(0, index + 1), 'server', 'testing'],
  })),
  { target: ['index.tsx', 'AppRoot.tsx'], from: 'dev' },
  { target: 'components/ui', from: 'domains' },
  { target: 'components/ui', from: 'components', except: ['ui'] },
];

export const serverImportZones = [
  ...SERVER_DOMAINS.map((domain, index) => ({
    target: `${DOMAINS_DIRECTORY}/${domain}`,
    from: DOMAINS_DIRECTORY,
    except: SERVER_DOMAINS.slice(0, index + 1),
  })),
  { target: 'server/src', from: ['dev', 'server/dev', 'server/test'] },
  { target: ['server/src/core', 'server/src/database'], from: DOMAINS_DIRECTORY },
  { target: ROUTES, from: REPOSITORIES },
  { target: SERVICES, from: ROUTES },
  { target: REPOSITORIES, from: [ROUTES, SERVICES] },
];
