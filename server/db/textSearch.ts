/** Search in a column of folded words that has a trigram index. */
import { fold } from '../../core/text';
import { sql, type Sql } from './db';

/**
 * Punctuation around a word is not part of it. The apostrophe of 6'2 becomes a letter that looks
 * the same, since the index would otherwise take it for a gap between two words.
 */
export const wordsOf = (...texts: unknown[]): string[] => [
  ...new Set(
    fold(texts.filter(Boolean).join(' '))
      .replaceAll("'", 'ʼ')
      .split(/[\s,;:!?()]+|\.(?!\d)/)
      .filter(Boolean),
  ),
];

/** What the column holds: each word once, after a space. */
export const searchText = (words: string[]): string => ` ${[...new Set(words)].join(' ')}`;

/**
 * What the column must contain for each word of a query. A word is found anywhere, so גלשן finds
 * לגלשן; one of fewer than three letters only at the start of a word.
 */
export const needlesOf = (query: string | null | undefined): string[] =>
  wordsOf(query).map((word) => (/^[\p{L}\d]{1,2}$/u.test(word) ? ` ${word}` : word));

export const containing = (column: Sql, needles: string[]): Sql[] =>
  needles.map((needle) => sql`${column} LIKE ${`%${needle.replace(/[\\%_]/g, '\\$&')}%`}`);
