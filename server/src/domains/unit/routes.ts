import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema, idParamsSchema } from '../../core/schemas.ts';
import { registerCampusRoutes } from './campus-routes.ts';
import { newUnitSchema, unitPatchSchema, unitSchema } from './schemas.ts';
import * as service from './service.ts';

export function registerUnitRoutes(router: Router, context: AppContext): void {
  registerCampusRoutes(router, context);

  router.get(
    '/units',
    { schema: { operationId: 'listUnits', response: { 200: createListSchema(unitSchema) } } },
    async ({ actor }) => ({ items: await service.listUnits(context, actor) }),
  );

  router.post(
    '/units',
    { schema: { operationId: 'createUnit', body: newUnitSchema, response: { 201: unitSchema } } },
    ({ actor, body }, reply) => {
      reply.status(201);
      return service.createUnit(context, actor, body);
    },
  );

  router.get(
    '/units/:id',
    { schema: { operationId: 'getUnit', params: idParamsSchema, response: { 200: unitSchema } } },
    ({ actor, params }) => service.getUnit(context, actor, params.id),
  );

  router.patch(
    '/units/:id',
    {
      schema: {
        operationId: 'updateUnit',
        params: idParamsSchema,
        body: unitPatchSchema,
        response: { 200: unitSchema },
      },
    },
    ({ actor, params, body }) => service.updateUnit(context, actor, params.id, body),
  );
}
