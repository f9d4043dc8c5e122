/** Picks hours out of a beach's week by the clock, whenever they were fetched. */
import { HOUR, startOfHour, toMs, type Instant } from '../time';
import type { Hour } from './types';

export const HOURS_AHEAD = 48;
const OUTDATED_AFTER_MS = 6 * HOUR;

export function hourAt<H extends Hour>(hours: H[], at: Instant): H | undefined {
  const start = startOfHour(at);
  return hours.find((hour) => hour.at === start);
}

/** The next 48 hours, starting with the one under way. */
export function nextHours<H extends Hour>(hours: H[], now: Instant): H[] {
  const start = startOfHour(now);
  return hours.filter(({ at }) => at >= start && at < start + HOURS_AHEAD * HOUR);
}

export const isOutdated = (fetchedAt: Instant, now: Instant): boolean =>
  toMs(now) - toMs(fetchedAt) > OUTDATED_AFTER_MS;
