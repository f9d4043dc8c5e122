import { expect, it } from 'vitest';
import {
  hilton,
  idsAt,
  inHours,
  itemsAt,
  noticeKinds,
  ok,
  postRide,
  rideInput,
} from '../support/samples';
import { beachBySlug } from '../support/world';
import { openWorld, statuses, times } from './open';

async function rideWithJoiners(count, seats = 2) {
  const world = await openWorld();
  const driver = await world.person();
  const path = `/rides/${(await postRide(world, driver, { seats })).id}`;
  const joiners = await Promise.all(times(count, () => world.person()));
  for (const joiner of joiners) await ok(joiner.post(`${path}/join`));
  return { world, driver, path, joiners };
}

it('gives the last seat to exactly one of twenty, round after round', async () => {
  const world = await openWorld();
  const driver = await world.person();
  const people = await Promise.all(times(20, () => world.person()));
  for (let round = 0; round < 10; round++) {
    const { id } = await postRide(world, driver, { seats: 1 });
    expect(await statuses(people.map((person) => person.post(`/rides/${id}/join`)))).toEqual([
      200,
      ...Array(19).fill(409),
    ]);
    expect((await driver.get(`/rides/${id}`)).body).toMatchObject({
      status: 'full',
      joiners: [expect.anything()],
    });
  }
});

it('counts a double tap once, reopens when someone leaves, and tells the driver of both', async () => {
  const { world, driver, path } = await rideWithJoiners(0, 1);
  const dana = await world.person({ displayName: 'Dana' });
  expect(await statuses(times(2, () => dana.post(`${path}/join`)))).toEqual([200, 200]);
  await Promise.all(times(2, () => dana.delete(`${path}/join`)));
  expect((await dana.get(path)).body).toMatchObject({
    status: 'open',
    freeSeats: 1,
    joined: false,
  });
  expect((await itemsAt(driver, '/me/inbox')).map(({ title }) => title)).toEqual([
    '\u2068Dana\u2069 left your ride',
    '\u2068Dana\u2069 joined your ride',
  ]);
});

it('refuses to seat the owner, someone with no number, anyone in a request, and anyone once it has left', async () => {
  const { world, driver, path } = await rideWithJoiners(0);
  const dana = await world.person();
  const request = await postRide(world, driver, { type: 'request' });
  const refusal = async (person, ride = path) =>
    (await person.post(`${ride}/join`)).body.error.code;
  expect(await refusal(driver)).toBe('own_ride');
  expect(await refusal(await world.person({ whatsapp: null }))).toBe('whatsapp_needed');
  expect(await refusal(dana, `/rides/${request.id}`)).toBe('not_an_offer');
  world.clock.advance(24 * 60);
  expect(await refusal(dana)).toBe('ride_closed');
  world.clock.advance(2 * 60);
  expect([(await dana.get(path)).body.status, await idsAt(dana, '/rides')]).toEqual(['past', []]);
});

it('tells each joiner once of a cancellation', async () => {
  const { world, driver, path, joiners } = await rideWithJoiners(2, 3);
  await Promise.all(times(3, () => ok(driver.post(`${path}/cancel`))));
  for (const joiner of joiners) expect(await noticeKinds(joiner)).toEqual(['ride_cancelled']);
  expect((await (await world.person()).post(`${path}/join`)).status).toBe(409);
  expect(await itemsAt(joiners[0], '/me/rides')).toMatchObject([
    { status: 'cancelled', joined: true },
  ]);
});

it('tells joiners of a new time but not of a new note, and keeps the seats that are taken', async () => {
  const { world, driver, path, joiners } = await rideWithJoiners(2);
  await ok(driver.patch(path, { note: 'Bring wax' }));
  expect(await noticeKinds(joiners[0])).toEqual([]);
  await ok(driver.patch(path, { departAt: inHours(world, 30) }));
  expect(await noticeKinds(joiners[0])).toEqual(['ride_changed']);
  expect(
    await statuses([driver.patch(path, { seats: 1 }), driver.patch(path, { type: 'request' })]),
  ).toEqual([409, 409]);
});

it('shows joiners and their numbers to the owner alone, who can remove them', async () => {
  const {
    world,
    driver,
    path,
    joiners: [dana],
  } = await rideWithJoiners(1);
  expect((await dana.get(path)).body).not.toHaveProperty('joiners');
  expect((await driver.get(`${path}/joiners/${dana.id}/contact`)).body).toEqual({
    whatsapp: dana.whatsapp,
  });
  expect((await driver.get(`${path}/joiners/${(await world.person()).id}/contact`)).status).toBe(
    404,
  );
  await ok(driver.delete(`${path}/joiners/${dana.id}`));
  expect([await noticeKinds(dana), (await driver.get(path)).body.joiners]).toEqual([
    ['ride_removed'],
    [],
  ]);
});

it('stores the centre of an area, never the position or the street that was sent', async () => {
  const world = await openWorld();
  const ride = await postRide(world, await world.person(), {
    originLabel: '12 Home Street',
    originLat: 32.0912345,
    originLng: 34.7701234,
  });
  expect(ride).toMatchObject({
    originLabel: 'Hilton Beach',
    originLat: hilton.lat,
    originLng: hilton.lng,
  });
});

it('takes a departure only in the next 14 days, and lists by Israel’s date', async () => {
  const world = await openWorld({ now: '2027-01-07T10:00Z' });
  const driver = await world.person();
  for (const hours of [-1, 14 * 24 + 1]) {
    expect(
      (await driver.post('/rides', rideInput(world, { departAt: inHours(world, hours) }))).body
        .error.fields,
    ).toHaveProperty('departAt');
  }
  const { id } = await postRide(world, driver, { departAt: '2027-01-07T17:30:00-05:00' });
  const listed = (query) => idsAt(world.guest, `/rides?${query}`);
  expect(
    await Promise.all(
      ['date=2027-01-08', `beachId=${hilton.id}&around=2027-01-08T00:00Z`].map(listed),
    ),
  ).toEqual([[id], [id]]);
  expect(
    await Promise.all(['date=2027-01-07', 'type=request', 'around=2027-01-08T09:00Z'].map(listed)),
  ).toEqual([[], [], []]);
});

it('answers a request with the offers that fit it, and tells its owner of each once', async () => {
  const world = await openWorld();
  const [asker, driver] = [await world.person(), await world.person()];
  const request = await postRide(world, asker, { type: 'request' });
  const fits = await postRide(world, driver, {
    beachId: beachBySlug('gordon').id,
    departAt: inHours(world, 25),
    originLabel: 'Holon',
    originLat: 32.02,
    originLng: 34.78,
  });
  await postRide(world, driver, { departAt: inHours(world, 27) });
  await postRide(world, driver, { beachId: beachBySlug('zvulun').id });
  await postRide(world, driver, { originLabel: 'Netanya', originLat: 32.31, originLng: 34.86 });
  await ok(driver.patch(`/rides/${fits.id}`, { seats: 3 }));

  expect((await asker.get(`/rides/${request.id}`)).body.offers.map(({ id }) => id)).toEqual([
    fits.id,
  ]);
  expect(await itemsAt(asker, '/me/inbox')).toMatchObject([
    { kind: 'ride_found', path: `/rides/${fits.id}` },
  ]);
});
