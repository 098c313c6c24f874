import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { chronologicalPageQuerySchema } from '../request/schemas.ts';
import { approvalQueueSchema, decisionHistorySchema } from './schemas.ts';
import { listPastDecisions, listPendingApprovals } from './service.ts';

export function registerApprovalRoutes(router: Router, context: AppContext): void {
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
