import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema, idParamsSchema, noContentSchema } from '../../core/schemas.ts';
import { newSemesterSchema, semesterPatchSchema, semesterSchema } from './semester-schemas.ts';
import * as service from './semester-service.ts';

export function registerSemesterRoutes(router: Router, context: AppContext): void {
  router.get(
    '/semesters',
    {
      schema: { operationId: 'listSemesters', response: { 200: createListSchema(semesterSchema) } },
    },
    async ({ actor }) => ({ items: await service.listSemesters(context, actor) }),
  );

  router.post(
    '/semesters',
    {
      schema: {
        operationId: 'createSemester',
        body: newSemesterSchema,
        response: { 201: semesterSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return service.createSemester(context, actor, body);
    },
  );

  router.patch(
    '/semesters/:id',
    {
      schema: {
        operationId: 'updateSemester',
        params: idParamsSchema,
        body: semesterPatchSchema,
        response: { 200: semesterSchema },
      },
    },
    ({ actor, params, body }) => service.updateSemester(context, actor, params.id, body),
  );

  router.delete(
    '/semesters/:id',
    {
      schema: {
        operationId: 'deleteSemester',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await service.deleteSemester(context, actor, params.id);
      return reply.status(204).send();
    },
  );
}
