import type { NotificationKind } from './definition.ts';

export const requestNotificationKinds: NotificationKind[] = [];
