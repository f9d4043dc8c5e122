/** Readings as they are shown and said. A missing one is a dash, never 0. */
import { formatTime } from '../format';
import type { Translate } from '../i18n';
import { ltr } from '../text';
import type { Range } from './days';
import { STRONG_WIND_KPH, type Rating } from './rating';
import type { Readings } from './types';
import { windKind } from './wind';

const DASH = '–';
const LIGHT_WIND_BELOW_KPH = 15;

/** Surfers name height by the body. Each word holds from its bound in metres. */
const BODY_SCALE = [
  [2.5, 'doubleOverhead'],
  [1.8, 'overhead'],
  [1.6, 'head'],
  [1.4, 'shoulder'],
  [1.2, 'chest'],
  [0.9, 'waist'],
  [0.5, 'knee'],
  [0.2, 'ankle'],
] as const;

const bodyPart = (metres: number): (typeof BODY_SCALE)[number][1] | 'flat' =>
  BODY_SCALE.find(([from]) => metres >= from)?.[1] ?? 'flat';

export const bodyWord = (t: Translate, metres: number | null): string =>
  metres === null ? '' : t(`forecast.body.${bodyPart(metres)}`);

export const heightText = (metres: number | null | undefined): string => metres?.toFixed(1) ?? DASH;

export const wholeText = (value: number | null | undefined): string => value?.toString() ?? DASH;

export const degreesText = (celsius: number | null | undefined): string =>
  celsius == null ? DASH : ltr(`${celsius}°`);

export function heightRangeText(range: Range | null): string {
  if (!range || range.min === range.max) return heightText(range?.min);
  return ltr(`${heightText(range.min)}–${heightText(range.max)}`);
}

export const timeRangeText = ({ from, until }: { from: number; until: number }): string =>
  ltr(`${formatTime(from)}–${formatTime(until)}`);

function windWords(t: Translate, hour: Readings, facingDeg: number): string | null {
  const kind = windKind(hour, facingDeg);
  if (!kind || hour.windKph === null) return null;
  if (kind === 'calm') return t('forecast.breeze.calm');
  const strength =
    hour.windKph < LIGHT_WIND_BELOW_KPH
      ? 'light'
      : hour.windKph < STRONG_WIND_KPH
        ? 'fresh'
        : 'strong';
  return t(`forecast.breeze.${strength}`, { kind: t(`forecast.breeze.${kind}`) });
}

/** An hour in plain words, such as "Waist high, 8 s, light offshore", with what else limits it. */
export function describeHour(
  t: Translate,
  hour: Readings,
  facingDeg: number,
  rating?: Rating | null,
): string {
  const limit = rating?.heldBackBy;
  return [
    hour.waveHeightM !== null && t(`forecast.size.${bodyPart(hour.waveHeightM)}`),
    hour.wavePeriodS !== null && `${hour.wavePeriodS}\u00a0${t('forecast.unit.s')}`,
    windWords(t, hour, facingDeg),
    (limit === 'tooBig' || limit === 'angle') && t(`forecast.limit.${limit}`),
  ]
    .filter(Boolean)
    .join(', ');
}
