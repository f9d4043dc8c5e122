/** The queue of pushes and emails that are still to be sent. */
import { QUIET_MS } from '../../core/alerts/alert';
import type { Locale } from '../../core/i18n';
import { startOfHour } from '../../core/time';
import { sql, type Db, type Sql } from '../db/db';
import type { StoredNotice } from './kinds';
import { ACTOR_NAME } from './queries';

export interface Delivery extends StoredNotice {
  id: number;
  locale: Locale;
  /** At most one of these is set: neither, if the person has switched that delivery off since. */
  deviceToken: string | null;
  email: string | null;
}

export const BY_PUSH = sql`device_token IS NOT NULL`;
export const BY_EMAIL = sql`device_token IS NULL`;

/** Queues the deliveries of some new notices, and resolves to how many notices that was. */
export async function routeNotices(
  db: Db,
  canSend: { push: boolean; email: boolean },
): Promise<number> {
  const { count } = await db.one<{ count: number }>(sql`
    WITH fresh AS (
      UPDATE notices SET routed = true
      WHERE id = ANY (ARRAY(SELECT id FROM notices WHERE NOT routed ORDER BY created_at DESC LIMIT 500))
      RETURNING id, user_id
    ), queued AS (
      INSERT INTO deliveries (notice_id, device_token)
      SELECT n.id, way.token FROM fresh n JOIN users u ON u.id = n.user_id, LATERAL (
        SELECT token FROM device_tokens WHERE user_id = u.id AND u.notify_by_push AND ${canSend.push}
        UNION ALL SELECT NULL WHERE u.notify_by_email AND ${canSend.email}) way
    )
    SELECT count(*) FROM fresh`);
  return count;
}

/** Drops news that is half a day old, and alerts whose hour has passed or that are no longer on. */
export const dropStale = (db: Db, channel: Sql, now: Date): Promise<number> =>
  db.run(sql`
    DELETE FROM deliveries d USING notices n
    WHERE n.id = d.notice_id AND ${channel} AND (
      n.created_at <= ${new Date(now.getTime() - QUIET_MS)} OR n.kind = 'alert' AND (
        (n.facts ->> 'at')::bigint < ${startOfHour(now)}
        OR (SELECT active FROM alerts WHERE id = (n.facts ->> 'alertId')::uuid) IS NOT TRUE))`);

/** Takes some that were last tried before that time, or never, and marks them as tried. */
export const takeDue = (db: Db, channel: Sql, triedBefore: Date, now: Date): Promise<Delivery[]> =>
  db.rows(sql`
    WITH due AS (
      UPDATE deliveries SET tried_at = ${now}
      WHERE id = ANY (ARRAY(
        SELECT id FROM deliveries WHERE ${channel} AND tried_at < ${triedBefore} AND tried_at < ${now} LIMIT 500))
      RETURNING *
    )
    SELECT d.id, n.kind, n.facts, ${ACTOR_NAME}, u.locale,
      CASE WHEN u.notify_by_push THEN d.device_token END AS device_token,
      (SELECT auth_subject FROM identifiers
        WHERE user_id = u.id AND kind = 'email' AND verified_at IS NOT NULL
          AND u.notify_by_email AND d.device_token IS NULL) AS email
    FROM due d JOIN notices n ON n.id = d.notice_id JOIN users u ON u.id = n.user_id`);

export const markSent = (db: Db, ids: number[]): Promise<number> =>
  db.run(sql`DELETE FROM deliveries WHERE id = ANY (${ids})`);
