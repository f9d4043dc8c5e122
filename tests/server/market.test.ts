import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { LISTING, idsAt, itemsAt, noticeKinds, ok, postListing } from '../support/samples';
import { httpClient, startWorld } from '../support/world';
import { openWorld } from './open';

const DAY_MINUTES = 24 * 60;

describe('finding gear', () => {
  let world;
  const titlesFor = async (query) =>
    (await itemsAt(world.guest, `/listings?${new URLSearchParams(query)}`)).map(
      ({ title }) => title,
    );

  beforeAll(async () => {
    world = await startWorld();
    const seller = await world.person();
    const photos = [await seller.upload()];
    for (const changes of [
      { title: 'שני גלשנים', priceIls: 0 },
      { title: 'תיק לגלשן', category: 'accessories', priceIls: 90 },
      { title: 'גַּלְשָׁן יפה', lengthIn: 74, litres: 32.5, priceIls: 2000 },
      { title: 'Fish 6’2”', brand: 'Lost', city: 'תל אביב', condition: 'new' },
      { title: '100% carbon', description: 'סט חרבות a_b', category: 'accessories', priceIls: 300 },
      {
        title: 'חליפת גלישה',
        brand: "O'Neill",
        city: 'חוף בת גלים',
        description: 'Muffins, ומשלוח חינם ברחוב',
        category: 'wetsuits',
      },
      { title: '1000 waves axb', lengthIn: 108, litres: 70, priceIls: 5000 },
    ]) {
      await postListing(seller, { ...changes, photos });
      world.clock.advance(1);
    }
  });
  afterAll(() => world.stop());

  it.each([
    [{ q: 'גלשן' }, ['גַּלְשָׁן יפה', 'תיק לגלשן', 'שני גלשנים']],
    [{ q: "6'2" }, ['Fish 6’2”', 'גַּלְשָׁן יפה']],
    [{ q: '6’2”' }, ['Fish 6’2”', 'גַּלְשָׁן יפה']],
    [{ q: '6׳2' }, ['Fish 6’2”', 'גַּלְשָׁן יפה']],
    [{ q: '100%' }, ['100% carbon']],
    [{ q: 'a_b' }, ['100% carbon']],
    [{ q: 'פינים' }, ['100% carbon']],
    [{ q: 'למסירה' }, ['שני גלשנים']],
    [{ q: 'tel aviv LOST' }, ['Fish 6’2”']],
    [{ q: 'ת"א' }, ['Fish 6’2”']],
    [{ q: 'חליפות oneill haifa' }, ['חליפת גלישה']],
    [{ q: 'רחובות' }, []],
    [{ q: 'fi' }, ['100% carbon', 'Fish 6’2”']],
    [{ q: 'גלשן', category: 'accessories' }, ['תיק לגלשן']],
    [{ condition: 'new' }, ['Fish 6’2”']],
    [{ minPrice: 0, maxPrice: 300, sort: 'cheapest' }, ['שני גלשנים', 'תיק לגלשן', '100% carbon']],
    [{ minPrice: '2,000', sort: 'dearest' }, ['1000 waves axb', 'גַּלְשָׁן יפה']],
    [{ minLengthIn: 74, maxLitres: 40 }, ['גַּלְשָׁן יפה']],
  ])('%j', async (query, titles) => {
    expect(await titlesFor(query)).toEqual(titles);
  });
});

it.each(['newest', 'cheapest', 'dearest'])(
  'pages by %s without repeating or skipping while listings are added',
  async (sort) => {
    const world = await openWorld();
    const seller = await world.person();
    const photos = [await seller.upload()];
    const before = await Promise.all(
      Array.from({ length: 60 }, (_, index) =>
        postListing(seller, { photos, priceIls: index % 3 }),
      ),
    );

    const seen = [];
    let cursor = '';
    do {
      const page = await ok(world.guest.get(`/listings?sort=${sort}&q=board&cursor=${cursor}`));
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
      await postListing(seller, { photos, priceIls: 1 });
    } while (cursor);
    expect(new Set(seen).size).toBe(seen.length);
    expect(seen).toEqual(expect.arrayContaining(before.map(({ id }) => id)));
  },
);

it('names each wrong field, and saves nothing', async () => {
  const seller = await (await openWorld()).person({ whatsapp: null });
  const wrongIn = async (changes) =>
    Object.keys(
      (await seller.post('/listings', { ...LISTING, ...changes })).body.error.fields,
    ).sort();
  const photos = [await seller.upload()];
  expect(await wrongIn({ photos: [], title: 'ab', priceIls: '' })).toEqual([
    'photos',
    'priceIls',
    'title',
  ]);
  expect(await wrongIn({ photos: Array(9).fill(photos[0]) })).toEqual(['photos']);
  expect(await wrongIn({ photos, city: 'Atlantis' })).toEqual(['city']);
  expect(await wrongIn({ photos })).toEqual(['whatsapp']);
  expect(await idsAt(seller, '/me/listings')).toEqual([]);
});

