import { geocode } from '../../core/places/endpoints';
import { createRide, joinRide } from '../../core/rides/endpoints';
import type { RideType } from '../../core/rides/ride';
import { fromIsraelClock, israelDate, plusDays } from '../../core/time';
import { beachBySlug, nth, type Cast, type Stage } from './context';

type Sample = [
  type: RideType,
  from: string,
  beach: string,
  daysAhead: number,
  hour: number,
  minute: number,
  seats: number,
  note?: string,
];

const RIDES: Sample[] = [
  ['request', 'גבעתיים', 'gordon', 1, 6, 30, 1, 'משתתפת בדלק ומביאה קפה.'],
  ['offer', 'רמת גן', 'hilton', 1, 6, 0, 3, 'יוצא מאזור הבורסה, חוזר בתשע. יש גגון לשלושה גלשנים.'],
  ['offer', 'כפר סבא', 'zvulun', 1, 6, 15, 2],
  ['offer', 'ירושלים', 'palmachim', 1, 5, 30, 4, 'איסוף מגשר המיתרים.'],
  ['offer', 'כרמיאל', 'betzet', 1, 6, 0, 2],
  ['offer', 'באר שבע', 'delila', 2, 7, 0, 3, 'נשארים עד הצהריים.'],
  ['request', 'מודיעין', 'hakshatot', 2, 8, 0, 2],
  ['offer', 'זכרון יעקב', 'sdot-yam', 6, 6, 30, 1],
];

export async function seedRides({ clock }: Stage, { surfers }: Cast): Promise<void> {
  for (const [
    index,
    [type, from, beach, daysAhead, hour, minute, seats, note],
  ] of RIDES.entries()) {
    const owner = nth(surfers, index);
    const { label, lat, lng } = nth((await owner.call(geocode, { input: { q: from } })).items, 0);
    const departAt = fromIsraelClock(
      plusDays(israelDate(clock.now()), daysAhead),
      hour,
      minute,
    ).toISOString();
    const origin = { originLabel: label, originLat: lat, originLng: lng };
    const { id } = await owner.call(createRide, {
      input: {
        type,
        ...origin,
        beachId: beachBySlug(beach).id,
        departAt,
        seats,
        boardSpace: index % 5 !== 2,
        note,
      },
    });
    if (type === 'offer' && seats !== 2)
      await nth(surfers, index + 2).call(joinRide, { params: { id } });
  }
}
