import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { noContentSchema } from '../../core/schemas.ts';
import {
  calendarFeedLinkSchema,
  calendarFeedStatusSchema,
  feedTokenParamsSchema,
} from './calendar-feed-schemas.ts';
import * as service from './calendar-feed-service.ts';

export function registerCalendarFeedRoutes(router: Router, context: AppContext): void {
  router.get(
    '/calendar-feed',
    {
      schema: { operationId: 'getCalendarFeedStatus', response: { 200: calendarFeedStatusSchema } },
    },
    ({ actor }) => service.getCalendarFeedStatus(context, actor),
  );

  router.post(
    '/calendar-feed',
    {
      schema: {
        operationId: 'createCalendarFeed',
        description: 'Revokes the previous URL.',
        response: { 201: calendarFeedLinkSchema },
      },
    },
    async ({ actor }, reply) =>
      reply.status(201).send(await service.createCalendarFeed(context, actor)),
  );

  router.delete(
    '/calendar-feed',
    { schema: { operationId: 'revokeCalendarFeed', response: { 204: noContentSchema } } },
    async ({ actor }, reply) => {
      await service.revokeCalendarFeed(context, actor);
      return reply.status(204).send();
    },
  );

  router.get(
    service.getFeedPath(':token'),
    {
      schema: {
        operationId: 'readCalendarFeed',
        description: 'iCalendar text. The token in the path is the only credential.',
        security: [],
        params: feedTokenParamsSchema,
      },
    },
    async ({ params }, reply) => {
      const calendar = await service.renderCalendarFeed(context, params.token);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('cache-control', 'private, no-store')
        .send(calendar);
    },
  );
}
