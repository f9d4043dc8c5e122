/** Decodes a GRIB2 file with ecCodes' `grib_get_data`, in a process of its own. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import type { Point } from '../../../core/geo';
import { MINUTE } from '../../../core/time';

export interface Cell extends Point {
  value: number;
}

export interface GribField {
  /** Model, discipline, category, number and level type, such as `11/10/0/3/1`. */
  code: string;
  level: number;
  runAt: number;
  validAt: number;
  /** The grid's step in degrees. */
  grid: string;
  /** Those around Israel's coast that hold a value. */
  cells: Cell[];
}

/** Every cell within 100 km of a beach lies inside. */
const BOX = { south: 30.4, north: 34.2, west: 33.2, east: 36.4 };

/** NOAA's own instantaneous fields, at or just above the surface. */
const WANTED = [
  'edition=2',
  'centre:i=7',
  'gridType=regular_ll',
  'productDefinitionTemplateNumber:i=0',
  'typeOfFirstFixedSurface:i=1/103',
  'parameterCategory:i=0/2',
  'parameterNumber:i=0/1/3/10/11',
].join();

const PRINTED = [
  'dataDate,dataTime,validityDate,validityTime,jDirectionIncrementInDegrees,level',
  'generatingProcessIdentifier,discipline:i,parameterCategory:i,parameterNumber:i,typeOfFirstFixedSurface:i',
].join();

/** GRIB gives 20260221 and 600 for 06:00 UTC on 21 February 2026. */
const timeOf = (date = '', time = ''): number =>
  Date.parse((date + time.padStart(4, '0')).replace(/(....)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5Z'));

function fieldOf([runDate, runTime, date, time, step, level, ...code]: string[]): GribField {
  return {
    code: code.join('/'),
    level: Number(level),
    runAt: timeOf(runDate, runTime),
    validAt: timeOf(date, time),
    grid: Number(step).toFixed(3),
    cells: [],
  };
}

/** `path` is absolute, so that no file's name can be taken for an option. */
export async function decodeFile(path: string): Promise<GribField[]> {
  const tool = spawn('grib_get_data', ['-w', WANTED, '-p', PRINTED, path], {
    stdio: ['ignore', 'pipe', 'pipe'],
    timeout: 2 * MINUTE,
  });
  const fields: GribField[] = [];
  let field: GribField | undefined;
  createInterface({ input: tool.stdout }).on('line', (line) => {
    const lat = parseFloat(line);
    // A line of column names opens each message.
    if (Number.isNaN(lat)) field = undefined;
    if (!(lat >= BOX.south && lat <= BOX.north)) return;
    const [, lng, value, ...keys] = line.trim().split(/\s+/);
    if (!(Number(lng) >= BOX.west && Number(lng) <= BOX.east)) return;
    if (!field) fields.push((field = fieldOf(keys)));
    field.cells.push({ lat, lng: Number(lng), value: Number(value) });
  });

  const [[exitCode], complaints] = await Promise.all([
    once(tool, 'close'),
    text(tool.stderr),
  ]).catch((error: Error) => {
    throw new Error(`ecCodes' grib_get_data did not run (${error.message})`);
  });
  if (exitCode !== 0) {
    const [complaint] = complaints.trim().split('\n');
    throw new Error(`half-copied, damaged or not GRIB2 (${complaint || `exit code ${exitCode}`})`);
  }
  return fields;
}
