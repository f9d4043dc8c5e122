/** Whose content a person sees and whom they can reach, as conditions for any feature's SQL. */
import { sql, type Db, type Sql } from '../db/db';
import { Problem } from '../http/problem';

const inGoodStanding = (authorId: Sql): Sql =>
  sql`NOT EXISTS (SELECT FROM users barred WHERE barred.id = ${authorId} AND barred.suspended_at IS NOT NULL)`;

/** The author is not suspended, and the viewer (undefined for a guest) has not blocked them. */
export const shownTo = (viewerId: string | undefined, authorId: Sql): Sql =>
  viewerId
    ? sql`(${inGoodStanding(authorId)} AND NOT EXISTS (
        SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${authorId}))`
    : inGoodStanding(authorId);

/** As `shownTo`, and the author has not blocked the viewer either. */
export const reachableBy = (viewerId: string, authorId: Sql): Sql =>
  sql`(${shownTo(viewerId, authorId)} AND NOT EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${authorId} AND blocked_id = ${viewerId}))`;

export async function requireInReach(db: Db, viewerId: string, otherId: string): Promise<void> {
  const inReach = await db.run(sql`SELECT WHERE ${reachableBy(viewerId, sql`${otherId}`)}`);
  if (!inReach) throw new Problem('out_of_reach');
}
