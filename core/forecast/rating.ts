/**
 * How good an hour is for surfing. Size, period, wind and swell angle each set a ceiling, and the
 * lowest one is the rating. The thresholds are a judgement for this coast, not yet validated.
 */
import { turnBetween } from '../geo';
import type { Readings } from './types';
import { windKind, type WindKind } from './wind';

export const GRADES = ['flat', 'poor', 'fair', 'good', 'great'] as const;
export type Grade = (typeof GRADES)[number];

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export type Caution = 'storm' | 'offshore';

export interface Rating {
  grade: Grade;
  /** What keeps it from being better. */
  heldBackBy: 'tooBig' | 'size' | 'wind' | 'period' | 'angle' | null;
  caution: Caution | null;
}

/** The best grade from each value upwards. */
type Ladder = Partial<Record<Grade, number>>;

const SIZE_M: Record<Level, Ladder> = {
  beginner: { flat: 0, fair: 0.3, good: 0.5, great: 0.7 },
  intermediate: { flat: 0, fair: 0.4, good: 0.7, great: 1.2 },
  advanced: { flat: 0, poor: 0.4, fair: 0.6, good: 0.9, great: 1.4 },
};
const TOO_BIG_M: Record<Level, Ladder> = {
  beginner: { great: 0, fair: 1.1, poor: 1.3 },
  intermediate: { great: 0, poor: 2.25 },
  advanced: { great: 0, fair: 3.5, poor: 4.5 },
};
const PERIOD_S: Ladder = { fair: 0, good: 6, great: 8 };
const WIND_KPH: Record<WindKind, Ladder> = {
  calm: { great: 0 },
  onshore: { great: 0, good: 12, fair: 20, poor: 30 },
  cross: { great: 0, good: 16, fair: 26, poor: 36 },
  offshore: { great: 0, good: 25, fair: 35, poor: 45 },
};
const OFF_SQUARE_DEG: Ladder = { great: 0, good: 45, fair: 65, poor: 90 };

export const STRONG_WIND_KPH = 25;
const STORM = { heightM: 2.5, windKph: 45 };

export const rankOf = (grade: Grade): number => GRADES.indexOf(grade);

function ceiling(ladder: Ladder, value: number): Grade {
  let reached: Grade = 'flat';
  for (const [grade, from] of Object.entries(ladder)) if (value >= from) reached = grade as Grade;
  return reached;
}

/** Null when anything that it rests on is missing. */
export function rate(hour: Readings, facingDeg: number, level: Level): Rating | null {
  const { waveHeightM, wavePeriodS, waveDirDeg, windKph } = hour;
  const wind = windKind(hour, facingDeg);
  if (
    waveHeightM === null ||
    wavePeriodS === null ||
    waveDirDeg === null ||
    windKph === null ||
    !wind
  )
    return null;

  const blowsOut = wind === 'offshore' && windKph >= STRONG_WIND_KPH;
  const stormy = waveHeightM >= STORM.heightM || (windKph >= STORM.windKph && !blowsOut);
  const ceilings: [Rating['heldBackBy'], Grade][] = [
    [null, 'great'],
    ['tooBig', ceiling(TOO_BIG_M[level], waveHeightM)],
    ['size', ceiling(SIZE_M[level], waveHeightM)],
    ['wind', blowsOut && level === 'beginner' ? 'poor' : ceiling(WIND_KPH[wind], windKph)],
    ['period', ceiling(PERIOD_S, wavePeriodS)],
    ['angle', ceiling(OFF_SQUARE_DEG, Math.abs(turnBetween(facingDeg, waveDirDeg)))],
  ];
  const [heldBackBy, grade] = ceilings.reduce((low, next) =>
    rankOf(next[1]) < rankOf(low[1]) ? next : low,
  );
  return { grade, heldBackBy, caution: stormy ? 'storm' : blowsOut ? 'offshore' : null };
}
