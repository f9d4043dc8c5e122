import { sql, type Db } from '../db/db';
import { publish } from '../db/events';
import type { Facts } from './kinds';

export const NOTICES_STORED = 'notices-stored';

export type NewNotice<K extends keyof Facts = keyof Facts> = {
  userId: string;
  kind: K;
  facts: Facts[K];
  actorId?: string;
};

/** Stores notices in the transaction that causes them. Push and email follow after the commit. */
export async function notify<K extends keyof Facts>(
  db: Db,
  notices: NewNotice<K>[],
  now: Date,
): Promise<void> {
  if (notices.length === 0) return;
  // The join passes over anyone whose account is being deleted just now.
  await db.run(sql`
    INSERT INTO notices (user_id, kind, facts, actor_id, created_at)
    SELECT "userId", kind, facts, "actorId", ${now}
    FROM jsonb_to_recordset(${JSON.stringify(notices)})
      AS given ("userId" uuid, kind text, facts jsonb, "actorId" uuid)
    JOIN users recipient ON recipient.id = "userId" FOR KEY SHARE OF recipient`);
  await publish(db, NOTICES_STORED);
}
