import type { Hebrew } from '../shape';

export const share: Hebrew<'share'> = {
  share: 'שיתוף',
  openInApp: 'פתיחה ביאללה ים',
};
