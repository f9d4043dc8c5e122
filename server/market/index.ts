import * as endpoints from '../../core/market/endpoints';
import type { Listing } from '../../core/market/listing';
import { DAY } from '../../core/time';
import { giveNumber } from '../accounts/contact';
import { byCreation, toPage } from '../db/paging';
import type { Feature } from '../feature';
import { limiter } from '../http/limits';
import { Problem, found } from '../http/problem';
import { route, type SignedIn, type Viewing } from '../http/route';
import type { Services } from '../ports';
import { sampledShare } from './matchShare';
import { expiryJob } from './job';
import * as queries from './queries';
import { searchListings } from './search';

export function market(services: Services): Feature {
  const { settings } = services;
  const postings = limiter(settings, { name: 'listing', most: 100, perMs: DAY });
  const matchShare = sampledShare();

  const shown = async ({ db, user, now }: Viewing, id: string): Promise<Listing> =>
    queries.toListing(
      settings.publicUrl,
      found(await queries.findListing(db, id, user?.id, now)),
      now,
      user?.id,
    );

  async function lockOwn({ db, user, now }: SignedIn, id: string): Promise<Listing> {
    const row = found(await queries.lockListing(db, id));
    if (row.sellerId !== user.id) throw new Problem('forbidden');
    return queries.toListing(settings.publicUrl, row, now, user.id);
  }

  return {
    jobs: [expiryJob(services.db)],
    routes: [
      route(endpoints.listListings, (call) =>
        searchListings(call, settings.publicUrl, call.input, matchShare),
      ),

      route(endpoints.getListing, (call) => shown(call, call.params.id)),

      route(endpoints.listMyListings, async ({ db, user, input, now }) =>
        toPage(
          await queries.listingsOf(db, user.id, input.cursor),
          queries.PAGE_SIZE,
          byCreation,
          (row) => queries.toListing(settings.publicUrl, row, now, user.id),
        ),
      ),

      route(endpoints.createListing, async (call) => {
        const { db, user, input, now } = call;
        await postings.spend(db, user.id, now);
        const id = await queries.insertListing(
          db,
          user.id,
          { whatsapp: user.whatsapp ?? undefined, ...input },
          now,
        );
        await queries.setPhotos(db, id, user.id, input.photos);
        return shown(call, id);
      }),

      route(endpoints.updateListing, async (call) => {
        const { db, user, params, input, now } = call;
        const listing = { ...(await lockOwn(call, params.id)), ...input };
        await queries.changeListing(db, params.id, queries.listingColumns(listing), now);
        if (input.photos) await queries.setPhotos(db, params.id, user.id, input.photos);
        return shown(call, params.id);
      }),

      route(endpoints.markSold, async (call) => {
        const { id } = await lockOwn(call, call.params.id);
        await queries.changeListing(call.db, id, { state: 'sold' }, call.now);
        return shown(call, id);
      }),

      route(endpoints.renewListing, async (call) => {
        const { id, hiddenBecause } = await lockOwn(call, call.params.id);
        if (hiddenBecause === 'moderation') throw new Problem('hidden_by_moderator');
        await queries.changeListing(call.db, id, queries.renewal(call.now), call.now);
        return shown(call, id);
      }),

      route(endpoints.deleteListing, async (call) => {
        const { id } = await lockOwn(call, call.params.id);
        await queries.changeListing(call.db, id, { state: 'deleted' }, call.now);
        await queries.setPhotos(call.db, id, call.user.id, []);
      }),

      route(endpoints.contactSeller, async (call) => {
        const listing = found(
          await queries.findListing(call.db, call.params.id, undefined, call.now),
        );
        if (listing.state !== 'active') throw new Problem('listing_closed');
        return giveNumber(settings, call, listing.sellerId, listing.whatsapp);
      }),
    ],
  };
}
