import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema, idParamsSchema } from '../../core/schemas.ts';
import { listLeaveBalances } from './balance-service.ts';
import { previewLeave } from './kinds/leave-service.ts';
import {
  balanceQuerySchema,
  leaveBalanceSchema,
  leavePreviewQuerySchema,
  leavePreviewSchema,
} from './leave-schemas.ts';
import { leaveTypePatchSchema, leaveTypeSchema, newLeaveTypeSchema } from './leave-type-schemas.ts';
import { createLeaveType, listLeaveTypes, updateLeaveType } from './leave-type-service.ts';

export function registerLeaveRoutes(router: Router, context: AppContext): void {
  router.get(
    '/leave-types',
    {
      schema: {
        operationId: 'listLeaveTypes',
        response: { 200: createListSchema(leaveTypeSchema) },
      },
    },
    async ({ actor }) => ({ items: await listLeaveTypes(context, actor) }),
  );

  router.post(
    '/leave-types',
    {
      schema: {
        operationId: 'createLeaveType',
        body: newLeaveTypeSchema,
        response: { 201: leaveTypeSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return createLeaveType(context, actor, body);
    },
  );

  router.patch(
    '/leave-types/:id',
    {
      schema: {
        operationId: 'updateLeaveType',
        params: idParamsSchema,
        body: leaveTypePatchSchema,
        response: { 200: leaveTypeSchema },
      },
    },
    ({ actor, params, body }) => updateLeaveType(context, actor, params.id, body),
  );

  router.get(
    '/leave-balances',
    {
      schema: {
        operationId: 'listLeaveBalances',
        querystring: balanceQuerySchema,
        response: { 200: createListSchema(leaveBalanceSchema) },
      },
    },
    async ({ actor, query }) => ({ items: await listLeaveBalances(context, actor, query.year) }),
  );

  router.get(
    '/leave-preview',
    {
      schema: {
        operationId: 'previewLeave',
        querystring: leavePreviewQuerySchema,
        response: { 200: leavePreviewSchema },
      },
    },
    ({ actor, query }) => previewLeave(context, actor, query),
  );
}
