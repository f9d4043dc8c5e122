/**
 * Estimates what share of listings match a search, from a sample of the market kept in memory.
 * PostgreSQL would guess from a hundred rows and each condition apart, and so read the
 * whole table for גלשן among the wetsuits. An old sample costs time, never a wrong result.
 */
import { MINUTE } from '../../core/time';
import { sql } from '../db/db';
import type { Viewing } from '../http/route';
import { ON_SALE } from './queries';

const SAMPLE_SIZE = 1500;
const KEPT_MS = 10 * MINUTE;

export type MatchShare = (
  call: Viewing,
  needles: string[],
  category?: string | null,
) => Promise<number>;

export function sampledShare(): MatchShare {
  let sample: { category: string; searchText: string }[] = [];
  let takenAt = -Infinity;

  return async ({ db, now }, needles, category) => {
    if (now.getTime() - takenAt > KEPT_MS) {
      takenAt = now.getTime();
      // Ids are random, so the lowest are a fair sample.
      sample = await db.rows(sql`
        SELECT category, search_text FROM listings l WHERE ${ON_SALE} ORDER BY id LIMIT ${SAMPLE_SIZE}`);
    }
    const shelf = category ? sample.filter((listing) => listing.category === category) : sample;
    const matches = shelf.filter(({ searchText }) =>
      needles.every((each) => searchText.includes(each)),
    );
    return matches.length / Math.max(1, shelf.length);
  };
}
