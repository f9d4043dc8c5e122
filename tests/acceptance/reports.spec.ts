import { fromIsraelClock, israelDate, plusDays } from '../../core/time';
import { ALERT, CLEAN_WAVES, hilton, itemsAt, ok, postReport } from '../support/samples';
import { beachBySlug } from '../support/world';
import { expect, test, withPassword } from './support/phone';

const BEACH = `/beaches/${hilton.id}`;
const report = (phone) => phone.tapEach('Over 2 m', 'Packed', 'Offshore', 'Hard', 'Submit');

test('6. Live reports: a report from one phone shows on another within 5 seconds', async ({
  open,
  world,
}) => {
  const dana = await withPassword(world, { displayName: 'Dana' });
  const [a, b] = [await open(BEACH, { at: hilton }), await open(BEACH)];
  await b.see('No reports in the last 24 hours');
  await a.tap('Report now');
  await a.signIn(dana);
  await a.see('You are at the beach');
  await Promise.all([a.page.waitForResponse((response) => response.status() === 201), report(a)]);
  await expect(b.page.getByRole('article')).toContainText(
    /Dana.*Verified on site.*Over 2.m.*Packed · Offshore · Hard entry/,
    { timeout: 5000 },
  );

  await a.tap('Back');
  await expect(a.page.getByRole('link').filter({ hasText: 'Hilton' })).toContainText(
    'On site just now',
  );
  await a.tapEach('Profile', 'My reports', 'Delete');
  await a.pick('Delete');
  await a.see('You have not reported yet');
  await b.see('No reports in the last 24 hours');
});

test('7. Report rate limit: a second report ten minutes later is refused with the wait', async ({
  open,
  world,
}) => {
  const phone = await open(BEACH, { as: await world.person() });
  await phone.tap('Report now');
  await phone.see('Without your location');
  await report(phone);
  await expect(phone.page.getByRole('article')).toContainText('Not verified on site');

  world.clock.advance(10);
  await phone.tap('Report now');
  await phone.type({ Comment: 'Still good' });
  await report(phone);
  await phone.see('You can report it again in 20 minutes');
  await phone.tap('Back');
  await phone.pick('Keep editing');
  await expect(phone.field('Comment')).toHaveValue('Still good');
});

test('the form says that the beach is too far before it is filled in', async ({ open, world }) => {
  const phone = await open(`${BEACH}/report`, {
    as: await world.person(),
    at: beachBySlug('zvulun'),
  });
  await phone.see('You are 9.8 km from this beach');
});

test('a report with a photo from the camera goes in unverified when no fix comes', async ({
  open,
  world,
}) => {
  const phone = await open(`${BEACH}/report`, {
    as: await world.person(),
    permissions: ['camera', 'geolocation'],
    before: (page) =>
      page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {})),
  });
  await phone.tap('Camera');
  await phone.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await phone.pick('Take the photo');
  await report(phone);
  await phone.see('Your report is live');
  expect(await itemsAt(world.guest, `${BEACH}/reports`)).toMatchObject([
    { verified: false, photoUrl: expect.stringContaining('/media/') },
  ]);
});

test('a report is greyed after six hours, and what was missed offline comes on reconnecting', async ({
  open,
  world,
}) => {
  world.clock.advance(-7 * 60);
  await postReport(await world.person(), { comment: 'At dawn' });
  world.clock.advance(7 * 60);
  const phone = await open(BEACH);
  await phone.see('At dawn');
  await phone.goOffline();
  await phone.see('No internet connection');
  await postReport(await world.person(), { comment: 'Picking up' });
  await phone.page.context().setOffline(false);
  await expect(phone.text('Picking up')).toHaveCSS('color', 'rgb(31, 51, 84)');
  await expect(phone.text('At dawn')).toHaveCSS('color', 'rgb(79, 104, 133)');
});

test('9. Wave alert: one push for 1.2 m tomorrow at 07:00, and no second within 12 hours', async ({
  open,
  world,
}) => {
  const today = israelDate(world.clock.now());
  world.clock.set(fromIsraelClock(today, 8));
  const tomorrowAtSeven = (waveHeightM) => ({
    beachId: hilton.id,
    hours: [{ ...CLEAN_WAVES, waveHeightM, time: fromIsraelClock(plusDays(today, 1), 7) }],
  });
  await world.refresh(tomorrowAtSeven(0.9));

  const phone = await open(BEACH, {
    as: await world.person(),
    before: (page) => page.clock.install({ time: world.clock.now() }),
  });
  await phone.tap('Set alert');
  await phone.see('The forecast matches: Tomorrow at 07:00, 0.9 m');
  await phone.type({ 'Least height': '1,0' });
  await phone.setWhen('Until', '07:00');
  await phone.see('Nothing in the next 48 hours matches yet');
  await Promise.all([phone.page.waitForResponse('**/devices'), phone.tap('Save')]);
  await phone.see(/Every day · .06:00–07:00/);

  await world.refresh(tomorrowAtSeven(1.2));
  world.clock.advance(11 * 60);
  await world.refresh();
  expect(world.outbox.push).toMatchObject([
    { title: 'Waves coming: Hilton', body: 'Tomorrow at 07:00: 1.2 m, 9 s, wind 5 km/h.' },
  ]);

  await phone.page.goto('/');
  await phone.tap('Inbox, 1 unread');
  await phone.see('No ride there yet');
  await phone.tap(/^Waves coming: Hilton/);
  await expect(phone.control('Report now')).toBeVisible();
  await phone.tapEach('Back', 'Back');
  await expect(phone.control('Inbox')).toBeVisible();
});

test('alerts are paused, edited and deleted, with a prompt when notifications are denied', async ({
  open,
  world,
}) => {
  const dana = await world.person();
  await ok(dana.post('/alerts', ALERT));
  const phone = await open('/profile/alerts', {
    as: dana,
    stored: { 'dev.push': 'denied' },
    preferences: { windUnit: 'knots' },
  });
  await expect(phone.control(/Notifications are blocked.*Open settings/)).toBeVisible();
  await phone.tap('Hilton');
  await phone.see('Paused');
  await phone.tap('Edit');
  await phone.type({ 'Most wind': '15' });
  await phone.tapEach('Sat', 'Save');
  await phone.see('Sun, Mon, Tue, Wed, Thu, Fri');
  expect(await itemsAt(dana, '/alerts')).toMatchObject([{ active: false, maxWindKph: 28 }]);
  await phone.tap('Delete');
  await phone.pick('Delete');
  await phone.see('No alerts yet');
});

test('an approximate position neither verifies a report nor refuses it', async ({
  open,
  world,
}) => {
  const phone = await open(`/beaches/${hilton.id}`, {
    as: await world.person(),
    at: hilton,
    geolocation: { latitude: hilton.lat + 0.04, longitude: hilton.lng, accuracy: 6000 },
  });
  await phone.tapEach('Report now', 'Flat', 'Empty', 'Calm', 'Easy', /^Submit/);
  await expect(phone.page.getByRole('article')).toContainText('Not verified on site');
});
