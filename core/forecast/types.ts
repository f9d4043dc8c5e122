import type { Point } from '../geo';

/** North to south. */
export const REGIONS = [
  'western_galilee',
  'haifa',
  'carmel_coast',
  'sharon',
  'tel_aviv',
  'central',
  'south',
] as const;
export type Region = (typeof REGIONS)[number];

export interface Beach extends Point {
  id: string;
  slug: string;
  nameHe: string;
  nameEn: string;
  cityHe: string;
  cityEn: string;
  /** Other names and spellings of the city, for search. */
  cityAliases: string[];
  region: Region;
  /** The bearing from the shore out to sea. */
  facingDeg: number;
}

/** Each forecast quantity, with the decimals that it is rounded to on the way in. */
export const DECIMALS = {
  waveHeightM: 1,
  wavePeriodS: 0,
  waveDirDeg: 0,
  windKph: 0,
  windDirDeg: 0,
  airTempC: 0,
  waterTempC: 0,
} as const;
export type Quantity = keyof typeof DECIMALS;
export const QUANTITIES = Object.keys(DECIMALS) as Quantity[];

/** A missing quantity is null. Directions say where the waves or the wind come from. */
export type Readings = Record<Quantity, number | null>;

export interface ForecastHour extends Readings {
  beachId: string;
  time: string;
  fetchedAt: string;
}

/** An hour as the rules and the screens take it; `at` is its start in epoch milliseconds. */
export interface Hour extends Readings {
  at: number;
}

export interface BeachForecast extends Beach {
  fetchedAt: string | null;
  /** In order, one for each hour from the first to the last. */
  hours: Hour[];
}

export const NOTHING_KNOWN = Object.fromEntries(QUANTITIES.map((name) => [name, null])) as Readings;
