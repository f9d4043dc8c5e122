import { describe, expect, it } from 'vitest';
import { sql } from '../../server/db/db';
import { REPORT, hilton, idsAt, itemsAt, noticeKinds, ok, postRide } from '../support/samples';
import { postEverything } from './everything';
import { eventually, openSocket, openWorld, statuses, times } from './open';

const LISTS = {
  listing: '/listings',
  ride: '/rides',
  report: `/beaches/${hilton.id}/reports`,
  business: '/businesses',
  promotion: '/promotions',
};

async function scene() {
  const world = await openWorld();
  const author = await world.person({ accountType: 'business' });
  const moderator = await world.person({ role: 'moderator' });
  const people = await Promise.all(times(3, () => world.person()));
  const things = await postEverything(world, author);
  const target = (targetType) => ({ targetType, targetId: things[targetType].id });
  const flag = (person, type) => person.post('/flags', { ...target(type), reason: 'spam' });
  const decide = (action, type) => moderator.post(`/moderation/${action}`, target(type));
  const listedFor = async (client) =>
    (
      await Promise.all(
        [...Object.values(LISTS), '/reports/fresh'].map((path) => idsAt(client, path)),
      )
    ).flat();
  return { world, author, moderator, people, things, flag, decide, listedFor };
}

it.each(Object.keys(LISTS))(
  'hides a %s at three flags, and shows it again when they are dismissed',
  async (type) => {
    const { world, author, moderator, people, things, flag, decide } = await scene();
    const { id } = things[type];
    await Promise.all(people.map((person) => ok(flag(person, type))));
    expect(await idsAt(world.guest, LISTS[type])).toEqual([]);
    expect(await itemsAt(moderator, '/moderation/queue')).toMatchObject([
      { hidden: true, reasons: ['spam', 'spam', 'spam'], item: { id }, author: { id: author.id } },
    ]);

    await ok(decide('dismiss', type));
    expect([
      await idsAt(world.guest, LISTS[type]),
      await idsAt(moderator, '/moderation/queue'),
    ]).toEqual([[id], []]);
    expect(await noticeKinds(author)).toEqual(['content_hidden', 'content_restored']);
    await Promise.all(people.map((person) => flag(person, type)));
    expect(await idsAt(world.guest, LISTS[type])).toEqual([id]);
  },
);

it('hides nothing when one person flags three times, and puts the hidden first in the queue', async () => {
  const { world, author, moderator, people, things, flag } = await scene();
  await Promise.all(times(3, () => flag(people[0], 'listing')));
  await Promise.all(people.map((person) => flag(person, 'ride')));
  expect(await idsAt(world.guest, '/listings')).toEqual([things.listing.id]);
  expect(await idsAt(moderator, '/moderation/queue')).toEqual([things.ride.id, things.listing.id]);
  await ok(author.delete(`/listings/${things.listing.id}`));
  expect(await idsAt(moderator, '/moderation/queue')).toEqual([things.ride.id]);
});

it('has hidden things in no answer by id, contact or link, and tells whom it concerns', async () => {
  const {
    world,
    moderator,
    people: [dana],
    things,
    decide,
  } = await scene();
  await ok(dana.post(`/rides/${things.ride.id}/join`));
  const { reports } = await openSocket(world.url, hilton.id);
  for (const type of Object.keys(LISTS)) await ok(decide('hide', type));

  const paths = ['listing', 'ride', 'business']
    .map((type) => `${LISTS[type]}/${things[type].id}`)
    .flatMap((path) => [path, `${path}/contact`, `/share${path}`]);
  expect(await statuses(paths.map((path) => dana.get(path)))).toEqual(Array(9).fill(404));
  expect([await noticeKinds(dana), await idsAt(dana, '/me/rides')]).toEqual([
    ['ride_withdrawn'],
    [],
  ]);
  await eventually(() => expect(reports).toEqual([{ id: things.report.id, status: 'hidden' }]));
  expect(await idsAt(moderator, '/moderation/hidden')).toHaveLength(5);
  expect(
    await world.db.rows(sql`SELECT DISTINCT moderator_id, action FROM moderation_log`),
  ).toEqual([{ moderatorId: moderator.id, action: 'hide' }]);
});

