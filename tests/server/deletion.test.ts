import { expect, it } from 'vitest';
import { photoIdOf } from '../../core/media/photo';
import { raw, sql } from '../../server/db/db';
import { hilton, itemsAt, lastCode, noticeKinds, ok, postRide } from '../support/samples';
import { postEverything } from './everything';
import { eventually, openWorld } from './open';

async function everyRow(db) {
  const tables = await db.rows(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  return JSON.stringify(
    await Promise.all(
      tables.map(({ tablename }) => db.rows(sql`SELECT t::text FROM ${raw(tablename)} t`)),
    ),
  );
}

it('leaves nothing of the person in any table or in the media store', async () => {
  const world = await openWorld({ replace: { forecastSource: undefined } });
  world.jobs.start();
  const leaver = await world.person({ displayName: 'Zohar Leaving', accountType: 'business' });
  const [driver, passenger] = [await world.person(), await world.person()];
  const things = await postEverything(world, leaver);
  const driversRide = await postRide(world, driver, { seats: 1 });
  await ok(leaver.patch('/me', { avatarUrl: await leaver.upload() }));
  await ok(leaver.post(`/rides/${driversRide.id}/join`));
  await ok(passenger.post(`/rides/${things.ride.id}/join`));
  await ok(leaver.put(`/me/favourites/${hilton.id}`));
  await ok(leaver.post('/devices', { token: 'zohars-phone', platform: 'ios' }));
  await ok(
    leaver.post('/flags', {
      targetType: 'ride',
      targetId: driversRide.id,
      reason: 'Signed, Zohar Leaving',
    }),
  );
  await ok(world.guest.post('/auth/code', { identifier: leaver.email }));

  const photoIds = [...world.files.keys()].map((name) => photoIdOf(`/media/${name}`));
  const traces = [
    'Zohar',
    leaver.email,
    leaver.whatsapp,
    leaver.id,
    'zohars-phone',
    'Clean sets',
    ...photoIds,
  ];
  const found = (rows) => traces.filter((trace) => rows.includes(trace));
  expect(found(await everyRow(world.db))).toEqual(traces);

  await ok(leaver.delete('/me'));

  await eventually(async () => expect(found(await everyRow(world.db))).toEqual([]));
  expect(await world.db.run(sql`SELECT FROM codes`)).toBe(0);
  expect(world.files.size).toBe(0);
  expect(await itemsAt(world.guest, `/beaches/${hilton.id}/reports`)).toMatchObject([
    { id: things.report.id, author: null, comment: null, photoUrl: null },
  ]);
  expect([await noticeKinds(passenger), await noticeKinds(driver)]).toEqual([
    ['ride_withdrawn'],
    ['ride_joined', 'ride_left'],
  ]);
  expect((await driver.get(`/rides/${driversRide.id}`)).body.status).toBe('open');
  expect((await leaver.get('/me')).status).toBe(401);
  const again = {
    identifier: leaver.email,
    password: 'starting over',
    displayName: 'New',
    accountType: 'personal',
  };
  expect((await world.guest.post('/auth/register', again)).status).toBe(201);
});

it('deletes from the web page with the right password or code, and with nothing less', async () => {
  const world = await openWorld();
  const submit = async (fields) =>
    (
      await fetch(`${world.url}/delete-account`, {
        method: 'POST',
        body: new URLSearchParams(fields),
      })
    ).status;
  const [dana, omer] = [await world.person(), await world.person()];
  await ok(dana.put('/me/password', { password: 'correct horse' }));

  expect(await submit({ identifier: dana.email, password: 'wrong', sure: 'on' })).toBe(401);
  expect(await submit({ identifier: dana.email, password: 'correct horse' })).toBe(400);
  await ok(world.guest.post('/auth/code', { identifier: omer.email }));
  expect(
    await submit({ identifier: omer.email, code: lastCode(world.outbox.mail), sure: 'on' }),
  ).toBe(401);
  expect(await world.db.run(sql`SELECT FROM users`)).toBe(2);

  await submit({ identifier: dana.email, password: 'correct horse', sure: 'on' });
  await submit({ identifier: omer.email, send: 'code' });
  await submit({ identifier: omer.email, code: lastCode(world.outbox.mail), sure: 'on' });
  expect(await world.db.run(sql`SELECT FROM users`)).toBe(0);
});
