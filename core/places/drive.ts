import { kmBetween, type Point } from '../geo';

/** A drive without traffic, from the straight distance. Fitted to 450 computed routes from towns to beaches. */
export function estimateDrive(from: Point, to: Point): { km: number; minutes: number } {
  const straightKm = kmBetween(from, to);
  return {
    km: Math.round((1.16 * straightKm + 1.7) * 10) / 10,
    minutes: Math.ceil((0.77 * straightKm + 5) / 5) * 5,
  };
}
