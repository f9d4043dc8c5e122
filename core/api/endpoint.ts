/** An endpoint is plain data. The server mounts it and the app calls it, both with its types. */
import { object, text, type AnyObjectSchema, type InferType } from '../validation';

/**
 * Who may call. `self` is any signed-in person, even a suspended one, and is for reading or leaving
 * one's own account; the ones after it need an account in good standing.
 */
export type Access = 'anyone' | 'self' | 'user' | 'business' | 'moderator';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:parameter` is a uuid. */
  path: string;
  access: Access;
  /** The query string of a GET; otherwise the JSON body. */
  input?: AnyObjectSchema;
  /** Left out when the answer is 204. */
  output?: Answer<unknown>;
  /** Answers 201, and honours `Idempotency-Key`. */
  creates?: true;
}

interface Answer<T> {
  readonly type?: T;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

/** Names the type of an endpoint's answer. */
export const answer = <T>(): Answer<T> => ({});

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

/** The input of a paged list. `cursor` is the last page's `nextCursor`. */
export const paged = object({ cursor: text(2000).nullable() });

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type InputOf<E extends Endpoint> = E extends { input: infer S extends AnyObjectSchema }
  ? InferType<S>
  : undefined;
export type OutputOf<E extends Endpoint> = E extends { output: Answer<infer T> } ? T : void;

/** What a caller passes: `params` when the path has any, `input` when there is a schema. */
export type ArgsOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { input: AnyObjectSchema } ? { input: InputOf<E> } : { input?: undefined });
