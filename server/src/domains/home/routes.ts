import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { homeSchema } from './schemas.ts';
import { getHome } from './service.ts';

export function registerHomeRoutes(router: Router, context: AppContext): void {
  router.get(
    '/home',
    { schema: { operationId: 'getHome', response: { 200: homeSchema } } },
    ({ actor }) => getHome(context, actor),
  );
}
