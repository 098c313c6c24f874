import type { AppContext } from '../../core/context.ts';
import { createPageSchema } from '../../core/pagination.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema, idParamsSchema } from '../../core/schemas.ts';
import { sendDownload } from '../file/transfer.ts';
import { colleagueSchema, directoryQuerySchema, unitNameSchema } from './directory-schemas.ts';
import { listColleagues, listUnitNames, openAvatar } from './directory-service.ts';

export function registerDirectoryRoutes(router: Router, context: AppContext): void {
  router.get(
    '/directory/staff',
    {
      schema: {
        operationId: 'listColleagues',
        querystring: directoryQuerySchema,
        response: { 200: createPageSchema(colleagueSchema) },
      },
    },
    ({ query }) => listColleagues(context, query),
  );

  router.get(
    '/directory/units',
    {
      schema: { operationId: 'listUnitNames', response: { 200: createListSchema(unitNameSchema) } },
    },
    async () => ({ items: await listUnitNames(context.database) }),
  );

  router.get(
    '/staff/:id/avatar',
    { schema: { operationId: 'downloadAvatar', params: idParamsSchema } },
    async ({ params }, reply) => sendDownload(reply, await openAvatar(context, params.id)),
  );
}
