import type { NotificationKind } from './definition.ts';

export const profileNotificationKinds: NotificationKind[] = [];
