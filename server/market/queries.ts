import type { listingFields } from '../../core/market/endpoints';
import { LISTED_FOR_MS, withFittingDetails, type Listing } from '../../core/market/listing';
import { photoUrl } from '../../core/media/urls';
import { placeKey } from '../../core/places/names';
import { DAY } from '../../core/time';
import type { InferType } from '../../core/validation';
import { personColumn, toPerson, type PersonRow } from '../accounts/people';
import { changesOf, sql, valuesOf, type Columns, type Db, type Sql } from '../db/db';
import { pastCursor, type Cursor } from '../db/paging';
import { invalidField } from '../http/problem';
import { claimPhotos } from '../media/queries';
import { shownTo } from '../moderation/visibility';
import { areasKeyed } from '../places/gazetteer';
import { searchTextOf } from './searchText';

export const PAGE_SIZE = 24;
/** Renewing moves a listing back to the top at most this often. */
const RESURFACE_AFTER_MS = 7 * DAY;

type Fields = InferType<typeof listingFields>;

export interface ListingRow extends Omit<
  Listing,
  'photos' | 'seller' | 'status' | 'hiddenBecause'
> {
  photoIds: string[];
  seller: PersonRow;
  state: 'active' | 'sold' | 'expired';
  moderated: boolean;
  whatsapp: string;
}

export function toListing(
  publicUrl: string,
  row: ListingRow,
  now: Date,
  viewerId?: string,
): Listing {
  const { photoIds, seller, state, moderated, whatsapp, ...rest } = row;
  const expired = state !== 'sold' && new Date(row.expiresAt) <= now;
  const hiddenBecause = moderated ? 'moderation' : expired ? 'expired' : null;
  return {
    ...rest,
    photos: photoIds.map((id) => photoUrl(publicUrl, id)),
    seller: toPerson(publicUrl, seller),
    status: hiddenBecause || state === 'expired' ? 'hidden' : state,
    hiddenBecause,
    ...(viewerId === row.sellerId && { whatsapp }),
  };
}

/** The listings that the market's indexes hold. Some may have just expired. */
export const ON_SALE = sql`l.state = 'active' AND l.hidden_at IS NULL`;

export const CARD_COLUMNS = sql`l.id, l.title, l.category, l.condition, l.price_ils, l.city, l.city_names, l.length_in, l.litres, l.size`;

const select = (rest: Sql): Sql => sql`
  SELECT ${CARD_COLUMNS}, l.seller_id, ${personColumn(sql`l.seller_id`)} AS seller, l.description,
    l.brand, l.whatsapp, l.state, l.hidden_at IS NOT NULL AS moderated, l.expires_at, l.created_at,
    l.updated_at, ARRAY(SELECT media_id FROM listing_photos WHERE listing_id = l.id ORDER BY position) AS photo_ids
  FROM listings l WHERE l.state <> 'deleted' AND ${rest}`;

/** Sellers see their own in any state. Others see it while it is for sale, and once it is sold. */
export const findListing = (
  db: Db,
  id: string,
  viewerId: string | undefined,
  now: Date,
): Promise<ListingRow | undefined> =>
  db.row(
    select(sql`l.id = ${id} AND (l.seller_id = ${viewerId} OR (
      l.hidden_at IS NULL AND (l.state = 'sold' OR l.expires_at > ${now}) AND ${shownTo(viewerId, sql`l.seller_id`)}))`),
  );

export const lockListing = (db: Db, id: string): Promise<ListingRow | undefined> =>
  db.row(select(sql`l.id = ${id} FOR NO KEY UPDATE`));

export const listingsById = (db: Db, ids: string[]): Promise<ListingRow[]> =>
  db.rows(select(sql`l.id = ANY (${ids})`));

export const listingsOf = (db: Db, sellerId: string, cursor: Cursor): Promise<ListingRow[]> =>
  db.rows(
    select(sql`l.seller_id = ${sellerId} AND ${pastCursor(cursor, sql`l.created_at, l.id`, 'DESC')}
      ORDER BY l.created_at DESC, l.id DESC LIMIT ${PAGE_SIZE + 1}`),
  );

export function listingColumns(given: Omit<Fields, 'photos'>): Columns {
  const [city] = areasKeyed(placeKey(given.city));
  if (!city) throw invalidField('city', 'market.unknownCity');
  if (!given.whatsapp) throw invalidField('whatsapp', 'form.required');
  const listing = withFittingDetails(given);
  return {
    title: listing.title,
    category: listing.category,
    condition: listing.condition,
    price_ils: listing.priceIls,
    brand: listing.brand,
    length_in: listing.lengthIn,
    litres: listing.litres,
    size: listing.size,
    description: listing.description ?? '',
    city: listing.city,
    city_names: city.names,
    whatsapp: listing.whatsapp,
    search_text: searchTextOf(listing, city),
  };
}

const expiryFrom = (now: Date): Date => new Date(now.getTime() + LISTED_FOR_MS);

export async function insertListing(
  db: Db,
  sellerId: string,
  listing: Fields,
  now: Date,
): Promise<string> {
  const times = { created_at: now, updated_at: now, listed_at: now, expires_at: expiryFrom(now) };
  const columns = { ...listingColumns(listing), ...times, seller_id: sellerId };
  return (await db.one<{ id: string }>(sql`INSERT INTO listings ${valuesOf(columns)} RETURNING id`))
    .id;
}

export async function setPhotos(
  db: Db,
  id: string,
  sellerId: string,
  urls: string[],
): Promise<void> {
  const photoIds = await claimPhotos(db, sellerId, urls);
  await db.run(sql`DELETE FROM listing_photos WHERE listing_id = ${id}`);
  await db.run(sql`
    INSERT INTO listing_photos (listing_id, media_id, position)
    SELECT ${id}, * FROM unnest(${photoIds}::uuid[]) WITH ORDINALITY`);
}

export const changeListing = (db: Db, id: string, columns: Columns, now: Date): Promise<number> =>
  db.run(sql`UPDATE listings SET ${changesOf({ ...columns, updated_at: now })} WHERE id = ${id}`);

export const renewal = (now: Date): Columns => ({
  state: 'active',
  expires_at: expiryFrom(now),
  reminded: false,
  listed_at: sql`CASE WHEN listed_at < ${new Date(now.getTime() - RESURFACE_AFTER_MS)} THEN ${now} ELSE listed_at END`,
});
