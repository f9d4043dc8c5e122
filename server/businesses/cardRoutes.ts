import { DEFAULT_THEME, type OwnCard } from '../../core/businesses/business';
import {
  contactBusiness,
  getBusiness,
  getMyCard,
  listBusinesses,
  publishCard,
  saveCard,
  unpublishCard,
} from '../../core/businesses/endpoints';
import { giveNumber } from '../accounts/contact';
import { changesOf, sql, type Columns } from '../db/db';
import { Problem, found } from '../http/problem';
import { route, type Route, type SignedIn } from '../http/route';
import type { Settings } from '../ports';
import { cardColumns, requireComplete } from './cardColumns';
import { promotionsWhere, running } from './promotions';
import { cardsWhere, directory, findListedCard, toPublicCard, type StoredCard } from './queries';

export function cardRoutes(settings: Settings): Route[] {
  async function ownCard({ db, user }: SignedIn): Promise<OwnCard | null> {
    const [card] = await cardsWhere(db, settings.publicUrl, sql`b.owner_id = ${user.id}`);
    return card
      ? {
          ...card,
          promotions: await promotionsWhere(db, settings.publicUrl, sql`b.id = ${card.id}`),
        }
      : null;
  }

  /** Starts an empty draft if there is no card yet. */
  async function lockOwnCard({ db, user }: SignedIn): Promise<StoredCard> {
    await db.run(
      sql`INSERT INTO businesses (owner_id, theme) VALUES (${user.id}, ${DEFAULT_THEME}) ON CONFLICT DO NOTHING`,
    );
    return found(
      (await cardsWhere(db, settings.publicUrl, sql`b.owner_id = ${user.id} FOR NO KEY UPDATE`))[0],
    );
  }

  async function change(call: SignedIn, columns: Columns): Promise<OwnCard> {
    await call.db.run(
      sql`UPDATE businesses SET ${changesOf(columns)} WHERE owner_id = ${call.user.id}`,
    );
    return found(await ownCard(call));
  }

  return [
    route(listBusinesses, (call) => directory(call, settings.publicUrl, call.input)),

    route(getBusiness, async ({ db, user, params, now }) => {
      const card = found(await findListedCard(db, settings.publicUrl, params.id, user?.id));
      return toPublicCard(
        card,
        await promotionsWhere(db, settings.publicUrl, sql`b.id = ${card.id} AND ${running(now)}`),
      );
    }),

    route(contactBusiness, async (call) => {
      const card = found(await findListedCard(call.db, settings.publicUrl, call.params.id));
      return giveNumber(settings, call, card.ownerId, card.whatsapp);
    }),

    route(getMyCard, ownCard),

    route(saveCard, async (call) => {
      const before = await lockOwnCard(call);
      if (before.status !== 'draft') requireComplete(call.input);
      return change(call, await cardColumns(call.db, call.input, before));
    }),

    route(publishCard, async (call) => {
      const card = await lockOwnCard(call);
      if (card.status === 'hidden') throw new Problem('hidden_by_moderator');
      requireComplete(card);
      return change(call, { published: true });
    }),

    route(unpublishCard, (call) => change(call, { published: false })),
  ];
}
