/** The sea, and the largest towns whose names have room. The outline is © OpenStreetMap contributors. */
import type { ReactNode } from 'react';
import type { Point } from '../../../core/geo';
import type { Locale } from '../../../core/i18n';
import localities from '../../../server/data/localities.json';
import { faces, useColors, useLook } from '../../../theme';
import type { Projection } from './projection';
import sea from './sea.geo.json';

const SEA_PATH = sea.coordinates
  .flat()
  .map((ring) => `M${ring.join('L')}Z`)
  .join('');

const PAINTS = {
  light: { land: '#EFE7D6', town: '#E3D8C0', water: '#BFE0EF', shore: '#FFFFFF' },
  dark: { land: '#1B3152', town: '#274069', water: '#0D4A73', shore: '#2E7FB0' },
};

interface Town {
  name: string;
  x: number;
  y: number;
  radius: number;
}

function townsInSight(
  { width, height, toPixels }: Projection,
  pins: Point[],
  locale: Locale,
): Town[] {
  const taken = pins.map(toPixels).map(({ x, y }) => ({ x, y: y - 14, reach: 22 }));
  const towns: Town[] = [];
  for (const town of localities) {
    const { x, y } = toPixels(town);
    if (x < 36 || x > width - 36 || y < 14 || y > height - 10) continue;
    if (taken.some((other) => Math.abs(other.x - x) < other.reach && Math.abs(other.y - y) < 26))
      continue;
    const edge = toPixels({ lat: town.lat + Math.sqrt(town.population) / 36_000, lng: town.lng });
    taken.push({ x, y, reach: 76 });
    towns.push({ name: town[locale], x, y, radius: y - edge.y });
  }
  return towns;
}

export function Scenery({
  projection,
  pins,
  locale,
}: {
  projection: Projection;
  pins: Point[];
  locale: Locale;
}): ReactNode {
  const paint = PAINTS[useLook()];
  const { muted } = useColors();
  const towns = townsInSight(projection, pins, locale);
  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      style={{ display: 'block', background: paint.land }}
    >
      {towns.map(({ name, x, y, radius }) => (
        <circle key={name + x} cx={x} cy={y} r={radius} fill={paint.town} />
      ))}
      <path
        d={SEA_PATH}
        transform={projection.transform}
        fill={paint.water}
        fillRule="evenodd"
        stroke={paint.shore}
        strokeWidth={2}
        vectorEffect="non-scaling-stroke"
      />
      {towns.map(({ name, x, y }) => (
        <text
          key={name + x}
          x={x}
          y={y + 4}
          textAnchor="middle"
          fontSize={11}
          fontFamily={faces.rubik.regular}
          fill={muted}
        >
          {name}
        </text>
      ))}
    </svg>
  );
}
