/** What every request passes through. */
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

const MAX_BODY = '32kb';

/** Logs the route's pattern, never the address: a query string can hold a position. */
const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - started);
      log.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms,
      });
    });
    next();
  };

export const commonMiddleware = (log: Logger): RequestHandler[] => [
  logRequests(log),
  // Photos are shown on other origins, such as in a chat's link preview.
  helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
  express.json({ limit: MAX_BODY }),
];
