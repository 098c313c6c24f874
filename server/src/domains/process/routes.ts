import type { AppContext } from '../../core/context.ts';
import { decisionSchema } from '../../core/decision.ts';
import { createPageSchema } from '../../core/pagination.ts';
import type { Router } from '../../core/routing.ts';
import { idParamsSchema } from '../../core/schemas.ts';
import { sendDownload } from '../file/transfer.ts';
import { getProcess, listProcesses, openProcessFile } from './read-service.ts';
import * as schemas from './schemas.ts';
import { startProcess } from './start-service.ts';
import { registerTemplateRoutes } from './template-routes.ts';
import { cancelProcess, decideStep } from './transition-service.ts';

export function registerProcessRoutes(router: Router, context: AppContext): void {
  registerTemplateRoutes(router, context);

  router.get(
    '/processes',
    {
      schema: {
        operationId: 'listProcesses',
        querystring: schemas.processQuerySchema,
        response: { 200: createPageSchema(schemas.processSchema) },
      },
    },
    ({ actor, query }) => listProcesses(context, actor, query),
  );

  router.post(
    '/processes',
    {
      schema: {
        operationId: 'startProcess',
        body: schemas.newProcessSchema,
        response: { 201: schemas.processSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return startProcess(context, actor, body);
    },
  );

  router.get(
    '/processes/:id',
    {
      schema: {
        operationId: 'getProcess',
        params: idParamsSchema,
        response: { 200: schemas.processSchema },
      },
    },
    ({ actor, params }) => getProcess(context, actor, params.id),
  );

  router.post(
    '/processes/:id/steps/:n/decision',
    {
      schema: {
        operationId: 'decideProcessStep',
        params: schemas.stepParamsSchema,
        body: decisionSchema,
        response: { 200: schemas.processSchema },
      },
    },
    ({ actor, params, body }) =>
      decideStep(context, actor, { instanceId: params.id, stepNumber: params.n }, body),
  );

  router.post(
    '/processes/:id/cancel',
    {
      schema: {
        operationId: 'cancelProcess',
        params: idParamsSchema,
        response: { 200: schemas.processSchema },
      },
    },
    ({ actor, params }) => cancelProcess(context, actor, params.id),
  );

  router.get(
    '/processes/:id/files/:fileId',
    { schema: { operationId: 'downloadProcessFile', params: schemas.fileParamsSchema } },
    async ({ actor, params }, reply) =>
      sendDownload(reply, await openProcessFile(context, actor, params.id, params.fileId)),
  );
}
