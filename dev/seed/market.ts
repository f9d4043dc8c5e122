import { createListing, listingFields } from '../../core/market/endpoints';
import { withFittingDetails, type Category } from '../../core/market/listing';
import { checked } from '../../server/http/problem';
import { gearPicture, type GEAR } from './art/gear';
import { nth, type Cast, type Stage } from './context';

type Kind = keyof typeof GEAR;

const CATEGORY: Record<Kind, Category> = {
  shortboard: 'surfboards',
  fish: 'surfboards',
  longboard: 'surfboards',
  sup: 'sup',
  wetsuit: 'wetsuits',
  kite: 'kite_wing',
  fins: 'accessories',
  leash: 'accessories',
  bag: 'accessories',
  skate: 'other',
};

/** Oldest first: picture | title | price | city | brand | length and litres, or size | description. */
const LISTINGS = `
leash | ליש 9 רגל ללונגבורד | 60 | אשקלון | FCS | 9 רגל | הסקוץ׳ חזק, בלי סימני מתיחה.
longboard | סופט 8 רגל למתחילים | 650 | בת ים | Wavestorm | 8'0 86 | למדתי עליו קיץ שלם. מגיע עם ליש וחרבות.
wetsuit | חליפת ילדים 3/2 | 0 | חדרה | Olaian | גיל 10 | הילד גדל. תפר קטן פתוח בברך, איסוף מגבעת אולגה.
kite | ווינג 5 מטר | 1900 | קריית ים | F-One | 5 מ״ר | שתי עונות, מחזיק אוויר מצוין. כולל תיק וליש יד.
shortboard | שורטבורד 5'10 לימים טובים | 1100 | אשדוד | JS | 5'10 27.5 | קל ומהיר. יש לחיצות בדק, בלי כניסת מים.
bag | תיק טיסה לשני גלשנים | 480 | רעננה | Dakine | עד 6'6 | ריפוד 10 מ״מ וגלגלים. טס פעם אחת לסרי לנקה.
sup | סאפ מתנפח עם משוט ומשאבה | 950 | נהריה | Aqua Marina | 10'6 300 | יציב מאוד, נכנס לתיק גב. מושלם לימי פלטה.
fins | סט חרבות קרבון חדש | 390 | הרצליה | Futures | M | קיבלתי במתנה והן לא מתאימות לגלשן שלי.
fish | טווין פין רטרו בעבודת יד | 2100 | מכמורת | | 5'8 34 | שייפ מקומי, גלאסינג כבד. רץ נהדר בגלי קיץ.
wetsuit | חליפה 4/3 רוכסן חזה | 520 | חיפה | O'Neill | MT | חמה גם בפברואר. נשטפה במים מתוקים אחרי כל סשן.
skate | סרפסקייט 31 אינץ׳ | 590 | גבעתיים | Carver | 31 אינץ׳ | לאימון פניות כשאין גלים. המיסבים הוחלפו החודש.
longboard | לונגבורד קלאסי סינגל פין | 2900 | תל אביב | Torq | 9'1 72 | תופס כל גל. דינג קטן בזנב שתוקן אצל שייפר.
kite | קייט 12 מטר עם בר | 2700 | בית ינאי | Duotone | 12 מ״ר | בלי תיקונים. החוטים נבדקו ואוזנו לפני חודש.
shortboard | גלשן שבור לעיצוב או לתיקון | 0 | חולון | | 6'0 29 | האף נשבר בסערה האחרונה. יכול להיות מדף יפה.
leash | ליש תחרות חדש באריזה | 110 | ראשון לציון | Creatures | 6 רגל | קניתי שניים בטעות.
sup | סאפ גלים קשיח | 2400 | קיסריה | Starboard | 8'7 130 | כולל משוט קרבון וכיסוי. שריטות קלות ברייל.
longboard | מידלנגת׳ 7'2 אפוקסי | 1750 | כפר סבא | NSP | 7'2 48 | השלב הבא אחרי סופט. סלחני וקל לחתירה.
wetsuit | חליפת נשים 3/2 חדשה | 690 | תל אביב | Roxy | S | עם התווית. הזמנתי מידה לא נכונה.
fins | פינים לטווין | 220 | נתניה | FCS | L | שריטה קטנה בקצה של אחד מהם.
bag | כיסוי יומי לגלשן | 120 | רחובות | Ocean & Earth | 6'4 | שומר מהשמש באוטו. הרוכסן תקין.
shortboard | סטפ־אפ לסערות חורף | 1600 | חיפה | Pyzel | 6'6 35 | מחזיק יפה בבת גלים כשגדול. נכנס למים חמש פעמים.
kite | קייט 9 מטר לרוח חזקה | 2200 | שדות ים | North | 9 מ״ר | הבד פריך כמו חדש. כולל תיק, בלי בר.
sup | סאפ טיולים 12'6 | 1850 | עתלית | Red Paddle | 12'6 330 | מהיר ושומר על קו. מגיע עם תיק גלגלים.
wetsuit | חליפת חורף 4/3 כמו חדשה | 600 | הרצליה | Rip Curl | L | עונה אחת. מתייבשת מהר, התפרים מודבקים.
longboard | מיני מאל 7'6 עם כיסוי | 1400 | נתניה | Torq | 7'6 54 | גלשן נוח לרוב הימים בארץ. אפשר לנסות בסירונית.
fish | פיש 5'10 לגלי קיץ | 1800 | אשדוד | Lost | 5'10 36 | מייצר מהירות גם בגובה ברך. כולל פד וחרבות.
shortboard | גלשן 6'2 במצב מעולה | 1200 | תל אביב | Channel Islands | 6'2 32.5 | בלי דינגים ובלי תיקונים. מגיע עם סט חרבות וליש. איסוף ליד חוף הילטון.`;

export async function seedMarket({ clock }: Stage, { surfers }: Cast): Promise<void> {
  const rows = LISTINGS.trim()
    .split('\n')
    .map((row) => row.split('|').map((cell) => cell.trim()));
  const minutesApart = 9 * 60;
  clock.advance(-rows.length * minutesApart);

  for (const [
    index,
    [picture, title = '', priceIls, city, brand, size = '', description],
  ] of rows.entries()) {
    const kind = picture as Kind;
    const seller = nth(surfers, index);
    const shots = Array.from({ length: 1 + (index % 3) }, async (_, shot) =>
      seller.upload(await gearPicture(kind, index, shot)),
    );
    const [lengthIn, litres] = size.split(' ');
    const typed = withFittingDetails({
      category: CATEGORY[kind],
      title,
      priceIls,
      city,
      brand,
      size,
      lengthIn,
      litres,
      description,
    });
    const condition = /(?<!כמו) חדש/.test(title) ? 'new' : 'used';
    await seller.call(createListing, {
      input: checked(listingFields, { ...typed, condition, photos: await Promise.all(shots) }),
    });
    clock.advance(minutesApart);
  }
}
