/** The real server with every stand-in handed in. `npm run dev` and the tests both run this. */
import cors from 'cors';
import { Router, json } from 'express';
import type { Logger } from 'pino';
import type { ForecastHour } from '../../core/forecast/types';
import { sql } from '../../server/db/db';
import { createPool } from '../../server/db/pool';
import { FORECAST_REFRESHED, refreshForecast } from '../../server/forecast/refresh';
import { DELIVERIES_QUEUED } from '../../server/inbox/deliveryJobs';
import { NOTICES_STORED } from '../../server/inbox/notify';
import type { MediaStore, Ports } from '../../server/ports';
import { startServer, type RunningServer } from '../../server/server';
import type { MovableClock } from './clock';
import type { RecordingSenders } from './outbox';
import { sampleSource } from './sampleForecast';

export interface DevServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl?: string;
  log: Logger;
  clock: MovableClock;
  senders: RecordingSenders;
  mediaStore: MediaStore;
  /** Ports to use in place of the usual stand-ins; `undefined` leaves one out. */
  replace?: Partial<Ports>;
}

export interface DevServer extends RunningServer {
  url: string;
  /** Runs a refresh and all that follows from it. With `hours`, that beach gets just those. */
  refresh(only?: { beachId?: string; hours?: Partial<ForecastHour>[] }): Promise<void>;
}

export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { host, port, log, clock, mediaStore } = options;
  const { outbox, ...senders } = options.senders;
  const pool = createPool(options.databaseUrl, log);
  const samples = sampleSource(clock);
  const settings = {
    publicUrl: '',
    codeSecret: 'for development only, and no secret at all',
    supportEmail: 'support@yalla-yam.example',
  };

  const controls = Router();
  controls.get('/dev/outbox', (_, response) => void response.json(outbox));
  controls.post('/dev/clock', json(), (request, response) => {
    clock.advance(Number(request.body?.advanceMinutes) || 0);
    response.json({ now: clock.now() });
  });
  controls.post('/dev/refresh', json({ limit: '1mb' }), async (request, response) => {
    await refresh(request.body);
    response.json({ now: clock.now() });
  });

  const server = await startServer(
    {
      pool,
      clock,
      log,
      settings,
      mediaStore,
      forecastSource: samples,
      ...senders,
      ...options.replace,
    },
    // In a browser the app is on another port than the API.
    { host, port, first: [cors({ maxAge: 7200 }), controls] },
  );
  const url = `http://${host}:${server.port}`;
  settings.publicUrl = options.publicUrl ?? url;

  const refresh: DevServer['refresh'] = async ({ beachId, hours } = {}) => {
    const { services, features, jobs } = server;
    if (beachId && hours) samples.overrides.set(beachId, hours);
    if (hours?.length)
      await services.db.run(sql`DELETE FROM forecast_hours WHERE beach_id = ${beachId}`);
    await refreshForecast(services, services.forecastSource ?? samples, clock.now());
    await features[0].catchUp();
    const allJobs = features.flatMap((feature) => feature.jobs ?? []);
    for (const topic of [FORECAST_REFRESHED, NOTICES_STORED, DELIVERIES_QUEUED]) {
      for (const job of allJobs) if (job.wakeOn === topic) await jobs.run(job.name);
    }
  };

  return { ...server, url, refresh, stop: () => server.stop().then(() => pool.end()) };
}
