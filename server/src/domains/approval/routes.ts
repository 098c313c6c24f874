import type { AppContext } from '../../core/context.ts';
import { chronologicalPageQuerySchema } from '../../core/pagination.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema } from '../../core/schemas.ts';
import { registerActingHeadRoutes } from './acting-head-routes.ts';
import { approvalBatchSchema, approvalResultSchema } from './batch-schemas.ts';
import { approveItems } from './batch-service.ts';
import { approvalQueueSchema, decisionHistorySchema } from './schemas.ts';
import { listPastDecisions, listPendingApprovals } from './service.ts';

export function registerApprovalRoutes(router: Router, context: AppContext): void {
  registerActingHeadRoutes(router, context);

  router.get(
    '/approvals',
    {
      schema: {
        operationId: 'listPendingApprovals',
        querystring: chronologicalPageQuerySchema,
        response: { 200: approvalQueueSchema },
      },
    },
    ({ actor, query }) => listPendingApprovals(context, actor, query),
  );

  router.post(
    '/approvals/batch',
    {
      schema: {
        operationId: 'approveItems',
        body: approvalBatchSchema,
        response: { 200: createListSchema(approvalResultSchema) },
      },
    },
    async ({ actor, body }) => ({ items: await approveItems(context, actor, body.items) }),
  );

  router.get(
    '/approvals/history',
    {
      schema: {
        operationId: 'listPastDecisions',
        querystring: chronologicalPageQuerySchema,
        response: { 200: decisionHistorySchema },
      },
    },
    ({ actor, query }) => listPastDecisions(context, actor, query),
  );
}
