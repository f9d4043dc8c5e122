/** Checks every alert once against each refresh, a batch to a transaction. */
import { firstMatch } from '../../core/alerts/alert';
import { HOURS_AHEAD } from '../../core/forecast/hours';
import type { Hour } from '../../core/forecast/types';
import { HOUR, MINUTE, startOfHour } from '../../core/time';
import { sql, type Db } from '../db/db';
import { publish } from '../db/events';
import { hoursByBeach } from '../forecast/queries';
import { FORECAST_REFRESHED } from '../forecast/refresh';
import { NOTICES_STORED, notify, type NewNotice } from '../inbox/notify';
import type { Job } from '../jobs';
import { alertsThatMayFire, markFired } from './queries';

/** Resolves to the last id that it looked at, or to undefined when none was left. */
async function fireBatch(
  db: Db,
  hours: Map<string, Hour[]>,
  afterId: string | undefined,
  now: Date,
): Promise<string | undefined> {
  const alerts = await alertsThatMayFire(db, afterId, now);
  const notices = alerts.flatMap((alert): NewNotice<'alert'>[] => {
    const { id: alertId, userId, beachId } = alert;
    const hour = firstMatch(alert, hours.get(beachId) ?? [], now.getTime());
    if (!hour) return [];
    const { at, waveHeightM, wavePeriodS, windKph } = hour;
    return [
      { userId, kind: 'alert', facts: { alertId, beachId, at, waveHeightM, wavePeriodS, windKph } },
    ];
  });
  await markFired(
    db,
    notices.map(({ facts }) => facts.alertId),
    now,
  );
  await notify(db, notices, now);
  return alerts.at(-1)?.id;
}

export const alertJob = (db: Db): Job => ({
  name: 'fire-alerts',
  everyMs: 5 * MINUTE,
  wakeOn: FORECAST_REFRESHED,
  async run(now, stopping) {
    const refresh = await db.row<{ number: number }>(
      sql`SELECT number FROM forecast_refresh WHERE alerted_number < number`,
    );
    if (!refresh) return;
    const hours = await hoursByBeach(
      db,
      new Date(startOfHour(now)),
      new Date(now.getTime() + HOURS_AHEAD * HOUR),
    );
    let lastId: string | undefined;
    do {
      if (stopping.aborted) return;
      lastId = await db.transaction((tx) => fireBatch(tx, hours, lastId, now));
    } while (lastId);
    await db.run(sql`UPDATE forecast_refresh SET alerted_number = ${refresh.number}`);
    // Also when nothing fired: it is time to try the sends that failed.
    await publish(db, NOTICES_STORED);
  },
});
