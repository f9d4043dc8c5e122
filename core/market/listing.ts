import type { Person } from '../accounts/user';
import { formatShekels } from '../format';
import type { Names, Translate } from '../i18n';
import { DAY } from '../time';

export const CATEGORIES = [
  'surfboards',
  'wetsuits',
  'sup',
  'kite_wing',
  'accessories',
  'other',
] as const;
export const CONDITIONS = ['new', 'used'] as const;
export const ORDERS = ['newest', 'cheapest', 'dearest'] as const;
export type Category = (typeof CATEGORIES)[number];

export const MAX_PRICE_ILS = 100_000;
export const MAX_PHOTOS = 8;
export const LISTED_FOR_MS = 60 * DAY;
export const REMIND_BEFORE_MS = 3 * DAY;

/** Boards have a length and a volume. Everything else has a size. */
export const isBoard = (category: string | null | undefined): boolean =>
  category === 'surfboards' || category === 'sup';

/** Clears the details that its category does not have. */
export const withFittingDetails = <T extends { category: string }>(listing: T): T => ({
  ...listing,
  ...(isBoard(listing.category) ? { size: null } : { lengthIn: null, litres: null }),
});

/** What a list shows of a listing. `photos` holds only the first. */
export interface ListingCard {
  id: string;
  title: string;
  category: Category;
  condition: (typeof CONDITIONS)[number];
  priceIls: number;
  photos: string[];
  city: string;
  cityNames: Names;
  lengthIn: number | null;
  litres: number | null;
  size: string | null;
  status: 'active' | 'sold' | 'hidden';
}

export interface Listing extends ListingCard {
  sellerId: string;
  seller: Person;
  description: string;
  brand: string | null;
  /** Set when `status` is hidden. Renewing lifts an expiry; only a moderator lifts the other. */
  hiddenBecause: 'expired' | 'moderation' | null;
  expiresAt: string;
  createdAt: string;
  updatedAt: string;
  /** For the seller alone. */
  whatsapp?: string;
}

export const priceText = (t: Translate, priceIls: number): string =>
  priceIls === 0 ? t('market.free') : formatShekels(t, priceIls);
