import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { firstMatch } from '../../core/alerts/alert';
import { contrast, textOn } from '../../core/businesses/theme';
import { estimateDrive } from '../../core/places/drive';
import { departureFault, statusOf, suggestedDeparture } from '../../core/rides/ride';
import { DAY, HOUR, fromIsraelClock, israelClock } from '../../core/time';
import { ALERT, CLEAN_WAVES, hilton, hoursFrom } from '../support/samples';

describe('an alert', () => {
  const start = fromIsraelClock('2027-01-08');
  const hours = hoursFrom(start, Array(72).fill(CLEAN_WAVES));

  it('counts both ends of its hours and its thresholds', () => {
    const exact = { ...ALERT, minWaveM: 1.3, minPeriodS: 9, maxWindKph: 5, fromHour: 7, toHour: 7 };
    expect(firstMatch(exact, hours, start)).toBe(hours[7]);
  });

  it('looks 48 hours ahead and no further', () => {
    expect(firstMatch({ ...ALERT, days: [0] }, hours, start)).toBeUndefined();
    expect(firstMatch({ ...ALERT, days: [0] }, hours, hours[1].at)).toBe(hours[48]);
  });

  it.each(['waveHeightM', 'wavePeriodS', 'windKph'])('is never met by a missing %s', (missing) => {
    const anything = { ...ALERT, minWaveM: 0, minPeriodS: 0 };
    expect(
      firstMatch(anything, hoursFrom(start, [{ ...CLEAN_WAVES, [missing]: null }]), start),
    ).toBeUndefined();
  });

  it('matches only on its days and within its hours', () => {
    fc.assert(
      fc.property(fc.subarray([0, 1, 2, 3, 4, 5, 6]), fc.nat(23), (days, fromHour) => {
        const match = firstMatch({ ...ALERT, days, fromHour }, hours, start);
        const weekday = [5, 6].find((day) => days.includes(day));
        expect(match && israelClock(match.at)).toEqual(
          weekday && expect.objectContaining({ weekday, hour: fromHour }),
        );
      }),
    );
  });
});

describe('a ride', () => {
  it('leaves in the future and within 14 days', () => {
    expect([0, 1, 14 * DAY, 14 * DAY + 1].map((at) => departureFault(at, 0))).toEqual([
      'rides.departsInPast',
      undefined,
      undefined,
      'rides.departsTooLate',
    ]);
  });

  it('is past two hours after it leaves', () => {
    const ride = {
      hidden: false,
      cancelled: false,
      departAt: new Date(0).toISOString(),
      freeSeats: 0,
    };
    expect([2 * HOUR - 1, 2 * HOUR].map((now) => statusOf(ride, now))).toEqual(['full', 'past']);
  });

  it('is always suggested at a time that can be posted', () => {
    fc.assert(
      fc.property(
        fc.nat(DAY),
        fc.integer({ min: -HOUR, max: 7 * DAY }),
        (now, ahead) => !departureFault(suggestedDeparture(now + ahead, now), now),
      ),
    );
  });

  it('takes minutes that are rounded up to five', () => {
    expect(estimateDrive({ lat: 31.77, lng: 35.21 }, hilton)).toEqual({ km: 65.2, minutes: 50 });
    expect(estimateDrive(hilton, hilton).minutes).toBe(5);
  });
});

it('finds readable text for any colour of card', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  fc.assert(
    fc.property(
      fc.stringMatching(/^#[0-9a-f]{6}$/),
      (colour) => contrast(colour, textOn(colour)) >= 4.5,
    ),
  );
});
