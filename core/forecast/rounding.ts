/** Readings are rounded once, as they come in, so that screens and alerts see the same number. */
import { DECIMALS, QUANTITIES, type Quantity, type Readings } from './types';

/** A value outside these bounds is a model's fill value or a fault, and counts as missing. */
const POSSIBLE: Record<Quantity, [number, number]> = {
  waveHeightM: [0, 30],
  wavePeriodS: [0, 40],
  waveDirDeg: [0, 360],
  windKph: [0, 400],
  windDirDeg: [0, 360],
  airTempC: [-30, 60],
  waterTempC: [-2, 45],
};

function round(quantity: Quantity, value: number | null | undefined): number | null {
  const [least, most] = POSSIBLE[quantity];
  if (value == null || !(value >= least && value <= most)) return null;
  const scale = 10 ** DECIMALS[quantity];
  const rounded = Math.round(value * scale) / scale;
  return quantity.endsWith('Deg') ? rounded % 360 : rounded + 0;
}

export const roundReadings = (readings: Partial<Readings>): Readings =>
  Object.fromEntries(QUANTITIES.map((name) => [name, round(name, readings[name])])) as Readings;
