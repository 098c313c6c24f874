import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema, idParamsSchema, noContentSchema } from '../../core/schemas.ts';
import { additionalCampusSchema, campusPatchSchema, newCampusSchema } from './campus-schemas.ts';
import * as service from './campus-service.ts';

export function registerCampusRoutes(router: Router, context: AppContext): void {
  router.get(
    '/campuses',
    {
      schema: {
        operationId: 'listCampuses',
        response: { 200: createListSchema(additionalCampusSchema) },
      },
    },
    async ({ actor }) => ({ items: await service.listCampuses(context, actor) }),
  );

  router.post(
    '/campuses',
    {
      schema: {
        operationId: 'createCampus',
        body: newCampusSchema,
        response: { 201: additionalCampusSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return service.createCampus(context, actor, body);
    },
  );

  router.patch(
    '/campuses/:id',
    {
      schema: {
        operationId: 'updateCampus',
        params: idParamsSchema,
        body: campusPatchSchema,
        response: { 200: additionalCampusSchema },
      },
    },
    ({ actor, params, body }) => service.updateCampus(context, actor, params.id, body),
  );

  router.delete(
    '/campuses/:id',
    {
      schema: {
        operationId: 'deleteCampus',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await service.deleteCampus(context, actor, params.id);
      return reply.status(204).send();
    },
  );
}
