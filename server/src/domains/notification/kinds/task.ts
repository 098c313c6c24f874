import type { NotificationKind } from './definition.ts';

export const taskNotificationKinds: NotificationKind[] = [];
