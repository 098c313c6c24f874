import { attendanceNotificationKinds } from './attendance.ts';
import type { NotificationKind } from './definition.ts';
import { processNotificationKinds } from './process.ts';
import { profileNotificationKinds } from './profile.ts';
import { requestNotificationKinds } from './request.ts';
import { taskNotificationKinds } from './task.ts';
import { teachingNotificationKinds } from './teaching.ts';

export const notificationKinds: NotificationKind[] = [
  ...attendanceNotificationKinds,
  ...processNotificationKinds,
  ...profileNotificationKinds,
  ...requestNotificationKinds,
  ...taskNotificationKinds,
  ...teachingNotificationKinds,
];
