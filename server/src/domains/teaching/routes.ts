import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema } from '../../core/schemas.ts';
import { semesterSchema } from './semester-schemas.ts';
import { listSemesters } from './semester-service.ts';

export function registerTeachingRoutes(router: Router, context: AppContext): void {
  router.get(
    '/semesters',
    {
      schema: { operationId: 'listSemesters', response: { 200: createListSchema(semesterSchema) } },
    },
    async ({ actor }) => ({ items: await listSemesters(context, actor) }),
  );
}
