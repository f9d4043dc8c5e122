import type { Contact } from '../accounts/user';
import { answer, endpoint, paged, type Page } from '../api/endpoint';
import {
  boolean,
  choice,
  id,
  isoDate,
  latitude,
  line,
  longitude,
  object,
  text,
  timestamp,
  whole,
} from '../validation';
import { MAX_SEATS, RIDE_TYPES, type Ride, type RideDetail } from './ride';

export const rideFields = object({
  type: choice(RIDE_TYPES).required(),
  originLabel: line(100).required(),
  originLat: latitude().required(),
  originLng: longitude().required(),
  beachId: id().required(),
  departAt: timestamp().required(),
  seats: whole(1, MAX_SEATS).required(),
  boardSpace: boolean().required(),
  note: text(280).nullable(),
});

/** Soonest first. `around` keeps the offers with a free seat that suit a surf starting then. */
export const listRides = endpoint({
  method: 'GET',
  path: '/rides',
  access: 'anyone',
  input: paged.shape({
    type: choice(RIDE_TYPES).nullable(),
    beachId: id().nullable(),
    date: isoDate().nullable(),
    around: timestamp().nullable(),
  }),
  output: answer<Page<Ride>>(),
});

/** Latest first. */
export const listMyRides = endpoint({
  method: 'GET',
  path: '/me/rides',
  access: 'self',
  input: paged,
  output: answer<Page<Ride>>(),
});

export const createRide = endpoint({
  method: 'POST',
  path: '/rides',
  access: 'user',
  creates: true,
  input: rideFields,
  output: answer<Ride>(),
});

export const getRide = endpoint({
  method: 'GET',
  path: '/rides/:id',
  access: 'anyone',
  output: answer<RideDetail>(),
});

export const updateRide = endpoint({
  method: 'PATCH',
  path: '/rides/:id',
  access: 'user',
  input: rideFields.partial(),
  output: answer<Ride>(),
});

export const cancelRide = endpoint({
  method: 'POST',
  path: '/rides/:id/cancel',
  access: 'self',
  output: answer<Ride>(),
});

export const joinRide = endpoint({
  method: 'POST',
  path: '/rides/:id/join',
  access: 'user',
  output: answer<Ride>(),
});

export const leaveRide = endpoint({ method: 'DELETE', path: '/rides/:id/join', access: 'self' });

export const removeJoiner = endpoint({
  method: 'DELETE',
  path: '/rides/:id/joiners/:userId',
  access: 'user',
});

export const contactRideOwner = endpoint({
  method: 'GET',
  path: '/rides/:id/contact',
  access: 'user',
  output: answer<Contact>(),
});

export const contactJoiner = endpoint({
  method: 'GET',
  path: '/rides/:id/joiners/:userId/contact',
  access: 'user',
  output: answer<Contact>(),
});
