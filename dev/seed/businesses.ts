import type { BusinessType } from '../../core/businesses/business';
import { createPromotion, publishCard, saveCard } from '../../core/businesses/endpoints';
import { israelDate, plusDays } from '../../core/time';
import { logoPicture, seaPicture } from './art/scenes';
import { nth, type Cast, type Stage } from './context';

type Sample = [
  name: string,
  type: BusinessType,
  address: string,
  theme: string,
  description: string,
  promotion?: [string, string],
];

/** All fictional. */
const BUSINESSES: Sample[] = [
  [
    'גל ראשון',
    'school',
    'חוף הילטון, תל אביב',
    '#0e6b93',
    'שיעורים פרטיים וקבוצות קטנות מגיל 7. הציוד והמקלחת החמה עלינו.',
    ['שיעור ניסיון בחצי מחיר', 'שעה וחצי במים עם מדריך, כולל גלשן וחליפה.'],
  ],
  [
    'שעווה ומלח',
    'shop',
    'אברבנאל 40, פלורנטין, תל אביב',
    '#d9622b',
    'גלשנים, חליפות וכל מה שביניהם, וגם סדנה לתיקון דינגים.',
    ['20% הנחה על חליפות חורף', 'על כל חליפות ה־4/3 שבמלאי.'],
  ],
  [
    'מועדון אור ראשון',
    'club',
    'חוף זבולון, הרצליה',
    '#0c2547',
    'אחסון גלשנים, לוקרים וקפה מחמש וחצי בבוקר.',
    ['חודש אחסון במתנה', 'בהצטרפות למנוי שנתי.'],
  ],
  [
    'סאפ על הבוקר',
    'rental',
    'חוף גורדון, תל אביב',
    '#1a8f86',
    'השכרת סאפים וסופטים לפי שעה, ממש על קו המים.',
  ],
  [
    'הקצף הצפוני',
    'school',
    'חוף בת גלים, חיפה',
    '#5b4b9a',
    'קורסי גלישה בעברית, בערבית ובאנגלית, וקייטנות בחופשים.',
    ['קורס זוגי במחיר מיוחד', 'חמישה מפגשים בימי שישי בבוקר.'],
  ],
  [
    'חרבות ולישים',
    'shop',
    'הרצל 18, נתניה',
    '#c2417a',
    'חנות שכונתית עם ייעוץ סבלני וטרייד־אין לגלשנים.',
  ],
  ['רוח מערבית', 'rental', 'חוף בית ינאי', '#22262b', 'ציוד קייט ווינג להשכרה לבעלי ניסיון.'],
  [
    'גולשי הדרום',
    'club',
    'חוף הקשתות, אשדוד',
    '#b5651d',
    'מועדון קהילתי עם אימוני נוער וניקוי חוף פעם בחודש.',
  ],
];

export async function seedBusinesses({ clock }: Stage, { owners }: Cast): Promise<void> {
  const today = israelDate(clock.now());
  for (const [
    index,
    [name, type, address, theme, description, promotion],
  ] of BUSINESSES.entries()) {
    const owner = nth(owners, index);
    const { whatsapp } = owner.user;
    const pictures = {
      logoUrl: await owner.upload(await logoPicture(theme, index)),
      coverUrl: await owner.upload(await seaPicture(index)),
    };
    const hours = 'ראשון עד חמישי: 07:00 עד 18:00\nשישי: 07:00 עד 14:00';
    await owner.call(saveCard, {
      input: {
        name,
        type,
        address,
        theme,
        description,
        hours,
        phone: whatsapp,
        whatsapp,
        ...pictures,
      },
    });
    await owner.call(publishCard, {});
    if (!promotion) continue;
    const [title, body] = promotion;
    await owner.call(createPromotion, {
      input: { title, body, startsOn: plusDays(today, -2), endsOn: plusDays(today, 20 + index) },
    });
  }
}
