/** Wind as a surfer names it: by how it meets the beach. */
import { turnBetween } from '../geo';
import type { Readings } from './types';

export const WIND_KINDS = ['offshore', 'cross', 'onshore', 'calm'] as const;
export type WindKind = (typeof WIND_KINDS)[number];

export const WIND_UNITS = ['kph', 'knots'] as const;
export type WindUnit = (typeof WIND_UNITS)[number];

const CALM_BELOW_KPH = 8;
const KPH_PER_KNOT = 1.852;

export function windKind(
  { windKph, windDirDeg }: Pick<Readings, 'windKph' | 'windDirDeg'>,
  facingDeg: number,
): WindKind | null {
  if (windKph === null) return null;
  if (windKph < CALM_BELOW_KPH) return 'calm';
  if (windDirDeg === null) return null;
  const offTheSea = Math.abs(turnBetween(facingDeg, windDirDeg));
  if (offTheSea <= 60) return 'onshore';
  return offTheSea >= 120 ? 'offshore' : 'cross';
}

/** How far clockwise to turn an arrow that points up, so that it points where the wind blows. */
export const arrowTurnDeg = (fromDeg: number): number => (fromDeg + 180) % 360;

export const windSpeedIn = (unit: WindUnit, kph: number | null): number | null =>
  kph !== null && unit === 'knots' ? Math.round(kph / KPH_PER_KNOT) : kph;

export const kphOf = (unit: WindUnit, speed: number): number =>
  unit === 'knots' ? Math.round(speed * KPH_PER_KNOT) : speed;
