import type { Hebrew } from '../shape';

export const media: Hebrew<'media'> = {
  photo: 'תמונה',
  library: 'גלריה',
  camera: 'מצלמה',
  shoot: 'צילום',
  turnCamera: 'החלפת מצלמה',
  noCamera: 'אין לאפליקציה גישה למצלמה',
  cameraFailed: 'המצלמה לא פעלה. אפשר לבחור תמונה מהגלריה.',
  numbered: 'תמונה {{number}}',
  shotAt: 'צילום מ־{{time}}',
  place: '{{number}} מתוך {{total}}',
  remove: 'הסרת תמונה {{number}}',
  moveEarlier: 'הקדמת תמונה {{number}}',
  uploading: 'בהעלאה',
  failed: 'ההעלאה של ״{{name}}״ נכשלה. {{why}}',
  noRoom: 'לא היה מקום לכל התמונות שבחרת.',
};
