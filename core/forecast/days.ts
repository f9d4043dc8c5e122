/** A beach's week, a day of Israel's calendar at a time. */
import { israelDate, type Instant, type IsoDate } from '../time';
import type { Hour, Quantity } from './types';

const DAYS_SHOWN = 7;

export interface Range {
  min: number;
  max: number;
}

export interface Day {
  date: IsoDate;
  hours: Hour[];
}

/** Today and the six days after it, as far as there are hours for them. */
export function weekFrom(hours: Hour[], now: Instant): Day[] {
  const today = israelDate(now);
  const days: Day[] = [];
  for (const hour of hours) {
    const date = israelDate(hour.at);
    const last = days.at(-1);
    if (last?.date === date) last.hours.push(hour);
    else if (date >= today) days.push({ date, hours: [hour] });
  }
  return days.slice(0, DAYS_SHOWN);
}

/** Missing values are left out, and give null when there are no others. */
export function rangeOf(hours: Hour[], quantity: Quantity): Range | null {
  const values = hours.flatMap((hour) => hour[quantity] ?? []);
  return values.length > 0 ? { min: Math.min(...values), max: Math.max(...values) } : null;
}

/** The period that carries the most wave energy, which goes with height squared times period. */
export function dominantPeriod(hours: Hour[]): number | null {
  const energy = new Map<number, number>();
  for (const { wavePeriodS: period, waveHeightM: height } of hours) {
    if (period !== null && height !== null)
      energy.set(period, (energy.get(period) ?? 0) + height ** 2 * period);
  }
  return [...energy].sort(([, a], [, b]) => b - a)[0]?.[0] ?? null;
}
