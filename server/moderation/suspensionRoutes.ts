import { liftSuspension, listSuspended, suspend } from '../../core/moderation/endpoints';
import { toPerson, type PersonRow } from '../accounts/people';
import { updateUser } from '../accounts/queries';
import { sql } from '../db/db';
import { pastCursor, toPage } from '../db/paging';
import { Problem, found } from '../http/problem';
import { route, type Route, type SignedIn } from '../http/route';
import { notify } from '../inbox/notify';
import type { Settings } from '../ports';
import { announceReportsBy } from '../reports/announce';
import { tellJoinersOf } from '../rides/notices';
import { partWays } from '../rides/partWays';
import { record } from './hiding';

const PAGE_SIZE = 50;

/** A suspended person can read and can leave, but cannot post, and nobody sees what they posted. */
async function setSuspended(
  { db, user, now }: SignedIn,
  userId: string,
  suspended: boolean,
): Promise<void> {
  if (userId === user.id) throw new Problem('own_content');
  const before = found(
    await db.row<{ suspended: boolean }>(
      sql`SELECT suspended_at IS NOT NULL AS suspended FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
    ),
  );
  if (before.suspended === suspended) return;
  await updateUser(db, userId, { suspended_at: suspended ? now : null });
  if (suspended) await partWays(db, userId, sql`j.user_id = ${userId}`, now);
  await tellJoinersOf(
    db,
    sql`r.owner_id = ${userId} AND r.hidden_at IS NULL`,
    suspended ? 'ride_withdrawn' : 'ride_restored',
    now,
  );
  await announceReportsBy(db, userId, now);
  await notify(
    db,
    [{ userId, kind: suspended ? 'account_suspended' : 'account_restored', facts: {} }],
    now,
  );
  await record(
    db,
    {
      moderatorId: user.id,
      action: suspended ? 'suspend' : 'lift',
      targetType: 'user',
      targetId: userId,
    },
    now,
  );
}

export function suspensionRoutes(settings: Settings): Route[] {
  return [
    route(suspend, (call) => setSuspended(call, call.params.userId, true)),
    route(liftSuspension, (call) => setSuspended(call, call.params.userId, false)),

    route(listSuspended, async ({ db, input }) => {
      const rows = await db.rows<PersonRow & { at: string }>(sql`
        SELECT id, display_name, avatar_id, suspended_at AS at FROM users
        WHERE suspended_at IS NOT NULL AND ${pastCursor(input.cursor, sql`suspended_at, id`, 'DESC')}
        ORDER BY suspended_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`);
      return toPage(
        rows,
        PAGE_SIZE,
        ({ at, id }) => ({ at, id }),
        (row) => toPerson(settings.publicUrl, row),
      );
    }),
  ];
}
