import { getTimes } from 'suncalc';
import type { Point } from '../geo';
import { HOUR, MINUTE, fromIsraelClock, type IsoDate } from '../time';

/** In epoch milliseconds, rounded inwards to five minutes. */
export interface Daylight {
  firstLight: number;
  sunset: number;
}

const STEP = 5 * MINUTE;

export function daylightOn(date: IsoDate, { lat, lng }: Point): Daylight {
  const { dawn, sunset } = getTimes(fromIsraelClock(date, 12), lat, lng);
  return {
    firstLight: Math.ceil(Number(dawn) / STEP) * STEP,
    sunset: Math.floor(Number(sunset) / STEP) * STEP,
  };
}

/** At least half of the hour that starts then has light. */
export const isLit = (at: number, { firstLight, sunset }: Daylight): boolean =>
  at + HOUR / 2 >= firstLight && at + HOUR / 2 <= sunset;
