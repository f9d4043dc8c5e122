/** Logins. A token is random, is stored only as its hash, and lapses when it is long unused. */
import { createHash, randomBytes } from 'node:crypto';
import type { AccountType, Role } from '../../core/accounts/user';
import type { Locale } from '../../core/i18n';
import { DAY } from '../../core/time';
import { sql, type Db } from '../db/db';
import { Problem } from '../http/problem';
import { lockUsers } from './queries';

const LIFE_MS = 90 * DAY;

/** Whoever is making a request. */
export interface Caller {
  id: string;
  tokenHash: Buffer;
  /** When a one-time code opened this login, if one did. */
  provedAt: string | null;
  accountType: AccountType;
  role: Role;
  locale: Locale;
  whatsapp: string | null;
  suspended: boolean;
}

const hashOf = (token: string): Buffer => createHash('sha256').update(token).digest();
const expiryFrom = (now: Date): Date => new Date(now.getTime() + LIFE_MS);

export async function openSession(
  db: Db,
  userId: string,
  now: Date,
  provedAt?: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.run(sql`
    INSERT INTO sessions (token_hash, user_id, proved_at, expires_at)
    VALUES (${hashOf(token)}, ${userId}, ${provedAt}, ${expiryFrom(now)})`);
  return token;
}

export async function findCaller(db: Db, token: string, now: Date): Promise<Caller | undefined> {
  const caller = await db.row<Caller & { expiresAt: string }>(sql`
    SELECT u.id, s.token_hash, s.proved_at, s.expires_at, u.account_type, u.role, u.locale, u.whatsapp,
      u.suspended_at IS NOT NULL AS suspended
    FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE s.token_hash = ${hashOf(token)} AND s.expires_at > ${now}`);
  // Use prolongs a login, by one write a day at most.
  if (caller && expiryFrom(now).getTime() - Date.parse(caller.expiresAt) > DAY) {
    await db.run(
      sql`UPDATE sessions SET expires_at = ${expiryFrom(now)} WHERE token_hash = ${caller.tokenHash}`,
    );
  }
  return caller;
}

export const forgetOldSessions = (db: Db, now: Date): Promise<number> =>
  db.run(sql`DELETE FROM sessions WHERE expires_at <= ${now}`);

export const closeSession = (db: Db, { tokenHash }: Caller): Promise<number> =>
  db.run(sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);

export const closeOtherSessions = (db: Db, { id, tokenHash }: Caller): Promise<number> =>
  db.run(sql`DELETE FROM sessions WHERE user_id = ${id} AND token_hash <> ${tokenHash}`);

/** For changes to the ways into an account: refuses a login that was ended while the request ran. */
export async function lockLogin(db: Db, { id, tokenHash }: Caller): Promise<void> {
  await lockUsers(db, id);
  const open = await db.run(sql`SELECT FROM sessions WHERE token_hash = ${tokenHash}`);
  if (!open) throw new Problem('sign_in_needed');
}
