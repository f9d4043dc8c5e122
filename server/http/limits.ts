/** Rate limits, counted in PostgreSQL so that all servers share them. */
import { sql, type Db } from '../db/db';
import { keyedHash } from '../keyedHash';
import type { Settings } from '../ports';
import { Problem } from './problem';

export interface Limit {
  name: string;
  most: number;
  perMs: number;
}

export interface Limiter {
  /** Counts one use by `who`, and throws a 429 past the limit. A rollback gives the use back. */
  spend(db: Db, who: string, now: Date): Promise<void>;
  /** Gives back a use that turned out not to count. */
  refund(db: Db, who: string): Promise<void>;
}

export function limiter(settings: Settings, { name, most, perMs }: Limit): Limiter {
  const keyOf = (who: string): Buffer => keyedHash(settings, `${name} ${who}`);
  return {
    async spend(db, who, now) {
      const { used, resetsAt } = await db.one<{ used: number; resetsAt: string }>(sql`
        INSERT INTO rate_limits AS l (key, used, resets_at)
        VALUES (${keyOf(who)}, 1, ${new Date(now.getTime() + perMs)})
        ON CONFLICT (key) DO UPDATE SET
          used = CASE WHEN l.resets_at <= ${now} THEN 1 ELSE l.used + 1 END,
          resets_at = CASE WHEN l.resets_at <= ${now} THEN excluded.resets_at ELSE l.resets_at END
        RETURNING used, resets_at`);
      if (used > most)
        throw new Problem('too_often', { waitMs: Date.parse(resetsAt) - now.getTime() });
    },
    async refund(db, who) {
      await db.run(
        sql`UPDATE rate_limits SET used = used - 1 WHERE key = ${keyOf(who)} AND used > 0`,
      );
    },
  };
}

export const forgetOldCounts = (db: Db, now: Date): Promise<number> =>
  db.run(sql`DELETE FROM rate_limits WHERE resets_at <= ${now}`);
