import type { InputOf, Page } from '../../core/api/endpoint';
import type { Business, BusinessEntry, OwnCard } from '../../core/businesses/business';
import type { listBusinesses } from '../../core/businesses/endpoints';
import { optionalPhotoUrl } from '../../core/media/urls';
import { decimal, exactText, id, object } from '../../core/validation';
import { allOf, sql, type Db, type Sql } from '../db/db';
import { readCursor, toPage } from '../db/paging';
import { containing, needlesOf } from '../db/textSearch';
import type { Viewing } from '../http/route';
import { shownTo } from '../moderation/visibility';

const PAGE_SIZE = 40;

/** The condition on `businesses b` for a card that this viewer may see. */
export const listed = (viewerId: string | undefined): Sql =>
  sql`b.published AND b.hidden_at IS NULL AND ${shownTo(viewerId, sql`b.owner_id`)}`;

const ENTRY_COLUMNS = sql`b.id, b.name, b.type, b.address, b.area_names, b.lat, b.lng, b.logo_id, b.theme`;

const nameKey = object({ rank: exactText().required(), id: id().required() });
const distanceKey = object({ rank: decimal(0, 1000).required(), id: id().required() });

export async function directory(
  { db, user }: Viewing,
  publicUrl: string,
  { q, type, lat, lng, cursor }: InputOf<typeof listBusinesses>,
): Promise<Page<BusinessEntry>> {
  const located = lat != null && lng != null;
  const rank = located ? sql`on_map(b.lat, b.lng) <-> on_map(${lat}, ${lng})` : sql`lower(b.name)`;
  const after = located ? readCursor(distanceKey, cursor) : readCursor(nameKey, cursor);
  const wanted = allOf([
    listed(user?.id),
    type && sql`b.type = ${type}`,
    ...containing(sql`b.search_text`, needlesOf(q)),
    after && sql`(${rank}, b.id) > (${after.rank}, ${after.id})`,
  ]);
  const rows = await db.rows<
    Omit<BusinessEntry, 'logoUrl'> & { logoId: string | null; rank: string | number }
  >(sql`
    SELECT ${ENTRY_COLUMNS}, ${rank} AS rank FROM businesses b WHERE ${wanted}
    ORDER BY rank, b.id LIMIT ${PAGE_SIZE + 1}`);
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => ({ rank: row.rank, id: row.id }),
    ({ rank: _, logoId, ...entry }) => ({
      ...entry,
      logoUrl: optionalPhotoUrl(publicUrl, logoId),
    }),
  );
}

export type StoredCard = Omit<OwnCard, 'promotions'>;

export async function cardsWhere(db: Db, publicUrl: string, where: Sql): Promise<StoredCard[]> {
  const rows = await db.rows<
    Omit<StoredCard, 'logoUrl' | 'coverUrl'> & Record<'logoId' | 'coverId', string | null>
  >(sql`
    SELECT ${ENTRY_COLUMNS}, b.owner_id, b.description, b.phone, b.whatsapp,
      b.whatsapp IS NOT NULL AS has_whatsapp, b.hours, b.cover_id,
      CASE WHEN b.hidden_at IS NOT NULL THEN 'hidden' WHEN b.published THEN 'published' ELSE 'draft' END AS status
    FROM businesses b WHERE ${where}`);
  return rows.map(({ logoId, coverId, ...card }) => ({
    ...card,
    logoUrl: optionalPhotoUrl(publicUrl, logoId),
    coverUrl: optionalPhotoUrl(publicUrl, coverId),
  }));
}

export async function findListedCard(
  db: Db,
  publicUrl: string,
  cardId: string,
  viewerId?: string,
): Promise<StoredCard | undefined> {
  return (await cardsWhere(db, publicUrl, sql`b.id = ${cardId} AND ${listed(viewerId)}`))[0];
}

/** Without the private number. The table's constraint keeps a published card complete. */
export const toPublicCard = (
  { whatsapp: _, ...card }: StoredCard,
  promotions: Business['promotions'],
): Business => ({ ...card, promotions }) as Business;
