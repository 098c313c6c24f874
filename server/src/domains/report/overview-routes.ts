import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { idParamsSchema } from '../../core/schemas.ts';
import { semesterOverviewSchema } from './overview-schemas.ts';
import { getSemesterOverview } from './overview-service.ts';

export function registerOverviewRoutes(router: Router, context: AppContext): void {
  router.get(
    '/semesters/:id/overview',
    {
      schema: {
        operationId: 'getSemesterOverview',
        params: idParamsSchema,
        response: { 200: semesterOverviewSchema },
      },
    },
    ({ actor, params }) => getSemesterOverview(context, actor, params.id),
  );
}
