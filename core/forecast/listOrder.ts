import { kmBetween, type Point } from '../geo';
import type { Locale } from '../i18n';
import { fold } from '../text';
import { shortBeachName } from './beach';
import type { Beach } from './types';

/** By distance when the position is known, otherwise by name. */
export function sortBeaches<B extends Beach>(beaches: B[], locale: Locale, here?: Point): B[] {
  return beaches
    .map((beach) => ({
      beach,
      rank: here ? kmBetween(here, beach) : fold(shortBeachName(beach, locale)),
    }))
    .sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank))
    .map(({ beach }) => beach);
}
