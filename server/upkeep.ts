/** The server's care of itself: the health check, and clearing out rows that have lapsed. */
import { answer, endpoint } from '../core/api/endpoint';
import { HOUR } from '../core/time';
import { forgetOldCodes } from './accounts/codes';
import { forgetOldSessions } from './accounts/sessions';
import { sql } from './db/db';
import type { Feature } from './feature';
import { forgetOldAnswers } from './http/idempotency';
import { forgetOldCounts } from './http/limits';
import { Problem } from './http/problem';
import { route } from './http/route';
import { forgetOldNotices } from './inbox/queries';
import type { Services } from './ports';
import { forgetOldCooldowns } from './reports/queries';

const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  access: 'anyone',
  output: answer<{ status: 'ok' }>(),
});

export function upkeep({ db }: Services): Feature {
  return {
    routes: [
      route(getHealth, () =>
        db.one<{ status: 'ok' }>(sql`SELECT 'ok' AS status`).catch(() => {
          throw new Problem('unavailable');
        }),
      ),
    ],
    jobs: [
      {
        name: 'forget-lapsed',
        everyMs: HOUR,
        async run(now) {
          await forgetOldSessions(db, now);
          await forgetOldCodes(db, now);
          await forgetOldNotices(db, now);
          await forgetOldAnswers(db, now);
          await forgetOldCounts(db, now);
          await forgetOldCooldowns(db, now);
        },
      },
    ],
  };
}
