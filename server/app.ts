/** The Express app: common middleware, every feature's routes, and one way of answering errors. */
import express, { type Express, type RequestHandler } from 'express';
import type { Feature } from './feature';
import { answerErrors } from './http/errors';
import { commonMiddleware } from './http/middleware';
import { mount } from './http/mount';
import { Problem } from './http/problem';
import type { Services } from './ports';

export function createApp(
  services: Services,
  features: Feature[],
  first: RequestHandler[],
): Express {
  const app = express();
  app.set('trust proxy', services.settings.trustProxy ?? false);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use([...first, ...commonMiddleware(services.log)]);
  for (const feature of features) {
    feature.mountRaw?.(app);
    feature.routes?.forEach((route) => mount(app, route, services));
  }
  app.use(() => {
    throw new Problem('not_found');
  });
  app.use(answerErrors(services.log));
  return app;
}
