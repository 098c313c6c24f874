import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { idParamsSchema } from '../../core/schemas.ts';
import { leaveStatementSchema, newLeaveAdjustmentSchema } from './adjustment-schemas.ts';
import { adjustLeaveBalance, getLeaveStatement } from './adjustment-service.ts';
import { balanceQuerySchema } from './leave-schemas.ts';

export function registerAdjustmentRoutes(router: Router, context: AppContext): void {
  router.get(
    '/staff/:id/leave-statement',
    {
      schema: {
        operationId: 'getLeaveStatement',
        params: idParamsSchema,
        querystring: balanceQuerySchema,
        response: { 200: leaveStatementSchema },
      },
    },
    ({ actor, params, query }) => getLeaveStatement(context, actor, params.id, query.year),
  );

  router.post(
    '/staff/:id/leave-adjustments',
    {
      schema: {
        operationId: 'adjustLeaveBalance',
        params: idParamsSchema,
        body: newLeaveAdjustmentSchema,
        response: { 201: leaveStatementSchema },
      },
    },
    ({ actor, params, body }, reply) => {
      reply.status(201);
      return adjustLeaveBalance(context, actor, params.id, body);
    },
  );
}
