/** Israel's clock and calendar, whatever zone the phone or the server is set to. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A moment: a Date, epoch milliseconds or ISO 8601. */
export type Instant = Date | number | string;
/** A calendar day, as YYYY-MM-DD. */
export type IsoDate = string;

export interface WallClock {
  date: IsoDate;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

export const toMs = (at: Instant): number => (typeof at === 'number' ? at : new Date(at).getTime());

export const startOfHour = (at: Instant): number => Math.floor(toMs(at) / HOUR) * HOUR;

// Hermes misreports zone names and offsets, which zone libraries parse. It formats hours rightly.
const israelHour = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Jerusalem',
  hour: '2-digit',
  hour12: false,
});
const hoursSeen = new Map<number, Omit<WallClock, 'minute'>>();
const MOST_HOURS_KEPT = 20_000;

function readHour(hourStart: number): Omit<WallClock, 'minute'> {
  const hour = parseInt(israelHour.format(hourStart), 10) % 24;
  const ahead = (hour - new Date(hourStart).getUTCHours() + 24) % 24;
  const wall = new Date(hourStart + ahead * HOUR);
  return { date: wall.toISOString().slice(0, 10), weekday: wall.getUTCDay(), hour };
}

/** What a clock in Israel shows at that moment. Cheap to call for every hour of every beach. */
export function israelClock(at: Instant): WallClock {
  const ms = toMs(at);
  const hourStart = startOfHour(ms);
  let seen = hoursSeen.get(hourStart);
  if (!seen) {
    if (hoursSeen.size >= MOST_HOURS_KEPT) hoursSeen.clear();
    seen = readHour(hourStart);
    hoursSeen.set(hourStart, seen);
  }
  const minute = Math.floor((ms - hourStart) / MINUTE);
  return { date: seen.date, weekday: seen.weekday, hour: seen.hour, minute };
}

export const israelDate = (at: Instant): IsoDate => israelClock(at).date;

/**
 * The moment at which Israel's clocks show that time. A time that comes twice in autumn gives the
 * first; one that spring skips gives the hour after.
 */
export function fromIsraelClock(date: IsoDate, hour = 0, minute = 0): Date {
  const asUtc = Date.parse(date) + hour * HOUR + minute * MINUTE;
  const inSummer = asUtc - 3 * HOUR;
  return new Date(israelClock(inSummer).hour === hour ? inSummer : inSummer + HOUR);
}

export const plusDays = (date: IsoDate, days: number): IsoDate =>
  lightFormat(addDays(parseISO(date), days), 'yyyy-MM-dd');

export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

export const weekdayOf = (date: IsoDate): number => parseISO(date).getDay();
