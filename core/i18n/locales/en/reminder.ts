export const reminder = {
  title: 'Reminders',
  class: {
    switch: 'Before a class',
    hint: '{{minutes}} minutes ahead, even when the app is closed',
    leadTime: 'How long before a class',
    minutes: '{{minutes}} min',
    notificationTitle: 'Class at {{time}}',
  },
  checkOut: {
    switch: 'Forgotten check-out',
    hint: 'If you are still checked in after your day ends',
    notificationTitle: 'You are still checked in',
    notificationBody: 'Check out before midnight to complete today’s attendance.',
  },
};
