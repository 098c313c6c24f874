import type { AppContext } from '../../core/context.ts';
import { decisionSchema } from '../../core/decision.ts';
import type { Router } from '../../core/routing.ts';
import { idParamsSchema } from '../../core/schemas.ts';
import { fileReferenceSchema } from '../file/schemas.ts';
import { setAvatar } from './avatar-service.ts';
import * as schemas from './profile-schemas.ts';
import * as service from './profile-service.ts';

export function registerProfileRoutes(router: Router, context: AppContext): void {
  router.get(
    '/profile',
    { schema: { operationId: 'getProfile', response: { 200: schemas.profileSchema } } },
    ({ actor }) => service.getProfile(context, actor),
  );

  router.put(
    '/profile/avatar',
    {
      schema: {
        operationId: 'setAvatar',
        body: fileReferenceSchema,
        response: { 200: schemas.profileSchema },
      },
    },
    ({ actor, body }) => setAvatar(context, actor, body.fileId),
  );

  router.delete(
    '/profile/avatar',
    { schema: { operationId: 'removeAvatar', response: { 200: schemas.profileSchema } } },
    ({ actor }) => setAvatar(context, actor, null),
  );

  router.get(
    '/profile-changes',
    {
      schema: {
        operationId: 'listPendingProfileChanges',
        description: 'The changes that the HR administrator can decide, oldest first.',
        querystring: schemas.profileChangeQuerySchema,
        response: { 200: schemas.profileChangeQueueSchema },
      },
    },
    ({ actor, query }) => service.listPendingProfileChanges(context, actor, query),
  );

  router.post(
    '/profile-changes',
    {
      schema: {
        operationId: 'submitProfileChange',
        body: schemas.newProfileChangeSchema,
        response: { 201: schemas.profileChangeSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return service.submitProfileChange(context, actor, body);
    },
  );

  router.post(
    '/profile-changes/:id/withdraw',
    {
      schema: {
        operationId: 'withdrawProfileChange',
        params: idParamsSchema,
        response: { 200: schemas.profileChangeSchema },
      },
    },
    ({ actor, params }) => service.withdrawProfileChange(context, actor, params.id),
  );

  router.post(
    '/profile-changes/:id/decision',
    {
      schema: {
        operationId: 'decideProfileChange',
        params: idParamsSchema,
        body: decisionSchema,
        response: { 200: schemas.profileChangeSchema },
      },
    },
    ({ actor, params, body }) => service.decideProfileChange(context, actor, params.id, body),
  );
}
