import { fromIsraelClock, israelDate, plusDays } from '../../core/time';
import { hilton, itemsAt, noticeKinds, ok, postRide } from '../support/samples';
import { beachBySlug } from '../support/world';
import { expect, test } from './support/phone';

test('8. Ride joining: the last seat makes it full, and the next person cannot join', async ({
  open,
  world,
}) => {
  const path = `/rides/${(await postRide(world, await world.person(), { seats: 1 })).id}`;
  const [b, c] = [
    await open(path, { as: await world.person({ whatsapp: null }) }),
    await open(path, { as: await world.person() }),
  ];
  await c.see('1 free seat');
  await b.tap('Join');
  await b.type({ 'WhatsApp number': '050-234-5678' });
  await b.pick('Save and continue');
  await b.see('You have a seat');
  await b.see(/^Full$/);

  await c.tap('Join');
  await c.see('The ride is full.');
  await expect(c.control('Join')).toHaveCount(0);
  await b.tap('Leave the ride');
  await b.see('1 free seat');
});

test('a ride posted from New York shows the same Israel time in Tokyo, and its driver manages it', async ({
  open,
  world,
}) => {
  const date = plusDays(israelDate(world.clock.now()), 3);
  await postRide(world, await world.person(), { beachId: beachBySlug('dado').id });
  const driver = await open(`/beaches/${hilton.id}`, { as: await world.person() });
  await driver.tap('Rides to this beach');
  await driver.see('No rides on offer');
  await driver.tap('Post a ride');
  await driver.find('Leaving from', 'jerus', 'Jerusalem');
  await driver.setWhen('Date', date);
  await driver.setWhen('Departure time', '05:30');
  await driver.tap('Publish');
  await driver.see(/About \d+ min/);
  await driver.see('The sea on arrival');

  const [ride] = await itemsAt(world.guest, `/rides?beachId=${hilton.id}`);
  expect(ride.departAt).toBe(fromIsraelClock(date, 5, 30).toISOString());
  const tokyo = await open('/rides', { timezoneId: 'Asia/Tokyo', at: hilton });
  await expect(tokyo.control(/Hilton/)).toContainText(
    /05:30.*From Jerusalem · 5\d.km from you.*2 free seats.*Room for a board/,
  );

  const [dana, omer] = [await world.person({ displayName: 'Dana' }), await world.person()];
  for (const person of [dana, omer]) await ok(person.post(`/rides/${ride.id}/join`));
  await driver.page.reload();
  expect(await driver.opens('Message on WhatsApp')).toContain(dana.whatsapp.slice(1));
  await driver.tap('Remove from the ride');
  await driver.pick('Remove from the ride');
  await driver.seeNo('Dana');
  await driver.tap('Cancel the ride');
  await driver.pick('Cancel the ride');
  await driver.see(/^Cancelled$/);
  expect([await noticeKinds(dana), await noticeKinds(omer)]).toEqual([
    ['ride_removed'],
    ['ride_cancelled'],
  ]);
});

test('a request from the nearest area shows the offers that fit, and no drive time when routing fails', async ({
  open,
  world,
}) => {
  const tomorrowAtSix = fromIsraelClock(plusDays(israelDate(world.clock.now()), 1), 6);
  await postRide(world, await world.person(), { departAt: tomorrowAtSix });
  const phone = await open('/rides/new?type=request', {
    as: await world.person(),
    at: { lat: 32.0716, lng: 34.8101 },
  });
  await phone.page.route('**/route?*', (route) => route.abort());
  await phone.find('Leaving from', '', 'The area I am in now');
  await phone.find('Beach', 'gordon', /^Gordon/);
  await phone.tap('Publish');
  await phone.see('Offers that fit');
  await phone.see(/From .*Giv/);
  await phone.seeNo(/About \d+ min/);
});
