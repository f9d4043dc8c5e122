/** A route is an endpoint from `core/` with the function that answers it. */
import type { Request, Response } from 'express';
import type { Endpoint, InputOf, OutputOf, ParamsOf } from '../../core/api/endpoint';
import type { Caller } from '../accounts/sessions';
import type { Db } from '../db/db';

export interface Call<E extends Endpoint> {
  params: ParamsOf<E>;
  input: InputOf<E>;
  user: 'anyone' extends E['access'] ? Caller | undefined : Caller;
  /** For anything but a GET, a transaction that commits before the answer leaves. */
  db: Db;
  now: Date;
  request: Request;
  response: Response;
}

/** The parts of a call that say who is asking, when, and in which transaction. */
export type Viewing = Pick<Call<Endpoint>, 'db' | 'user' | 'now'>;
export type SignedIn = Viewing & { user: Caller };

export interface Route {
  endpoint: Endpoint;
  handle(call: Call<Endpoint>): Promise<unknown>;
  ownTransaction?: true;
}

export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<OutputOf<E>>,
): Route => ({
  endpoint,
  handle: handle as unknown as Route['handle'],
});

/** For slow work that should hold no connection, and for counts that must outlast a refusal. */
export const routeWithoutTransaction: typeof route = (endpoint, handle) => ({
  ...route(endpoint, handle),
  ownTransaction: true,
});
