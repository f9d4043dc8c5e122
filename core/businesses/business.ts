/** A business card and its promotions. */
import type { Point } from '../geo';
import type { Names } from '../i18n';
import { israelDate, type Instant, type IsoDate } from '../time';

export const BUSINESS_TYPES = ['school', 'shop', 'rental', 'club'] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

export const DEFAULT_THEME = '#0e6b93';

/** What the directory shows of a business. */
export interface BusinessEntry extends Point {
  id: string;
  name: string;
  type: BusinessType;
  address: string;
  /** The place that the address resolved to. */
  areaNames: Names;
  logoUrl: string | null;
  theme: string;
}

export interface Business extends BusinessEntry {
  ownerId: string;
  description: string;
  phone: string;
  hasWhatsapp: boolean;
  hours: string;
  coverUrl: string | null;
  status: 'draft' | 'published' | 'hidden';
  promotions: Promotion[];
}

/** A draft may lack these. */
type Needed = 'name' | 'type' | 'address' | 'areaNames' | 'lat' | 'lng' | 'phone';
export type Card = Omit<Business, Needed> & { [K in Needed]: Business[K] | null };

/** The owner's view. It has their number, and also the promotions that are not running. */
export type OwnCard = Card & { whatsapp: string | null };

export interface Promotion {
  id: string;
  businessId: string;
  title: string;
  body: string;
  imageUrl: string | null;
  startsOn: IsoDate;
  endsOn: IsoDate;
  /** Moderation has hidden it. Only its owner and moderators see such a one. */
  hidden: boolean;
  business: { name: string | null; ownerId: string; theme: string };
}

const NEEDED_TO_PUBLISH = ['name', 'type', 'address', 'phone'] as const;

export const missingToPublish = (
  card: Partial<Record<(typeof NEEDED_TO_PUBLISH)[number], unknown>>,
): (typeof NEEDED_TO_PUBLISH)[number][] => NEEDED_TO_PUBLISH.filter((field) => !card[field]);

/** By Israel's calendar. Both the first and the last day count. */
export function phaseOf(
  { startsOn, endsOn }: Promotion,
  now: Instant,
): 'scheduled' | 'running' | 'ended' {
  const today = israelDate(now);
  if (today < startsOn) return 'scheduled';
  return today > endsOn ? 'ended' : 'running';
}
