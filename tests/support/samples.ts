/** Valid inputs for tests to start from. */
import { NOTHING_KNOWN } from '../../core/forecast/types';
import { HOUR, israelDate, plusDays, startOfHour } from '../../core/time';
import { beachBySlug } from '../../dev/seed/context';

export const hilton = beachBySlug('hilton');

export const CLEAN_WAVES = {
  waveHeightM: 1.3,
  wavePeriodS: 9,
  waveDirDeg: 285,
  windKph: 5,
  windDirDeg: 100,
  airTempC: 18,
  waterTempC: 19,
};

/** Consecutive hours from `start`, one for each set of readings. */
export const hoursFrom = (start, readings) =>
  readings.map((each, index) => ({
    ...NOTHING_KNOWN,
    ...each,
    at: startOfHour(start) + index * HOUR,
  }));

export const inHours = (world, hours) =>
  new Date(startOfHour(world.clock.now()) + hours * HOUR).toISOString();

export const REPORT = { waveBand: '5_1', crowd: 'few', wind: 'offshore', entry: 'easy' };

export const ALERT = {
  beachId: hilton.id,
  minWaveM: 1,
  minPeriodS: 6,
  maxWindKph: 20,
  days: [0, 1, 2, 3, 4, 5, 6],
  fromHour: 0,
  toHour: 23,
};

export const CARD = {
  name: 'First Wave',
  type: 'school',
  address: 'הירקון 100, תל אביב',
  phone: '03-5234567',
};

export const LISTING = {
  title: 'Shortboard',
  category: 'surfboards',
  condition: 'used',
  priceIls: 1200,
  city: 'Haifa',
};

export const rideInput = (world, changes = {}) => ({
  type: 'offer',
  originLabel: 'Ramat Gan',
  originLat: 32.07,
  originLng: 34.82,
  beachId: hilton.id,
  departAt: inHours(world, 24),
  seats: 2,
  boardSpace: true,
  ...changes,
});

export const promotionInput = (world, changes = {}) => {
  const today = israelDate(world.clock.now());
  return {
    title: 'Half price',
    body: 'All week',
    startsOn: today,
    endsOn: plusDays(today, 7),
    ...changes,
  };
};

/** The body of an answer that must have succeeded. */
export async function ok(answer) {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

export const postReport = (author, changes = {}, beach = hilton) =>
  ok(author.post(`/beaches/${beach.id}/reports`, { ...REPORT, ...changes }));

export const postListing = async (seller, changes = {}) =>
  ok(
    seller.post('/listings', {
      ...LISTING,
      photos: changes.photos ?? [await seller.upload()],
      ...changes,
    }),
  );

export const postRide = (world, owner, changes = {}) =>
  ok(owner.post('/rides', rideInput(world, changes)));

export async function publishCard(owner, changes = {}) {
  await ok(owner.put('/me/business', { ...CARD, ...changes }));
  return ok(owner.post('/me/business/publish'));
}

export const postPromotion = (world, owner, changes = {}) =>
  ok(owner.post('/me/business/promotions', promotionInput(world, changes)));

export const itemsAt = async (client, path) => (await ok(client.get(path))).items;

export const idsAt = async (client, path) => (await itemsAt(client, path)).map(({ id }) => id);

export const noticeKinds = async (person) =>
  (await itemsAt(person, '/me/inbox')).map(({ kind }) => kind).sort();

export const lastCode = (messages) => messages.at(-1).text.match(/\d{6}/)[0];
