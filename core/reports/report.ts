/** A report from the beach, and the rules of time and distance around it. */
import type { Person } from '../accounts/user';
import type { Range } from '../forecast/days';
import type { WindKind } from '../forecast/wind';
import type { Translate } from '../i18n';
import { ltr } from '../text';
import { HOUR, MINUTE, toMs, type Instant } from '../time';

export const WAVE_BANDS = ['flat', '0_5', '5_1', '1_15', '15_2', '2plus'] as const;
export const CROWDS = ['empty', 'few', 'busy', 'packed'] as const;
export const ENTRIES = ['easy', 'moderate', 'hard', 'closed'] as const;
export type WaveBand = (typeof WAVE_BANDS)[number];

const ON_SITE_KM = 3;
export const COOLDOWN_MS = 30 * MINUTE;
export const FRESH_FOR_MS = 6 * HOUR;
export const SHOWN_FOR_MS = 24 * HOUR;

/** The last band has no top. It is drawn as tall as the others. */
export const BAND_METRES: Record<WaveBand, Range> = {
  flat: { min: 0, max: 0 },
  '0_5': { min: 0, max: 0.5 },
  '5_1': { min: 0.5, max: 1 },
  '1_15': { min: 1, max: 1.5 },
  '15_2': { min: 1.5, max: 2 },
  '2plus': { min: 2, max: 2.5 },
};

export interface Report {
  id: string;
  beachId: string;
  /** Both are null once the author's account is deleted. */
  authorId: string | null;
  author: Person | null;
  waveBand: WaveBand;
  crowd: (typeof CROWDS)[number];
  wind: WindKind;
  entry: (typeof ENTRIES)[number];
  comment: string | null;
  photoUrl: string | null;
  verified: boolean;
  /** What was forecast for its hour. */
  forecastHeightM: number | null;
  status: 'visible' | 'hidden';
  createdAt: string;
}

/** What `/ws` pushes. A report that was hidden or deleted has only its id and status. */
export interface ReportMessage {
  type: 'report';
  report: (Report & { status: 'visible' }) | { id: string; status: 'hidden' };
}

export const isFresh = ({ createdAt }: Report, now: Instant): boolean =>
  toMs(now) - toMs(createdAt) < FRESH_FOR_MS;

export const isShown = ({ createdAt }: Report, now: Instant): boolean =>
  toMs(now) - toMs(createdAt) < SHOWN_FOR_MS;

/** The values for the "too far" message, if it is. Rounded up, so that it never says 3.0. */
export const tooFar = (km: number): { km: number; limit: number } | undefined =>
  km > ON_SITE_KM ? { km: Math.ceil(km * 10) / 10, limit: ON_SITE_KM } : undefined;

export function bandText(t: Translate, band: WaveBand): string {
  const { min, max } = BAND_METRES[band];
  if (band === 'flat') return t('forecast.size.flat');
  if (band === '0_5') return t('reports.upTo', { metres: max });
  if (band === '2plus') return t('reports.over', { metres: min });
  return t('reports.between', { metres: ltr(`${min}–${max}`) });
}
