export const calendarFeed = {
  title: 'Calendar link',
  summary: 'Classes, deadlines and leave in your calendar',
  inactive: {
    title: 'Rostra in your own calendar',
    message: 'Add a private link once, and your calendar follows changes to your timetable.',
    create: 'Create my link',
  },
  active: {
    title: 'Your link is on',
    message: 'No calendar has read it yet. If you no longer have it, create a new one.',
    create: 'Create a new link',
  },
  lastUsed: 'A calendar last read it on {{time}}.',
  ready: {
    title: 'Your link is ready',
    message: 'Add or copy it now. Once you leave this screen, it cannot be shown again.',
    subscribe: 'Add to my calendar',
    share: 'Copy or share',
    noAppTitle: 'No app on this phone can add it',
    noAppMessage:
      'Copy the link, open your calendar’s website and add a calendar “From URL”. It then appears on this phone too.',
  },
  contents: {
    title: 'What it shows',
    classes: 'Classes',
    classesHint: 'With their room and section',
    deadlines: 'Task deadlines',
    deadlinesHint: 'Open tasks for you or your whole unit',
    leave: 'Leave',
    leaveHint: 'Once approved, without the reason',
  },
  privacy: 'Anyone who has the link can see these events, so keep it to yourself.',
  revocationWarning: 'Calendars that use the current link will stop updating.',
  replace: { title: 'Replace your link?', confirm: 'Replace' },
  revoke: {
    action: 'Turn off the link',
    title: 'Turn off your link?',
    confirm: 'Turn off',
    done: 'The link no longer works',
  },
};
