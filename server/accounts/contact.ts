/** The one door through which a private number leaves the server. */
import type { Contact } from '../../core/accounts/user';
import { DAY } from '../../core/time';
import { limiter } from '../http/limits';
import { Problem } from '../http/problem';
import type { SignedIn } from '../http/route';
import { requireInReach } from '../moderation/visibility';
import type { Settings } from '../ports';

/** Far above what a buyer needs, and too few to collect everyone's number. */
const CONTACTS = { name: 'contact', most: 100, perMs: DAY };

export async function giveNumber(
  settings: Settings,
  { db, user, now }: SignedIn,
  ownerId: string,
  whatsapp: string | null,
): Promise<Contact> {
  await requireInReach(db, user.id, ownerId);
  if (!whatsapp) throw new Problem('no_number');
  await limiter(settings, CONTACTS).spend(db, user.id, now);
  return { whatsapp };
}
