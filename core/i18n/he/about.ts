import type { Hebrew } from '../shape';

export const about: Hebrew<'about'> = {
  title: 'אודות',
  motto: 'איפה ומתי לגלוש, במבט אחד',
  pitch: 'תחזית גלים, דיווחים חיים מהחוף, לוח ציוד וטרמפים. בחינם, לכל קהילת הגלישה בישראל.',
  version: 'גרסה {{version}}',
  terms: 'תנאי שימוש',
  privacy: 'מדיניות פרטיות',
  support: 'תמיכה',
  writeToUs: 'אפשר לכתוב לנו',
  credits: 'מקורות וקרדיטים',
  credit: { forecast: 'תחזית', places: 'חופים ומקומות', design: 'גופנים וסמלים' },
};
