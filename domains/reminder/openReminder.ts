import { openRoute } from '@/core/openRoute';
import type { ReminderLink } from '@/core/services';

export function openReminder({ reminderKind, refId }: ReminderLink): void {
  openRoute(reminderKind === 'class' ? `/sessions/${refId}` : '/attendance?tab=today');
}
