export const settings = {
  title: 'Settings',
  summary: 'Language, reminders, calendar and password',
  language: 'Language',
  languages: { system: 'Same as phone', en: 'English', vi: 'Tiếng Việt' },
  appearance: 'Appearance',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  account: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Rostra?',
  signOutMessage: 'Saved pages, reminders and downloaded files will be removed from this phone.',
  signOutWithQueue:
    'Your attendance has not been sent yet. It stays on this phone and is sent if you sign in again within 12 hours.',
  version: 'Rostra {{version}}',
};
