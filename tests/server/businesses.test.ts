import { expect, it } from 'vitest';
import { kmBetween } from '../../core/geo';
import { BEACHES } from '../../server/forecast/beaches';
import {
  CARD,
  hilton,
  idsAt,
  itemsAt,
  ok,
  postPromotion,
  promotionInput,
  publishCard,
} from '../support/samples';
import { openWorld, statuses, times } from './open';

const newOwner = (world) => world.person({ accountType: 'business' });

it('keeps cards to business accounts, one each', async () => {
  const world = await openWorld();
  expect((await (await world.person()).put('/me/business', CARD)).status).toBe(403);
  const owner = await newOwner(world);
  const saved = await Promise.all(times(5, () => ok(owner.put('/me/business', CARD))));
  expect(new Set(saved.map(({ id }) => id)).size).toBe(1);
});

it('saves a draft at any stage, and lists exactly what publishing still needs', async () => {
  const owner = await newOwner(await openWorld());
  await ok(owner.put('/me/business', { name: 'First Wave', address: 'Haifa' }));
  const incomplete = await owner.post('/me/business/publish');
  expect([incomplete.status, Object.keys(incomplete.body.error.fields)]).toEqual([
    400,
    ['type', 'phone'],
  ]);

  await ok(owner.put('/me/business', { ...CARD, address: 'הרצל 5', lat: 32, lng: 34.8 }));
  const unplaced = await owner.post('/me/business/publish');
  expect([unplaced.status, unplaced.body.error.message]).toEqual([
    422,
    expect.stringContaining('Add its town'),
  ]);
});

it('lets no edit leave a published card incomplete', async () => {
  const owner = await newOwner(await openWorld());
  const card = await publishCard(owner, { phone: '*2700' });
  expect(
    await statuses([
      owner.put('/me/business', { ...CARD, phone: '' }),
      owner.put('/me/business', { ...CARD, address: 'nowhere' }),
    ]),
  ).toEqual([400, 422]);
  expect((await owner.get('/me/business')).body).toEqual(card);
});

it('keeps a moved pin until the address names another place', async () => {
  const owner = await newOwner(await openWorld());
  const save = (changes) => owner.put('/me/business', { ...CARD, ...changes });
  const pin = { lat: 32.08, lng: 34.768 };
  await save(pin);
  expect((await save({ address: 'הירקון 102, תל אביב' })).body).toMatchObject(pin);
  expect((await save({ address: 'חיפה', ...pin })).status).toBe(400);
  expect((await save({ address: 'חיפה' })).body.lat).toBeCloseTo(32.8, 1);
});

it('has drafts and their promotions in no public answer, and a private number in none at all', async () => {
  const world = await openWorld();
  const [owner, visitor] = [await newOwner(world), await world.person()];
  const { id } = await publishCard(owner, { whatsapp: '050-234-5678' });
  await postPromotion(world, owner);
  expect(JSON.stringify(await ok(visitor.get(`/businesses/${id}`)))).not.toContain('502345678');
  expect(await ok(visitor.get(`/businesses/${id}/contact`))).toEqual({ whatsapp: '+972502345678' });

  await ok(owner.post('/me/business/unpublish'));
  for (const path of ['/businesses', '/promotions', `/promotions?beachId=${hilton.id}`])
    expect(await idsAt(visitor, path)).toEqual([]);
  expect(
    await statuses(
      [`/businesses/${id}`, `/businesses/${id}/contact`, `/share/businesses/${id}`].map((path) =>
        visitor.get(path),
      ),
    ),
  ).toEqual([404, 404, 404]);
});

it('shows a promotion from its first midnight to 23:59 on its last day, Israel time', async () => {
  const world = await openWorld({ now: '2027-01-07T10:00Z' });
  const owner = await newOwner(world);
  const card = await publishCard(owner);
  await postPromotion(world, owner, { startsOn: '2027-01-08', endsOn: '2027-01-08' });
  for (const [now, count] of [
    ['07T23:59', 0],
    ['08T00:00', 1],
    ['08T23:59', 1],
    ['09T00:00', 0],
  ]) {
    world.clock.set(`2027-01-${now}+02:00`);
    expect((await ok(world.guest.get(`/businesses/${card.id}`))).promotions, now).toHaveLength(
      count,
    );
    expect(await idsAt(world.guest, '/promotions'), now).toHaveLength(count);
  }
  expect((await owner.get('/me/business')).body.promotions).toMatchObject([
    { startsOn: '2027-01-08', endsOn: '2027-01-08' },
  ]);
  const backwards = promotionInput(world, { startsOn: '2027-01-09', endsOn: '2027-01-08' });
  expect((await owner.post('/me/business/promotions', backwards)).body.error.fields).toHaveProperty(
    'endsOn',
  );
});

it('gives the businesses near a beach equal turns, however many promotions each runs', async () => {
  const world = await openWorld();
  const shown = {};
  for (const [name, promotions, address] of [
    ['many', 8],
    ['one', 1],
    ['another', 1],
    ['third', 1],
    ['far', 1, 'Haifa'],
  ]) {
    const owner = await newOwner(world);
    await publishCard(owner, { name, address: address ?? CARD.address });
    await Promise.all(times(promotions, () => postPromotion(world, owner)));
  }
  for (let turn = 0; turn < 200; turn++) {
    world.clock.advance(5);
    for (const { business } of await itemsAt(world.guest, `/promotions?beachId=${hilton.id}`))
      shown[business.name] = (shown[business.name] ?? 0) + 1;
  }
  expect(Object.keys(shown).sort()).toEqual(['another', 'many', 'one', 'third']);
  for (const count of Object.values(shown)) expect(Math.abs(count - 100)).toBeLessThan(40);
});

it('pages the whole directory by distance, or by name, and searches it', async () => {
  const world = await openWorld();
  await Promise.all(
    BEACHES.map(async (beach, index) =>
      publishCard(await newOwner(world), {
        name: `Club ${99 - index}`,
        type: index ? 'club' : 'shop',
        address: beach.nameHe.replace(/\(.*/, '') + `, ${beach.cityHe}`,
      }),
    ),
  );
  async function all(query) {
    const first = await ok(world.guest.get(`/businesses?${query}`));
    return [
      ...first.items,
      ...(await itemsAt(world.guest, `/businesses?${query}&cursor=${first.nextCursor}`)),
    ];
  }
  const distances = (await all(`lat=${hilton.lat}&lng=${hilton.lng}`)).map((business) =>
    Math.round(kmBetween(hilton, business)),
  );
  expect([distances.length, distances]).toEqual([51, distances.toSorted((a, b) => a - b)]);
  expect((await all('')).map(({ name }) => name)).toEqual(
    times(51, (index) => `Club ${49 + index}`),
  );
  expect(await idsAt(world.guest, '/businesses?type=shop')).toHaveLength(1);
  expect(await idsAt(world.guest, '/businesses?q=ashkelon')).toHaveLength(2);
});
