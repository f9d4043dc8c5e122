/** Distances and bearings on the globe. */
export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Of latitude. */
export const KM_PER_DEGREE = radians(EARTH_RADIUS_KM);

/** Great-circle distance. */
export function kmBetween(a: Point, b: Point): number {
  const chord =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The shorter turn from one bearing to another, in -180…180; clockwise is positive. */
export const turnBetween = (fromDeg: number, toDeg: number): number =>
  ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;

export function nearest<P extends Point>(
  points: P[],
  to: Point,
  withinKm = Infinity,
): P | undefined {
  let best: P | undefined;
  let bestKm = withinKm;
  for (const point of points) {
    const km = kmBetween(point, to);
    if (km < bestKm) [best, bestKm] = [point, km];
  }
  return best;
}

/** To about 100 metres: enough to sort by, and all that the server is told. */
export const roughly = ({ lat, lng }: Point): Point => ({
  lat: Number(lat.toFixed(3)),
  lng: Number(lng.toFixed(3)),
});

/** The middle of some points, and how far they spread from north to south or from east to west. */
export function extentOf(points: Point[]): Point & { spanKm: number } {
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  const [south, north, west, east] = [
    Math.min(...lats),
    Math.max(...lats),
    Math.min(...lngs),
    Math.max(...lngs),
  ];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    spanKm: Math.max(north - south, east - west) * KM_PER_DEGREE,
  };
}
