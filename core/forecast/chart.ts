/** The geometry of wave charts. Time runs from left to right in both languages. */
import type { Point } from '../geo';
import { HOUR, israelDate, plusDays } from '../time';
import { daylightOn } from './daylight';
import type { Hour } from './types';

/** So that 30 cm never looks big. */
const LEAST_TOP_M = 1.5;

/** The top of a height scale, at a whole half metre. */
export const scaleTop = (heights: (number | null)[]): number =>
  Math.max(LEAST_TOP_M, Math.ceil(Math.max(...heights.map((metres) => metres ?? 0)) * 2) / 2);

export function gridLines(topM: number): number[] {
  const step = topM > 2 ? Math.ceil(topM / 4) : 0.5;
  return Array.from({ length: Math.floor(topM / step) }, (_, index) => (index + 1) * step);
}

export interface TimeAxis {
  start: number;
  end: number;
  hourWidth: number;
  xOf(at: number): number;
  hourUnder(x: number): Hour | undefined;
}

export function timeAxis(hours: Hour[], left: number, right: number): TimeAxis {
  const start = hours[0]?.at ?? 0;
  const hourWidth = (right - left) / hours.length;
  return {
    start,
    end: start + hours.length * HOUR,
    hourWidth,
    xOf: (at) => left + ((at - start) / HOUR) * hourWidth,
    hourUnder: (x) =>
      hours[Math.min(hours.length - 1, Math.max(0, Math.floor((x - left) / hourWidth)))],
  };
}

/** The stretches from sunset to first light that fall on the axis. */
export function nightsOn(
  { start, end }: TimeAxis,
  place: Point,
): { from: number; until: number }[] {
  const nights = [];
  for (
    let date = plusDays(israelDate(start), -1);
    date <= israelDate(end);
    date = plusDays(date, 1)
  ) {
    const from = Math.max(start, daylightOn(date, place).sunset);
    const until = Math.min(end, daylightOn(plusDays(date, 1), place).firstLight);
    if (from < until) nights.push({ from, until });
  }
  return nights;
}
