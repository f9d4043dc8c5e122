import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { sql } from '../../server/db/db';
import { BEACHES } from '../../server/forecast/beaches';
import { SOCKET_LIMITS, createSockets } from '../../server/reports/sockets';
import {
  CLEAN_WAVES,
  REPORT,
  hilton,
  idsAt,
  inHours,
  itemsAt,
  ok,
  postReport,
} from '../support/samples';
import { eventually, openSocket, openWorld, statuses, times } from './open';

const PATH = `/beaches/${hilton.id}/reports`;
const kmNorth = (km) => ({ lat: hilton.lat + km / 111.195, lng: hilton.lng });

it('verifies a report within 3 km, and keeps only the rounded distance and the forecast', async () => {
  const world = await openWorld();
  await world.refresh({
    beachId: hilton.id,
    hours: [0, 1].map((ahead) => ({ ...CLEAN_WAVES, time: inHours(world, ahead) })),
  });
  await postReport(await world.person(), { location: kmNorth(2.94) });

  const [report] = await itemsAt(world.guest, PATH);
  expect(report).toMatchObject({ ...REPORT, verified: true, forecastHeightM: 1.3 });
  expect(JSON.stringify(report)).not.toMatch(/distance|lat|lng/i);
  expect(await world.db.rows(sql`SELECT distance_km, forecast FROM reports`)).toEqual([
    { distanceKm: 2.9, forecast: CLEAN_WAVES },
  ]);
});

it('refuses a report from farther with the distance, and takes one with no location as unverified', async () => {
  const dana = await (await openWorld()).person();
  const { status, body } = await dana.post(PATH, { ...REPORT, location: kmNorth(3.02) });
  expect([status, body.error.message]).toEqual([422, expect.stringContaining('3.1 km')]);
  expect((await postReport(dana)).verified).toBe(false);
});

it('stores one of twenty parallel reports, and keeps the wait after that one is deleted', async () => {
  const world = await openWorld();
  const dana = await world.person();
  expect(await statuses(times(20, () => dana.post(PATH, REPORT)))).toEqual([
    201,
    ...Array(19).fill(429),
  ]);
  const [id] = await idsAt(dana, '/me/reports');
  await ok(dana.delete(`/reports/${id}`));

  world.clock.advance(10);
  expect((await dana.post(PATH, REPORT)).body.error.message).toContain('20 minutes');
  expect((await postReport(dana, {}, BEACHES[0])).beachId).toBe(BEACHES[0].id);
  world.clock.advance(20);
  expect((await dana.post(PATH, REPORT)).status).toBe(201);
});

it('counts a report as fresh for six hours, and shows it for 24', async () => {
  const world = await openWorld();
  const { id } = await postReport(await world.person());
  const shown = async () => [
    await idsAt(world.guest, '/reports/fresh'),
    await idsAt(world.guest, PATH),
  ];
  expect(await shown()).toEqual([[id], [id]]);
  world.clock.advance(6 * 60);
  expect(await shown()).toEqual([[], [id]]);
  world.clock.advance(18 * 60);
  expect(await shown()).toEqual([[], []]);
});

describe('the socket', () => {
  it('gets the reports of its beach from any server, and a deleted one as its id and status', async () => {
    const world = await openWorld();
    const dana = await world.person();
    const { reports } = await openSocket((await world.addServer()).url, hilton.id);
    await postReport(dana, {}, BEACHES[0]);
    const report = await postReport(dana, { comment: 'Clean' });
    await eventually(() => expect(reports).toEqual([report]));
    await ok(dana.delete(`/reports/${report.id}`));
    await eventually(() => expect(reports[1]).toEqual({ id: report.id, status: 'hidden' }));
  });

  it('is closed for too many subscriptions, too many messages or too large a one', async () => {
    const { url } = await openWorld();
    const greedy = await openSocket(url, ...BEACHES.slice(0, 21).map(({ id }) => id));
    const [chatty, bulky] = [await openSocket(url), await openSocket(url)];
    times(250, () => chatty.socket.send('{"type":"ping"}'));
    bulky.socket.send('x'.repeat(2000));
    expect(await Promise.all([greedy.closed, chatty.closed, bulky.closed])).toEqual([
      1008, 1008, 1009,
    ]);
  });

  async function stalledReader(limits) {
    const http = createServer().listen(0, '127.0.0.1');
    const sockets = createSockets({ ...SOCKET_LIMITS, ...limits });
    sockets.attach(http);
    onTestFinished(() => [sockets.stop(), http.close()]);
    await once(http, 'listening');
    (await openSocket(`http://127.0.0.1:${http.address().port}`, hilton.id)).socket.pause();
    expect(sockets.isWatched(hilton.id)).toBe(true);
    return sockets;
  }

  it('is dropped when it misses a heartbeat', async () => {
    const sockets = await stalledReader({ heartbeatMs: 500 });
    await eventually(() => expect(sockets.isWatched(hilton.id)).toBe(false));
  });

  it('is dropped when its backlog grows', async () => {
    const sockets = await stalledReader({});
    times(40, () =>
      sockets.send(hilton.id, {
        type: 'report',
        report: { id: 'x'.repeat(2 ** 20), status: 'hidden' },
      }),
    );
    await eventually(() => expect(sockets.isWatched(hilton.id)).toBe(false));
  });
});
