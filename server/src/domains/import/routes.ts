import { requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { receiveUpload, sendDownload } from '../file/transfer.ts';
import {
  staffImportQuerySchema,
  staffImportReportSchema,
  templateParamsSchema,
  timetableImportQuerySchema,
  timetableImportReportSchema,
} from './schemas.ts';
import { importStaff } from './staff/service.ts';
import { buildTemplate } from './template-service.ts';
import { importTimetable } from './timetable/service.ts';

const UPLOAD_SCHEMA = {
  description:
    'Multipart: an XLSX or CSV `file`. Without `dryRun`, any error is a 422 that writes nothing.',
  consumes: ['multipart/form-data'],
};

/** The routes check the role themselves, so that a refused user's file is never received. */
export function registerImportRoutes(router: Router, context: AppContext): void {
  router.post(
    '/imports/staff',
    {
      schema: {
        operationId: 'importStaff',
        ...UPLOAD_SCHEMA,
        querystring: staffImportQuerySchema,
        response: { 200: staffImportReportSchema },
      },
    },
    (request) => {
      const { actor, query } = request;
      requireHrAdmin(actor);
      return receiveUpload(request, (upload) => importStaff(context, actor, upload, query));
    },
  );

  router.post(
    '/imports/timetable',
    {
      schema: {
        operationId: 'importTimetable',
        ...UPLOAD_SCHEMA,
        querystring: timetableImportQuerySchema,
        response: { 200: timetableImportReportSchema },
      },
    },
    (request) => {
      const { actor, query } = request;
      requireHrAdmin(actor);
      return receiveUpload(request, (upload) => importTimetable(context, actor, upload, query));
    },
  );

  router.get(
    '/imports/:kind/template',
    { schema: { operationId: 'downloadImportTemplate', params: templateParamsSchema } },
    async ({ actor, params }, reply) => {
      requireHrAdmin(actor);
      return sendDownload(reply, await buildTemplate(params.kind, actor.language));
    },
  );
}
