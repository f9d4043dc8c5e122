/** The market's list: filtered, searched, ordered and paged by key. */
import type { InputOf, Page } from '../../core/api/endpoint';
import type { listListings } from '../../core/market/endpoints';
import { MAX_PRICE_ILS, type ListingCard } from '../../core/market/listing';
import { photoUrl } from '../../core/media/urls';
import { id, object, whole } from '../../core/validation';
import { allOf, sql, type Db, type Sql } from '../db/db';
import { pastCursor, readCursor, toPage } from '../db/paging';
import { matching } from '../db/textSearch';
import { shownTo } from '../moderation/visibility';
import { CARD_COLUMNS, PAGE_SIZE } from './queries';

type Search = InputOf<typeof listListings>;

interface Row extends Omit<ListingCard, 'photos' | 'status'> {
  listedAt: string;
  photoId: string;
}

const priceKey = object({ price: whole(0, MAX_PRICE_ILS).required(), id: id().required() });

function ordering({ sort, cursor }: Search): {
  order: Sql;
  after?: Sql;
  keyOf(row: Row): Record<string, string | number>;
} {
  if (!sort || sort === 'newest') {
    return {
      order: sql`l.listed_at DESC, l.id DESC`,
      after: pastCursor(cursor, sql`l.listed_at, l.id`, 'DESC'),
      keyOf: (row) => ({ at: row.listedAt, id: row.id }),
    };
  }
  const key = readCursor(priceKey, cursor);
  const [direction, past] = sort === 'cheapest' ? [sql`ASC`, sql`>`] : [sql`DESC`, sql`<`];
  return {
    order: sql`l.price_ils ${direction}, l.id ${direction}`,
    after: key && sql`(l.price_ils, l.id) ${past} (${key.price}, ${key.id})`,
    keyOf: (row) => ({ price: row.priceIls, id: row.id }),
  };
}

const within = (column: Sql, least?: number | null, most?: number | null): (Sql | false)[] => [
  least != null && sql`${column} >= ${least}`,
  most != null && sql`${column} <= ${most}`,
];

export async function searchListings(
  db: Db,
  publicUrl: string,
  search: Search,
  viewerId: string | undefined,
  now: Date,
): Promise<Page<ListingCard>> {
  const { order, after, keyOf } = ordering(search);
  const wanted = allOf([
    sql`l.state = 'active' AND l.hidden_at IS NULL AND l.expires_at > ${now}`,
    shownTo(viewerId, sql`l.seller_id`),
    search.category && sql`l.category = ${search.category}`,
    search.condition && sql`l.condition = ${search.condition}`,
    ...within(sql`l.price_ils`, search.minPrice, search.maxPrice),
    ...within(sql`l.length_in`, search.minLengthIn, search.maxLengthIn),
    ...within(sql`l.litres`, search.minLitres, search.maxLitres),
    ...matching(sql`l.search_text`, search.q),
    after,
  ]);
  const rows = await db.rows<Row>(sql`
    SELECT ${CARD_COLUMNS}, l.listed_at,
      (SELECT media_id FROM listing_photos WHERE listing_id = l.id AND position = 1) AS photo_id
    FROM listings l WHERE ${wanted} ORDER BY ${order} LIMIT ${PAGE_SIZE + 1}`);
  return toPage(rows, PAGE_SIZE, keyOf, ({ listedAt: _, photoId, ...card }) => ({
    ...card,
    photos: [photoUrl(publicUrl, photoId)],
    status: 'active',
  }));
}
