/** The endpoints that show each kind of thing, and are reloaded after a write changes one. */
import {
  getBusiness,
  getMyCard,
  getPromotion,
  listBusinesses,
  listPromotions,
} from '../../core/businesses/endpoints';
import { getListing, listListings, listMyListings } from '../../core/market/endpoints';
import { listBlocked, listHidden, listQueue, listSuspended } from '../../core/moderation/endpoints';
import { listFreshReports, listMyReports, listReports } from '../../core/reports/endpoints';
import { getRide, listMyRides, listRides } from '../../core/rides/endpoints';

export const SHOWS_REPORTS = [listReports, listFreshReports, listMyReports];
export const SHOWS_LISTINGS = [listListings, listMyListings, getListing];
export const SHOWS_RIDES = [listRides, listMyRides, getRide];
export const SHOWS_BUSINESSES = [
  listBusinesses,
  getBusiness,
  getMyCard,
  listPromotions,
  getPromotion,
];

/** A flag, a block or a moderator's decision can change any of them. */
export const SHOWS_CONTENT = [
  ...SHOWS_REPORTS,
  ...SHOWS_LISTINGS,
  ...SHOWS_RIDES,
  ...SHOWS_BUSINESSES,
  listQueue,
  listHidden,
  listSuspended,
  listBlocked,
];
