import { answer, endpoint, type Page } from '../api/endpoint';
import type { Point } from '../geo';
import { id, line, object, point } from '../validation';

/** A town, neighbourhood or beach, labelled in the language of the request. */
export interface Place extends Point {
  label: string;
}

/** Takes part of a name, or a whole address. The best match is first. */
export const geocode = endpoint({
  method: 'GET',
  path: '/geocode',
  access: 'anyone',
  input: object({ q: line(200).nullable() }),
  output: answer<Page<Place>>(),
});

/** Where a card with this address would be pinned: one place, or none. */
export const locateAddress = endpoint({
  method: 'GET',
  path: '/geocode/address',
  access: 'anyone',
  input: object({ q: line(200).required() }),
  output: answer<Page<Place>>(),
});

export const nearestPlace = endpoint({
  method: 'GET',
  path: '/geocode/nearest',
  access: 'anyone',
  input: point,
  output: answer<Place>(),
});

export const getRoute = endpoint({
  method: 'GET',
  path: '/route',
  access: 'anyone',
  input: point.shape({ beachId: id().required() }),
  output: answer<{ km: number; minutes: number }>(),
});
