import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { adminSummarySchema } from './setup-schemas.ts';
import { getAdminSummary } from './setup-service.ts';

export function registerSetupRoutes(router: Router, context: AppContext): void {
  router.get(
    '/admin/summary',
    { schema: { operationId: 'getAdminSummary', response: { 200: adminSummarySchema } } },
    ({ actor }) => getAdminSummary(context, actor),
  );
}
