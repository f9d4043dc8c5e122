import { kindOf } from '../../core/accounts/identifier';
import type { AccountType, User } from '../../core/accounts/user';
import type { Locale } from '../../core/i18n';
import { optionalPhotoUrl } from '../../core/media/urls';
import { changesOf, sql, type Columns, type Db } from '../db/db';
import { Problem, found } from '../http/problem';

export async function loadUser(db: Db, publicUrl: string, id: string): Promise<User> {
  const { avatarId, ...user } = found(
    await db.row<Omit<User, 'avatarUrl'> & { avatarId: string | null }>(sql`
      SELECT u.id, u.display_name, u.account_type, u.whatsapp, u.avatar_id, u.role, u.locale,
        e.auth_subject AS email, e.verified_at IS NOT NULL AS email_verified, p.auth_subject AS phone,
        u.password_hash IS NOT NULL AS has_password, u.notify_by_push, u.notify_by_email,
        u.suspended_at IS NOT NULL AS suspended, u.created_at
      FROM users u
      LEFT JOIN identifiers e ON e.user_id = u.id AND e.kind = 'email'
      LEFT JOIN identifiers p ON p.user_id = u.id AND p.kind = 'phone'
      WHERE u.id = ${id}`),
  );
  return { ...user, avatarUrl: optionalPhotoUrl(publicUrl, avatarId) };
}

export interface Holder {
  id: string;
  passwordHash: string | null;
  verified: boolean;
}

/** The account that holds an identifier. In a transaction, it stays as it is until the commit. */
export const findHolder = (db: Db, identifier: string): Promise<Holder | undefined> =>
  db.row(sql`
    SELECT u.id, u.password_hash, i.verified_at IS NOT NULL AS verified
    FROM identifiers i JOIN users u ON u.id = i.user_id
    WHERE i.auth_subject = ${identifier} FOR NO KEY UPDATE`);

export async function passwordHashOf(db: Db, id: string): Promise<string | null> {
  return found(await db.row<Holder>(sql`SELECT password_hash FROM users WHERE id = ${id}`))
    .passwordHash;
}

/** Gives the account this email or number, in place of the one of that kind that it had. */
export async function setIdentifier(
  db: Db,
  userId: string,
  identifier: string,
  verifiedAt: Date | null,
): Promise<void> {
  const kind = kindOf(identifier);
  await db.run(sql`DELETE FROM identifiers WHERE user_id = ${userId} AND kind = ${kind}`);
  const added = await db.run(sql`
    INSERT INTO identifiers (auth_subject, user_id, kind, verified_at)
    VALUES (${identifier}, ${userId}, ${kind}, ${verifiedAt}) ON CONFLICT DO NOTHING`);
  if (!added) throw new Problem('identifier_taken');
}

interface NewUser {
  identifier: string;
  displayName: string;
  accountType: AccountType;
  locale: Locale;
  passwordHash?: string;
  verified?: boolean;
}

export async function createUser(db: Db, user: NewUser, now: Date): Promise<string> {
  const { id } = await db.one<{ id: string }>(sql`
    INSERT INTO users (display_name, account_type, locale, password_hash, created_at)
    VALUES (${user.displayName}, ${user.accountType}, ${user.locale}, ${user.passwordHash}, ${now})
    RETURNING id`);
  await setIdentifier(db, id, user.identifier, user.verified ? now : null);
  return id;
}

export const updateUser = (db: Db, id: string, columns: Columns): Promise<number> =>
  db.run(sql`UPDATE users SET ${changesOf(columns)} WHERE id = ${id}`);

/** Makes the requests about a person take turns until the commit, so that what is counted stays counted. */
export const lockUsers = (db: Db, ...ids: string[]): Promise<number> =>
  db.run(sql`SELECT FROM users WHERE id = ANY (${ids}) ORDER BY id FOR NO KEY UPDATE`);

/**
 * Anyone can register someone else's email or number. When a code first proves it from outside the
 * account, every way in that whoever registered it may hold is shut.
 */
export async function reclaim(
  db: Db,
  userId: string,
  identifier: string,
  now: Date,
): Promise<void> {
  await updateUser(db, userId, { password_hash: null, whatsapp: null, role: 'user' });
  await db.run(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
  await db.run(sql`DELETE FROM identifiers WHERE user_id = ${userId}`);
  await setIdentifier(db, userId, identifier, now);
}
