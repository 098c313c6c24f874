import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';

import type { ClassChangeType } from '@/core/api/generated';

export const CLASS_CHANGE_ICONS: Record<ClassChangeType, LucideIcon> = {
  move: CalendarClock,
  make_up: CalendarPlus,
  substitute: UserRoundCheck,
};

export function openClassChangeForm(sessionId: string, type: ClassChangeType): void {
  router.push({ pathname: '/requests/class-change', params: { sessionId, type } });
}
