/** Which of NOAA's fields gives each quantity, and which of its cells stands for a beach. */
import type { Quantity } from '../../../core/forecast/types';
import { nearest, type Point } from '../../../core/geo';
import type { Cell, GribField } from './eccodes';

interface Use {
  quantity: Quantity;
  withinKm: number;
  convert?: (value: number) => number;
}

const celsius = (kelvin: number): number => kelvin - 273.15;

/** Model 11 is GFS-Wave, which has values at sea only. Model 96 is GFS. */
const AIR = '96/0/0/0/103';
const LAND_MASK = '96/2/0/0/1';
const USES: Record<string, Use> = {
  '11/10/0/3/1': { quantity: 'waveHeightM', withinKm: 35 },
  '11/10/0/11/1': { quantity: 'wavePeriodS', withinKm: 35 },
  '11/10/0/10/1': { quantity: 'waveDirDeg', withinKm: 35 },
  '11/0/2/1/1': {
    quantity: 'windKph',
    withinKm: 35,
    convert: (metresASecond) => metresASecond * 3.6,
  },
  '11/0/2/0/1': { quantity: 'windDirDeg', withinKm: 35 },
  [AIR]: { quantity: 'airTempC', withinKm: 100, convert: celsius },
  '96/0/0/0/1': { quantity: 'waterTempC', withinKm: 100, convert: celsius },
};

/** GFS also has air temperature at 80 and 100 m, under the same code. */
const purposeOf = ({ code, level }: GribField): Use | undefined =>
  code === AIR && level !== 2 ? undefined : USES[code];

export const isUseful = (field: GribField): boolean =>
  field.code === LAND_MASK || !!purposeOf(field);

/** Coordinates in these files are not exact, so cells are matched to a hundredth of a degree. */
const cellKey = (grid: string, { lat, lng }: Cell): string =>
  `${grid} ${lat.toFixed(2)} ${lng.toFixed(2)}`;

/** The cells that any of these fields' land masks marks as sea. */
export const seaCellsOf = (fields: GribField[]): Set<string> =>
  new Set(
    fields
      .filter(({ code }) => code === LAND_MASK)
      .flatMap(({ grid, cells }) =>
        cells.filter(({ value }) => value < 0.5).map((cell) => cellKey(grid, cell)),
      ),
  );

export interface Sample {
  quantity: Quantity;
  runAt: number;
  at: number;
  value: number;
}

/** What one field says of each place, in their order; undefined where it says nothing. */
export function sampleField(
  field: GribField,
  places: Point[],
  sea: Set<string>,
): (Sample | undefined)[] {
  const use = purposeOf(field);
  if (!use) return [];
  const { quantity, withinKm, convert = (value) => value } = use;
  // Surface temperature covers land too, where it is not the water's.
  const cells =
    quantity === 'waterTempC'
      ? field.cells.filter((cell) => sea.has(cellKey(field.grid, cell)))
      : field.cells;
  return places.map((place) => {
    const cell = nearest(cells, place, withinKm);
    return cell && { quantity, runAt: field.runAt, at: field.validAt, value: convert(cell.value) };
  });
}
