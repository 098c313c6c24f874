import { z } from 'zod';

import { defineJob } from '../../core/jobs.ts';

const notificationIdsSchema = z.object({ notificationIds: z.array(z.uuid()) });

export const pushNotificationsJob = defineJob('pushNotifications', notificationIdsSchema);
export const pushRefreshJob = defineJob('pushRefresh', z.object({ staffIds: z.array(z.uuid()) }));
export const queueFallbackMailsJob = defineJob('queueFallbackMails', notificationIdsSchema);
export const sendFallbackMailJob = defineJob('sendFallbackMail', z.object({ staffId: z.uuid() }));
