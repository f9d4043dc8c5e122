/** Flagging, and a moderator's decisions about what was flagged. */
import {
  createFlag,
  dismissFlags,
  hideItem,
  listHidden,
  listQueue,
  restoreItem,
} from '../../core/moderation/endpoints';
import { FLAGS_THAT_HIDE } from '../../core/moderation/flags';
import { DAY } from '../../core/time';
import { sql } from '../db/db';
import { limiter } from '../http/limits';
import { Problem } from '../http/problem';
import { route, type Call, type Route } from '../http/route';
import type { Settings } from '../ports';
import { flaggedCases, hiddenCases } from './cases';
import { lockTarget, record, setHidden } from './hiding';

const decide =
  (action: 'hide' | 'dismiss' | 'restore') =>
  async ({ db, user, input, now }: Omit<Call<typeof hideItem>, 'params'>): Promise<void> => {
    const target = await lockTarget(db, input);
    const closed = await db.run(
      sql`UPDATE flags SET state = 'resolved' WHERE target_id = ${input.targetId} AND state = 'open'`,
    );
    // Another moderator has decided already, and this must not undo their hiding.
    if (action === 'dismiss' && closed === 0) throw new Problem('conflict');
    await setHidden(db, target, action === 'hide', now);
    await record(db, { ...input, moderatorId: user.id, action }, now);
  };

export function flagRoutes(settings: Settings): Route[] {
  const flaggings = limiter(settings, { name: 'flag', most: 50, perMs: DAY });
  return [
    route(createFlag, async ({ db, user, input: { reason, ...about }, now }) => {
      const target = await lockTarget(db, about);
      const mine = sql`SELECT id, state FROM flags WHERE target_id = ${about.targetId} AND reporter_id = ${user.id}`;
      if (await db.row(mine)) return db.one(mine);
      if (target.authorId === user.id) throw new Problem('own_content');
      if (target.hidden || !target.published) throw new Problem('not_found');

      await flaggings.spend(db, user.id, now);
      await db.run(sql`
        INSERT INTO flags (target_type, target_id, reporter_id, reason, created_at)
        VALUES (${about.targetType}, ${about.targetId}, ${user.id}, ${reason}, ${now})`);
      // A deleted account's flag does not count: its owner can register again.
      const open = await db.run(
        sql`SELECT FROM flags WHERE target_id = ${about.targetId} AND state = 'open' AND reporter_id IS NOT NULL`,
      );
      if (open >= FLAGS_THAT_HIDE) {
        await setHidden(db, target, true, now);
        await record(db, { ...about, action: 'auto_hide' }, now);
      }
      return db.one(mine);
    }),
    route(listQueue, (call) => flaggedCases(call, settings.publicUrl, call.input.cursor)),
    route(listHidden, (call) => hiddenCases(call, settings.publicUrl, call.input.cursor)),
    route(hideItem, decide('hide')),
    route(dismissFlags, decide('dismiss')),
    route(restoreItem, decide('restore')),
  ];
}
