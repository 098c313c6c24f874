import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { createListSchema, idParamsSchema } from '../../core/schemas.ts';
import { addStarterTemplates, listStarterTemplates } from './starter-template-service.ts';
import * as schemas from './template-schemas.ts';
import * as service from './template-service.ts';

export function registerTemplateRoutes(router: Router, context: AppContext): void {
  router.get(
    '/process-templates',
    {
      schema: {
        operationId: 'listProcessTemplates',
        querystring: schemas.templateQuerySchema,
        response: { 200: createListSchema(schemas.templateSchema) },
      },
    },
    async ({ actor, query }) => ({ items: await service.listTemplates(context, actor, query) }),
  );

  router.post(
    '/process-templates',
    {
      schema: {
        operationId: 'createProcessTemplate',
        body: schemas.newTemplateSchema,
        response: { 201: schemas.templateSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return service.createTemplate(context, actor, body);
    },
  );

  router.get(
    '/process-templates/starters',
    {
      schema: {
        operationId: 'listStarterTemplates',
        querystring: schemas.starterTemplateQuerySchema,
        response: { 200: createListSchema(schemas.starterTemplateSchema) },
      },
    },
    async ({ actor, query }) => ({
      items: await listStarterTemplates(context, actor, query.language),
    }),
  );

  router.post(
    '/process-templates/starters',
    {
      schema: {
        operationId: 'addStarterTemplates',
        body: schemas.starterSetupSchema,
        response: { 200: createListSchema(schemas.templateSchema) },
      },
    },
    async ({ actor, body }) => ({ items: await addStarterTemplates(context, actor, body) }),
  );

  router.get(
    '/process-templates/:id',
    {
      schema: {
        operationId: 'getProcessTemplate',
        params: idParamsSchema,
        response: { 200: schemas.templateDetailSchema },
      },
    },
    ({ actor, params }) => service.getTemplate(context, actor, params.id),
  );

  router.patch(
    '/process-templates/:id',
    {
      schema: {
        operationId: 'updateProcessTemplate',
        params: idParamsSchema,
        body: schemas.templatePatchSchema,
        response: { 200: schemas.templateSchema },
      },
    },
    ({ actor, params, body }) => service.updateTemplate(context, actor, params.id, body),
  );
}
