import type { Server } from 'node:http';
import type { IRouter } from 'express';
import type { Route } from './http/route';
import type { Job } from './jobs';

/** What one folder of the server adds to it. */
export interface Feature {
  routes?: Route[];
  jobs?: Job[];
  /** For answers that are not JSON made per request: prepared bytes, files and pages. */
  mountRaw?(router: IRouter): void;
  /** Runs after the migrations and before the first request. */
  start?(http: Server): Promise<void>;
  /** Runs once the server takes no new connections. */
  stop?(): Promise<void>;
}
