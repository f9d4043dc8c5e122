/** When and where to surf: the best run of daylight hours. */
import { kmBetween, type Point } from '../geo';
import { HOUR, israelDate } from '../time';
import { daylightOn, isLit } from './daylight';
import { weekFrom, type Day } from './days';
import { HOURS_AHEAD } from './hours';
import { rankOf, rate, type Level, type Rating } from './rating';
import type { Beach, BeachForecast, Hour } from './types';

const NEARBY_KM = 25;

export interface SurfWindow<B extends Beach = BeachForecast> {
  beach: B;
  from: number;
  until: number;
  /** The hour in its middle, which stands for it. */
  hour: Hour;
  rating: Rating;
}

/** Negative when `a` is the better. Three hours are a full session, so more count for nothing. */
function compare(a: SurfWindow<Beach>, b: SurfWindow<Beach>): number {
  const length = ({ from, until }: SurfWindow<Beach>): number =>
    Math.min(3, Math.round((until - from) / HOUR));
  return (
    rankOf(b.rating.grade) - rankOf(a.rating.grade) ||
    length(b) - length(a) ||
    Math.trunc((a.from - b.from) / HOUR)
  );
}

/** The best of what is left of a day, if any of it is at least fair. */
export function bestWindowOf<B extends Beach>(
  beach: B,
  day: Day,
  level: Level,
  now: number,
): SurfWindow<B> | undefined {
  const light = daylightOn(day.date, beach);
  const runs: { hour: Hour; rating: Rating }[][] = [];
  for (const hour of day.hours) {
    const over = Math.min(hour.at + HOUR, light.sunset) - now < HOUR / 2;
    const rating = !over && isLit(hour.at, light) ? rate(hour, beach.facingDeg, level) : null;
    if (!rating || rankOf(rating.grade) < rankOf('fair')) continue;
    const run = runs.at(-1);
    const last = run?.at(-1);
    if (run && last?.hour.at === hour.at - HOUR && last.rating.grade === rating.grade)
      run.push({ hour, rating });
    else runs.push([{ hour, rating }]);
  }
  return runs
    .flatMap((run) => {
      const [first, middle] = [run[0], run[Math.floor((run.length - 1) / 2)]];
      if (!first || !middle) return [];
      const caution = run.find(({ rating }) => rating.caution)?.rating.caution ?? null;
      return {
        beach,
        from: Math.max(first.hour.at, light.firstLight),
        until: Math.min(first.hour.at + run.length * HOUR, light.sunset),
        hour: middle.hour,
        rating: { ...middle.rating, caution },
      };
    })
    .sort(compare)[0];
}

function bestToday(beach: BeachForecast, level: Level, now: number): SurfWindow | undefined {
  const today = weekFrom(beach.hours, now).find(({ date }) => date === israelDate(now));
  return today && bestWindowOf(beach, today, level, now);
}

/** Beaches with no window today come last. Equals keep their order. */
export function sortByBestToday(
  beaches: BeachForecast[],
  level: Level,
  now: number,
): BeachForecast[] {
  const best = beaches
    .flatMap((beach) => bestToday(beach, level, now) ?? [])
    .sort(compare)
    .map(({ beach }) => beach);
  return [...new Set([...best, ...beaches])];
}

/** Favourites, then those nearby from the nearest; every beach when there are neither. */
export function beachesOfInterest(
  beaches: BeachForecast[],
  favourites: ReadonlySet<string>,
  here?: Point,
): BeachForecast[] {
  const km = (beach: Beach): number => (here ? kmBetween(here, beach) : Infinity);
  const nearby = beaches.filter((beach) => km(beach) <= NEARBY_KM).sort((a, b) => km(a) - km(b));
  const chosen = new Set([...beaches.filter(({ id }) => favourites.has(id)), ...nearby]);
  return chosen.size > 0 ? [...chosen] : beaches;
}

export interface Headline extends SurfWindow {
  kind: 'best' | 'nextSwell';
}

/** The best window in the next 48 hours, else the best of the first later day that has one. */
export function headline(
  beaches: BeachForecast[],
  level: Level,
  now: number,
): Headline | undefined {
  const windowsIn = (wanted: (hour: Hour) => boolean): SurfWindow[] =>
    beaches
      .flatMap((beach) =>
        weekFrom(beach.hours.filter(wanted), now).flatMap(
          (day) => bestWindowOf(beach, day, level, now) ?? [],
        ),
      )
      .sort(compare);
  const horizon = now + HOURS_AHEAD * HOUR;

  const [soon] = windowsIn(({ at }) => at < horizon);
  if (soon) return { ...soon, kind: 'best' };
  const [later] = windowsIn(({ at }) => at >= horizon).sort((a, b) =>
    israelDate(a.from).localeCompare(israelDate(b.from)),
  );
  return later && { ...later, kind: 'nextSwell' };
}
