/** A ride to a beach, offered or asked for, and the rules of its time and seats. */
import type { Person } from '../accounts/user';
import { kmBetween, type Point } from '../geo';
import type { Names, TextKey, Translate } from '../i18n';
import { DAY, HOUR, toMs, type Instant } from '../time';

export const RIDE_TYPES = ['offer', 'request'] as const;
export type RideType = (typeof RIDE_TYPES)[number];

export const MAX_SEATS = 6;
export const MAX_DAYS_AHEAD = 14;
export const PAST_AFTER_MS = 2 * HOUR;
/** How close an offer must be to a request to fit it. */
export const FIT = { beachKm: 3, originKm: 10, departureMs: 2 * HOUR };

export interface Ride {
  id: string;
  ownerId: string;
  owner: Person;
  type: RideType;
  originLabel: string;
  originNames: Names;
  originLat: number;
  originLng: number;
  beachId: string;
  departAt: string;
  seats: number;
  freeSeats: number;
  boardSpace: boolean;
  note: string | null;
  status: 'open' | 'full' | 'cancelled' | 'past' | 'hidden';
  /** Whoever is asking has a seat in it. */
  joined: boolean;
}

export interface RideDetail extends Ride {
  /** For the owner alone. */
  joiners?: Person[];
  /** For an open request: the open offers that fit it. */
  offers?: Ride[];
}

export const originOf = (ride: Pick<Ride, 'originLat' | 'originLng'>): Point => ({
  lat: ride.originLat,
  lng: ride.originLng,
});

export const startsNear = (a: Parameters<typeof originOf>[0], b: typeof a): boolean =>
  kmBetween(originOf(a), originOf(b)) <= FIT.originKm;

export function statusOf(
  ride: { hidden: boolean; cancelled: boolean; departAt: string; freeSeats: number },
  now: Instant,
): Ride['status'] {
  if (ride.hidden) return 'hidden';
  if (ride.cancelled) return 'cancelled';
  if (toMs(now) >= toMs(ride.departAt) + PAST_AFTER_MS) return 'past';
  return ride.freeSeats > 0 ? 'open' : 'full';
}

export const isOn = ({ status }: Ride): boolean => status === 'open' || status === 'full';

export const hasLeft = ({ departAt }: Ride, now: Instant): boolean => toMs(departAt) <= toMs(now);

/** What is wrong with leaving at that time, if anything is. */
export function departureFault(departAt: Instant, now: Instant): TextKey | undefined {
  const ahead = toMs(departAt) - toMs(now);
  if (ahead <= 0) return 'rides.departsInPast';
  return ahead > MAX_DAYS_AHEAD * DAY ? 'rides.departsTooLate' : undefined;
}

/** The seats that are free or wanted, or why there are none. */
export function seatsText(t: Translate, { status, type, seats, freeSeats }: Ride): string {
  if (status !== 'open') return t(`rides.status.${status}`);
  return type === 'offer'
    ? t('rides.freeSeats', { count: freeSeats })
    : t('rides.wantedSeats', { count: seats });
}

/** Half an hour before the surf but no sooner than that from now, on a quarter of an hour. */
export function suggestedDeparture(surfAt: Instant, now: Instant): string {
  const quarter = HOUR / 4;
  const at = Math.max(toMs(surfAt) - 2 * quarter, toMs(now) + 2 * quarter);
  return new Date(Math.round(at / quarter) * quarter).toISOString();
}
