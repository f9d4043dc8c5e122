import type { Promotion } from '../../core/businesses/business';
import {
  createPromotion,
  deletePromotion,
  getPromotion,
  listPromotions,
  promotionFields,
  updatePromotion,
} from '../../core/businesses/endpoints';
import type { InferType } from '../../core/validation';
import { changesOf, sql, valuesOf, type Columns } from '../db/db';
import { wholeList } from '../db/paging';
import { findBeach } from '../forecast/beaches';
import { Problem, checked, found } from '../http/problem';
import { route, type Route, type SignedIn } from '../http/route';
import { claimPhoto } from '../media/queries';
import type { Settings } from '../ports';
import { promotionsInTurn, promotionsWhere } from './promotions';

const MOST_PROMOTIONS = 50;

const columnsOf = async (
  { db, user }: SignedIn,
  promotion: InferType<typeof promotionFields>,
): Promise<Columns> => ({
  title: promotion.title,
  body: promotion.body ?? '',
  image_id: await claimPhoto(db, user.id, promotion.imageUrl),
  starts_on: promotion.startsOn,
  ends_on: promotion.endsOn,
});

export function promotionRoutes(settings: Settings): Route[] {
  async function own({ db, user }: SignedIn, id: string): Promise<Promotion> {
    const promotion = found((await promotionsWhere(db, settings.publicUrl, sql`p.id = ${id}`))[0]);
    if (promotion.business.ownerId !== user.id) throw new Problem('forbidden');
    return promotion;
  }

  return [
    route(listPromotions, async (call) => {
      const beach = call.input.beachId ? found(findBeach(call.input.beachId)) : undefined;
      return wholeList(await promotionsInTurn(call, settings.publicUrl, beach));
    }),

    route(createPromotion, async (call) => {
      const { db, user, input } = call;
      const card = found(
        await db.row<{ id: string }>(
          sql`SELECT id FROM businesses WHERE owner_id = ${user.id} FOR NO KEY UPDATE`,
        ),
      );
      const count = await db.run(sql`SELECT FROM promotions WHERE business_id = ${card.id}`);
      if (count >= MOST_PROMOTIONS)
        throw new Problem('too_many', { values: { most: MOST_PROMOTIONS } });
      const columns = { ...(await columnsOf(call, input)), business_id: card.id };
      const { id } = await db.one<{ id: string }>(
        sql`INSERT INTO promotions ${valuesOf(columns)} RETURNING id`,
      );
      return own(call, id);
    }),

    route(getPromotion, (call) => own(call, call.params.id)),

    route(updatePromotion, async (call) => {
      const { id } = call.params;
      await call.db.run(sql`SELECT FROM promotions WHERE id = ${id} FOR NO KEY UPDATE`);
      const promotion = checked(promotionFields, { ...(await own(call, id)), ...call.input });
      await call.db.run(
        sql`UPDATE promotions SET ${changesOf(await columnsOf(call, promotion))} WHERE id = ${id}`,
      );
      return own(call, id);
    }),

    route(deletePromotion, async (call) => {
      const { id } = await own(call, call.params.id);
      await call.db.run(sql`DELETE FROM promotions WHERE id = ${id}`);
    }),
  ];
}
