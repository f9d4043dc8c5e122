import { sql, type Db } from '../db/db';
import type { Services } from '../ports';
import { announceReportsBy } from '../reports/announce';
import { tellJoinersOf } from '../rides/notices';
import { partWays } from '../rides/partWays';
import { codesOf } from './codes';

/**
 * Removes a person, inside the given transaction. Foreign keys take all that they own with the user
 * row, and a trigger queues their photos' files for removal. Their reports stay, with no author.
 */
export async function deleteAccount(
  services: Services,
  db: Db,
  userId: string,
  now: Date,
): Promise<void> {
  // Nothing new can be written in their name from here on. Rides first, as a join locks them.
  await db.run(sql`SELECT FROM rides WHERE owner_id = ${userId} FOR UPDATE`);
  await db.run(sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
  await tellJoinersOf(
    db,
    sql`r.owner_id = ${userId} AND r.hidden_at IS NULL`,
    'ride_withdrawn',
    now,
  );
  await partWays(db, userId, sql`j.user_id = ${userId}`, now);
  await db.run(sql`
    UPDATE reports SET comment = NULL, photo_id = NULL, hidden_at = coalesce(hidden_at, u.suspended_at)
    FROM users u WHERE u.id = author_id AND u.id = ${userId}`);
  await announceReportsBy(db, userId, now);
  await db.run(sql`UPDATE flags SET reason = 'other' WHERE reporter_id = ${userId}`);

  const held = await db.rows<{ authSubject: string }>(
    sql`SELECT auth_subject FROM identifiers WHERE user_id = ${userId}`,
  );
  await codesOf(services).forget(
    db,
    held.map(({ authSubject }) => authSubject),
  );
  await db.run(sql`DELETE FROM users WHERE id = ${userId}`);
}
