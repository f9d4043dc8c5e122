/** What is stored for a card that its owner saves, and what keeps it from being published. */
import { DEFAULT_THEME, missingToPublish } from '../../core/businesses/business';
import type { cardFields } from '../../core/businesses/endpoints';
import { kmBetween, type Point } from '../../core/geo';
import { msg, type InferType } from '../../core/validation';
import type { Columns, Db } from '../db/db';
import { searchText, wordsOf } from '../db/textSearch';
import { Problem, invalidField } from '../http/problem';
import { claimPhoto } from '../media/queries';
import { resolveAddress } from '../places/address';
import { searchNamesOf } from '../places/gazetteer';
import type { StoredCard } from './queries';

type Fields = InferType<typeof cardFields>;

/** How far the pin may be moved from the centre of the place that the address names. */
const PIN_WITHIN_KM = 20;

export function requireComplete(card: Fields): void {
  const missing = missingToPublish(card);
  const fields = Object.fromEntries(
    missing.map((name) => [name, msg('businesses.neededToPublish')]),
  );
  if (card.address && !resolveAddress(card.address))
    fields.address = msg('problems.address_not_found');
  if (Object.keys(fields).length > 0)
    throw new Problem(missing.length > 0 ? 'card_incomplete' : 'address_not_found', { fields });
}

const pinOf = ({ lat, lng }: Fields): Point | undefined =>
  lat != null && lng != null ? { lat, lng } : undefined;

export async function cardColumns(db: Db, card: Fields, before: StoredCard): Promise<Columns> {
  const area = resolveAddress(card.address ?? '');
  // A pin that was moved stays where it is for as long as the address names the same place.
  const kept = area?.names.he === before.areaNames?.he ? pinOf(before) : undefined;
  const pin = area && (pinOf(card) ?? kept ?? area);
  if (area && pin && kmBetween(pin, area) > PIN_WITHIN_KM)
    throw invalidField('address', 'businesses.pinTooFar');

  return {
    name: card.name ?? null,
    type: card.type ?? null,
    description: card.description ?? '',
    address: card.address ?? null,
    area_names: area?.names ?? null,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    phone: card.phone ?? null,
    whatsapp: card.whatsapp ?? null,
    hours: card.hours ?? '',
    logo_id: await claimPhoto(db, before.ownerId, card.logoUrl ?? null),
    cover_id: await claimPhoto(db, before.ownerId, card.coverUrl ?? null),
    theme: card.theme ?? DEFAULT_THEME,
    search_text: searchText(
      wordsOf(card.name, card.address, ...(area ? searchNamesOf(area) : []), card.description),
    ),
  };
}
