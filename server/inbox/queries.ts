import { DAY } from '../../core/time';
import type { Caller } from '../accounts/sessions';
import { sql, type Db } from '../db/db';
import { pastCursor, type Cursor } from '../db/paging';
import type { StoredNotice } from './kinds';

export const PAGE_SIZE = 30;
const KEPT_FOR_MS = 90 * DAY;

export interface NoticeRow extends StoredNotice {
  id: string;
  read: boolean;
  createdAt: string;
}

export const ACTOR_NAME = sql`(SELECT display_name FROM users actor WHERE actor.id = n.actor_id) AS actor_name`;

export const noticesOf = (db: Db, userId: string, cursor: Cursor): Promise<NoticeRow[]> =>
  db.rows(sql`
    SELECT n.id, n.kind, n.facts, ${ACTOR_NAME}, n.read, n.created_at FROM notices n
    WHERE n.user_id = ${userId} AND ${pastCursor(cursor, sql`n.created_at, n.id`, 'DESC')}
    ORDER BY n.created_at DESC, n.id DESC LIMIT ${PAGE_SIZE + 1}`);

export const unreadCount = (db: Db, userId: string): Promise<{ count: number }> =>
  db.one(sql`SELECT count(*) FROM notices WHERE user_id = ${userId} AND NOT read`);

export const markReadUntil = (db: Db, userId: string, until: string): Promise<number> =>
  db.run(
    sql`UPDATE notices SET read = true WHERE user_id = ${userId} AND NOT read AND created_at <= ${until}`,
  );

export const forgetOldNotices = (db: Db, now: Date): Promise<number> =>
  db.run(sql`DELETE FROM notices WHERE created_at < ${new Date(now.getTime() - KEPT_FOR_MS)}`);

/** A phone belongs to whoever signed in on it last. What was waiting for the one before goes. */
export async function takeDevice(
  db: Db,
  user: Caller,
  token: string,
  platform: string,
): Promise<void> {
  await db.run(sql`DELETE FROM device_tokens WHERE token = ${token} AND user_id <> ${user.id}`);
  await db.run(sql`
    INSERT INTO device_tokens (token, user_id, session_hash, platform)
    VALUES (${token}, ${user.id}, ${user.tokenHash}, ${platform})
    ON CONFLICT (token) DO UPDATE SET user_id = excluded.user_id, session_hash = excluded.session_hash`);
}
