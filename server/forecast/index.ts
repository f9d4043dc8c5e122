import pLimit from 'p-limit';
import { getForecast } from '../../core/forecast/wire';
import { RECONNECTED } from '../db/events';
import type { Feature } from '../feature';
import { Problem } from '../http/problem';
import type { Services } from '../ports';
import { storeBeaches } from './beaches';
import { favouriteRoutes } from './favourites';
import { lastRefresh } from './queries';
import { FORECAST_REFRESHED, refreshJob } from './refresh';
import { prepareSnapshot, sendSnapshot, type Snapshot } from './snapshot';

/** How soon a server that missed the event of a refresh finds out for itself. */
const CATCH_UP_MS = 30_000;

export interface ForecastFeature extends Feature {
  /** Resolves once this process serves the newest refresh. */
  catchUp(): Promise<void>;
}

export function forecast(services: Services): ForecastFeature {
  const { db, events, log, forecastSource } = services;
  const inTurn = pLimit(1);
  let snapshot: Snapshot | undefined;
  let timer: NodeJS.Timeout | undefined;

  const catchUp = (): Promise<void> =>
    inTurn(async () => {
      const refresh = await lastRefresh(db);
      if (snapshot && snapshot.refreshNumber === refresh?.number) return;
      snapshot = await prepareSnapshot(db, refresh);
    });
  events.on(FORECAST_REFRESHED, catchUp);
  events.on(RECONNECTED, catchUp);

  return {
    routes: favouriteRoutes,
    jobs: forecastSource ? [refreshJob(services, forecastSource)] : [],
    catchUp,
    mountRaw(router) {
      router.get(getForecast.path, (request, response) => {
        if (!snapshot) throw new Problem('unavailable');
        sendSnapshot(snapshot, request, response);
      });
    },
    async start() {
      await storeBeaches(db);
      await catchUp();
      const warn = (error: unknown): void =>
        log.warn({ err: error }, 'could not look for a new forecast');
      timer = setInterval(() => catchUp().catch(warn), CATCH_UP_MS);
    },
    async stop() {
      clearInterval(timer);
      await inTurn(() => {});
    },
  };
}
