import type { AppContext } from '../../core/context.ts';
import { createPageSchema } from '../../core/pagination.ts';
import type { Router } from '../../core/routing.ts';
import { idParamsSchema, noContentSchema } from '../../core/schemas.ts';
import { sendSerializedList } from '../../core/serializer.ts';
import { fileReferenceSchema } from '../file/schemas.ts';
import { sendDownload } from '../file/transfer.ts';
import { addAttachment, openAttachment, removeAttachment } from './attachment-service.ts';
import { createComment, listComments } from './comment-service.ts';
import { getTask, listTasks } from './read-service.ts';
import * as schemas from './schemas.ts';
import * as statisticsSchemas from './statistics-schemas.ts';
import { getTaskStatistics, getTaskWorkload } from './statistics-service.ts';
import { createTask, deleteTask, reopenTask, updateTask } from './write-service.ts';

function registerReadRoutes(router: Router, context: AppContext): void {
  router.get(
    '/tasks',
    {
      schema: {
        operationId: 'listTasks',
        querystring: schemas.taskQuerySchema,
        response: { 200: createPageSchema(schemas.taskSchema) },
      },
    },
    async ({ actor, query }, reply) =>
      sendSerializedList(reply, await listTasks(context, actor, query)),
  );

  router.get(
    '/tasks/workload',
    {
      schema: {
        operationId: 'getTaskWorkload',
        querystring: statisticsSchemas.workloadQuerySchema,
        response: { 200: statisticsSchemas.workloadSchema },
      },
    },
    ({ actor, query }) => getTaskWorkload(context, actor, query.scope),
  );

  router.get(
    '/tasks/stats',
    {
      schema: {
        operationId: 'getTaskStatistics',
        querystring: statisticsSchemas.statisticsQuerySchema,
        response: { 200: statisticsSchemas.statisticsSchema },
      },
    },
    ({ actor, query }) => getTaskStatistics(context, actor, query),
  );

  router.get(
    '/tasks/:id',
    {
      schema: {
        operationId: 'getTask',
        params: idParamsSchema,
        response: { 200: schemas.taskDetailSchema },
      },
    },
    ({ actor, params }) => getTask(context, actor, params.id),
  );
}

function registerWriteRoutes(router: Router, context: AppContext): void {
  router.post(
    '/tasks',
    {
      schema: {
        operationId: 'createTask',
        body: schemas.newTaskSchema,
        response: { 201: schemas.taskDetailSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return createTask(context, actor, body);
    },
  );

  router.patch(
    '/tasks/:id',
    {
      schema: {
        operationId: 'updateTask',
        params: idParamsSchema,
        body: schemas.taskPatchSchema,
        response: { 200: schemas.taskDetailSchema },
      },
    },
    ({ actor, params, body }) => updateTask(context, actor, params.id, body),
  );

  router.post(
    '/tasks/:id/reopen',
    {
      schema: {
        operationId: 'reopenTask',
        params: idParamsSchema,
        body: schemas.reopeningSchema,
        response: { 200: schemas.taskDetailSchema },
      },
    },
    ({ actor, params, body }) => reopenTask(context, actor, params.id, body.comment),
  );

  router.delete(
    '/tasks/:id',
    {
      schema: {
        operationId: 'deleteTask',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteTask(context, actor, params.id);
      return reply.status(204).send();
    },
  );
}

function registerCommentRoutes(router: Router, context: AppContext): void {
  router.get(
    '/tasks/:id/comments',
    {
      schema: {
        operationId: 'listTaskComments',
        params: idParamsSchema,
        querystring: schemas.commentQuerySchema,
        response: { 200: createPageSchema(schemas.commentSchema) },
      },
    },
    ({ actor, params, query }) => listComments(context, actor, params.id, query),
  );

  router.post(
    '/tasks/:id/comments',
    {
      schema: {
        operationId: 'createTaskComment',
        params: idParamsSchema,
        body: schemas.newCommentSchema,
        response: { 201: schemas.commentSchema },
      },
    },
    ({ actor, params, body }, reply) => {
      reply.status(201);
      return createComment(context, actor, params.id, body);
    },
  );
}

function registerAttachmentRoutes(router: Router, context: AppContext): void {
  router.post(
    '/tasks/:id/attachments',
    {
      schema: {
        operationId: 'addTaskAttachment',
        params: idParamsSchema,
        body: fileReferenceSchema,
        response: { 200: schemas.taskDetailSchema },
      },
    },
    ({ actor, params, body }) => addAttachment(context, actor, params.id, body.fileId),
  );

  router.get(
    '/tasks/:id/attachments/:fileId',
    { schema: { operationId: 'downloadTaskAttachment', params: schemas.attachmentParamsSchema } },
    async ({ actor, params }, reply) =>
      sendDownload(reply, await openAttachment(context, actor, params.id, params.fileId)),
  );

  router.delete(
    '/tasks/:id/attachments/:fileId',
    {
      schema: {
        operationId: 'removeTaskAttachment',
        params: schemas.attachmentParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await removeAttachment(context, actor, params.id, params.fileId);
      return reply.status(204).send();
    },
  );
}

export function registerTaskRoutes(router: Router, context: AppContext): void {
  registerReadRoutes(router, context);
  registerWriteRoutes(router, context);
  registerCommentRoutes(router, context);
  registerAttachmentRoutes(router, context);
}
