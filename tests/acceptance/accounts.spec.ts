import { sql } from '../../server/db/db';
import { hilton, idsAt, lastCode, ok } from '../support/samples';
import { expect, test, withPassword } from './support/phone';

const BEACH = `/beaches/${hilton.id}`;

test('creating an account from Welcome is one form, and leads to the forecast', async ({
  open,
}) => {
  const phone = await open('/', { preferences: { welcomed: false } });
  await phone.tap('Create account');
  await phone.type({ Name: 'Dana', 'Email or phone number': '050-234', Password: 'short' });
  expect(await phone.opens('Privacy policy')).toMatch(/\/privacy\?lang=en$/);
  await phone.tap('Create account');
  await phone.see('Enter an email address or a phone number');
  await phone.see('Use at least 8 characters');
  await phone.type({ 'Email or phone number': '050-234-5678', Password: 'correct horse' });
  await phone.tapEach('Create account', 'Profile');
  await phone.page.reload();
  await phone.see('Dana');
});

test('a guest’s favourite completes after sign-in, is dropped on backing out, and goes at sign-out', async ({
  open,
  world,
}) => {
  const dana = await withPassword(world);
  const phone = await open(BEACH);
  await phone.tapEach('Set alert', 'Back', 'Add to favourites');
  await phone.signIn(dana, 'a wrong one');
  await phone.see('These details do not match an account');
  await phone.signIn(dana);
  await expect(phone.control('Remove from favourites')).toBeVisible();
  await expect.poll(() => idsAt(dana, '/me/favourites')).toEqual([hilton.id]);

  await phone.tap('Back');
  await phone.see('Favourites');
  await phone.waitUntilSaved('/me/favourites');
  await phone.tapEach('Profile', 'Sign out');
  await phone.see('Join the lineup');
  await phone.tap('Forecast');
  await phone.seeNo('Favourites');
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/favourites|login\.v1/);
});

test('an expired login signs in again and keeps what was typed', async ({ open, world }) => {
  const dana = await withPassword(world);
  const phone = await open('/profile/edit', { as: dana });
  await phone.type({ Name: 'Dana Levi', 'WhatsApp number': '+972 050 234 5678' });
  await Promise.all([phone.page.waitForResponse('**/media'), phone.addPhotos('me.jpg')]);
  await world.db.run(sql`DELETE FROM sessions`);
  await phone.tap('Save');
  await phone.signIn(dana);
  await phone.tap('Profile');
  await phone.see('Dana Levi');
  await phone.see('050-234-5678');
  await expect(phone.page.locator('img[src*="/media/"]')).toBeVisible();
});

test('what one person typed is not saved to another who signs in instead', async ({
  open,
  world,
}) => {
  const omer = await withPassword(world, { displayName: 'Omer' });
  const phone = await open('/profile/edit', { as: await world.person() });
  await phone.type({ Name: 'Dana Levi' });
  await world.db.run(sql`DELETE FROM sessions WHERE user_id <> ${omer.id}`);
  await phone.tap('Save');
  await phone.signIn(omer);
  await expect(phone.field('Name')).toHaveValue('Omer');
  await phone.tapEach('Back', 'Profile');
  await phone.see('Omer');
  expect((await ok(omer.get('/me'))).displayName).toBe('Omer');
});

test('a code can be sent again, and Back leads to the address that it went to', async ({
  open,
  world,
}) => {
  const phone = await open('/sign-in');
  await phone.type({ 'Email or phone number': 'dana@example.con' });
  await phone.tapEach('Forgot password', 'Send a code', 'Get a new code');
  await phone.see('We sent a new code');
  expect(world.outbox.mail).toHaveLength(2);
  await phone.tap('Back');
  await expect(phone.field('Email or phone number')).toHaveValue('dana@example.con');
});

test('a code for a new number goes on to ask the name, and an email can then be added', async ({
  open,
  world,
}) => {
  const phone = await open('/profile');
  await phone.tapEach('Sign in', 'Use a one-time code');
  await phone.type({ 'Email or phone number': '0502345678' });
  await phone.tap('Send a code');
  await phone.see('We sent 6 digits');
  await phone.type({ 'One-time code': lastCode(world.outbox.sms) });
  await phone.tap('Continue');
  await phone.type({ Name: 'Omer' });
  await phone.tapEach('Business', 'Create account');
  await phone.see('My business');

  await phone.tap('Add an email');
  await phone.type({ Email: 'Omer@example.com' });
  await phone.tap('Send a code');
  await phone.see('We sent 6 digits');
  await phone.type({ 'One-time code': lastCode(world.outbox.mail) });
  await phone.tap('Verify email');
  await phone.see('Your email is verified');
});

for (const [state, then] of [
  ['verified', {}],
  ['never proved', { Name: 'The real Dana', 'WhatsApp number': '0502345678' }],
]) {
  test(`a forgotten password is replaced by a code to an email that was ${state}`, async ({
    open,
    world,
  }) => {
    const identifier = 'dana@example.com';
    await (state === 'verified'
      ? withPassword(world, { email: identifier, displayName: 'The real Dana' })
      : ok(
          world.guest.post('/auth/register', {
            identifier,
            password: 'correct horse',
            displayName: 'Squatter',
            accountType: 'personal',
          }),
        ));
    const phone = await open('/profile');
    await phone.tap('Sign in');
    await phone.type({ 'Email or phone number': identifier });
    await phone.tapEach('Forgot password', 'Send a code');
    await phone.see('We sent 6 digits');
    await phone.type({ 'One-time code': lastCode(world.outbox.mail) });
    await phone.tap('Continue');
    await phone.type({ ...then, 'New password': 'a new password' });
    await phone.tap('Save');
    await phone.see('My listings');
    expect(
      (await world.guest.post('/auth/login', { identifier, password: 'a new password' })).body.user
        .displayName,
    ).toBe('The real Dana');
  });
}

test('sign-in says to try again when the server is unreachable', async ({ open, world }) => {
  const phone = await open('/sign-in');
  await phone.page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await phone.signIn(await withPassword(world));
  await phone.see('The server could not be reached. Try again.');
  await phone.tap('Sign in');
  await expect(phone.control('Inbox')).toBeVisible();
});

test('deleting the account says what goes, asks, and signs out', async ({ open, world }) => {
  const phone = await open('/profile', { as: await world.person() });
  await phone.tap('Delete account');
  await phone.see('Your beach reports stay');
  await phone.tap('Delete account');
  await phone.pick('Delete for good');
  await phone.see('Join the lineup');
  expect(await world.db.run(sql`SELECT FROM users`)).toBe(0);
});
