import { REMIND_BEFORE_MS } from '../../core/market/listing';
import { HOUR } from '../../core/time';
import { sql, type Db } from '../db/db';
import type { Facts } from '../inbox/kinds';
import { notify } from '../inbox/notify';
import type { Job } from '../jobs';

/** Reminds sellers before a listing expires, and takes expired ones out of the market's indexes. */
export const expiryJob = (db: Db): Job => ({
  name: 'expire-listings',
  everyMs: HOUR,
  run: (now) =>
    db.transaction(async (tx) => {
      await tx.run(
        sql`UPDATE listings SET state = 'expired' WHERE state = 'active' AND expires_at <= ${now}`,
      );
      const expiring = await tx.rows<Facts['listing_expiring'] & { userId: string }>(sql`
        UPDATE listings SET reminded = true
        WHERE state = 'active' AND hidden_at IS NULL AND NOT reminded
          AND expires_at <= ${new Date(now.getTime() + REMIND_BEFORE_MS)}
        RETURNING seller_id AS user_id, id AS listing_id, title, expires_at`);
      await notify(
        tx,
        expiring.map(({ userId, ...facts }) => ({ userId, kind: 'listing_expiring', facts })),
        now,
      );
    }),
});
