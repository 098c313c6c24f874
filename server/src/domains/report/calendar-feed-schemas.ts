import { z } from 'zod';

import { instantSchema } from '../../core/schemas.ts';

export const feedTokenParamsSchema = z.object({ token: z.string() });

export const calendarFeedStatusSchema = z
  .object({
    createdAt: instantSchema.nullable().describe('Null while the feed is off'),
    lastUsedAt: instantSchema.nullable().describe('When a calendar last read the feed'),
  })
  .meta({ id: 'CalendarFeedStatus' });

export const calendarFeedLinkSchema = z
  .object({ url: z.url().describe('Returned only once; the server stores a hash of its token') })
  .meta({ id: 'CalendarFeedLink' });

export type CalendarFeedStatus = z.infer<typeof calendarFeedStatusSchema>;
export type CalendarFeedLink = z.infer<typeof calendarFeedLinkSchema>;
