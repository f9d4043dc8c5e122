/** A valid call to every endpoint, with the status that each kind of caller must get. */
import {
  ALERT,
  CARD,
  LISTING,
  REPORT,
  hilton,
  ok,
  promotionInput,
  rideInput,
} from '../support/samples';
import { beachBySlug } from '../support/world';
import { postEverything } from './everything';

export const CALLERS = ['guest', 'stranger', 'moderator', 'owner'];

const everyone = (status) => [status, status, status, status];
const members = (status) => [401, status, status, status];
const ownerOnly = (status) => [401, 403, 403, status];
const moderators = (status) => [401, 403, status, 403];

export async function setScene(world) {
  const owner = await world.person({ accountType: 'business' });
  const [stranger, joiner] = [
    await world.person({ accountType: 'business' }),
    await world.person(),
  ];
  const things = await postEverything(world, owner);
  const flagged = { targetType: 'listing', targetId: things.listing.id };
  await ok(joiner.post(`/rides/${things.ride.id}/join`));
  await ok(joiner.post('/flags', { ...flagged, reason: 'spam' }));
  return {
    world,
    guest: world.guest,
    stranger,
    owner,
    moderator: await world.person({ role: 'moderator' }),
    joiner,
    flagged,
    ...things,
  };
}

const ID_OF = {
  reports: 'report',
  alerts: 'alert',
  listings: 'listing',
  rides: 'ride',
  businesses: 'business',
  promotions: 'promotion',
};

export const fillPath = (path, scene) =>
  path
    .replace(':beachId', beachBySlug('gordon').id)
    .replace(':userId', scene.joiner.id)
    .replace(/(\w+)\/:id/, (_, kind) => `${kind}/${scene[ID_OF[kind]].id}`);

const freshEmail = () => `${crypto.randomUUID()}@example.com`;

