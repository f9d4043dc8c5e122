/** Writes small GRIB2 files like NOAA's, with ecCodes, for the tests and the benchmark. */
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { HOUR } from '../../core/time';

/** Model, discipline, category, number, level type and level. */
const FIELDS = {
  swh: [11, 10, 0, 3, 1, 1],
  perpw: [11, 10, 0, 11, 1, 1],
  dirpw: [11, 10, 0, 10, 1, 1],
  ws: [11, 0, 2, 1, 1, 1],
  wdir: [11, 0, 2, 0, 1, 1],
  '2t': [96, 0, 0, 0, 103, 2],
  '80t': [96, 0, 0, 0, 103, 80],
  t: [96, 0, 0, 0, 1, 0],
  lsm: [96, 2, 0, 0, 1, 0],
};

/** 30.5 to 34 north and 33.25 to 36.25 east, every quarter of a degree. */
const CELLS = Array.from({ length: 15 * 13 }, (_, index) => ({
  lat: 34 - Math.floor(index / 13) / 4,
  lng: 33.25 + (index % 13) / 4,
}));
const MISSING = 9999;

const GRID = `
  set Ni = 13; set Nj = 15; set iDirectionIncrementInDegrees = 0.25; set jDirectionIncrementInDegrees = 0.25;
  set latitudeOfFirstGridPointInDegrees = 34; set latitudeOfLastGridPointInDegrees = 30.5;
  set longitudeOfFirstGridPointInDegrees = 33.25; set longitudeOfLastGridPointInDegrees = 36.25;
  set missingValue = ${MISSING}; set bitmapPresent = 1; set bitsPerValue = 16;
  set values = {${CELLS.map((_, index) => index).join()}}; set packingType = "grid_jpeg";`;

export const isLand = (lat: number, lng: number): boolean => lng > 34.48 + (lat - 31.5) * 0.38;

export interface GribFile {
  name: string;
  runAt: number;
  step: number;
  /** 7 is NOAA. */
  centre?: number;
  fields: Partial<
    Record<keyof typeof FIELDS, number | ((lat: number, lng: number) => number | null)>
  >;
}

function rulesFor(folder: string, { name, runAt, step, centre = 7, fields }: GribFile): string[] {
  const run = new Date(runAt).toISOString().replace(/\D/g, '');
  return Object.entries(fields).map(([field, value]) => {
    const [model, discipline, category, number, levelType, level] =
      FIELDS[field as keyof typeof FIELDS];
    const values = CELLS.map(({ lat, lng }) =>
      model === 11 && isLand(lat, lng) ? null : typeof value === 'number' ? value : value(lat, lng),
    );
    return `
      set centre = ${centre}; set generatingProcessIdentifier = ${model}; set discipline = ${discipline};
      set parameterCategory = ${category}; set parameterNumber = ${number}; set typeOfFirstFixedSurface = ${levelType};
      set scaleFactorOfFirstFixedSurface = 0; set scaledValueOfFirstFixedSurface = ${level};
      set dataDate = ${run.slice(0, 8)}; set dataTime = ${Number(run.slice(8, 12))}; set forecastTime = ${step};
      set bitsPerValue = 16; set values = {${values.map((each) => (each ?? MISSING).toFixed(3)).join()}};
      append "${join(folder, name)}";`;
  });
}

export function writeGribFiles(folder: string, files: GribFile[]): void {
  const sample = join(
    execFileSync('codes_info', ['-s'], { encoding: 'utf8' }).trim(),
    'GRIB2.tmpl',
  );
  // ecCodes parses only a few thousand rules at a time.
  for (let start = 0; start < files.length; start += 50) {
    const rules = files.slice(start, start + 50).flatMap((file) => rulesFor(folder, file));
    execFileSync('grib_filter', ['-', sample], { input: GRID + rules.join('') });
  }
}

/** Seven days of both models, as NOAA steps them: hourly to 120 hours, then every three. */
export function wholeRun(startingNear: number): GribFile[] {
  const runAt = Math.floor(startingNear / (6 * HOUR)) * 6 * HOUR;
  const steps = Array.from({ length: 169 }, (_, step) => step).filter(
    (step) => step <= 120 || step % 3 === 0,
  );
  return steps.flatMap((step) => {
    // A slow wave, and a jitter that keeps the hours from compressing better than real ones.
    const varying = (middle: number, swing: number, hours: number) => (lat: number, lng: number) =>
      middle +
      swing *
        (0.85 * Math.sin(step / hours + lat * 2 + lng * 3) +
          0.15 * Math.sin(step ** 2 * lat * lng * hours));
    const waves = {
      swh: varying(1.3, 1, 11),
      perpw: varying(7, 3, 17),
      dirpw: varying(285, 40, 9),
      ws: varying(5, 4, 4),
      wdir: varying(180, 179, 3),
    };
    const air = {
      '2t': varying(290, 5, 4),
      t: varying(292, 1, 30),
      lsm: (lat: number, lng: number) => Number(isLand(lat, lng)),
    };
    return [
      { name: `gfswave.f${step}.grib2`, runAt, step, fields: waves },
      { name: `gfs.f${step}`, runAt, step, fields: air },
    ];
  });
}
