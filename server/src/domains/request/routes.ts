import type { AppContext } from '../../core/context.ts';
import { decisionSchema } from '../../core/decision.ts';
import type { Router } from '../../core/routing.ts';
import { idParamsSchema } from '../../core/schemas.ts';
import { sendDownload } from '../file/transfer.ts';
import { registerAdjustmentRoutes } from './adjustment-routes.ts';
import { classChangeSuggestionsSchema } from './class-change-schemas.ts';
import { registerLeaveRoutes } from './leave-routes.ts';
import {
  newRequestSchema,
  requestPageSchema,
  requestQuerySchema,
  requestSchema,
} from './schemas.ts';
import { createRequest, decideRequest, withdrawRequest } from './service.ts';
import { suggestClassChanges } from './suggestion-service.ts';
import { getRequest, listOwnRequests, openAttachment } from './view-service.ts';

export function registerRequestRoutes(router: Router, context: AppContext): void {
  registerLeaveRoutes(router, context);
  registerAdjustmentRoutes(router, context);

  router.get(
    '/teaching-sessions/:id/suggestions',
    {
      schema: {
        operationId: 'suggestClassChanges',
        params: idParamsSchema,
        response: { 200: classChangeSuggestionsSchema },
      },
    },
    ({ actor, params }) => suggestClassChanges(context, actor, params.id),
  );

  router.get(
    '/requests',
    {
      schema: {
        operationId: 'listRequests',
        querystring: requestQuerySchema,
        response: { 200: requestPageSchema },
      },
    },
    ({ actor, query }) => listOwnRequests(context, actor, query),
  );

  router.post(
    '/requests',
    {
      schema: {
        operationId: 'createRequest',
        body: newRequestSchema,
        response: { 201: requestSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return createRequest(context, actor, body);
    },
  );

  router.get(
    '/requests/:id',
    {
      schema: {
        operationId: 'getRequest',
        params: idParamsSchema,
        response: { 200: requestSchema },
      },
    },
    ({ actor, params }) => getRequest(context, actor, params.id),
  );

  router.post(
    '/requests/:id/decision',
    {
      schema: {
        operationId: 'decideRequest',
        params: idParamsSchema,
        body: decisionSchema,
        response: { 200: requestSchema },
      },
    },
    ({ actor, params, body }) => decideRequest(context, actor, params.id, body),
  );

  router.post(
    '/requests/:id/withdraw',
    {
      schema: {
        operationId: 'withdrawRequest',
        params: idParamsSchema,
        response: { 200: requestSchema },
      },
    },
    ({ actor, params }) => withdrawRequest(context, actor, params.id),
  );

  router.get(
    '/requests/:id/attachment',
    { schema: { operationId: 'downloadRequestAttachment', params: idParamsSchema } },
    async ({ actor, params }, reply) =>
      sendDownload(reply, await openAttachment(context, actor, params.id)),
  );
}
