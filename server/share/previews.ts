/** What a shared link shows. Each looks its thing up as a guest would, so nothing private can appear. */
import { beachName } from '../../core/forecast/beach';
import { dominantPeriod, rangeOf, weekFrom } from '../../core/forecast/days';
import { hourAt, isOutdated } from '../../core/forecast/hours';
import { describeHour, heightRangeText, heightText, wholeText } from '../../core/forecast/words';
import { formatDate, formatDay, formatTime, weekdayName } from '../../core/format';
import { nearest, type Point } from '../../core/geo';
import type { Locale, Translate } from '../../core/i18n';
import { priceText } from '../../core/market/listing';
import { displayPhone } from '../../core/phone';
import { seatsText } from '../../core/rides/ride';
import { screens, type Shareable } from '../../core/screens';
import { ltr } from '../../core/text';
import { israelClock } from '../../core/time';
import { findListedCard, toPublicCard } from '../businesses/queries';
import type { Db } from '../db/db';
import { BEACHES, findBeach } from '../forecast/beaches';
import { hoursByBeach, lastRefresh } from '../forecast/queries';
import { forecastSpan } from '../forecast/refresh';
import { found } from '../http/problem';
import { findListing, toListing } from '../market/queries';
import { findRide, toRide } from '../rides/queries';

export interface Preview {
  title: string;
  /** The line under the title in a chat. */
  summary: string;
  imageUrl: string;
  rows?: string[][];
  text?: string | null;
  /** The same thing in the app. */
  screen: string;
}

interface Context {
  db: Db;
  publicUrl: string;
  locale: Locale;
  t: Translate;
  now: Date;
}

const joined = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

const seaPicture = (publicUrl: string, near: Point): string =>
  `${publicUrl}/share/beaches/${nearest(BEACHES, near)?.id}/picture.png`;

export const PREVIEWS: Record<Shareable, (id: string, context: Context) => Promise<Preview>> = {
  async beaches(id, { db, publicUrl, locale, t, now }) {
    const beach = found(findBeach(id));
    const hours = (await hoursByBeach(db, ...forecastSpan(now), id)).get(id) ?? [];
    const hour = hourAt(hours, now);
    const source = (await lastRefresh(db))?.source[locale];
    const metres = t('forecast.unit.m');
    return {
      title: beachName(beach, locale),
      summary: hour
        ? joined(
            `${heightText(hour.waveHeightM)} ${metres}`,
            describeHour(t, hour, beach.facingDeg),
            isOutdated(hour.fetchedMs, now) && t('forecast.outdated'),
          )
        : t('forecast.none'),
      imageUrl: seaPicture(publicUrl, beach),
      rows: weekFrom(hours, now).map((day) => [
        formatDay(t, day.date, now),
        `${heightRangeText(rangeOf(day.hours, 'waveHeightM'))} ${metres}`,
        `${wholeText(dominantPeriod(day.hours))} ${t('forecast.unit.s')}`,
      ]),
      text: source && t('forecast.source', { source }),
      screen: screens.beach(id),
    };
  },

  async listings(id, { db, publicUrl, locale, t, now }) {
    const listing = toListing(publicUrl, found(await findListing(db, id, undefined, now)), now);
    return {
      title: listing.title,
      summary: joined(
        listing.status === 'sold' && t('market.state.sold'),
        priceText(t, listing.priceIls),
        t(`market.conditions.${listing.condition}`),
        listing.cityNames[locale],
      ),
      imageUrl: found(listing.photos[0]),
      text: listing.description,
      screen: screens.listing(id),
    };
  },

  async rides(id, { db, publicUrl, locale, t, now }) {
    const ride = toRide(publicUrl, found(await findRide(db, id)), now);
    const beach = found(findBeach(ride.beachId));
    // A chat keeps its preview for days, so it names the date and never "tomorrow".
    const { date, weekday } = israelClock(ride.departAt);
    const when = t('common.dayAtTime', {
      day: `${weekdayName(t, weekday)} ${formatDate(date)}`,
      time: formatTime(ride.departAt),
    });
    return {
      title: `${t(`rides.type.${ride.type}`)}: ${t('rides.route', { from: ride.originNames[locale], to: beachName(beach, locale) })}`,
      summary: joined(when, seatsText(t, ride), ride.boardSpace && t(`rides.board.${ride.type}`)),
      imageUrl: seaPicture(publicUrl, beach),
      text: ride.note,
      screen: screens.ride(id),
    };
  },

  async businesses(id, { db, publicUrl, t }) {
    const card = toPublicCard(found(await findListedCard(db, publicUrl, id)), []);
    return {
      title: card.name,
      summary: joined(t(`businesses.types.${card.type}`), card.address),
      imageUrl: card.coverUrl ?? card.logoUrl ?? seaPicture(publicUrl, card),
      rows: [
        [t('businesses.phone'), ltr(displayPhone(card.phone))],
        ...(card.hours ? [[t('businesses.hours'), card.hours]] : []),
      ],
      text: card.description,
      screen: screens.business(id),
    };
  },
};
