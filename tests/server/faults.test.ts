import { expect, it } from 'vitest';
import { actAs } from '../../dev/seed/context';
import { sql } from '../../server/db/db';
import {
  REPORT,
  hilton,
  idsAt,
  itemsAt,
  ok,
  postListing,
  postReport,
  postRide,
} from '../support/samples';
import { httpClient, plainJpeg } from '../support/world';
import { eventually, openSocket, openWorld, scratchFolder, statuses, times } from './open';
import { databaseProxy, production } from './processes';

/** The same person, talking to another server. */
const via = (server, { token }) => ({
  ...httpClient(server.url, token),
  upload: async () => actAs(server.url, { token }).upload(await plainJpeg()),
});

const photoStatus = async (server, url) => (await fetch(server.url + new URL(url).pathname)).status;

it('answers 503 while the database is away, and resumes live reports and jobs when it is back', async () => {
  const world = await openWorld();
  const proxy = await databaseProxy(world.databaseUrl);
  const server = await production(proxy.url);
  const dana = via(server, await world.person());
  const photo = await dana.upload();
  const before = await openSocket(server.url, hilton.id);

  proxy.cut();
  expect(
    await statuses([
      dana.get('/health'),
      dana.get('/listings'),
      dana.post(`/beaches/${hilton.id}/reports`, REPORT),
    ]),
  ).toEqual([503, 503, 503]);
  expect((await dana.get('/forecast')).status).toBe(200);
  await world.db.run(sql`DELETE FROM media`);

  await proxy.mend();
  expect(await before.closed).toBe(1012);
  const { reports } = await openSocket(server.url, hilton.id);
  const { id } = await postReport(dana);
  await eventually(() => expect(reports).toMatchObject([{ id }]));
  await eventually(async () => expect(await photoStatus(server, photo)).toBe(404));
});

it('answers 503 rather than hanging when the database goes silent', async () => {
  const world = await openWorld();
  const proxy = await databaseProxy(world.databaseUrl);
  const guest = httpClient((await production(proxy.url)).url);
  await Promise.all(times(8, () => ok(guest.get('/health'))));
  proxy.freeze();
  expect(await statuses(times(16, () => guest.get('/listings')))).toContain(503);
  await eventually(async () => expect((await guest.get('/health')).status).toBe(200));
});

it('has all that it acknowledged, with photos and notices, after being killed during writes', async () => {
  const world = await openWorld();
  const folder = scratchFolder();
  const doomed = await production(world.databaseUrl, folder);
  const driver = await world.person();
  const [listings, joins] = [[], []];

  async function keepWriting() {
    const person = via(doomed, await world.person());
    for (let round = 0; round < 20; round++) {
      listings.push(await postListing(person));
      joins.push(await ok(person.post(`/rides/${(await postRide(world, driver)).id}/join`)));
      if (joins.length >= 12) void doomed.end('SIGKILL');
    }
  }
  const writers = await Promise.allSettled(times(4, keepWriting));
  expect(writers.map(({ status }) => status)).toEqual(Array(4).fill('rejected'));
  expect(joins.length).toBeGreaterThanOrEqual(12);

  const server = await production(world.databaseUrl, folder);
  for (const { id, photos } of listings) {
    expect((await ok(via(server, driver).get(`/listings/${id}`))).photos).toEqual(photos);
    expect(await photoStatus(server, photos[0])).toBe(200);
  }
  const joined = await world.db.rows(sql`SELECT ride_id::text AS id FROM ride_joins ORDER BY 1`);
  expect(joined).toEqual(expect.arrayContaining(joins.map(({ id }) => ({ id }))));
  expect(await world.db.rows(sql`SELECT facts ->> 'rideId' AS id FROM notices ORDER BY 1`)).toEqual(
    joined,
  );
});

it('finishes requests under way and closes sockets on SIGTERM', async () => {
  const world = await openWorld();
  const server = await production(world.databaseUrl);
  const dana = await world.person();
  const { closed } = await openSocket(server.url, hilton.id);

  const [slow, exit] = await world.db.transaction(async (db) => {
    await db.run(sql`SELECT FROM users FOR UPDATE`);
    const waiting = via(server, dana).patch('/me', { displayName: 'Patient' });
    const blocked = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`;
    await eventually(async () => expect(await world.db.run(blocked)).toBe(1));
    const ending = server.end('SIGTERM');
    expect(await closed).toBe(1012);
    return [waiting, ending];
  });
  expect([(await slow).body.displayName, await exit]).toEqual(['Patient', 0]);
});

it('shares limits and live reports between two processes', async () => {
  const world = await openWorld();
  const servers = await Promise.all(times(2, () => production(world.databaseUrl)));
  const dana = await world.person();
  const sockets = await Promise.all(servers.map(({ url }) => openSocket(url, hilton.id)));

  expect(
    await statuses(
      servers.map((server) => via(server, dana).post(`/beaches/${hilton.id}/reports`, REPORT)),
    ),
  ).toEqual([201, 429]);
  const [id] = await idsAt(dana, '/me/reports');
  for (const { reports } of sockets)
    await eventually(() => expect(reports).toMatchObject([{ id }]));

  const guesses = times(12, (index) =>
    via(servers[index % 2], {}).post('/auth/login', {
      identifier: dana.email,
      password: 'a guess',
    }),
  );
  expect(await statuses(guesses)).toEqual([...Array(10).fill(401), 429, 429]);
});

it('logs no password, token, code, phone number or position', async () => {
  const world = await openWorld();
  const account = {
    identifier: '+972502345678',
    password: 'correct horse',
    displayName: 'Dana',
    accountType: 'personal',
  };
  const { token } = await ok(world.guest.post('/auth/register', account));
  const dana = via(world, { token });
  let code;
  world.services.smsSender.send = async (to, text) => {
    [code] = text.match(/\d{6}/);
    throw new Error(`Could not send "${text}" to ${to}`);
  };
  expect((await world.guest.post('/auth/code', account)).status).toBe(503);
  await postReport(dana, { location: { lat: 32.0912345, lng: 34.7712345 } });
  await itemsAt(dana, '/businesses?lat=32.0912345&lng=34.7712345');
  // PostgreSQL quotes the whole row in an error such as this.
  await world.db.run(sql`ALTER TABLE listings ALTER brand SET NOT NULL`);
  await expect(postListing(dana, { whatsapp: '0502345678' })).rejects.toThrow('500');

  const logged = world.logs.join('');
  expect(logged).toContain('not-null constraint');
  expect(logged).not.toMatch(
    new RegExp(`correct horse|${token}|[ "]${code}|502345678|32\\.0912|34\\.7712`),
  );
});
