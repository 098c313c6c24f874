import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { storedFileSchema } from './schemas.ts';
import { storeUpload } from './service.ts';
import { receiveUpload } from './transfer.ts';

export function registerFileRoutes(router: Router, context: AppContext): void {
  router.post(
    '/files',
    {
      schema: {
        operationId: 'uploadFile',
        description: 'Multipart: a `file` part of at most 20 MB, and an optional `name` field.',
        consumes: ['multipart/form-data'],
        response: { 201: storedFileSchema },
      },
    },
    (request, reply) => {
      reply.status(201);
      return receiveUpload(request, (upload) => storeUpload(context, request.actor, upload));
    },
  );
}
