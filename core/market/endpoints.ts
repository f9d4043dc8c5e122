import type { Contact } from '../accounts/user';
import { answer, endpoint, paged, type Page } from '../api/endpoint';
import { photo } from '../media/photo';
import { MAX_QUERY_LENGTH } from '../text';
import {
  array,
  choice,
  decimal,
  line,
  msg,
  object,
  phone,
  text,
  whole,
  type NumberSchema,
} from '../validation';
import { LONGEST_IN, SHORTEST_IN, boardLength } from './boardLength';
import {
  CATEGORIES,
  CONDITIONS,
  MAX_PHOTOS,
  MAX_PRICE_ILS,
  ORDERS,
  type Listing,
  type ListingCard,
} from './listing';

const price = whole(0, MAX_PRICE_ILS);
const litres = decimal(5, 600);
const inches = whole(SHORTEST_IN, LONGEST_IN);

export const listingFields = object({
  photos: array(photo().required())
    .min(1, msg('market.photoNeeded'))
    .max(MAX_PHOTOS)
    .required(msg('market.photoNeeded')),
  title: line(60)
    // PostgreSQL counts an emoji as one character, where `min` would count two.
    .test(
      'min',
      msg('form.tooShort', { min: 3 }),
      (title) => title == null || [...title].length >= 3,
    )
    .required(),
  category: choice(CATEGORIES).required(),
  condition: choice(CONDITIONS).required(),
  priceIls: price.required(msg('market.priceNeeded')),
  brand: line(40).nullable(),
  lengthIn: boardLength().nullable(),
  litres: litres.nullable(),
  size: line(20).nullable(),
  description: text(1000).nullable(),
  city: line(100).required(),
  /** Left out, it is the profile's. */
  whatsapp: phone(),
});

const notBelow = (field: NumberSchema, least: string): NumberSchema<number | null | undefined> =>
  field
    .nullable()
    .test(
      'order',
      msg('market.rangeOrder'),
      (most, { parent }) => most == null || !(most < parent[least]),
    );

const filters = object({
  condition: choice(CONDITIONS).nullable(),
  sort: choice(ORDERS).nullable(),
  minPrice: price.nullable(),
  maxPrice: notBelow(price, 'minPrice'),
  minLengthIn: inches.nullable(),
  maxLengthIn: notBelow(inches, 'minLengthIn'),
  minLitres: litres.nullable(),
  maxLitres: notBelow(litres, 'minLitres'),
});

/** The filters as they are typed, with lengths in feet and inches. */
export const typedFilters = filters.shape({
  minLengthIn: boardLength().nullable(),
  maxLengthIn: notBelow(boardLength(), 'minLengthIn'),
});

export const listListings = endpoint({
  method: 'GET',
  path: '/listings',
  access: 'anyone',
  input: paged
    .concat(filters)
    .shape({ q: line(MAX_QUERY_LENGTH).nullable(), category: choice(CATEGORIES).nullable() }),
  output: answer<Page<ListingCard>>(),
});

export const listMyListings = endpoint({
  method: 'GET',
  path: '/me/listings',
  access: 'self',
  input: paged,
  output: answer<Page<Listing>>(),
});

export const createListing = endpoint({
  method: 'POST',
  path: '/listings',
  access: 'user',
  creates: true,
  input: listingFields,
  output: answer<Listing>(),
});

export const getListing = endpoint({
  method: 'GET',
  path: '/listings/:id',
  access: 'anyone',
  output: answer<Listing>(),
});

export const updateListing = endpoint({
  method: 'PATCH',
  path: '/listings/:id',
  access: 'user',
  input: listingFields.partial(),
  output: answer<Listing>(),
});

export const deleteListing = endpoint({ method: 'DELETE', path: '/listings/:id', access: 'self' });

export const markSold = endpoint({
  method: 'POST',
  path: '/listings/:id/sold',
  access: 'user',
  output: answer<Listing>(),
});

/** Gives it another 60 days, and relists it if it was sold or had expired. */
export const renewListing = endpoint({
  method: 'POST',
  path: '/listings/:id/renew',
  access: 'user',
  output: answer<Listing>(),
});

export const contactSeller = endpoint({
  method: 'GET',
  path: '/listings/:id/contact',
  access: 'user',
  output: answer<Contact>(),
});
