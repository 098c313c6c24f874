import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { idParamsSchema, noContentSchema } from '../../core/schemas.ts';
import * as service from './feed-service.ts';
import { registerPushRoutes } from './push-routes.ts';
import * as schemas from './schemas.ts';

export function registerNotificationRoutes(router: Router, context: AppContext): void {
  registerPushRoutes(router, context);

  router.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        querystring: schemas.feedQuerySchema,
        response: { 200: schemas.feedSchema },
      },
    },
    ({ actor, query }) => service.getFeed(context, actor, query),
  );

  router.post(
    '/notifications/:id/read',
    {
      schema: {
        operationId: 'markNotificationRead',
        params: idParamsSchema,
        response: { 200: schemas.notificationSchema },
      },
    },
    ({ actor, params }) => service.markNotificationRead(context, actor, params.id),
  );

  router.post(
    '/notifications/read-all',
    { schema: { operationId: 'markAllNotificationsRead', response: { 204: noContentSchema } } },
    async ({ actor }, reply) => {
      await service.markAllNotificationsRead(context.database, actor.staffId);
      return reply.status(204).send();
    },
  );

  router.get(
    '/notifications/preferences',
    {
      schema: {
        operationId: 'getNotificationPreferences',
        response: { 200: schemas.preferencesSchema },
      },
    },
    ({ actor }) => service.getPreferences(context, actor),
  );

  router.put(
    '/notifications/preferences',
    {
      schema: {
        operationId: 'updateNotificationPreferences',
        body: schemas.preferencesSchema,
        response: { 200: schemas.preferencesSchema },
      },
    },
    ({ actor, body }) => service.updatePreferences(context, actor, body),
  );
}
