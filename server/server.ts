/** Starts and stops a whole server, built from the ports that an entry hands in. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApp } from './app';
import { createDb } from './db/db';
import { createEvents } from './db/events';
import { migrate } from './db/migrate';
import { createFeatures } from './features';
import { createHttpServer } from './http/httpServer';
import { createScheduler, type Scheduler } from './jobs';
import type { Ports, Services } from './ports';

/** How long a stop waits for requests under way before it cuts them off. */
const DRAIN_MS = 15_000;

export interface ServerOptions {
  host: string;
  port: number;
  /** Middleware to run ahead of the server's own. */
  first?: RequestHandler[];
}

export interface RunningServer {
  port: number;
  services: Services;
  features: ReturnType<typeof createFeatures>;
  /** Idle until the entry calls `start`. */
  jobs: Scheduler;
  /** Finishes requests and jobs under way. The pool stays open for its owner to end. */
  stop(): Promise<void>;
}

export async function startServer(
  ports: Ports,
  { host, port, first = [] }: ServerOptions,
): Promise<RunningServer> {
  await migrate(ports.pool);
  const events = createEvents(ports.pool, ports.log);
  const services: Services = { ...ports, db: createDb(ports.pool), events };
  const features = createFeatures(services);
  const jobs = createScheduler(
    features.flatMap((feature) => feature.jobs ?? []),
    services,
  );
  const http = createHttpServer(createApp(services, features, first));

  await events.start();
  for (const feature of features) await feature.start?.(http);
  await once(http.listen({ port, host, backlog: 4096 }), 'listening');

  return {
    port: (http.address() as AddressInfo).port,
    services,
    features,
    jobs,
    async stop() {
      const closed = once(http.close(), 'close');
      const closeIdle = setInterval(() => http.closeIdleConnections(), 50);
      const cutOff = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
      await Promise.all([closed, jobs.stop(), ...features.map((feature) => feature.stop?.())]);
      clearInterval(closeIdle);
      clearTimeout(cutOff);
      await events.stop();
    },
  };
}
