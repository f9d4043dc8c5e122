/** Naming and finding beaches. */
import type { Locale } from '../i18n';
import { placeKey, withoutPreposition } from '../places/names';
import type { Beach } from './types';

export const beachName = (beach: Beach, locale: Locale): string =>
  locale === 'he' ? beach.nameHe : beach.nameEn;

/** For lists and titles, where every Hebrew name would otherwise start with "beach". */
export const shortBeachName = (beach: Beach, locale: Locale): string =>
  beachName(beach, locale).replace(/^ה?חוף /, '');

export const beachCity = (beach: Beach, locale: Locale): string =>
  locale === 'he' ? beach.cityHe : beach.cityEn;

const keys = new WeakMap<Beach, string>();

function keyOf(beach: Beach): string {
  const key =
    keys.get(beach) ??
    ` ${placeKey([beach.nameHe, beach.nameEn, beach.cityHe, beach.cityEn, ...beach.cityAliases].join(' '))}`;
  keys.set(beach, key);
  return key;
}

/** The beaches whose name or city, in either language, fits the query. The closest reading wins. */
export function searchBeaches<B extends Beach>(beaches: B[], query: string): B[] {
  const typed = placeKey(query);
  const readings = [[` ${typed}`], typed.split(' '), withoutPreposition(typed).split(' ')];
  for (const parts of readings) {
    const matches = beaches.filter((beach) => parts.every((part) => keyOf(beach).includes(part)));
    if (matches.length > 0) return matches;
  }
  return [];
}
