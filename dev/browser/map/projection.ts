/** A flat projection, true enough over a country this small. */
import { KM_PER_DEGREE, type Point } from '../../../core/geo';
import type { MapView } from '../../../state/deviceContext';

/** How much shorter a degree of longitude is than one of latitude, at 32° north. */
const SQUEEZE = 0.848;

export interface Projection {
  width: number;
  height: number;
  toPixels(point: Point): { x: number; y: number };
  toPoint(x: number, y: number): Point;
  /** For SVG shapes whose coordinates are longitude and latitude. */
  transform: string;
}

export function projectionOf(view: MapView, width: number, height: number): Projection {
  const perLat = (height * KM_PER_DEGREE) / view.spanKm;
  const perLng = perLat * SQUEEZE;
  const left = width / 2 - view.lng * perLng;
  const top = height / 2 + view.lat * perLat;
  return {
    width,
    height,
    toPixels: ({ lat, lng }) => ({ x: left + lng * perLng, y: top - lat * perLat }),
    toPoint: (x, y) => ({ lat: (top - y) / perLat, lng: (x - left) / perLng }),
    transform: `matrix(${perLng} 0 0 ${-perLat} ${left} ${top})`,
  };
}
