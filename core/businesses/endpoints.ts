import type { Contact } from '../accounts/user';
import { answer, endpoint, paged, type Page } from '../api/endpoint';
import { photo } from '../media/photo';
import { MAX_QUERY_LENGTH } from '../text';
import {
  choice,
  id,
  isoDate,
  latitude,
  line,
  longitude,
  msg,
  normalised,
  object,
  phone,
  text,
} from '../validation';
import {
  BUSINESS_TYPES,
  type Business,
  type BusinessEntry,
  type OwnCard,
  type Promotion,
} from './business';
import { toBusinessPhone } from './phone';

const toHexColour = (typed: string): string | null =>
  /^#?[\da-f]{6}$/i.test(typed) ? `#${typed.slice(-6)}` : null;

/** Anything may be left out of a draft. `lat` and `lng` are sent only when the pin was moved. */
export const cardFields = object({
  name: line(60).nullable(),
  type: choice(BUSINESS_TYPES).nullable(),
  description: text(1000).nullable(),
  address: line(200).nullable(),
  lat: latitude().nullable(),
  lng: longitude().nullable(),
  phone: normalised(toBusinessPhone, 'businesses.badPhone').nullable(),
  whatsapp: phone().nullable(),
  hours: text(300).nullable(),
  logoUrl: photo().nullable(),
  coverUrl: photo().nullable(),
  theme: normalised(toHexColour, 'businesses.badColour').nullable(),
});

export const promotionFields = object({
  title: line(60).required(),
  body: text(500).nullable(),
  imageUrl: photo().nullable(),
  startsOn: isoDate().required(),
  endsOn: isoDate()
    .required()
    .test(
      'order',
      msg('businesses.endsBeforeStart'),
      (endsOn, { parent }) => !(endsOn < parent.startsOn),
    ),
});

/** Nearest first when `lat` and `lng` are given; otherwise by name. */
export const listBusinesses = endpoint({
  method: 'GET',
  path: '/businesses',
  access: 'anyone',
  input: paged.shape({
    q: line(MAX_QUERY_LENGTH).nullable(),
    type: choice(BUSINESS_TYPES).nullable(),
    lat: latitude().nullable(),
    lng: longitude().nullable(),
  }),
  output: answer<Page<BusinessEntry>>(),
});

export const getBusiness = endpoint({
  method: 'GET',
  path: '/businesses/:id',
  access: 'anyone',
  output: answer<Business>(),
});

export const contactBusiness = endpoint({
  method: 'GET',
  path: '/businesses/:id/contact',
  access: 'user',
  output: answer<Contact>(),
});

/** A few running promotions, taking turns. With `beachId`, those of businesses near that beach. */
export const listPromotions = endpoint({
  method: 'GET',
  path: '/promotions',
  access: 'anyone',
  input: object({ beachId: id().nullable() }),
  output: answer<Page<Promotion>>(),
});

/** Null until a draft is first saved. */
export const getMyCard = endpoint({
  method: 'GET',
  path: '/me/business',
  access: 'business',
  output: answer<OwnCard | null>(),
});

export const saveCard = endpoint({
  method: 'PUT',
  path: '/me/business',
  access: 'business',
  input: cardFields,
  output: answer<OwnCard>(),
});

export const publishCard = endpoint({
  method: 'POST',
  path: '/me/business/publish',
  access: 'business',
  output: answer<OwnCard>(),
});

export const unpublishCard = endpoint({
  method: 'POST',
  path: '/me/business/unpublish',
  access: 'business',
  output: answer<OwnCard>(),
});

export const createPromotion = endpoint({
  method: 'POST',
  path: '/me/business/promotions',
  access: 'business',
  creates: true,
  input: promotionFields,
  output: answer<Promotion>(),
});

export const getPromotion = endpoint({
  method: 'GET',
  path: '/me/business/promotions/:id',
  access: 'business',
  output: answer<Promotion>(),
});

export const updatePromotion = endpoint({
  method: 'PATCH',
  path: '/me/business/promotions/:id',
  access: 'business',
  input: promotionFields.partial(),
  output: answer<Promotion>(),
});

export const deletePromotion = endpoint({
  method: 'DELETE',
  path: '/me/business/promotions/:id',
  access: 'business',
});
