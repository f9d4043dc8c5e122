/** A made-up week laid over today: a swell that cleans up, a flat spell, then a storm. */
import type { Beach, ForecastHour } from '../../core/forecast/types';
import { DAY, HOUR, fromIsraelClock, israelClock, israelDate } from '../../core/time';
import type { Clock, ForecastSource } from '../../server/ports';

/** Off Tel Aviv, every 12 hours from today's midnight. */
const HEIGHT_M = [
  0.7, 0.95, 1.35, 1.4, 1.05, 0.7, 0.4, 0.2, 0.15, 0.3, 1.3, 2.9, 2.5, 1.7, 1.2, 0.9, 0.7,
];
const PERIOD_S = [6, 6.8, 8.2, 8.8, 8, 7, 5.6, 4.4, 4, 4, 6.2, 9, 10, 9.2, 8.2, 7.2, 6.5];
const WAVE_FROM_DEG = [
  292, 288, 284, 283, 287, 294, 302, 312, 308, 262, 256, 268, 279, 285, 290, 294, 298,
];
const WESTERLY_KPH = [4, 6, 0, -2, -3, -2, -6, -9, -4, 8, 30, 42, 20, 5, 0, -1, 0];

function between(series: number[], hoursIn: number): number {
  const position = Math.min(Math.max(hoursIn / 12, 0), series.length - 1);
  const [before = 0, after = before] = series.slice(Math.floor(position));
  return before + ((after - before) * (1 - Math.cos((position % 1) * Math.PI))) / 2;
}

const wave = (at: number, peak: number, period: number): number =>
  Math.cos(((at - peak) / period) * 2 * Math.PI);

function sampleHour(
  beach: Beach,
  midnight: number,
  hoursIn: number,
  fetchedAt: string,
): ForecastHour {
  const at = midnight + hoursIn * HOUR;
  const north = beach.lat - 32.08;
  // Swell reaches the north first, and a beach that faces away from it gets less.
  const local = hoursIn + north * 4;
  const waveDirDeg = between(WAVE_FROM_DEG, local) - north * 12;
  const exposure = Math.max(0.4, wave(waveDirDeg, beach.facingDeg, 360)) * (1 - north * 0.16);
  const afternoon = wave(israelClock(at).hour, 16, 24);
  const breeze = Math.max(0, afternoon);
  const fromWest = between(WESTERLY_KPH, local) - 4 + breeze * 17 + north * 2;
  const fromNorth = breeze * 13 - 2 - Math.max(0, fromWest - 15) * 0.6;
  const summer = wave(at, Date.UTC(2026, 7, 22), 365.25 * DAY);
  return {
    beachId: beach.id,
    time: new Date(at).toISOString(),
    waveHeightM: between(HEIGHT_M, local) * exposure + breeze * 0.06,
    wavePeriodS: between(PERIOD_S, local) - north * 0.4,
    waveDirDeg,
    windKph: Math.hypot(fromWest, fromNorth),
    windDirDeg: ((Math.atan2(-fromWest, fromNorth) * 180) / Math.PI + 360) % 360,
    airTempC: 21 + summer * 7 + afternoon * 3.5 - north,
    waterTempC: 23.2 + summer * 6 - north * 0.6,
    fetchedAt,
  };
}

export interface SampleSource extends ForecastSource {
  /** Hours to serve for a beach, by its id, in place of the samples. */
  overrides: Map<string, Partial<ForecastHour>[]>;
}

export function sampleSource(clock: Clock): SampleSource {
  const overrides: SampleSource['overrides'] = new Map();
  return {
    name: { he: 'נתוני הדגמה, לא תחזית אמיתית', en: 'Sample data, not a real forecast' },
    overrides,
    async fetch(beach) {
      const fetchedAt = clock.now().toISOString();
      const given = overrides.get(beach.id);
      if (given)
        return given.map((hour) => ({ fetchedAt, beachId: beach.id, ...hour }) as ForecastHour);
      const midnight = fromIsraelClock(israelDate(fetchedAt)).getTime();
      return Array.from({ length: 8 * 24 }, (_, hoursIn) =>
        sampleHour(beach, midnight, hoursIn, fetchedAt),
      );
    },
  };
}
