export const home = {
  tabs: { home: 'Home', more: 'More' },
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  groups: { hr: 'Human Resources' },
  appSection: 'App',
  create: { open: 'Create', close: 'Close create menu', suggestion: 'Suggested now' },
};
