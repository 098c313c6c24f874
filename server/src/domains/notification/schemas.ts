import { z } from 'zod';

import { createPageQuerySchema, createPageSchema } from '../../core/pagination.ts';
import { createTextSchema, jsonInstantSchema } from '../../core/schemas.ts';
import { devicePlatforms, notificationRefTypes } from '../../database/schema/notification.ts';

export const notificationSchema = z
  .object({
    id: z.uuid(),
    staffId: z.uuid(),
    kind: z.string(),
    refType: z.enum(notificationRefTypes).meta({ id: 'NotificationRefType' }),
    refId: z.uuid(),
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    createdAt: jsonInstantSchema,
  })
  .meta({ id: 'Notification' });

export const feedQuerySchema = createPageQuerySchema(z.tuple([z.int()]));
export const feedSchema = createPageSchema(notificationSchema)
  .extend({ unreadCount: z.int() })
  .meta({ id: 'NotificationFeed' });

export const deviceSchema = z.object({
  pushChannelId: createTextSchema(200).min(1),
  platform: z.enum(devicePlatforms),
});

export const preferencesSchema = z
  .object({ isEmailEnabled: z.boolean() })
  .meta({ id: 'NotificationPreferences' });

export const socketMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('connected'), pushChannelId: z.string() }),
    z.object({ type: z.literal('notification'), notification: notificationSchema }),
    z.object({ type: z.literal('refresh') }),
    z.object({ type: z.literal('heartbeat') }),
  ])
  .meta({ id: 'SocketMessage' });

export type Notification = z.infer<typeof notificationSchema>;
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type Feed = z.infer<typeof feedSchema>;
export type Device = z.infer<typeof deviceSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type SocketMessage = z.infer<typeof socketMessageSchema>;
