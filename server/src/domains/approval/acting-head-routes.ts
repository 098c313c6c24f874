import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { idParamsSchema, noContentSchema } from '../../core/schemas.ts';
import {
  actingHeadPageSchema,
  actingHeadQuerySchema,
  actingHeadSchema,
  newActingHeadSchema,
} from './acting-head-schemas.ts';
import { appointActingHead, endActingHead, listActingHeads } from './acting-head-service.ts';

export function registerActingHeadRoutes(router: Router, context: AppContext): void {
  router.get(
    '/acting-heads',
    {
      schema: {
        operationId: 'listActingHeads',
        querystring: actingHeadQuerySchema,
        response: { 200: actingHeadPageSchema },
      },
    },
    ({ actor, query }) => listActingHeads(context, actor, query),
  );

  router.post(
    '/acting-heads',
    {
      schema: {
        operationId: 'appointActingHead',
        body: newActingHeadSchema,
        response: { 201: actingHeadSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return appointActingHead(context, actor, body);
    },
  );

  router.delete(
    '/acting-heads/:id',
    {
      schema: {
        operationId: 'endActingHead',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await endActingHead(context, actor, params.id);
      return reply.status(204).send();
    },
  );
}
