import { createJobHandler, type JobHandler } from '../../core/jobs.ts';
import * as delivery from './delivery-service.ts';
import * as jobs from './jobs.ts';

export const notificationJobHandlers: JobHandler[] = [
  createJobHandler(jobs.pushNotificationsJob, delivery.pushNotifications),
  createJobHandler(jobs.pushRefreshJob, delivery.pushRefresh),
  createJobHandler(jobs.queueFallbackMailsJob, delivery.queueFallbackMails),
  { ...createJobHandler(jobs.sendFallbackMailJob, delivery.sendFallbackMail), sendsMail: true },
];
