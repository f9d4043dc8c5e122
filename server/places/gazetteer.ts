/** The bundled towns, beaches and neighbourhoods, by every name that they go by. */
import { shortBeachName } from '../../core/forecast/beach';
import { nearest, type Point } from '../../core/geo';
import type { Names } from '../../core/i18n';
import { placeKey, withoutPreposition } from '../../core/places/names';
import localities from '../data/localities.json' with { type: 'json' };
import { BEACHES } from '../forecast/beaches';

export interface Area extends Point {
  kind: 'town' | 'beach' | 'neighbourhood';
  names: Names;
  /** Its own names as `placeKey` gives them. */
  keys: string[];
  /** The Hebrew name of the town that it is, or is in. */
  town: string;
  /** Larger places come first. A town's is its population. */
  weight: number;
}

/** A point farther than this from every bundled place is not in the country. */
const FARTHEST_KM = 40;

/** "גת (קיבוץ)" is also just "גת". */
const keysOf = (names: string[]): string[] => [
  ...new Set(names.flatMap((name) => [name, name.replace(/\(.*\)/, '')]).map(placeKey)),
];

const towns = localities.flatMap(
  ({ he, en, lat, lng, population, aliases, neighbourhoods }): Area[] => [
    {
      kind: 'town',
      names: { he, en },
      keys: keysOf([he, en, ...aliases]),
      town: he,
      lat,
      lng,
      weight: population,
    },
    ...neighbourhoods.map((part): Area => {
      const names = { he: `${part.he}, ${he}`, en: `${part.en}, ${en}` };
      const keys = keysOf([part.he, part.en, names.he, names.en]);
      return {
        kind: 'neighbourhood',
        names,
        keys,
        town: he,
        lat: part.lat,
        lng: part.lng,
        weight: population / 200,
      };
    }),
  ],
);

const beaches = BEACHES.map((beach): Area => {
  const names = {
    he: beach.nameHe,
    en: /beach/i.test(beach.nameEn) ? beach.nameEn : `${beach.nameEn} Beach`,
  };
  const keys = keysOf([names.he, names.en, shortBeachName(beach, 'he'), beach.nameEn]);
  return {
    kind: 'beach',
    names,
    keys,
    town: beach.cityHe,
    lat: beach.lat,
    lng: beach.lng,
    weight: 3000,
  };
});

export const AREAS = [...towns, ...beaches].sort((a, b) => b.weight - a.weight);

const byKey = new Map<string, Area[]>();
// Where a town shares its name with a beach or a neighbourhood, the name means the town.
for (const area of AREAS.toSorted(
  (a, b) => Number(b.kind === 'town') - Number(a.kind === 'town'),
)) {
  for (const key of area.keys) byKey.set(key, [...(byKey.get(key) ?? []), area]);
}

/** The places with exactly this key, the likeliest first. */
export const areasKeyed = (key: string): Area[] =>
  byKey.get(key) ?? byKey.get(withoutPreposition(key)) ?? [];

export const nearestArea = (point: Point): Area | undefined => nearest(AREAS, point, FARTHEST_KM);

/** Every name that a search should find a place by: its own, and its town's. */
export const searchNamesOf = (area: Area): string[] =>
  [area, ...areasKeyed(placeKey(area.town)).slice(0, 1)].flatMap(({ names, keys }) => [
    names.he,
    ...keys,
  ]);
