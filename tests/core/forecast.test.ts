import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { searchBeaches } from '../../core/forecast/beach';
import { nightsOn, scaleTop, timeAxis } from '../../core/forecast/chart';
import { dominantPeriod, rangeOf, weekFrom } from '../../core/forecast/days';
import { hourAt, isOutdated, nextHours } from '../../core/forecast/hours';
import { sortBeaches } from '../../core/forecast/listOrder';
import { roundReadings } from '../../core/forecast/rounding';
import { QUANTITIES } from '../../core/forecast/types';
import { arrowTurnDeg, windKind } from '../../core/forecast/wind';
import { packHours, unpackHours } from '../../core/forecast/wire';
import { bodyWord, heightRangeText, heightText } from '../../core/forecast/words';
import { formatTime } from '../../core/format';
import { translator } from '../../core/i18n';
import { HOUR, fromIsraelClock } from '../../core/time';
import { BEACHES } from '../../server/forecast/beaches';
import { CLEAN_WAVES, hilton, hoursFrom } from '../support/samples';

const steady = (date, count) => hoursFrom(fromIsraelClock(date), Array(count).fill(CLEAN_WAVES));

describe('wind', () => {
  it.each([
    [270, 270, 'onshore'],
    [350, 10, 'onshore'],
    [90, 270, 'offshore'],
    [0, 270, 'cross'],
  ])('from %i° at a beach facing %i° is %s', (windDirDeg, facing, kind) => {
    expect(windKind({ windKph: 15, windDirDeg }, facing)).toBe(kind);
  });

  it('is calm under 8 km/h, and has no name when it is unknown', () => {
    expect(windKind({ windKph: 7, windDirDeg: 270 }, 270)).toBe('calm');
    expect(windKind({ windKph: 8, windDirDeg: null }, 270)).toBeNull();
  });

  it('from the west turns the arrow to point right', () => {
    expect(arrowTurnDeg(270)).toBe(90);
  });
});

describe('a day', () => {
  it('has a range that skips a gap, and shows the gap as a dash', () => {
    const hours = hoursFrom(0, [{ waveHeightM: 0.8 }, {}, { waveHeightM: 1.2 }]);
    expect(heightRangeText(rangeOf(hours, 'waveHeightM'))).toBe('\u20660.8–1.2\u2069');
    expect(hours.map((hour) => heightText(hour.waveHeightM))).toEqual(['0.8', '–', '1.2']);
    expect(rangeOf(hours, 'windKph')).toBeNull();
  });

  it('has the period that carries most energy, not the commonest', () => {
    const chop = { waveHeightM: 0.4, wavePeriodS: 4 };
    expect(
      dominantPeriod(hoursFrom(0, [chop, chop, chop, { waveHeightM: 1.2, wavePeriodS: 9 }])),
    ).toBe(9);
  });

  it('follows Israel’s calendar across a clock change, for seven days from today', () => {
    const week = weekFrom(steady('2027-10-29', 240), fromIsraelClock('2027-10-30', 15));
    expect(week.map(({ hours }) => hours.length)).toEqual([24, 25, 24, 24, 24, 24, 24]);
  });
});

it('takes now and the next 48 hours from the clock', () => {
  const hours = steady('2027-01-07', 168);
  const now = hours[30].at + HOUR / 2;
  expect(hourAt(hours, now)).toBe(hours[30]);
  expect(nextHours(hours, now)).toEqual(hours.slice(30, 78));
  expect([6 * HOUR, 6 * HOUR + 1].map((age) => isOutdated(0, age))).toEqual([false, true]);
});

it('names a height by the body from each lower bound', () => {
  expect([0, 0.2, 0.8, 0.9, 2.5].map((metres) => bodyWord(translator('he'), metres))).toEqual([
    'פלטה',
    'קרסול',
    'ברך',
    'מותן',
    'פעמיים ראש',
  ]);
});

it('sends any rounded hours over the wire unchanged, and rounding again changes nothing', () => {
  const readings = fc.record(
    Object.fromEntries(
      QUANTITIES.map((name) => [
        name,
        fc.option(fc.integer({ min: -500, max: 37_000 }).map((n) => n / 100)),
      ]),
    ),
  );
  fc.assert(
    fc.property(fc.array(readings), (given) => {
      const rounded = given.map(roundReadings);
      const hours = hoursFrom('2027-01-07T00:00Z', rounded);
      expect(rounded.map(roundReadings)).toEqual(rounded);
      expect(unpackHours(JSON.parse(JSON.stringify(packHours(hours))))).toEqual(hours);
    }),
  );
});

it('draws a chart at least 1.5 m tall, with time running right and the night shaded', () => {
  expect([[0.3, null], [2.1]].map(scaleTop)).toEqual([1.5, 2.5]);
  const hours = steady('2027-01-08', 24);
  const axis = timeAxis(hours, 0, 240);
  expect([-5, 125, 999].map(axis.hourUnder)).toEqual([hours[0], hours[12], hours[23]]);
  expect(nightsOn(axis, hilton).map(({ from, until }) => [from, until].map(formatTime))).toEqual([
    ['00:00', '06:20'],
    ['16:50', '00:00'],
  ]);
});

describe('the list of beaches', () => {
  it.each([
    ['ת"א', 'Tel Aviv-Yafo'],
    ['תל־אביב', 'Tel Aviv-Yafo'],
    ['TEL aviv', 'Tel Aviv-Yafo'],
    ['hilt', 'Tel Aviv-Yafo'],
    ['הרצלייה', 'Herzliya'],
    ['בהרצליה', 'Herzliya'],
    ['קרית ים', 'Kiryat Yam'],
    ['בת ים', 'Bat Yam'],
  ])('finds only beaches in the right city for %s', (query, city) => {
    expect([...new Set(searchBeaches(BEACHES, query).map(({ cityEn }) => cityEn))]).toEqual([city]);
  });

  it('is by distance with a position, and otherwise by the name that is shown', () => {
    expect(
      sortBeaches(BEACHES, 'he', hilton)
        .slice(0, 2)
        .map(({ slug }) => slug),
    ).toEqual(['hilton', 'gordon']);
    expect(
      sortBeaches(BEACHES, 'en')
        .map(({ nameEn }) => nameEn)
        .slice(0, 3),
    ).toEqual(['Acadia', 'Achziv', 'Aqueduct']);
    expect(sortBeaches(BEACHES, 'he').at(-1).slug).toBe('tel-baruch');
  });
});
