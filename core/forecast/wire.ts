/** How the country's week travels in one small answer: a column of integers for each quantity. */
import { answer, endpoint } from '../api/endpoint';
import { HOUR } from '../time';
import {
  DECIMALS,
  QUANTITIES,
  type Beach,
  type BeachForecast,
  type Hour,
  type Quantity,
} from './types';

/** Entry `i` of a column is for `i` hours after `start`. Wave heights are in tenths of a metre. */
export type PackedHours = { start: string } & Record<Quantity, (number | null)[]>;

export interface PackedBeach extends Beach {
  fetchedAt: string | null;
  hours: PackedHours | null;
}

export interface PackedForecast {
  /** Null until a source has given anything. */
  source: { he: string; en: string } | null;
  beaches: PackedBeach[];
}

export const getForecast = endpoint({
  method: 'GET',
  path: '/forecast',
  access: 'anyone',
  output: answer<PackedForecast>(),
});

/** Takes rounded hours in order. An hour that is absent travels as one with nothing known. */
export function packHours(hours: Hour[]): PackedHours | null {
  const first = hours[0];
  const last = hours.at(-1);
  if (!first || !last) return null;
  const columns = QUANTITIES.map((name) => {
    const column = new Array<number | null>((last.at - first.at) / HOUR + 1).fill(null);
    for (const { at, [name]: value } of hours) {
      if (value !== null) column[(at - first.at) / HOUR] = Math.round(value * 10 ** DECIMALS[name]);
    }
    return [name, column];
  });
  return { start: new Date(first.at).toISOString(), ...Object.fromEntries(columns) };
}

export function unpackHours(packed: PackedHours | null): Hour[] {
  if (!packed) return [];
  const start = Date.parse(packed.start);
  return packed.waveHeightM.map((_, index) => {
    const hour = { at: start + index * HOUR } as Hour;
    for (const name of QUANTITIES) {
      const value = packed[name][index];
      hour[name] = value == null ? null : value / 10 ** DECIMALS[name];
    }
    return hour;
  });
}

export const unpackBeach = (beach: PackedBeach): BeachForecast => ({
  ...beach,
  hours: unpackHours(beach.hours),
});
