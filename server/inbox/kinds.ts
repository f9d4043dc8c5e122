/** Every kind of notice in words. The inbox, the push and the email all say the same. */
import { beachName } from '../../core/forecast/beach';
import type { Hour } from '../../core/forecast/types';
import { heightText } from '../../core/forecast/words';
import { formatDate, formatDayAndTime } from '../../core/format';
import { translator, type Locale, type Translate } from '../../core/i18n';
import type { Notice } from '../../core/inbox/endpoints';
import type { TargetType } from '../../core/moderation/flags';
import { screens } from '../../core/screens';
import { isolate } from '../../core/text';
import { israelDate } from '../../core/time';
import { findBeach } from '../forecast/beaches';

export interface RideFacts {
  rideId: string;
  beachId: string;
  departAt: string;
}

export type RideNoticeKind =
  `ride_${'joined' | 'left' | 'cancelled' | 'removed' | 'changed' | 'withdrawn' | 'restored' | 'found'}`;

/** What each kind stores. Never a person's name or number: `actorId` says who caused it. */
export interface Facts extends Record<RideNoticeKind, RideFacts> {
  alert: { alertId: string; beachId: string } & Pick<
    Hour,
    'at' | 'waveHeightM' | 'wavePeriodS' | 'windKph'
  >;
  listing_expiring: { listingId: string; title: string; expiresAt: string };
  content_hidden: { targetType: TargetType };
  content_restored: { targetType: TargetType };
  account_suspended: object;
  account_restored: object;
}

type Words = Pick<Notice, 'title' | 'body' | 'path' | 'surf'>;

interface Context {
  t: Translate;
  when(at: number | string): string;
  beach(id: string): string;
  actor: string;
}

const OWN_SCREEN: Record<TargetType, string> = {
  listing: screens.myListings,
  ride: screens.myRides,
  report: screens.myReports,
  promotion: screens.myBusiness,
  business: screens.myBusiness,
};

const aboutRide =
  (kind: RideNoticeKind) =>
  ({ rideId, beachId, departAt }: RideFacts, { t, when, beach, actor }: Context): Words => ({
    title: t(`inbox.${kind}`, { actor }),
    body: t('inbox.rideBody', { beach: beach(beachId), when: when(departAt) }),
    path: kind === 'ride_withdrawn' ? screens.ridesTo(beachId) : screens.ride(rideId),
  });

const aboutContent =
  (kind: 'content_hidden' | 'content_restored') =>
  ({ targetType }: Facts[typeof kind], { t }: Context): Words => ({
    title: t(`inbox.${kind}`, { thing: t(`moderation.target.${targetType}`) }),
    body: t(`inbox.${kind}Body`),
    path: OWN_SCREEN[targetType],
  });

const aboutAccount =
  (kind: 'account_suspended' | 'account_restored') =>
  (_: object, { t }: Context): Words => ({
    title: t(`inbox.${kind}`),
    body: t(`inbox.${kind}Body`),
    path: screens.about,
  });

const WORDS: { [K in keyof Facts]: (facts: Facts[K], context: Context) => Words } = {
  alert: ({ beachId, at, waveHeightM, wavePeriodS, windKph }, { t, when, beach }) => ({
    title: t('inbox.alert', { beach: beach(beachId) }),
    body: t('inbox.alertBody', {
      when: when(at),
      height: heightText(waveHeightM),
      period: wavePeriodS,
      wind: windKph,
    }),
    path: screens.beach(beachId),
    surf: { beachId, at: new Date(at).toISOString() },
  }),
  listing_expiring: ({ listingId, title, expiresAt }, { t }) => ({
    title: t('inbox.listing_expiring'),
    body: t('inbox.listing_expiringBody', {
      title: isolate(title),
      date: formatDate(israelDate(expiresAt)),
    }),
    path: screens.listing(listingId),
  }),
  ride_joined: aboutRide('ride_joined'),
  ride_left: aboutRide('ride_left'),
  ride_cancelled: aboutRide('ride_cancelled'),
  ride_removed: aboutRide('ride_removed'),
  ride_changed: aboutRide('ride_changed'),
  ride_withdrawn: aboutRide('ride_withdrawn'),
  ride_restored: aboutRide('ride_restored'),
  ride_found: aboutRide('ride_found'),
  content_hidden: aboutContent('content_hidden'),
  content_restored: aboutContent('content_restored'),
  account_suspended: aboutAccount('account_suspended'),
  account_restored: aboutAccount('account_restored'),
};

export interface StoredNotice<K extends keyof Facts = keyof Facts> {
  kind: K;
  facts: Facts[K];
  actorName: string | null;
}

export function inWords<K extends keyof Facts>(
  { kind, facts, actorName }: StoredNotice<K>,
  locale: Locale,
  now: Date,
): Words {
  const t = translator(locale);
  return WORDS[kind](facts, {
    t,
    when: (at) => formatDayAndTime(t, at, now),
    beach(id) {
      const beach = findBeach(id);
      return beach ? beachName(beach, locale) : '';
    },
    actor: actorName ? isolate(actorName) : t('accounts.formerMember'),
  });
}
