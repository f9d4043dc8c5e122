export const settings = {
  title: 'Settings',
  language: 'Language',
  appearance: 'Appearance',
  looks: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  windUnit: 'Wind speed',
  notifications: 'Notifications',
  byPush: 'Push notifications',
  byEmail: 'Notifications by email',
  verifyFirst: 'Verify your email first',
  inboxAlways: 'Every notice is kept here',
};
