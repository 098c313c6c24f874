import type { AppContext } from '../../core/context.ts';
import { getMonthRange } from '../../core/dates.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema, idParamsSchema } from '../../core/schemas.ts';
import { sendSerializedList } from '../../core/serializer.ts';
import { fileReferenceSchema } from '../file/schemas.ts';
import { sendDownload } from '../file/transfer.ts';
import { recordCheckIn, recordCheckOut } from './check-service.ts';
import { listExplainableDays } from './explanation-service.ts';
import { getAttendanceRecord, getOwnHistory } from './history-service.ts';
import { attachPhoto, openPhoto } from './photo-service.ts';
import * as schemas from './schemas.ts';
import { registerSupervisionRoutes } from './supervision-routes.ts';

export function registerAttendanceRoutes(router: Router, context: AppContext): void {
  registerSupervisionRoutes(router, context);

  router.post(
    '/attendance/checkin',
    {
      schema: {
        operationId: 'recordCheckIn',
        body: schemas.checkInSchema,
        response: { 201: schemas.attendanceRecordSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return recordCheckIn(context, actor, body);
    },
  );

  router.post(
    '/attendance/checkout',
    {
      schema: {
        operationId: 'recordCheckOut',
        body: schemas.checkOutSchema,
        response: { 200: schemas.attendanceRecordSchema },
      },
    },
    ({ actor, body }) => recordCheckOut(context, actor, body),
  );

  router.get(
    '/attendance',
    {
      schema: {
        operationId: 'getAttendanceMonth',
        querystring: schemas.monthQuerySchema,
        response: { 200: schemas.attendancePeriodSchema },
      },
    },
    async ({ actor, query }, reply) =>
      sendSerializedList(reply, await getOwnHistory(context, actor, getMonthRange(query.month))),
  );

  router.get(
    '/attendance/explainable-days',
    {
      schema: {
        operationId: 'listExplainableDays',
        response: { 200: createListSchema(schemas.explainableDaySchema) },
      },
    },
    async ({ actor }) => ({ items: await listExplainableDays(context, actor) }),
  );

  router.get(
    '/attendance/:id',
    {
      schema: {
        operationId: 'getAttendanceRecord',
        params: idParamsSchema,
        response: { 200: schemas.attendanceRecordSchema },
      },
    },
    ({ actor, params }) => getAttendanceRecord(context, actor, params.id),
  );

  router.put(
    '/attendance/:id/photo',
    {
      schema: {
        operationId: 'attachAttendancePhoto',
        params: idParamsSchema,
        body: fileReferenceSchema,
        response: { 200: schemas.attendanceRecordSchema },
      },
    },
    ({ actor, params, body }) => attachPhoto(context, actor, params.id, body.fileId),
  );

  router.get(
    '/attendance/:id/photo',
    { schema: { operationId: 'downloadAttendancePhoto', params: idParamsSchema } },
    async ({ actor, params }, reply) =>
      sendDownload(reply, await openPhoto(context, actor, params.id)),
  );
}
