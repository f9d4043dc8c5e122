/** The market's list: filtered, searched, ordered and paged by key. */
import type { InputOf, Page } from '../../core/api/endpoint';
import type { listListings } from '../../core/market/endpoints';
import { MAX_PRICE_ILS, type ListingCard } from '../../core/market/listing';
import { photoUrl } from '../../core/media/urls';
import { id, object, whole } from '../../core/validation';
import { allOf, raw, sql, type Sql } from '../db/db';
import { pastCursor, readCursor, toPage } from '../db/paging';
import { containing } from '../db/textSearch';
import type { Viewing } from '../http/route';
import { shownTo } from '../moderation/visibility';
import type { MatchShare } from './matchShare';
import { CARD_COLUMNS, ON_SALE, PAGE_SIZE } from './queries';
import { stemsOf } from './searchText';

type Search = InputOf<typeof listListings>;

interface Row extends Omit<ListingCard, 'photos' | 'status'> {
  listedMs: number;
  photoId: string;
}

const priceKey = object({ price: whole(0, MAX_PRICE_ILS).required(), id: id().required() });

interface Ordering {
  order: Sql;
  after?: Sql;
  /** The share of matches at which both ways of searching 100,000 listings cost the same. */
  commonFrom: number;
  keyOf(row: Row): Record<string, string | number>;
}

function ordering({ sort, cursor }: Search): Ordering {
  if (!sort || sort === 'newest') {
    return {
      order: sql`l.listed_at DESC, l.id DESC`,
      after: pastCursor(cursor, sql`l.listed_at, l.id`, 'DESC'),
      commonFrom: 0.005,
      keyOf: (row) => ({ at: new Date(row.listedMs).toISOString(), id: row.id }),
    };
  }
  const key = readCursor(priceKey, cursor);
  const [direction, past] = sort === 'cheapest' ? [sql`ASC`, sql`>`] : [sql`DESC`, sql`<`];
  return {
    order: sql`l.price_ils ${direction}, l.id ${direction}`,
    after: key && sql`(l.price_ils, l.id) ${past} (${key.price}, ${key.id})`,
    commonFrom: 0.012,
    keyOf: (row) => ({ price: row.priceIls, id: row.id }),
  };
}

const within = (column: Sql, least?: number | null, most?: number | null): (Sql | false)[] => [
  least != null && sql`${column} >= ${least}`,
  most != null && sql`${column} <= ${most}`,
];

/**
 * Common words fill a page soonest by reading the market in order, and rare ones through the trigram
 * index. `OFFSET 0` hides the order from PostgreSQL, which would otherwise read by it.
 */
async function foundBy(
  call: Viewing,
  search: Search,
  { after, commonFrom }: Ordering,
  matchShare: MatchShare,
): Promise<Sql> {
  const needles = stemsOf(search.q);
  const shelf = allOf([ON_SALE, search.category && sql`l.category = ${search.category}`]);
  const filters = allOf([
    search.condition && sql`l.condition = ${search.condition}`,
    ...within(sql`l.price_ils`, search.minPrice, search.maxPrice),
    ...within(sql`l.length_in`, search.minLengthIn, search.maxLengthIn),
    ...within(sql`l.litres`, search.minLitres, search.maxLitres),
    after,
  ]);
  if (needles.length === 0 || (await matchShare(call, needles, search.category)) > commonFrom) {
    // strpos can use no index, but reads Hebrew four times as fast as LIKE.
    const words = allOf(needles.map((needle) => sql`strpos(l.search_text, ${needle}) > 0`));
    return sql`listings l WHERE ${shelf} AND ${filters} AND ${words}`;
  }
  const words = allOf(containing(sql`l.search_text`, needles));
  return sql`(SELECT * FROM listings l WHERE ${shelf} AND ${words} OFFSET 0) l WHERE ${filters}`;
}

export async function searchListings(
  call: Viewing,
  publicUrl: string,
  search: Search,
  matchShare: MatchShare,
): Promise<Page<ListingCard>> {
  const by = ordering(search);
  // PostgreSQL keeps a plan only when it knows the limit.
  const query = sql`
    SELECT ${CARD_COLUMNS}, round(date_part('epoch', l.listed_at) * 1000) AS listed_ms,
      (SELECT media_id FROM listing_photos WHERE listing_id = l.id AND position = 1) AS photo_id
    FROM ${await foundBy(call, search, by, matchShare)}
      AND l.expires_at > ${call.now} AND ${shownTo(call.user?.id, sql`l.seller_id`)}
    ORDER BY ${by.order} LIMIT ${raw(String(PAGE_SIZE + 1))}`;
  // A kept plan would take every range for a narrow one.
  const prepared = !Object.keys(search).some((name) => /^(min|max)/.test(name));
  const rows = await call.db.rows<Row>(query, { prepared });
  return toPage(rows, PAGE_SIZE, by.keyOf, (row) => ({
    id: row.id,
    title: row.title,
    category: row.category,
    condition: row.condition,
    priceIls: row.priceIls,
    city: row.city,
    cityNames: row.cityNames,
    lengthIn: row.lengthIn,
    litres: row.litres,
    size: row.size,
    photos: [photoUrl(publicUrl, row.photoId)],
    status: 'active',
  }));
}
