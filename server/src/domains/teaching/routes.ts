import type { AppContext } from '../../core/context.ts';
import { createPageSchema } from '../../core/pagination.ts';
import type { Router } from '../../core/routing.ts';
import { idParamsSchema, noContentSchema } from '../../core/schemas.ts';
import { registerQuotaRoutes } from './quota-routes.ts';
import {
  scheduleQuerySchema,
  scheduleSchema,
  sessionDetailSchema,
  timetableEntrySchema,
} from './schedule-schemas.ts';
import { getSchedule, getSession, overrideHeld } from './schedule-service.ts';
import { registerSemesterRoutes } from './semester-routes.ts';
import { previewCreation, previewUpdate } from './timetable-plan-service.ts';
import * as schemas from './timetable-schemas.ts';
import * as timetable from './timetable-service.ts';

const selectionSchemas = { params: idParamsSchema, querystring: schemas.scopeQuerySchema };

export function registerTeachingRoutes(router: Router, context: AppContext): void {
  registerSemesterRoutes(router, context);
  registerQuotaRoutes(router, context);

  router.get(
    '/schedule',
    {
      schema: {
        operationId: 'getSchedule',
        querystring: scheduleQuerySchema,
        response: { 200: scheduleSchema },
      },
    },
    ({ actor, query }) => getSchedule(context, actor, query.week),
  );

  router.get(
    '/teaching-sessions',
    {
      schema: {
        operationId: 'listTeachingSessions',
        querystring: schemas.timetableQuerySchema,
        response: { 200: createPageSchema(timetableEntrySchema) },
      },
    },
    ({ actor, query }) => timetable.listEntries(context, actor, query),
  );

  router.get(
    '/teaching-sessions/:id',
    {
      schema: {
        operationId: 'getTeachingSession',
        params: idParamsSchema,
        response: { 200: sessionDetailSchema },
      },
    },
    ({ actor, params }) => getSession(context, actor, params.id),
  );

  router.post(
    '/teaching-sessions/preview',
    {
      schema: {
        operationId: 'previewNewTeachingSession',
        body: schemas.newSessionSchema,
        response: { 200: schemas.timetablePreviewSchema },
      },
    },
    ({ actor, body }) => previewCreation(context, actor, body),
  );

  router.post(
    '/teaching-sessions',
    {
      schema: {
        operationId: 'createTeachingSession',
        body: schemas.newSessionSchema,
        response: { 201: sessionDetailSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return timetable.createSessions(context, actor, body);
    },
  );

  router.post(
    '/teaching-sessions/:id/preview',
    {
      schema: {
        operationId: 'previewTeachingSessionUpdate',
        ...selectionSchemas,
        body: schemas.sessionPatchSchema,
        response: { 200: schemas.timetablePreviewSchema },
      },
    },
    ({ actor, params, query, body }) =>
      previewUpdate(context, actor, { ...params, ...query }, body),
  );

  router.patch(
    '/teaching-sessions/:id',
    {
      schema: {
        operationId: 'updateTeachingSession',
        ...selectionSchemas,
        body: schemas.sessionPatchSchema,
        response: { 200: sessionDetailSchema },
      },
    },
    ({ actor, params, query, body: { held, ...patch } }) =>
      held === undefined
        ? timetable.updateSessions(context, actor, { ...params, ...query }, patch)
        : overrideHeld(context, actor, params.id, held),
  );

  router.delete(
    '/teaching-sessions/:id',
    {
      schema: {
        operationId: 'deleteTeachingSession',
        ...selectionSchemas,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params, query }, reply) => {
      await timetable.deleteSessions(context, actor, { ...params, ...query });
      return reply.status(204).send();
    },
  );
}
