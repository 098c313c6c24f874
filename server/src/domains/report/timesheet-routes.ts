import type { AppContext } from '../../core/context.ts';
import { createPageSchema } from '../../core/pagination.ts';
import type { Router } from '../../core/routing.ts';
import { sendDownload } from '../file/transfer.ts';
import {
  timesheetEntrySchema,
  timesheetListQuerySchema,
  timesheetQuerySchema,
  timesheetSummarySchema,
} from './timesheet-schemas.ts';
import * as service from './timesheet-service.ts';

export function registerTimesheetRoutes(router: Router, context: AppContext): void {
  router.get(
    '/timesheet',
    {
      schema: {
        operationId: 'listTimesheetEntries',
        querystring: timesheetListQuerySchema,
        response: { 200: createPageSchema(timesheetEntrySchema) },
      },
    },
    ({ actor, query }) => service.listTimesheetEntries(context, actor, query),
  );

  router.get(
    '/timesheet/summary',
    {
      schema: {
        operationId: 'getTimesheetSummary',
        querystring: timesheetQuerySchema,
        response: { 200: timesheetSummarySchema },
      },
    },
    ({ actor, query }) => service.getTimesheetSummary(context, actor, query),
  );

  router.get(
    '/timesheet/workbook',
    {
      schema: {
        operationId: 'downloadTimesheetWorkbook',
        description: 'An XLSX file in the language of the Accept-Language header.',
        querystring: timesheetQuerySchema,
      },
    },
    async ({ actor, query }, reply) =>
      sendDownload(reply, await service.buildTimesheetWorkbook(context, actor, query)),
  );
}
