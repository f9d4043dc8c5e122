/** Takes a source's hours into the database. A beach that the source fails keeps its old rows. */
import { setImmediate } from 'node:timers/promises';
import { roundReadings } from '../../core/forecast/rounding';
import type { Beach, ForecastHour } from '../../core/forecast/types';
import { DAY, HOUR, MINUTE, fromIsraelClock, israelDate, startOfHour } from '../../core/time';
import { publish } from '../db/events';
import type { Job } from '../jobs';
import type { ForecastSource, Services } from '../ports';
import { BEACHES } from './beaches';
import { lastRefresh, recordRefresh, replaceHours } from './queries';

export const FORECAST_REFRESHED = 'forecast-refreshed';
const REFRESH_EVERY_MS = 3 * HOUR;

/** The hours worth keeping: today from its start, and the seven days after it. */
export function forecastSpan(now: Date): [from: Date, until: Date] {
  const from = fromIsraelClock(israelDate(now));
  return [from, new Date(from.getTime() + 8 * DAY)];
}

/** Rounded, and one for each whole hour. Throws unless some wave height is still to come. */
function usableHours(beach: Beach, given: ForecastHour[], now: Date): ForecastHour[] {
  const [from, until] = forecastSpan(now);
  const byTime = new Map<number, ForecastHour>();
  for (const hour of given) {
    const time = new Date(hour.time);
    if (time.getTime() % HOUR !== 0 || time < from || time > until) continue;
    byTime.set(time.getTime(), {
      ...roundReadings(hour),
      beachId: beach.id,
      time: time.toISOString(),
      fetchedAt: new Date(hour.fetchedAt).toISOString(),
    });
  }
  if (![...byTime].some(([at, hour]) => at >= startOfHour(now) && hour.waveHeightM !== null)) {
    throw new Error('The source has no wave height from this hour on.');
  }
  return [...byTime.values()];
}

export async function refreshForecast(
  { db, log }: Services,
  source: ForecastSource,
  now: Date,
): Promise<void> {
  const answers = BEACHES.map(async (beach) => ({ beach, given: await source.fetch(beach) }));
  await Promise.allSettled(answers);

  const hours: ForecastHour[] = [];
  const failures: unknown[] = [];
  for (const answer of answers) {
    try {
      const { beach, given } = await answer;
      hours.push(...usableHours(beach, given, now));
    } catch (error) {
      failures.push(error);
    }
    // Requests are answered between one beach and the next.
    await setImmediate();
  }
  if (failures.length > 0) {
    log.warn(
      { err: failures[0], beaches: failures.length },
      'some beaches keep their old forecast',
    );
  }
  if (hours.length === 0) return;

  await db.transaction(async (tx) => {
    await recordRefresh(tx, source.name, now);
    await replaceHours(tx, hours);
    await publish(tx, FORECAST_REFRESHED);
  });
}

/** Refreshes at start and every three hours, unless another server has just done so. */
export function refreshJob(services: Services, source: ForecastSource): Job {
  let freshForMs = MINUTE;
  return {
    name: 'refresh-forecast',
    everyMs: 5 * MINUTE,
    async run(now) {
      const last = await lastRefresh(services.db);
      const due = !last || now.getTime() - Date.parse(last.refreshedAt) >= freshForMs;
      freshForMs = REFRESH_EVERY_MS;
      if (due) await refreshForecast(services, source, now);
    },
  };
}