it('keeps hiding apart from an item’s own state, and lets nothing but Restore lift it', async () => {
  const {
    world,
    author,
    things: { listing, ride },
    decide,
  } = await scene();
  for (const type of ['listing', 'ride', 'business']) await ok(decide('hide', type));
  await ok(author.patch(`/listings/${listing.id}`, { title: 'Edited' }));
  await ok(author.post('/me/business/unpublish'));
  expect(
    await statuses([
      author.post(`/listings/${listing.id}/renew`),
      author.post('/me/business/publish'),
      decide('dismiss', 'listing'),
    ]),
  ).toEqual([409, 409, 409]);
  expect(await idsAt(world.guest, '/listings')).toEqual([]);

  await ok(author.post(`/listings/${listing.id}/sold`));
  await ok(author.post(`/rides/${ride.id}/cancel`));
  for (const type of ['listing', 'ride']) await ok(decide('restore', type));
  expect((await world.guest.get(`/listings/${listing.id}`)).body.status).toBe('sold');
  expect((await world.guest.get(`/rides/${ride.id}`)).body.status).toBe('cancelled');
});

it('silences a suspended account and hides what it posted, until that is lifted', async () => {
  const { world, author, moderator, listedFor } = await scene();
  await ok(moderator.put(`/moderation/suspensions/${author.id}`));
  expect(await listedFor(world.guest)).toEqual([]);
  expect((await author.post(LISTS.report, REPORT)).body.error.code).toBe('suspended');
  expect([await noticeKinds(author), await idsAt(moderator, '/moderation/suspensions')]).toEqual([
    ['account_suspended'],
    [author.id],
  ]);
  await ok(moderator.delete(`/moderation/suspensions/${author.id}`));
  expect(await listedFor(world.guest)).toHaveLength(6);
});

describe('a block', () => {
  it('hides that person’s content from the blocker alone, until it is undone', async () => {
    const {
      author,
      people: [dana, omer],
      listedFor,
    } = await scene();
    await ok(dana.put(`/me/blocks/${author.id}`));
    expect([await listedFor(dana), await idsAt(dana, '/me/blocks')]).toEqual([[], [author.id]]);
    expect(await listedFor(omer)).toHaveLength(6);
    await ok(dana.delete(`/me/blocks/${author.id}`));
    expect(await listedFor(dana)).toHaveLength(6);
  });

  it('stops contact and shared rides in both directions', async () => {
    const {
      world,
      author,
      people: [dana],
      things,
    } = await scene();
    const [theirs, hers] = [
      `/rides/${things.ride.id}`,
      `/rides/${(await postRide(world, dana)).id}`,
    ];
    await ok(author.post(`${hers}/join`));
    await ok(dana.put(`/me/blocks/${author.id}`));
    expect((await dana.get(hers)).body.joiners).toEqual([]);
    const tries = [
      dana.post(`${theirs}/join`),
      dana.get(`/listings/${things.listing.id}/contact`),
      author.post(`${hers}/join`),
      author.get(`${hers}/contact`),
    ];
    expect(await statuses(tries)).toEqual([403, 403, 403, 403]);
  });
});

it('hides nothing for one person who flags, deletes their account and comes back', async () => {
  const world = await openWorld();
  const { id } = await postRide(world, await world.person());
  for (let round = 0; round < 3; round++) {
    const again = await world.person({ email: 'same@example.com' });
    await ok(again.post('/flags', { targetType: 'ride', targetId: id, reason: 'spam' }));
    await ok(again.delete('/me'));
  }
  expect(await idsAt(world.guest, '/rides')).toEqual([id]);
});
