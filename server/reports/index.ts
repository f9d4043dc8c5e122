import pLimit from 'p-limit';
import { RECONNECTED } from '../db/events';
import type { Feature } from '../feature';
import type { Services } from '../ports';
import { REPORT_CHANGED } from './announce';
import { publicReport, toReport } from './queries';
import { reportRoutes } from './routes';
import { createSockets } from './sockets';

export function reports(services: Services): Feature {
  const { db, events, settings } = services;
  const sockets = createSockets();
  // One at a time, so that a report never follows the news of its own hiding.
  const inOrder = pLimit(1);

  async function forward([beachId = '', id = '']: string[]): Promise<void> {
    if (!sockets.isWatched(beachId)) return;
    const row = await publicReport(db, id).catch((error: unknown) => {
      sockets.restart();
      throw error;
    });
    sockets.send(beachId, {
      type: 'report',
      report: row
        ? { ...toReport(settings.publicUrl, row), status: 'visible' }
        : { id, status: 'hidden' },
    });
  }

  events.on(REPORT_CHANGED, (detail) => inOrder(forward, detail.split('/')));
  events.on(RECONNECTED, sockets.restart);

  return {
    routes: reportRoutes(services),
    start: async (http) => sockets.attach(http),
    stop: async () => sockets.stop(),
  };
}
