import { sql, type Db, type Sql } from '../db/db';
import type { RideFacts, RideNoticeKind } from '../inbox/kinds';
import { notify, type NewNotice } from '../inbox/notify';
import { stillOn } from './queries';

/**
 * Frees seats on `actorId`'s say: drivers hear that a joiner left, and joiners that they were
 * removed. `joins` is a condition on `rides r` and `ride_joins j`.
 */
export async function partWays(db: Db, actorId: string, joins: Sql, now: Date): Promise<void> {
  const freed = await db.rows<RideFacts & { userId: string; ownerId: string }>(sql`
    DELETE FROM ride_joins j USING rides r WHERE r.id = j.ride_id AND ${joins} AND ${stillOn(now)}
    RETURNING j.user_id, r.owner_id, j.ride_id, r.beach_id, r.depart_at`);
  const notices = freed.map(({ userId, ownerId, ...facts }): NewNotice<RideNoticeKind> =>
    userId === actorId
      ? { userId: ownerId, kind: 'ride_left', facts, actorId }
      : { userId, kind: 'ride_removed', facts },
  );
  await notify(db, notices, now);
}
