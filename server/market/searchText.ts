import { feetAndInches } from '../../core/market/boardLength';
import { searchText, wordsOf } from '../db/textSearch';
import type { Area } from '../places/gazetteer';

const FREE = wordsOf('חינם למסירה');
const SYNONYMS = [wordsOf('חרבות פינים סנפירים fins'), FREE];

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
    priceIls === 0 && FREE[0],
    city.names.he,
    ...city.keys,
    description,
  );
  const synonyms = SYNONYMS.filter((group) =>
    group.some((synonym) => words.some((word) => word.endsWith(synonym))),
  );
  return searchText([...words, ...synonyms.flat()]);
}
