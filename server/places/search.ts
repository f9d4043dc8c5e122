import { placeKey, withoutPreposition } from '../../core/places/names';
import { resolveAddress } from './address';
import { AREAS, areasKeyed, type Area } from './gazetteer';

const MOST_RESULTS = 10;

const where = (test: (key: string) => boolean): Area[] =>
  AREAS.filter(({ keys }) => keys.some(test));

/** Whole names, then names that start so, then names with a word that does; else an address's place. */
export function searchAreas(query: string): Area[] {
  const typed = placeKey(query);
  const wordStart = ` ${typed}`;
  const named = [
    ...areasKeyed(typed).filter(({ keys }) => keys.includes(typed)),
    ...where((key) => key.startsWith(typed)),
    ...areasKeyed(typed),
    ...where((key) => key.includes(wordStart)),
  ];
  if (named.length > 0) return [...new Set(named)].slice(0, MOST_RESULTS);
  const addressed = resolveAddress(query);
  const bare = withoutPreposition(typed);
  return addressed ? [addressed] : where((key) => key.startsWith(bare)).slice(0, MOST_RESULTS);
}
