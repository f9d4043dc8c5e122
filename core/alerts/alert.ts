/** A wave alert, and the one rule by which both the editor's preview and the server match it. */
import { nextHours } from '../forecast/hours';
import type { Hour } from '../forecast/types';
import { HOUR, israelClock, type Instant } from '../time';

/** An alert that has fired is quiet for this long. */
export const QUIET_MS = 12 * HOUR;

export interface Conditions {
  minWaveM: number;
  minPeriodS: number;
  maxWindKph: number;
  /** In Israel. 0 is Sunday. */
  days: number[];
  /** In Israel. Both ends count. */
  fromHour: number;
  toHour: number;
}

export interface Alert extends Conditions {
  id: string;
  userId: string;
  beachId: string;
  active: boolean;
  lastSentAt: string | null;
}

function meets(wanted: Conditions, { at, waveHeightM, wavePeriodS, windKph }: Hour): boolean {
  if (waveHeightM === null || wavePeriodS === null || windKph === null) return false;
  if (
    waveHeightM < wanted.minWaveM ||
    wavePeriodS < wanted.minPeriodS ||
    windKph > wanted.maxWindKph
  )
    return false;
  const { weekday, hour } = israelClock(at);
  return wanted.days.includes(weekday) && hour >= wanted.fromHour && hour <= wanted.toHour;
}

/** The first of the next 48 hours that meets every condition. A missing value meets none. */
export const firstMatch = (wanted: Conditions, hours: Hour[], now: Instant): Hour | undefined =>
  nextHours(hours, now).find((hour) => meets(wanted, hour));
