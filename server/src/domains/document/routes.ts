import type { AppContext } from '../../core/context.ts';
import { createPageSchema } from '../../core/pagination.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema, idParamsSchema, noContentSchema } from '../../core/schemas.ts';
import { sendDownload } from '../file/transfer.ts';
import * as schemas from './schemas.ts';
import * as service from './service.ts';

export function registerDocumentRoutes(router: Router, context: AppContext): void {
  router.get(
    '/documents',
    {
      schema: {
        operationId: 'listDocuments',
        description: "The caller's documents, ordered by course and name.",
        querystring: schemas.documentQuerySchema,
        response: { 200: createPageSchema(schemas.documentSchema) },
      },
    },
    ({ actor, query }) => service.listDocuments(context, actor, query),
  );

  router.get(
    '/documents/courses',
    {
      schema: {
        operationId: 'listDocumentCourses',
        response: { 200: createListSchema(schemas.documentCourseSchema) },
      },
    },
    async ({ actor }) => ({ items: await service.listDocumentCourses(context, actor) }),
  );

  router.post(
    '/documents',
    {
      schema: {
        operationId: 'createDocument',
        body: schemas.newDocumentSchema,
        response: { 201: schemas.documentSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return service.createDocument(context, actor, body);
    },
  );

  router.patch(
    '/documents/:id',
    {
      schema: {
        operationId: 'updateDocument',
        params: idParamsSchema,
        body: schemas.documentPatchSchema,
        response: { 200: schemas.documentSchema },
      },
    },
    ({ actor, params, body }) => service.updateDocument(context, actor, params.id, body),
  );

  router.delete(
    '/documents/:id',
    {
      schema: {
        operationId: 'deleteDocument',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await service.deleteDocument(context, actor, params.id);
      return reply.status(204).send();
    },
  );

  router.get(
    '/documents/:id/content',
    { schema: { operationId: 'downloadDocument', params: idParamsSchema } },
    async ({ actor, params }, reply) =>
      sendDownload(reply, await service.openDocument(context, actor, params.id)),
  );
}
