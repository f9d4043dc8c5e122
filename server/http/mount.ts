/** Puts a route on an Express router, behind the checks that its endpoint declares. */
import type { IRouter, Request } from 'express';
import type { Endpoint } from '../../core/api/endpoint';
import { UUID } from '../../core/validation';
import type { Db } from '../db/db';
import type { Services } from '../ports';
import { admit } from './access';
import { onlyOnce } from './idempotency';
import { Problem, checked } from './problem';
import type { Route } from './route';

function idsIn(params: Request['params']): Record<string, string> {
  const ids = Object.entries(params).map(([name, id]) => [name, String(id).toLowerCase()] as const);
  if (!ids.every(([, id]) => UUID.test(id))) throw new Problem('not_found');
  return Object.fromEntries(ids);
}

export function mount(
  router: IRouter,
  { endpoint, handle, ownTransaction }: Route,
  services: Services,
): void {
  const reads = endpoint.method === 'GET';
  const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;

  router[method](endpoint.path, async (request, response) => {
    const now = services.clock.now();
    const user = await admit(services.db, request, endpoint.access, now);
    const params = idsIn(request.params);
    const input = endpoint.input && checked(endpoint.input, reads ? request.query : request.body);

    const run = (db: Db): Promise<unknown> =>
      handle({ params, input, user, db, now, request, response });
    const runOnce = (db: Db): Promise<unknown> =>
      endpoint.creates && endpoint.access !== 'anyone' && user
        ? onlyOnce({ db, user, request, now }, () => run(db))
        : run(db);
    const answer = await (reads || ownTransaction
      ? run(services.db)
      : services.db.transaction(runOnce));

    response.set('Cache-Control', 'no-store');
    if (answer === undefined) response.status(204).end();
    else response.status(endpoint.creates ? 201 : 200).json(answer);
  });
}
