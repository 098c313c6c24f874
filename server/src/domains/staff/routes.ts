import type { AppContext } from '../../core/context.ts';
import { createPageSchema } from '../../core/pagination.ts';
import type { Router } from '../../core/routing.ts';
import { idParamsSchema } from '../../core/schemas.ts';
import { registerDirectoryRoutes } from './directory-routes.ts';
import { sendInvitations } from './invitation-service.ts';
import { registerProfileRoutes } from './profile-routes.ts';
import * as schemas from './schemas.ts';
import * as service from './service.ts';

export function registerStaffRoutes(router: Router, context: AppContext): void {
  registerDirectoryRoutes(router, context);
  registerProfileRoutes(router, context);

  router.get(
    '/staff',
    {
      schema: {
        operationId: 'listStaff',
        querystring: schemas.staffQuerySchema,
        response: { 200: createPageSchema(schemas.staffMemberSchema) },
      },
    },
    ({ actor, query }) => service.listStaff(context, actor, query),
  );

  router.post(
    '/staff',
    {
      schema: {
        operationId: 'createStaff',
        body: schemas.newStaffSchema,
        response: { 201: schemas.staffMemberSchema },
      },
    },
    ({ actor, body }, reply) => {
      reply.status(201);
      return service.createStaff(context, actor, body);
    },
  );

  router.get(
    '/staff/account-counts',
    {
      schema: {
        operationId: 'getAccountCounts',
        querystring: schemas.accountCountsQuerySchema,
        response: { 200: schemas.accountCountsSchema },
      },
    },
    ({ actor, query }) => service.getAccountCounts(context, actor, query.unitId),
  );

  router.get(
    '/staff/:id',
    {
      schema: {
        operationId: 'getStaff',
        params: idParamsSchema,
        response: { 200: schemas.staffMemberSchema },
      },
    },
    ({ actor, params }) => service.getStaff(context, actor, params.id),
  );

  router.patch(
    '/staff/:id',
    {
      schema: {
        operationId: 'updateStaff',
        params: idParamsSchema,
        body: schemas.staffPatchSchema,
        response: { 200: schemas.staffMemberSchema },
      },
    },
    ({ actor, params, body }) => service.updateStaff(context, actor, params.id, body),
  );

  router.get(
    '/staff/:id/handover',
    {
      schema: {
        operationId: 'getHandover',
        params: idParamsSchema,
        response: { 200: schemas.handoverSchema },
      },
    },
    ({ actor, params }) => service.getHandover(context, actor, params.id),
  );

  router.post(
    '/invitations',
    {
      schema: {
        operationId: 'sendInvitations',
        body: schemas.invitationSchema,
        response: { 200: schemas.invitationResultSchema },
      },
    },
    ({ actor, body }) => sendInvitations(context, actor, body),
  );
}
