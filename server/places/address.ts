/** Finds the town, neighbourhood or beach in a freely typed address. There are no streets to go by. */
import { placeKey } from '../../core/places/names';
import { AREAS, areasKeyed, type Area } from './gazetteer';

const BEFORE_A_STREET = new Set(
  placeKey('רחוב ברחוב רח דרך שדרות שד סמטת כביש כיכר derech rehov sderot').split(' '),
);
const AFTER_A_STREET = /^(\d{1,4}\D?|st|street|rd|road|blvd|boulevard|ave|avenue|way)$/;
const NO_PART_OF_A_NAME = /^(\d{5,7}|ישראל|israel)$/;
const LONGEST_NAME_WORDS = 6;
/** Many villages are named with everyday words, so only a city counts in the middle of a phrase. */
const CITY_POPULATION = 20_000;
const isCity = (area: Area | undefined): boolean => !!area && area.weight >= CITY_POPULATION;

/** These have plots and no streets, so a number may follow the name of the place itself. */
const BEFORE_A_PLOT = new Set(placeKey('מושב קיבוץ נמל moshav kibbutz').split(' '));
const BEACH_TOWNS = new Set(AREAS.filter(({ kind }) => kind === 'beach').map(({ town }) => town));
const isBeachVillage = (area: Area): boolean =>
  area.kind === 'town' && !isCity(area) && BEACH_TOWNS.has(area.town);

/** An address says "in", never "from" or "to": מרינה is a marina, not "from Reineh". */
const areasNamed = (name: string): Area[] =>
  areasKeyed(name).filter(({ keys }) => name.startsWith('ב') || keys.includes(name));

interface Mention {
  areas: Area[];
  /** It closes its part of the address, as a town does. */
  last: boolean;
  /** It is all that stands between two commas. */
  alone: boolean;
  /** It is several words, and so hardly there by chance. */
  long: boolean;
}

/** The names in one comma-separated part, leaving out those that name a street. */
function mentionsIn(part: string): Mention[] {
  const words = placeKey(part).split(' ');
  const mentions: Mention[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = Math.min(words.length, start + LONGEST_NAME_WORDS); end > start; end--) {
      const name = words.slice(start, end).join(' ');
      const areas = areasNamed(name);
      if (areas.length === 0) continue;
      const hasPlots = BEFORE_A_PLOT.has(words[start - 1] ?? '') || areas.some(isBeachVillage);
      const after = words.slice(end).filter((word) => !(hasPlots && /^\d+$/.test(word)));
      const last = after.every((word) => NO_PART_OF_A_NAME.test(word));
      const isStreet =
        BEFORE_A_STREET.has(words[start - 1] ?? '') ||
        AFTER_A_STREET.test(after[0] ?? '') ||
        (BEFORE_A_STREET.has(name) && !last);
      if (!isStreet)
        mentions.push({ areas, last, alone: last && start === 0, long: end - start > 1 });
      start = end - 1;
      break;
    }
  }
  return mentions;
}

export function resolveAddress(address: string): Area | undefined {
  const mentions = address.split(',').flatMap(mentionsIn);
  const ofTowns = mentions.filter(
    ({ areas: [area], last }) => area?.kind === 'town' && (last || isCity(area)),
  );
  const likeliest = ofTowns.some(({ alone }) => alone)
    ? ofTowns.filter(({ alone }) => alone)
    : ofTowns;
  const ofTown = likeliest.findLast(({ areas }) => isCity(areas[0])) ?? likeliest.at(-1);
  const town = ofTown?.areas[0];

  const finer = mentions
    .filter((mention) => mention !== ofTown)
    .flatMap(({ areas, last, long }) =>
      town
        ? areas.filter((area) => area.town === town.town)
        : (last || long) && areas.length === 1
          ? areas
          : [],
    );
  return (
    finer.find(({ kind }) => kind === 'beach') ??
    finer.find(({ kind }) => kind === 'neighbourhood') ??
    town
  );
}
