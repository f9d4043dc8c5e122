import fc from 'fast-check';
import { getPosition } from 'suncalc';
import { describe, expect, it } from 'vitest';
import { weekFrom } from '../../core/forecast/days';
import { LEVELS, rankOf, rate } from '../../core/forecast/rating';
import {
  beachesOfInterest,
  bestWindowOf,
  headline,
  sortByBestToday,
} from '../../core/forecast/windows';
import { describeHour } from '../../core/forecast/words';
import { formatTime } from '../../core/format';
import { translator } from '../../core/i18n';
import { fromIsraelClock, israelDate, plusDays } from '../../core/time';
import { BEACHES } from '../../server/forecast/beaches';
import { CLEAN_WAVES, hilton, hoursFrom } from '../support/samples';

const FACING = 285;
const whole = (min, max) => fc.integer({ min, max });
const level = fc.constantFrom(...LEVELS);
const readings = fc.record({
  waveHeightM: whole(0, 45).map((tenths) => tenths / 10),
  wavePeriodS: whole(3, 14),
  waveDirDeg: whole(180, 359),
  windKph: whole(0, 60),
  windDirDeg: whole(0, 359),
});

describe('the rating', () => {
  it.each([
    [{}, 'great', null],
    [{ waveHeightM: 0.3 }, 'flat', 'size'],
    [{ waveHeightM: 0.6 }, 'fair', 'size'],
    [{ waveHeightM: 1.1 }, 'good', 'size'],
    [{ waveHeightM: 2.2 }, 'great', null],
    [{ waveHeightM: 2.3 }, 'poor', 'tooBig'],
    [{ wavePeriodS: 5 }, 'fair', 'period'],
    [{ windKph: 20, windDirDeg: 280 }, 'fair', 'wind'],
    [{ windKph: 30, windDirDeg: 280 }, 'poor', 'wind'],
    [{ waveDirDeg: 180 }, 'poor', 'angle'],
  ])('of clean waves with %j is %s', (change, grade, heldBackBy) => {
    expect(rate({ ...CLEAN_WAVES, ...change }, FACING, 'intermediate')).toMatchObject({
      grade,
      heldBackBy,
    });
  });

  it('carries a caution in a storm sea and in a strong offshore wind', () => {
    expect(rate({ ...CLEAN_WAVES, waveHeightM: 2.8 }, FACING, 'advanced')).toMatchObject({
      grade: 'great',
      caution: 'storm',
    });
    expect(rate({ ...CLEAN_WAVES, windKph: 30 }, FACING, 'advanced').caution).toBe('offshore');
  });

  it('is explained in plain words', () => {
    const hour = { ...CLEAN_WAVES, waveHeightM: 1, wavePeriodS: 8, windKph: 10 };
    expect(describeHour(translator('en'), hour, FACING)).toBe(
      'Waist high, 8\u00a0s, light offshore',
    );
  });

  it('never rises with more onshore wind', () => {
    fc.assert(
      fc.property(readings, level, whole(-60, 60), whole(1, 40), (hour, who, offSquare, more) => {
        const rankAt = (windKph) =>
          rankOf(rate({ ...hour, windKph, windDirDeg: FACING + offSquare }, FACING, who).grade);
        return rankAt(hour.windKph + more) <= rankAt(hour.windKph);
      }),
    );
  });

  it('is absent when data is missing', () => {
    fc.assert(
      fc.property(
        readings,
        level,
        fc.constantFrom('waveHeightM', 'wavePeriodS', 'waveDirDeg', 'windKph', 'windDirDeg'),
        (hour, who, missing) =>
          rate({ ...hour, windKph: hour.windKph + 8, [missing]: null }, FACING, who) === null,
      ),
    );
  });

  it('never sends a beginner into surf of head height or more', () => {
    fc.assert(
      fc.property(
        readings,
        (hour) =>
          rate({ ...hour, waveHeightM: hour.waveHeightM + 1.6 }, FACING, 'beginner').grade ===
          'poor',
      ),
    );
  });
});

describe('the best window', () => {
  const midnight = fromIsraelClock('2027-01-08').getTime();
  const beachWith = (heightAt, beach = hilton) => ({
    ...beach,
    hours: hoursFrom(
      midnight,
      Array.from({ length: 168 }, (_, hour) => ({ ...CLEAN_WAVES, waveHeightM: heightAt(hour) })),
    ),
  });

  it('never falls in the dark, at any beach or season', () => {
    const mostlySurfable = fc.array(fc.oneof(fc.constant(CLEAN_WAVES), readings), {
      minLength: 23,
      maxLength: 23,
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...BEACHES),
        whole(0, 365),
        mostlySurfable,
        (beach, dayOfYear, day) => {
          const start = fromIsraelClock(plusDays('2027-01-01', dayOfYear)).getTime();
          const window = bestWindowOf(
            beach,
            weekFrom(hoursFrom(start, day), start)[0],
            'intermediate',
            start,
          );
          fc.pre(!!window);
          expect(getPosition(new Date(window.from), beach.lat, beach.lng).altitude).toBeGreaterThan(
            -6.1,
          );
          expect(
            getPosition(new Date(window.until), beach.lat, beach.lng).altitude,
          ).toBeGreaterThan(-1);
          expect(window.until).toBeGreaterThan(window.from);
        },
      ),
    );
  });

  it('is the run with the best rating, cut to first light', () => {
    const news = headline(
      [beachWith((hour) => (hour >= 27 && hour < 33 ? 1.5 : 0.8))],
      'intermediate',
      midnight,
    );
    expect([
      news.kind,
      israelDate(news.from),
      formatTime(news.from),
      formatTime(news.until),
    ]).toEqual(['best', '2027-01-09', '06:20', '09:00']);
  });

  it('gives way to the week’s next swell, and then to nothing', () => {
    const news = headline(
      [beachWith((hour) => (hour < 72 ? 0.1 : hour < 96 ? 0.8 : 1.5))],
      'intermediate',
      midnight,
    );
    expect([news.kind, israelDate(news.from)]).toEqual(['nextSwell', '2027-01-11']);
    expect(headline([beachWith(() => 0.1)], 'intermediate', midnight)).toBeUndefined();
  });

  it('is never one that is over', () => {
    const noon = fromIsraelClock('2027-01-08', 12).getTime();
    expect(
      headline([beachWith((hour) => (hour < 12 ? 1.5 : 0.1))], 'intermediate', noon),
    ).toBeUndefined();
  });

  it('is sought among favourites and nearby beaches, or everywhere when there are neither', () => {
    const slugs = (favourites, here?) =>
      beachesOfInterest(BEACHES, new Set(favourites), here).map(({ slug }) => slug);
    expect(slugs([BEACHES[0].id])).toEqual(['betzet']);
    expect(slugs([BEACHES[0].id], hilton).slice(0, 3)).toEqual(['betzet', 'hilton', 'gordon']);
    expect(slugs([], hilton)).not.toContain('dado');
    expect(slugs([], { lat: 31.77, lng: 35.21 })).toHaveLength(51);
  });

  it('orders beaches by today’s best', () => {
    const [flat, good, great] = [0.1, 0.9, 1.5].map((metres, index) =>
      beachWith(() => metres, BEACHES[index]),
    );
    expect(sortByBestToday([flat, good, great], 'intermediate', midnight)).toEqual([
      great,
      good,
      flat,
    ]);
  });
});
