/** A world with the dev entry's sample data, and the address of every screen that shows it. */
import { screens } from '../../core/screens';
import { seed } from '../../dev/seed';
import { updateUser } from '../../server/accounts/queries';
import { ALERT, hilton, ok, postListing, postReport, postRide } from './samples';
import { httpClient, plainJpeg, startWorld } from './world';

export async function startSampleWorld() {
  const world = await startWorld();
  await world.refresh();
  const { owners, surfers } = await seed({ apiUrl: world.url, db: world.db, clock: world.clock });

  // One person who can open every screen, and has something on each.
  const [{ token, user, upload }] = owners;
  const member = {
    token,
    ...httpClient(world.url, token),
    upload: async () => upload(await plainJpeg()),
  };
  await updateUser(world.db, user.id, { role: 'moderator' });
  const [listing, ride, alert] = [
    await postListing(member),
    await postRide(world, member),
    await ok(member.post('/alerts', { ...ALERT, minWaveM: 0.3 })),
  ];
  await ok(httpClient(world.url, surfers[0].token).post(`/rides/${ride.id}/join`));
  await ok(member.put(`/me/blocks/${surfers.at(-1).user.id}`));
  await postReport(member);
  await world.refresh();
  const card = await ok(member.get('/me/business'));

  const idFor = {
    editAlert: alert.id,
    listing: listing.id,
    editListing: listing.id,
    ride: ride.id,
    editRide: ride.id,
    newRide: {},
    business: card.id,
    editPromotion: card.promotions[0].id,
  };
  const paths = Object.fromEntries(
    Object.entries(screens).map(([name, path]) => [
      name,
      typeof path === 'string' ? path : path(idFor[name] ?? hilton.id),
    ]),
  );
  return { ...world, member, paths, things: { listing, ride, card } };
}
