import type { AppContext } from '../../core/context.ts';
import { getMonthRange } from '../../core/dates.ts';
import type { Router } from '../../core/routing.ts';
import { idParamsSchema, noContentSchema } from '../../core/schemas.ts';
import { correctAttendanceDay } from './correction-service.ts';
import { monthQuerySchema } from './schemas.ts';
import * as schemas from './supervision-schemas.ts';
import { getStaffAttendance, getUnitToday } from './supervision-service.ts';

export function registerSupervisionRoutes(router: Router, context: AppContext): void {
  router.get(
    '/attendance/unit-today',
    {
      schema: {
        operationId: 'getUnitToday',
        querystring: schemas.unitTodayQuerySchema,
        response: { 200: schemas.unitTodaySchema },
      },
    },
    ({ actor, query }) => getUnitToday(context, actor, query.unitId),
  );

  router.get(
    '/staff/:id/attendance',
    {
      schema: {
        operationId: 'getStaffAttendance',
        params: idParamsSchema,
        querystring: monthQuerySchema,
        response: { 200: schemas.staffAttendanceSchema },
      },
    },
    ({ actor, params, query }) =>
      getStaffAttendance(context, actor, params.id, getMonthRange(query.month)),
  );

  router.put(
    '/staff/:id/attendance/:date/correction',
    {
      schema: {
        operationId: 'correctAttendanceDay',
        params: schemas.staffDayParamsSchema,
        body: schemas.correctionInputSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params, body }, reply) => {
      await correctAttendanceDay(context, actor, params, body);
      return reply.status(204).send();
    },
  );
}
