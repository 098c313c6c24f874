import type { NotificationKind } from './definition.ts';

export const processNotificationKinds: NotificationKind[] = [];
