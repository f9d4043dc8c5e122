/** Dates, times, prices and distances as they are written in Israel. */
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Translate } from './i18n';
import {
  DAY,
  HOUR,
  MINUTE,
  daysBetween,
  israelClock,
  israelDate,
  toMs,
  weekdayOf,
  type Instant,
  type IsoDate,
} from './time';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const twoDigits = (value: number): string => String(value).padStart(2, '0');
const grouped = new Intl.NumberFormat('en-US');

export const formatClock = (hour: number, minute = 0): string =>
  `${twoDigits(hour)}:${twoDigits(minute)}`;

export function formatTime(at: Instant): string {
  const { hour, minute } = israelClock(at);
  return formatClock(hour, minute);
}

export const formatDate = (date: IsoDate): string => lightFormat(parseISO(date), 'd.M.yyyy');

export const formatShortDate = (date: IsoDate): string => lightFormat(parseISO(date), 'd.M');

export const weekdayName = (
  t: Translate,
  weekday: number,
  length: 'long' | 'short' = 'long',
): string => t(`common.weekday.${length}.${WEEKDAYS[weekday] ?? 'sun'}`);

/** "Today", "Tomorrow", the weekday within the coming week, else the weekday and date. */
export function formatDay(t: Translate, date: IsoDate, now: Instant): string {
  const ahead = daysBetween(israelDate(now), date);
  if (ahead === -1) return t('common.yesterday');
  if (ahead === 0) return t('common.today');
  if (ahead === 1) return t('common.tomorrow');
  const weekday = weekdayName(t, weekdayOf(date));
  return ahead > 0 && ahead < 7 ? weekday : `${weekday} ${formatShortDate(date)}`;
}

export const formatDayAndTime = (t: Translate, at: Instant, now: Instant): string =>
  t('common.dayAtTime', { day: formatDay(t, israelDate(at), now), time: formatTime(at) });

/** A length of time in its largest whole unit. */
function formatDuration(t: Translate, ms: number): string {
  if (ms < HOUR) return t('common.minutes', { count: Math.max(1, Math.floor(ms / MINUTE)) });
  if (ms < DAY) return t('common.hours', { count: Math.floor(ms / HOUR) });
  return t('common.days', { count: Math.floor(ms / DAY) });
}

/** A wait, rounded up so that trying again after it succeeds. */
export function formatWait(t: Translate, ms: number): string {
  const unit = ms > HOUR ? HOUR : MINUTE;
  return formatDuration(t, Math.ceil(ms / unit) * unit);
}

export function formatAgo(t: Translate, at: Instant, now: Instant): string {
  const ms = toMs(now) - toMs(at);
  return ms < MINUTE ? t('common.justNow') : t('common.ago', { time: formatDuration(t, ms) });
}

export const formatNumber = (value: number): string => grouped.format(value);

export const formatShekels = (t: Translate, amount: number): string =>
  t('common.shekels', { amount: formatNumber(amount) });

export const formatKm = (t: Translate, km: number): string =>
  t('common.km', { km: km < 9.95 ? km.toFixed(1) : formatNumber(Math.round(km)) });
