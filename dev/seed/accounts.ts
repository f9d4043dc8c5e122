import type { AccountType } from '../../core/accounts/user';
import { hashPassword } from '../../server/accounts/passwords';
import { createUser, loadUser, updateUser } from '../../server/accounts/queries';
import { openSession } from '../../server/accounts/sessions';
import { actAs, type Actor, type Cast, type Stage } from './context';

const password = 'yalla-yam-dev';

export const TEST_LOGINS = {
  surfer: { identifier: 'dana@example.com', password },
  'another surfer': { identifier: 'omer@example.com', password },
  business: { identifier: 'school@example.com', password },
  moderator: { identifier: 'moderator@example.com', password },
};

const SURFERS = [
  'נועה ברק',
  'איתי שמש',
  'מאיה גל',
  'יונתן אדרי',
  'ליאן חורי',
  'Ben Miller',
  'שירה מזרחי',
  'אלכס קוגן',
];
const OWNERS = [
  'תמר אלון',
  'רועי דגן',
  'הילה צור',
  'גיא פרץ',
  'סמיר עבאס',
  'ענבל רון',
  'דור ביטון',
  'יעל שחר',
];

export async function seedAccounts({ apiUrl, db, clock }: Stage): Promise<Cast> {
  const passwordHash = await hashPassword(password);
  let count = 0;

  async function add(
    displayName: string,
    accountType: AccountType,
    login?: keyof typeof TEST_LOGINS,
  ): Promise<Actor> {
    const number = ++count;
    const credentials = login
      ? { identifier: TEST_LOGINS[login].identifier, passwordHash }
      : { identifier: `sample${number}@example.com` };
    const id = await createUser(
      db,
      { ...credentials, displayName, accountType, locale: 'he', verified: true },
      clock.now(),
    );
    // Numbers from the North American range that is kept for fiction, so that no chat reaches anyone.
    await updateUser(db, id, {
      whatsapp: `+1202555${String(100 + number).padStart(4, '0')}`,
      role: login === 'moderator' ? login : 'user',
    });
    return actAs(apiUrl, {
      token: await openSession(db, id, clock.now()),
      user: await loadUser(db, apiUrl, id),
    });
  }

  return {
    surfers: await Promise.all([
      add('דנה לוי', 'personal', 'surfer'),
      add('עומר כהן', 'personal', 'another surfer'),
      ...SURFERS.map((name) => add(name, 'personal')),
    ]),
    owners: await Promise.all([
      add('אורי ים', 'business', 'business'),
      ...OWNERS.map((name) => add(name, 'business')),
    ]),
    moderator: await add('מיכל מהצוות', 'personal', 'moderator'),
  };
}
