import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { unpackBeach } from '../../core/forecast/wire';
import { sampleSource } from '../../dev/server/sampleForecast';
import { sql } from '../../server/db/db';
import { hilton, inHours } from '../support/samples';
import { httpClient } from '../support/world';
import { eventually, openWorld } from './open';

async function beachFrom(client, slug = 'hilton') {
  const { body } = await client.get('/forecast');
  return unpackBeach(body.beaches.find((beach) => beach.slug === slug));
}

describe('GET /forecast', () => {
  it('lists the 51 beaches with no hours and no source before any refresh', async () => {
    const world = await openWorld({ replace: { forecastSource: undefined } });
    const { body } = await world.guest.get('/forecast');
    expect(body.source).toBeNull();
    expect(body.beaches.map((beach) => beach.hours)).toEqual(Array(51).fill(null));
  });

  it('carries the week of every beach in at most 30 kB gzipped', async () => {
    const world = await openWorld();
    await world.refresh();
    const { body, headers } = await world.guest.get('/forecast');
    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect(gzipSync(JSON.stringify(body)).length).toBeLessThan(30_000);
    expect(body.source.en).toBe('Sample data, not a real forecast');
    for (const beach of body.beaches)
      expect(unpackBeach(beach).hours.length).toBeGreaterThan(7 * 24);
  });

  it('answers 304 until the next refresh changes something', async () => {
    const world = await openWorld();
    await world.refresh();
    const known = { 'If-None-Match': (await world.guest.get('/forecast')).headers.get('ETag') };
    expect((await world.guest.get('/forecast', undefined, known)).status).toBe(304);
    world.clock.advance(180);
    await world.refresh();
    expect((await world.guest.get('/forecast', undefined, known)).status).toBe(200);
  });

  it('rounds on the way in, and keeps what is missing or impossible as null', async () => {
    const world = await openWorld();
    const hours = [
      {
        time: inHours(world, 1),
        waveHeightM: 0.96,
        wavePeriodS: 7.5,
        windDirDeg: 359.7,
        windKph: 9999,
      },
      { time: inHours(world, 3), waveHeightM: 0, airTempC: NaN },
    ];
    await world.refresh({ beachId: hilton.id, hours });
    expect((await beachFrom(world.guest)).hours).toMatchObject([
      { waveHeightM: 1, wavePeriodS: 8, windDirDeg: 0, windKph: null },
      { waveHeightM: null },
      { waveHeightM: 0, airTempC: null },
    ]);
  });
});

describe('the refresh', () => {
  it.each([
    ['fails', () => Promise.reject(new Error('no files'))],
    ['gives nothing', async () => []],
    ['gives no waves', async (hours) => hours.map((hour) => ({ ...hour, waveHeightM: null }))],
  ])('keeps the old rows of a beach for which the source %s', async (_, spoil) => {
    const world = await openWorld();
    await world.refresh();
    const before = await beachFrom(world.guest);
    const samples = sampleSource(world.clock);
    world.services.forecastSource.fetch = (beach) =>
      beach.id === hilton.id ? samples.fetch(beach).then(spoil) : samples.fetch(beach);

    world.clock.advance(180);
    await world.refresh();

    const after = await beachFrom(world.guest);
    expect(after.fetchedAt).toBe(before.fetchedAt);
    expect(after.hours.slice(-100)).toEqual(before.hours.slice(-100));
    expect((await beachFrom(world.guest, 'gordon')).fetchedAt > before.fetchedAt).toBe(true);
  });

  it('keeps the rest of the week when the source has only its start', async () => {
    const world = await openWorld();
    await world.refresh();
    const before = await beachFrom(world.guest);
    const fresh = { time: inHours(world, 1), waveHeightM: 9, fetchedAt: world.clock.now() };
    world.services.forecastSource.fetch = async () => [fresh];
    await world.refresh();
    const { hours } = await beachFrom(world.guest);
    expect([hours[0].waveHeightM, hours.slice(-100)]).toEqual([9, before.hours.slice(-100)]);
  });

  it('runs on one server of two, again after three hours, and reaches both', async () => {
    const world = await openWorld();
    const second = await world.addServer();
    const runOnBoth = () =>
      Promise.all([world, second].map(({ jobs }) => jobs.run('refresh-forecast')));
    const refreshes = async () =>
      (await world.db.one(sql`SELECT number FROM forecast_refresh`)).number;

    await runOnBoth();
    world.clock.advance(175);
    await runOnBoth();
    expect(await refreshes()).toBe(1);
    world.clock.advance(5);
    const due = world.clock.now().toISOString();
    await runOnBoth();
    expect(await refreshes()).toBe(2);

    for (const client of [world.guest, httpClient(second.url)]) {
      await eventually(async () => expect((await beachFrom(client)).fetchedAt >= due).toBe(true));
    }
  });

  it('reaches a server that was not listening when it happened', async () => {
    const world = await openWorld();
    const second = await world.addServer();
    await world.db.run(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query LIKE 'LISTEN%'`);
    await world.refresh();
    await eventually(async () =>
      expect((await beachFrom(httpClient(second.url))).fetchedAt).not.toBeNull(),
    );
  });
});

it('keeps each person’s favourites, once each', async () => {
  const world = await openWorld();
  const [dana, omer] = [await world.person(), await world.person()];
  await dana.put(`/me/favourites/${hilton.id}`);
  await dana.put(`/me/favourites/${hilton.id}`);
  expect((await dana.get('/me/favourites')).body.items).toEqual([{ id: hilton.id }]);
  expect((await omer.get('/me/favourites')).body.items).toEqual([]);
  expect((await dana.put(`/me/favourites/${omer.id}`)).status).toBe(404);
  expect((await world.guest.put(`/me/favourites/${hilton.id}`)).status).toBe(401);
  await dana.delete(`/me/favourites/${hilton.id}`);
  expect((await dana.get('/me/favourites')).body.items).toEqual([]);
});
