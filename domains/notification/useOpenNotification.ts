import { type Href, router } from 'expo-router';

import type { NotificationLink } from '@/core/services';

import { useMarkNotificationRead } from './queries';

function getLinkedRoute({ refType, refId }: NotificationLink): Href {
  const routes = {
    request: `/requests/${refId}`,
    task: `/tasks/${refId}`,
    process: `/processes/${refId}`,
    profile: '/profile',
    profile_change: '/admin/profile-changes',
    teaching_session: `/sessions/${refId}`,
    semester: '/schedule',
  } as Record<NotificationLink['refType'], string>;
  // A server that is newer than the app can send an unknown refType.
  return (routes[refType] ?? '/notifications') as Href;
}

/** Returns the function that marks a notification read and opens its item. */
export function useOpenNotification(): (link: NotificationLink) => void {
  const { mutate: markRead } = useMarkNotificationRead();
  return (link) => {
    markRead(link.id);
    router.navigate(getLinkedRoute(link));
  };
}
