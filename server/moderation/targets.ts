/** What differs between the five kinds of thing that can be flagged. */
import type { Items, TargetType } from '../../core/moderation/flags';
import { promotionsWhere } from '../businesses/promotions';
import { cardsWhere, toPublicCard } from '../businesses/queries';
import { sql, type Db, type Sql } from '../db/db';
import { listingsById, toListing } from '../market/queries';
import { announceReport } from '../reports/announce';
import { reportsById, toReport } from '../reports/queries';
import { tellJoinersOf } from '../rides/notices';
import { ridesById, toRide } from '../rides/queries';
import { shownTo } from './visibility';

interface Kind<Item> {
  table: Sql;
  /** Hidden ones too. */
  load(db: Db, ids: string[], publicUrl: string, now: Date): Promise<Item[]>;
  /** Who else must hear, besides its author, when it is hidden or comes back. */
  announce?(db: Db, id: string, hidden: boolean, now: Date): Promise<unknown>;
}

export const KINDS: { [T in TargetType]: Kind<Items[T]> } = {
  listing: {
    table: sql`listings`,
    load: async (db, ids, publicUrl, now) =>
      (await listingsById(db, ids)).map((row) => toListing(publicUrl, row, now)),
  },
  ride: {
    table: sql`rides`,
    load: async (db, ids, publicUrl, now) =>
      (await ridesById(db, ids)).map((row) => toRide(publicUrl, row, now)),
    announce: (db, id, hidden, now) =>
      tellJoinersOf(
        db,
        sql`r.id = ${id} AND ${shownTo(undefined, sql`r.owner_id`)}`,
        hidden ? 'ride_withdrawn' : 'ride_restored',
        now,
      ),
  },
  report: {
    table: sql`reports`,
    load: async (db, ids, publicUrl) =>
      (await reportsById(db, ids)).map((row) => toReport(publicUrl, row)),
    announce: announceReport,
  },
  promotion: {
    table: sql`promotions`,
    load: (db, ids, publicUrl) => promotionsWhere(db, publicUrl, sql`p.id = ANY (${ids})`),
  },
  business: {
    table: sql`businesses`,
    load: async (db, ids, publicUrl) =>
      (await cardsWhere(db, publicUrl, sql`b.id = ANY (${ids})`)).map((card) =>
        toPublicCard(card, []),
      ),
  },
};