/** Each row: the statuses in the order of `CALLERS`, then the input or a function of the scene and the caller. */
export const CALLS = {
  'GET /health': [everyone(200)],
  'GET /senders': [everyone(200)],
  'POST /auth/register': [
    everyone(201),
    () => ({
      identifier: freshEmail(),
      password: 'correct horse',
      displayName: 'New',
      accountType: 'personal',
    }),
  ],
  'POST /auth/login': [
    everyone(401),
    ({ owner }) => ({ identifier: owner.email, password: 'a guess' }),
  ],
  'POST /auth/code': [everyone(204), ({ owner }) => ({ identifier: owner.email })],
  'POST /auth/verify': [
    everyone(401),
    () => ({
      identifier: freshEmail(),
      code: '123456',
      displayName: 'New',
      accountType: 'personal',
    }),
  ],
  'POST /auth/logout': [members(204)],
  'GET /me': [members(200)],
  'PATCH /me': [members(200), { displayName: 'Renamed' }],
  'DELETE /me': [members(204)],
  'PUT /me/password': [members(200), { password: 'correct horse' }],
  'POST /me/email/code': [members(204), () => ({ email: freshEmail() })],
  'PUT /me/email': [everyone(401), () => ({ email: freshEmail(), code: '123456' })],
  'GET /me/favourites': [members(200)],
  'PUT /me/favourites/:beachId': [members(204)],
  'DELETE /me/favourites/:beachId': [members(204)],
  'POST /media': [members(400)],
  'POST /devices': [members(204), { token: 'phone', platform: 'ios' }],
  'GET /me/inbox': [members(200)],
  'GET /me/inbox/unread': [members(200)],
  'POST /me/inbox/read': [members(204), { until: '2027-01-07T10:00:00Z' }],
  'GET /beaches/:beachId/reports': [everyone(200)],
  'POST /beaches/:beachId/reports': [members(201), REPORT],
  'GET /reports/fresh': [everyone(200)],
  'GET /me/reports': [members(200)],
  'DELETE /reports/:id': [ownerOnly(204)],
  'GET /alerts': [members(200)],
  'POST /alerts': [members(201), ALERT],
  'GET /alerts/:id': [ownerOnly(200)],
  'PATCH /alerts/:id': [ownerOnly(200), { active: false }],
  'DELETE /alerts/:id': [ownerOnly(204)],
  'GET /geocode': [everyone(200), { q: 'haifa' }],
  'GET /geocode/address': [everyone(200), { q: 'haifa' }],
  'GET /geocode/nearest': [everyone(200), { lat: 32, lng: 34.8 }],
  'GET /route': [everyone(200), { lat: 32, lng: 34.8, beachId: hilton.id }],
  'GET /listings': [everyone(200)],
  'POST /listings': [
    members(201),
    async (_, caller) => ({ ...LISTING, photos: [await caller.upload?.()] }),
  ],
  'GET /me/listings': [members(200)],
  'GET /listings/:id': [everyone(200)],
  'PATCH /listings/:id': [ownerOnly(200), { priceIls: 5 }],
  'DELETE /listings/:id': [ownerOnly(204)],
  'POST /listings/:id/sold': [ownerOnly(200)],
  'POST /listings/:id/renew': [ownerOnly(200)],
  'GET /listings/:id/contact': [members(200)],
  'GET /rides': [everyone(200)],
  'POST /rides': [members(201), ({ world }) => rideInput(world)],
  'GET /me/rides': [members(200)],
  'GET /rides/:id': [everyone(200)],
  'PATCH /rides/:id': [ownerOnly(200), { seats: 4 }],
  'POST /rides/:id/cancel': [ownerOnly(200)],
  'POST /rides/:id/join': [[401, 200, 200, 409]],
  'DELETE /rides/:id/join': [members(204)],
  'GET /rides/:id/contact': [members(200)],
  'DELETE /rides/:id/joiners/:userId': [ownerOnly(204)],
  'GET /rides/:id/joiners/:userId/contact': [ownerOnly(200)],
  'GET /businesses': [everyone(200)],
  'GET /businesses/:id': [everyone(200)],
  'GET /businesses/:id/contact': [members(200)],
  'GET /promotions': [everyone(200)],
  // The stranger has a business account with no card; the moderator's account is personal.
  'GET /me/business': [[401, 200, 403, 200]],
  'PUT /me/business': [[401, 200, 403, 200], CARD],
  'POST /me/business/publish': [[401, 400, 403, 200]],
  'POST /me/business/unpublish': [[401, 404, 403, 200]],
  'POST /me/business/promotions': [[401, 404, 403, 201], ({ world }) => promotionInput(world)],
  'GET /me/business/promotions/:id': [ownerOnly(200)],
  'PATCH /me/business/promotions/:id': [ownerOnly(200), { title: 'Changed' }],
  'DELETE /me/business/promotions/:id': [ownerOnly(204)],
  'POST /flags': [[401, 201, 201, 409], ({ flagged }) => ({ ...flagged, reason: 'spam' })],
  'GET /me/blocks': [members(200)],
  'PUT /me/blocks/:userId': [members(204)],
  'DELETE /me/blocks/:userId': [members(204)],
  'GET /moderation/queue': [moderators(200)],
  'GET /moderation/hidden': [moderators(200)],
  'POST /moderation/hide': [moderators(204), ({ flagged }) => flagged],
  'POST /moderation/dismiss': [moderators(204), ({ flagged }) => flagged],
  'POST /moderation/restore': [moderators(204), ({ flagged }) => flagged],
  'GET /moderation/suspensions': [moderators(200)],
  'PUT /moderation/suspensions/:userId': [moderators(204)],
  'DELETE /moderation/suspensions/:userId': [moderators(204)],
};

export async function inputFor(name, scene, caller) {
  const [, input = {}] = CALLS[name];
  return typeof input === 'function' ? input(scene, caller) : input;
}
