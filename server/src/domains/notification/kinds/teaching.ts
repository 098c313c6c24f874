import type { NotificationKind } from './definition.ts';

export const teachingNotificationKinds: NotificationKind[] = [];
