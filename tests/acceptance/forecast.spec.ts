import { HOUR, fromIsraelClock, israelDate, plusDays } from '../../core/time';
import { BEACHES } from '../../server/forecast/beaches';
import { CLEAN_WAVES, hilton, inHours, postRide } from '../support/samples';
import { expect, test } from './support/phone';

const BEACH = `/beaches/${hilton.id}`;
const rows = ({ page }) => page.getByRole('link');
const steadyHours = (world, changes = {}) =>
  Array.from({ length: 60 }, (_, ahead) => ({
    ...CLEAN_WAVES,
    ...changes,
    time: inHours(world, ahead),
  }));

/** The names in the list from the top down. A recycling list keeps no order in the page itself. */
const namesInOrder = (phone) =>
  rows(phone).evaluateAll((links) =>
    links
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .slice(0, 3)
      .map((link) => link.innerText.split('\n')[0]),
  );

test('1. Guest browsing: a beach shows hours and days, and Report now opens Sign in', async ({
  open,
}) => {
  const phone = await open('/', { preferences: { welcomed: false } });
  await phone.tap('Continue as guest');
  await phone.see('Sample data, not a real forecast');
  await phone.type({ 'Search for a beach or city': 'הילטון' });
  await phone.tap(/^Hilton/);
  await expect(phone.page.getByRole('img', { name: /^Chart of wave height/ })).toBeVisible();
  await phone.see(/^\d\d:00$/);
  await phone.tap('Daily');
  await phone.tap(/^Tomorrow/);
  await phone.see(/^03:00$/);
  await phone.tap('Report now');
  await expect(phone.field('Email or phone number')).toBeVisible();
});

test('12. Location denied: the list is by name, with a hint', async ({ open }) => {
  const phone = await open('/');
  await phone.tap(/Sorted by name\. With your location/);
  await phone.see('Sorted by name, because location is off');
  expect(await namesInOrder(phone)).toEqual(['Acadia', 'Achziv', 'Aqueduct']);
});

test('the hint asks for location and sorts by distance, and a region narrows the list', async ({
  open,
}) => {
  const phone = await open('/');
  await phone.see('Sorted by name');
  await phone.page.context().grantPermissions(['geolocation']);
  await phone.page.context().setGeolocation({ latitude: hilton.lat, longitude: hilton.lng });
  await phone.tap(/Sorted by name/);
  await expect.poll(() => namesInOrder(phone)).toEqual(['Hilton', 'Gordon', 'Dolphinarium (Aviv)']);
  await phone.tap('Haifa');
  await expect
    .poll(() => namesInOrder(phone))
    .toEqual(['HaStudentim', 'Dado', "HaGolshim (Surfers' Beach)"]);
});

test('11. Offline forecast: the cache shows with its fetch time, and write buttons show a notice', async ({
  open,
  world,
}) => {
  const phone = await open('/', { as: await world.person() });
  await phone.waitUntilSaved('Acadia');
  await phone.page.route('**/forecast', (route) => route.abort());
  await phone.page.reload();
  await phone.see(/could not be reached. Forecast fetched/);
  await phone.waitUntilSaved('"errorUpdateCount":1');

  await phone.goOffline();
  await phone.page.reload();
  await phone.see(/No internet connection. Forecast fetched: \w+ at \d\d:\d\d/);
  await phone.tap(/^Achziv/);
  await expect(phone.page.getByRole('img', { name: /^Chart of wave height/ })).toBeVisible();
  for (const button of ['Add to favourites', 'Report now', 'Set alert']) {
    await phone.tap(button);
    await phone.see('You can do this once you are back online');
  }
  await expect(phone.control('Add to favourites')).toBeVisible();
});

test('now follows the clock, a gap is a dash, and an old forecast is called outdated', async ({
  open,
  world,
}) => {
  const hours = steadyHours(world).map((hour, ahead) =>
    ahead < 5 ? hour : { ...hour, waveHeightM: 0.6, wavePeriodS: null },
  );
  await world.refresh({ beachId: hilton.id, hours });
  const phone = await open('/', { at: hilton, before: (page) => page.clock.install() });
  await expect(rows(phone).filter({ hasText: 'Hilton' })).toContainText(
    /9\ss.*5\skm\/h.*18°.*air.*19°.*water.*1\.3\sm.*chest/,
  );
  await phone.seeNo('may be outdated');
  await phone.page.clock.fastForward(7 * HOUR);
  await expect(rows(phone).filter({ hasText: 'Hilton' })).toContainText(/–\ss.*0\.6\sm/);
  await phone.see('The forecast may be outdated');
});

