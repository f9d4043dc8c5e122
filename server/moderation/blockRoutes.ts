import { block, listBlocked, unblock } from '../../core/moderation/endpoints';
import { DAY } from '../../core/time';
import { toPerson, type PersonRow } from '../accounts/people';
import { lockUsers } from '../accounts/queries';
import { sql } from '../db/db';
import { wholeList } from '../db/paging';
import { limiter } from '../http/limits';
import { Problem } from '../http/problem';
import { route, type Route } from '../http/route';
import type { Settings } from '../ports';
import { partWays } from '../rides/partWays';

export function blockRoutes(settings: Settings): Route[] {
  const blockings = limiter(settings, { name: 'block', most: 100, perMs: DAY });
  return [
    route(block, async ({ db, user, params: { userId }, now }) => {
      if (userId === user.id) throw new Problem('own_content');
      const pair = [user.id, userId];
      await lockUsers(db, ...pair);
      await blockings.spend(db, user.id, now);
      await db.run(
        sql`INSERT INTO blocks VALUES (${user.id}, ${userId}, ${now}) ON CONFLICT DO NOTHING`,
      );
      await partWays(
        db,
        user.id,
        sql`j.user_id = ANY (${pair}) AND r.owner_id = ANY (${pair})`,
        now,
      );
    }),

    route(unblock, async ({ db, user, params }) => {
      await db.run(
        sql`DELETE FROM blocks WHERE blocker_id = ${user.id} AND blocked_id = ${params.userId}`,
      );
    }),

    route(listBlocked, async ({ db, user }) => {
      const rows = await db.rows<PersonRow>(sql`
        SELECT u.id, u.display_name, u.avatar_id FROM blocks b JOIN users u ON u.id = b.blocked_id
        WHERE b.blocker_id = ${user.id} ORDER BY b.created_at DESC`);
      return wholeList(rows.map((row) => toPerson(settings.publicUrl, row)));
    }),
  ];
}