it('lets nobody edit another’s listing or use another’s photo', async () => {
  const world = await openWorld();
  const [seller, other] = [await world.person(), await world.person()];
  const { id, photos } = await postListing(seller);
  expect((await other.patch(`/listings/${id}`, { priceIls: 1 })).status).toBe(403);
  expect((await other.post('/listings', { ...LISTING, photos })).body.error.code).toBe(
    'photo_not_yours',
  );
  expect(
    (await other.patch('/me', { avatarUrl: 'https://elsewhere.example/me.jpg' })).body.error.code,
  ).toBe('photo_not_yours');
  expect(await idsAt(world.guest, '/listings')).toEqual([id]);
});

it('changes only what an edit names, and is then found by it', async () => {
  const seller = await (await openWorld()).person();
  const listing = await postListing(seller, {
    photos: [await seller.upload(), await seller.upload()],
    brand: 'Pyzel',
    lengthIn: 70,
  });
  const changes = { title: 'Gremlin', photos: listing.photos.toReversed(), lengthIn: null };
  expect(await ok(seller.patch(`/listings/${listing.id}`, changes))).toEqual({
    ...listing,
    ...changes,
    updatedAt: expect.any(String),
  });
  expect(await itemsAt(seller, '/listings?q=gremlin+pyzel')).toMatchObject([
    { photos: [listing.photos[1]] },
  ]);
});

it('gives the seller’s number only through the contact call, a hundred times a day', async () => {
  const world = await openWorld();
  const [seller, buyer] = [await world.person(), await world.person()];
  const { id } = await postListing(seller, { whatsapp: '050-234-5678' });
  for (const path of ['/listings', `/listings/${id}`, `/share/listings/${id}`])
    expect(JSON.stringify(await ok(buyer.get(path)))).not.toMatch(/234-?5678/);
  for (let call = 0; call < 100; call++)
    expect(await ok(buyer.get(`/listings/${id}/contact`))).toEqual({ whatsapp: '+972502345678' });
  expect((await buyer.get(`/listings/${id}/contact`)).status).toBe(429);
});

it('takes a sold listing out of search and contact, until it is renewed', async () => {
  const world = await openWorld();
  const [seller, buyer] = [await world.person(), await world.person()];
  const { id } = await postListing(seller);
  await ok(seller.post(`/listings/${id}/sold`));
  expect(await idsAt(buyer, '/listings')).toEqual([]);
  expect([
    (await buyer.get(`/listings/${id}`)).body.status,
    (await buyer.get(`/listings/${id}/contact`)).status,
  ]).toEqual(['sold', 409]);
  await ok(seller.post(`/listings/${id}/renew`));
  expect(await idsAt(buyer, '/listings')).toEqual([id]);
  await ok(seller.delete(`/listings/${id}`));
  expect([
    (await buyer.get(`/listings/${id}`)).status,
    (await seller.post(`/listings/${id}/renew`)).status,
  ]).toEqual([404, 404]);
});

it('reminds once three days before expiry, and expires at 60 days with no job', async () => {
  const world = await openWorld();
  const seller = await world.person();
  const { id } = await postListing(seller);
  for (const [days, notices] of [
    [56, []],
    [1, ['listing_expiring']],
    [1, ['listing_expiring']],
  ]) {
    world.clock.advance(days * DAY_MINUTES);
    await world.jobs.run('expire-listings');
    expect(await noticeKinds(seller)).toEqual(notices);
  }
  const newer = await postListing(seller);

  world.clock.advance(2 * DAY_MINUTES);
  expect([
    await idsAt(world.guest, '/listings'),
    (await world.guest.get(`/listings/${id}`)).status,
  ]).toEqual([[newer.id], 404]);
  expect((await itemsAt(seller, '/me/listings'))[1]).toMatchObject({
    status: 'hidden',
    hiddenBecause: 'expired',
  });
  await world.jobs.run('expire-listings');
  await ok(seller.post(`/listings/${id}/renew`));
  expect(await idsAt(world.guest, '/listings')).toEqual([id, newer.id]);
});

it('finds the same pages whether it reads the market in order or through the index', async () => {
  const world = await openWorld();
  // A server that sampled the market while it was empty takes every word for rare.
  await ok(world.guest.get('/listings?q=fish'));
  const seller = await world.person();
  const photos = [await seller.upload()];
  for (let index = 0; index < 40; index++) {
    const title = index % 4 ? `גלשן fish 100% ${index}` : 'ליש a_b';
    await postListing(seller, { title, photos, priceIls: (index % 7) * 100 });
  }
  const sampledLater = httpClient((await world.addServer()).url);

  for (const [query, count] of [
    ['q=גלשן fi', 30],
    ['q=100%25&sort=dearest', 30],
    ['q=a_b&sort=cheapest&minPrice=100', 8],
    ['q=fish&category=sup', 0],
  ]) {
    const pagesOf = async (client) => {
      const { items, nextCursor } = await ok(client.get(`/listings?${query}`));
      return [
        ...items,
        ...(nextCursor ? await itemsAt(client, `/listings?${query}&cursor=${nextCursor}`) : []),
      ].map(({ id }) => id);
    };
    const ids = await pagesOf(world.guest);
    expect(new Set(ids).size).toBe(count);
    expect(await pagesOf(sampledLater)).toEqual(ids);
  }
});
