/** The production forecast: NOAA's GFS-Wave and GFS files, from a folder that the operator fills. */
import { setImmediate } from 'node:timers/promises';
import {
  NOTHING_KNOWN,
  QUANTITIES,
  type Beach,
  type ForecastHour,
} from '../../../core/forecast/types';
import { HOUR } from '../../../core/time';
import type { Clock, ForecastSource } from '../../ports';
import { BEACHES } from '../beaches';
import { sampleField, seaCellsOf, type Sample } from './fields';
import { folderReader, type OnSkip } from './folder';
import { hourlySeries } from './series';

/** A run counts as just fetched for this long, so that an old one never looks fresh. */
const RUN_IS_FRESH_MS = 12 * HOUR;

function hoursOf(beach: Beach, samples: Sample[], now: Date): ForecastHour[] {
  const hours = new Map<number, ForecastHour>();
  // Wave height is the first quantity, so an hour that has one takes its age from the wave run.
  for (const quantity of QUANTITIES) {
    for (const { at, runAt, value } of hourlySeries(
      samples.filter((each) => each.quantity === quantity),
    )) {
      const hour = hours.get(at) ?? {
        beachId: beach.id,
        time: new Date(at).toISOString(),
        ...NOTHING_KNOWN,
        fetchedAt: new Date(Math.min(now.getTime(), runAt + RUN_IS_FRESH_MS)).toISOString(),
      };
      hour[quantity] = value;
      hours.set(at, hour);
    }
  }
  return [...hours].sort(([a], [b]) => a - b).map(([, hour]) => hour);
}

export function noaaSource(folder: string, clock: Clock, onSkip: OnSkip): ForecastSource {
  const readFields = folderReader(folder, onSkip);

  /** Pauses after each field and each beach, so that requests are answered meanwhile. */
  async function readAll(): Promise<Map<string, ForecastHour[]>> {
    const fields = await readFields();
    const sea = seaCellsOf(fields);
    const samplesByField: (Sample | undefined)[][] = [];
    for (const field of fields) {
      samplesByField.push(sampleField(field, BEACHES, sea));
      await setImmediate();
    }
    const byBeach = new Map<string, ForecastHour[]>();
    for (const [index, beach] of BEACHES.entries()) {
      const samples = samplesByField.flatMap((row) => row[index] ?? []);
      byBeach.set(beach.id, hoursOf(beach, samples, clock.now()));
      await setImmediate();
    }
    return byBeach;
  }

  let reading: ReturnType<typeof readAll> | undefined;
  return {
    name: { he: 'המודלים GFS-Wave ו־GFS של NOAA', en: 'NOAA GFS-Wave and GFS' },
    async fetch(beach) {
      reading ??= readAll().finally(() => (reading = undefined));
      return (await reading).get(beach.id) ?? [];
    },
  };
}