test('it opens in Hebrew from the right, switches language at once, and never mirrors the wind', async ({
  open,
  world,
}) => {
  await world.refresh({
    beachId: hilton.id,
    hours: steadyHours(world, { windKph: 15, windDirDeg: 270 }),
  });
  const phone = await open('/', { at: hilton, locale: 'fr-FR', preferences: { welcomed: false } });
  const xOf = async (name) => (await phone.control(name).boundingBox()).x;
  const arrowPointsRight = (beach) =>
    rows(phone)
      .filter({ hasText: beach })
      .locator('path')
      .evaluate((path) => {
        const onScreen = (y) => new DOMPoint(0, y).matrixTransform(path.getScreenCTM()).x;
        return onScreen(-7) - onScreen(7) > 5;
      });

  await phone.tap('כניסה בלי חשבון');
  expect(await arrowPointsRight('הילטון')).toBe(true);
  expect(await xOf('תחזית')).toBeGreaterThan(await xOf('פרופיל'));

  await phone.tapEach('פרופיל', 'הגדרות', 'English', 'knots', 'Back', 'Forecast');
  expect(await arrowPointsRight('Hilton')).toBe(true);
  expect(await xOf('Forecast')).toBeLessThan(await xOf('Profile'));
  await phone.page.reload();
  await expect(rows(phone).filter({ hasText: 'Hilton' })).toContainText(/8\sknots/);
});

test('a returning guest sees where and when to surf with no tap, offline too, and a ride there in one', async ({
  open,
  world,
}) => {
  const seven = fromIsraelClock(plusDays(israelDate(world.clock.now()), 1), 7);
  for (const { id } of BEACHES)
    world.services.forecastSource.overrides.set(id, steadyHours(world, { waveHeightM: 0.1 }));
  await world.refresh({
    beachId: hilton.id,
    hours: [0, 1].map((more) => ({ ...CLEAN_WAVES, time: new Date(+seven + more * HOUR) })),
  });
  await postRide(world, await world.person(), { departAt: new Date(+seven - HOUR) });

  const phone = await open('/');
  const card = phone.control(/^Best time to surf/);
  await expect(card).toContainText(/Great.*Tomorrow .07:00–09:00.*Hilton.*Chest high/);
  await phone.tap(/^Ride at 06:00 from Ramat Gan/);
  await expect(phone.control('Join')).toBeVisible();

  await phone.waitUntilSaved('Ramat Gan');
  await phone.goOffline();
  await phone.page.goto('/');
  await expect(card).toContainText('Hilton');
  await phone.see('Ride at 06:00 from Ramat Gan');
});

test('with no ride to the best window, the card starts one with the beach and time filled in', async ({
  open,
  world,
}) => {
  const dana = await world.person();
  await dana.put(`/me/favourites/${hilton.id}`);
  const nine = fromIsraelClock(plusDays(israelDate(world.clock.now()), 4), 9);
  await world.refresh({ beachId: hilton.id, hours: [{ ...CLEAN_WAVES, time: nine }] });
  const phone = await open('/', { as: dana });
  await phone.see('The next swell');
  await phone.tap(/^No ride there yet/);
  await expect(phone.control('Beach: Hilton')).toBeVisible();
  await expect(phone.control('Departure time: 08:30')).toBeVisible();
});

test('the chart can be scrubbed, and the rating follows the level', async ({ open, world }) => {
  await world.refresh({
    beachId: hilton.id,
    hours: steadyHours(world).map((hour, ahead) => ({
      ...hour,
      waveHeightM: ahead < 30 ? 1.9 : 0.5,
    })),
  });
  const phone = await open(BEACH);
  await phone.drag(phone.page.getByRole('img', { name: /from 0.5 to 1.9 metres/ }), 130);
  await phone.see(/^Knee high/);
  await phone.tap('Great. How the rating works');
  await phone.see('The rating is only a guide');
  await phone.pick('Beginner');
  await phone.pick('Close');
  await phone.see('big for your level');
});

test('a link opened cold lands on its screen, with a way back', async ({ open }) => {
  const phone = await open(BEACH);
  await expect(phone.page.getByRole('heading', { name: 'Hilton' })).toBeVisible();
  await phone.tap('Back');
  await expect(phone.page.getByRole('heading', { name: 'Forecast' })).toBeVisible();

  const newcomer = await open(`/listings/${hilton.id}`, { preferences: { welcomed: false } });
  await newcomer.see('This was removed, or the link is wrong');
  await newcomer.tapEach('Go back', 'Continue as guest');
  await newcomer.see('Acadia');
});

test('a request that hangs times out with Retry', async ({ open }) => {
  let requested;
  const phone = await open('/', {
    async before(page) {
      await page.clock.install();
      await page.route('**/forecast', () => {}, { times: 1 });
      requested = page.waitForRequest('**/forecast');
    },
  });
  await requested;
  await phone.page.clock.fastForward(13_000);
  await phone.see('The server could not be reached');
  await phone.tap('Try again');
  await phone.see('Acadia');
});

test('a damaged cache, login and preferences are dropped', async ({ open }) => {
  const phone = await open('/');
  await phone.waitUntilSaved('Acadia');
  const damaged = (await phone.page.evaluate(() => localStorage.getItem('answers.v1'))).replace(
    '"beaches"',
    '"bleaches"',
  );
  const again = await open('/', {
    stored: {
      'answers.v1': damaged,
      'login.v1': '{"token":1}',
      'preferences.v1': '{"welcomed":true,"level":"pro"}',
    },
  });
  await again.see('Acadia');
});
