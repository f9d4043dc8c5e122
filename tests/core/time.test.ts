import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  formatAgo,
  formatDate,
  formatDayAndTime,
  formatShekels,
  formatWait,
} from '../../core/format';
import { pickLocale, translator } from '../../core/i18n';
import { HOUR, MINUTE, fromIsraelClock, israelClock, plusDays } from '../../core/time';

const [he, en] = [translator('he'), translator('en')];
const hoursIn = (date) => (fromIsraelClock(plusDays(date, 1)) - fromIsraelClock(date)) / HOUR;

it('gives the days of a clock change 25 and 23 hours', () => {
  expect(['2027-10-31', '2027-03-26', '2027-01-08'].map(hoursIn)).toEqual([25, 23, 24]);
});

it('puts 2027-01-07T22:00Z on Friday 8 January, on a machine set to New York', () => {
  expect(new Date('2027-01-07T22:00Z').getDate()).toBe(7);
  expect(israelClock('2027-01-07T22:00Z')).toEqual({
    date: '2027-01-08',
    weekday: 5,
    hour: 0,
    minute: 0,
  });
});

it('takes the first of a repeated time, and the hour after a skipped one', () => {
  expect(fromIsraelClock('2027-10-31', 1, 30).toISOString()).toBe('2027-10-30T22:30:00.000Z');
  expect(israelClock(fromIsraelClock('2027-03-26', 2, 30))).toMatchObject({ hour: 3, minute: 30 });
});

it('agrees with the zone database, and reads back any time that it shows', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2036, 0) }), (ms) => {
      const wall = israelClock(ms);
      const [date, hour] = new Date(ms)
        .toLocaleString('sv', { timeZone: 'Asia/Jerusalem' })
        .split(/[ :]/);
      expect(wall).toMatchObject({ date, hour: Number(hour) });
      expect(israelClock(fromIsraelClock(wall.date, wall.hour, wall.minute))).toEqual(wall);
    }),
  );
});

it('writes dates, times and prices as Israel does', () => {
  expect(formatDate('2027-01-08')).toBe('8.1.2027');
  expect(formatShekels(he, 1200)).toBe('1,200\u00a0₪');
  expect(formatDayAndTime(en, '2027-01-08T15:05Z', '2027-01-07T10:00Z')).toBe('Tomorrow at 17:05');
  expect(formatDayAndTime(en, '2027-01-14T15:05Z', '2027-01-07T10:00Z')).toBe(
    'Thursday 14.1 at 17:05',
  );
});

it('uses the Hebrew dual, and rounds a wait up', () => {
  expect([1, 2, 3].map((hours) => formatAgo(he, 0, hours * HOUR))).toEqual([
    'לפני שעה',
    'לפני שעתיים',
    'לפני 3 שעות',
  ]);
  expect(formatWait(en, 19.2 * MINUTE)).toBe('20 minutes');
});

it.each([
  [['fr-FR', 'en-GB', 'he-IL'], 'en'],
  [['ru', 'iw-IL', 'en'], 'he'],
  [['ar'], 'he'],
])('picks the language for a device set to %j', (tags, locale) => {
  expect(pickLocale(tags)).toBe(locale);
});
