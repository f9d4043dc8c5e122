/** Promotions in SQL. Conditions are on `promotions p` and its `businesses b`. */
import type { Promotion } from '../../core/businesses/business';
import { KM_PER_DEGREE, type Point } from '../../core/geo';
import { optionalPhotoUrl } from '../../core/media/urls';
import { MINUTE, israelDate } from '../../core/time';
import { allOf, sql, type Db, type Sql } from '../db/db';
import type { Viewing } from '../http/route';
import { listed } from './queries';

const NEAR_BEACH_KM = 10;
const TURN_MS = 5 * MINUTE;
const SHOWN = { inStrip: 6, underBeach: 2 };

export const running = (now: Date): Sql =>
  sql`p.hidden_at IS NULL AND ${israelDate(now)} BETWEEN p.starts_on AND p.ends_on`;

export async function promotionsWhere(db: Db, publicUrl: string, where: Sql): Promise<Promotion[]> {
  const rows = await db.rows<Omit<Promotion, 'imageUrl'> & { imageId: string | null }>(sql`
    SELECT p.id, p.business_id, p.title, p.body, p.image_id, p.starts_on, p.ends_on,
      p.hidden_at IS NOT NULL AS hidden,
      json_build_object('name', b.name, 'ownerId', b.owner_id, 'theme', b.theme) AS business
    FROM promotions p JOIN businesses b ON b.id = p.business_id
    WHERE ${where} ORDER BY p.ends_on DESC, p.id`);
  return rows.map(({ imageId, ...promotion }) => ({
    ...promotion,
    imageUrl: optionalPhotoUrl(publicUrl, imageId),
  }));
}

/**
 * Every five minutes the businesses are shuffled anew and the first few are shown, each with one of
 * its promotions. So each has the same chance, however many it runs.
 */
export async function promotionsInTurn(
  { db, user, now }: Viewing,
  publicUrl: string,
  beach?: Point,
): Promise<Promotion[]> {
  const turn = Math.floor(now.getTime() / TURN_MS);
  const near =
    beach &&
    sql`on_map(b.lat, b.lng) <@ circle(on_map(${beach.lat}, ${beach.lng}), ${NEAR_BEACH_KM / KM_PER_DEGREE})`;
  // OFFSET 0 makes the shuffle come first, so that promotions are looked up only until enough are found.
  const drawn = await db.rows<{ id: string }>(sql`
    SELECT one.id FROM (
      SELECT b.id, uuid_hash_extended(b.id, ${turn}) AS place FROM businesses b
      WHERE ${allOf([listed(user?.id), near])} ORDER BY place OFFSET 0
    ) b, LATERAL (
      SELECT p.id FROM promotions p WHERE p.business_id = b.id AND ${running(now)}
      ORDER BY uuid_hash_extended(p.id, ${turn}) LIMIT 1
    ) one
    ORDER BY b.place LIMIT ${beach ? SHOWN.underBeach : SHOWN.inStrip}`);
  const ids = drawn.map(({ id }) => id);
  const promotions = await promotionsWhere(db, publicUrl, sql`p.id = ANY (${ids})`);
  return promotions.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
