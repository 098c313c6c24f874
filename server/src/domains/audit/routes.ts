import type { AppContext } from '../../core/context.ts';
import { createPageSchema } from '../../core/pagination.ts';
import type { Router } from '../../core/routing.ts';
import { auditEntrySchema, auditQuerySchema } from './schemas.ts';
import { listAuditEntries } from './service.ts';

export function registerAuditRoutes(router: Router, context: AppContext): void {
  router.get(
    '/audit-entries',
    {
      schema: {
        operationId: 'listAuditEntries',
        querystring: auditQuerySchema,
        response: { 200: createPageSchema(auditEntrySchema) },
      },
    },
    ({ actor, query }) => listAuditEntries(context, actor, query),
  );
}
