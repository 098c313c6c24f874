export const notification = {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount: '{{count}} unread',
  allRead: 'Nothing unread',
  markAllRead: 'Mark all read',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'New tasks, decisions and timetable changes will appear here.',
  email: 'E-mail when the app is closed',
  emailHint: 'New tasks, decisions and items to approve',
  permissionMissing: 'Your phone does not allow Rostra to show notifications.',
};
