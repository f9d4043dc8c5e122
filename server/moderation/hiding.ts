/** Hiding is a mark apart from an item's own state: a listing sold meanwhile stays sold. */
import type { Target } from '../../core/moderation/flags';
import { sql, type Db } from '../db/db';
import { found } from '../http/problem';
import { notify } from '../inbox/notify';
import { KINDS } from './targets';

export interface LockedTarget extends Target {
  authorId: string | null;
  hidden: boolean;
  published: boolean;
}

/** Makes the flags and decisions about one item take turns. */
export async function lockTarget(db: Db, { targetType, targetId }: Target): Promise<LockedTarget> {
  await db.run(
    sql`SELECT FROM ${KINDS[targetType].table} WHERE id = ${targetId} FOR NO KEY UPDATE`,
  );
  return found(
    await db.row<LockedTarget>(sql`
      SELECT target_type, target_id, author_id, hidden_at IS NOT NULL AS hidden, published
      FROM targets WHERE target_type = ${targetType} AND target_id = ${targetId}`),
  );
}

export async function setHidden(
  db: Db,
  target: LockedTarget,
  hidden: boolean,
  now: Date,
): Promise<void> {
  if (target.hidden === hidden) return;
  const { targetType, targetId, authorId } = target;
  const { table, announce } = KINDS[targetType];
  await db.run(sql`UPDATE ${table} SET hidden_at = ${hidden ? now : null} WHERE id = ${targetId}`);
  await announce?.(db, targetId, hidden, now);
  if (authorId)
    await notify(
      db,
      [
        {
          userId: authorId,
          kind: hidden ? 'content_hidden' : 'content_restored',
          facts: { targetType },
        },
      ],
      now,
    );
}

interface LogEntry {
  moderatorId?: string;
  action: 'auto_hide' | 'hide' | 'dismiss' | 'restore' | 'suspend' | 'lift';
  targetType: Target['targetType'] | 'user';
  targetId: string;
}

export const record = (
  db: Db,
  { moderatorId, action, targetType, targetId }: LogEntry,
  now: Date,
): Promise<number> =>
  db.run(sql`
    INSERT INTO moderation_log (moderator_id, action, target_type, target_id, created_at)
    VALUES (${moderatorId}, ${action}, ${targetType}, ${targetId}, ${now})`);
