/** One of each thing, all owned by one person, and the endpoints that the server mounts. */
import {
  ALERT,
  ok,
  postListing,
  postPromotion,
  postReport,
  postRide,
  publishCard,
} from '../support/samples';

export async function postEverything(world, owner) {
  return {
    listing: await postListing(owner),
    ride: await postRide(world, owner, { seats: 4 }),
    report: await postReport(owner, { comment: 'Clean sets', photoUrl: await owner.upload() }),
    business: await publishCard(owner, { whatsapp: owner.whatsapp, logoUrl: await owner.upload() }),
    promotion: await postPromotion(world, owner, { imageUrl: await owner.upload() }),
    alert: await ok(owner.post('/alerts', ALERT, { 'Idempotency-Key': 'first' })),
  };
}

export const endpointsOf = (world) =>
  world.features.flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint));
