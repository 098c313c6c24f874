import type { AppContext } from '../../core/context.ts';
import { createPageSchema } from '../../core/pagination.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema, idParamsSchema, noContentSchema } from '../../core/schemas.ts';
import { directoryQuerySchema } from '../staff/directory-schemas.ts';
import * as schemas from './quota-schemas.ts';
import { listLecturerWorkloads, listWorkloadSessions, setQuota } from './quota-service.ts';
import { workloadSessionSchema } from './schedule-schemas.ts';

export function registerQuotaRoutes(router: Router, context: AppContext): void {
  router.get(
    '/schedule/sessions',
    {
      schema: {
        operationId: 'listWorkloadSessions',
        querystring: schemas.workloadSessionQuerySchema,
        response: { 200: createListSchema(workloadSessionSchema) },
      },
    },
    async ({ actor, query }) => ({ items: await listWorkloadSessions(context, actor, query) }),
  );

  router.get(
    '/semesters/:id/quotas',
    {
      schema: {
        operationId: 'listLecturerWorkloads',
        params: idParamsSchema,
        querystring: directoryQuerySchema,
        response: { 200: createPageSchema(schemas.lecturerWorkloadSchema) },
      },
    },
    ({ actor, params, query }) => listLecturerWorkloads(context, actor, params.id, query),
  );

  router.put(
    '/semesters/:id/quotas/:staffId',
    {
      schema: {
        operationId: 'setTeachingQuota',
        params: schemas.quotaParamsSchema,
        body: schemas.quotaInputSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params, body }, reply) => {
      await setQuota(context, actor, params, body);
      return reply.status(204).send();
    },
  );
}
