import type { Hebrew } from '../shape';

export const settings: Hebrew<'settings'> = {
  title: 'הגדרות',
  language: 'שפה',
  appearance: 'מראה',
  looks: { system: 'אוטומטי', light: 'בהיר', dark: 'כהה' },
  windUnit: 'מהירות הרוח',
  notifications: 'התראות',
  byPush: 'התראות בטלפון',
  byEmail: 'התראות באימייל',
  verifyFirst: 'קודם צריך לאמת את האימייל',
  inboxAlways: 'כל ההודעות נשמרות כאן',
};
