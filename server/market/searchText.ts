import { feetAndInches } from '../../core/market/boardLength';
import { needlesOf, searchText, wordsOf } from '../db/textSearch';
import { areasKeyed, searchNamesOf, type Area } from '../places/gazetteer';

const FREE = 'חינם למסירה';
const FINS = wordsOf('חרבות פינים סנפירים fins');
const SAYS_FINS = new RegExp(`^[ובלהמשכ]{0,2}(${FINS.join('|')})$`);

interface Searchable {
  title: string;
  priceIls: number;
  description?: string | null;
  brand?: string | null;
  lengthIn?: number | null;
}

/** The words that a listing is found by, with its city in both languages. */
export function searchTextOf(
  { title, description, brand, lengthIn, priceIls }: Searchable,
  city: Area,
): string {
  const words = wordsOf(
    title,
    brand,
    lengthIn && feetAndInches(lengthIn),
    priceIls === 0 && FREE,
    ...searchNamesOf(city),
    description,
  );
  const withoutApostrophes = words.map((word) => word.replace(/(\p{L})ʼ/gu, '$1'));
  const synonyms = words.some((word) => SAYS_FINS.test(word)) ? FINS : [];
  return searchText([...words, ...withoutApostrophes, ...synonyms]);
}

/** A long Hebrew word loses its ending, so that חליפות finds חליפת גלישה. A place keeps its name. */
export const stemsOf = (query: string | null | undefined): string[] =>
  needlesOf(query).map((word) =>
    areasKeyed(word).length > 0 ? word : word.replace(/(?<=[א-ת]{4})(ימ|ות|ה|ת)$/, ''),
  );
