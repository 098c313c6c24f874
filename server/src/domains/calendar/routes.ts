import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema, idParamsSchema, noContentSchema } from '../../core/schemas.ts';
import * as schemas from './schemas.ts';
import * as service from './service.ts';

export function registerCalendarRoutes(router: Router, context: AppContext): void {
  router.get(
    '/university',
    { schema: { operationId: 'getUniversity', response: { 200: schemas.universitySchema } } },
    () => service.getUniversity(context.database),
  );

  router.patch(
    '/university',
    {
      schema: {
        operationId: 'updateUniversity',
        body: schemas.universityPatchSchema,
        response: { 200: schemas.universitySchema },
      },
    },
    ({ actor, body }) => service.updateUniversity(context, actor, body),
  );

  router.get(
    '/time-zones',
    {
      schema: {
        operationId: 'listTimeZones',
        response: { 200: createListSchema(schemas.timeZoneOptionSchema) },
      },
    },
    async ({ actor }) => ({ items: await service.listTimeZones(context, actor) }),
  );

  router.get(
    '/holidays',
    {
      schema: {
        operationId: 'listHolidays',
        querystring: schemas.holidayQuerySchema,
        response: { 200: createListSchema(schemas.holidaySchema) },
      },
    },
    async ({ query }) => ({ items: await service.listHolidays(context.database, query) }),
  );

  router.post(
    '/holidays',
    {
      schema: {
        operationId: 'createHoliday',
        body: schemas.newHolidaySchema,
        response: { 201: schemas.holidaySchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return service.createHoliday(context, actor, body);
    },
  );

  router.patch(
    '/holidays/:id',
    {
      schema: {
        operationId: 'updateHoliday',
        params: idParamsSchema,
        body: schemas.holidayPatchSchema,
        response: { 200: schemas.holidaySchema },
      },
    },
    ({ actor, params, body }) => service.updateHoliday(context, actor, params.id, body),
  );

  router.delete(
    '/holidays/:id',
    {
      schema: {
        operationId: 'deleteHoliday',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await service.deleteHoliday(context, actor, params.id);
      return reply.status(204).send();
    },
  );
}
