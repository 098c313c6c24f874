import type { Href } from 'expo-router';

import { openRoute } from '@/core/openRoute';
import type { NotificationLink } from '@/core/services';

import { useMarkNotificationRead } from './queries';

function getLinkedRoute({ refType, refId }: NotificationLink): Href {
  const routes: Record<NotificationLink['refType'], Href> = {
    attendance: `/attendance-records/${refId}`,
    request: `/requests/${refId}`,
    task: `/tasks/${refId}`,
    process: `/processes/${refId}`,
    profile: '/profile',
    profile_change: '/admin/profile-changes',
    teaching_session: `/sessions/${refId}`,
    semester: '/schedule',
    acting_head: '/acting-head',
    leave_balance: '/leave-balance',
  };
  // A server that is newer than the app can send an unknown refType.
  return routes[refType] ?? '/notifications';
}

/** Returns the function that marks a notification read and opens its item. */
export function useOpenNotification(): (link: NotificationLink) => void {
  const { mutate: markRead } = useMarkNotificationRead();
  return (link) => {
    markRead(link.id);
    openRoute(getLinkedRoute(link));
  };
}
