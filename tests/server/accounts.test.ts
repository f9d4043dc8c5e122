import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { makeModerator } from '../../server/accounts/makeModerator';
import { sql } from '../../server/db/db';
import { smtpMailer } from '../../server/smtpMailer';
import { lastCode, ok } from '../support/samples';
import { httpClient } from '../support/world';
import { openWorld, statuses, times } from './open';

const DANA = {
  identifier: 'dana@example.com',
  password: 'correct horse',
  displayName: 'Dana',
  accountType: 'personal',
};
const { identifier } = DANA;

const signedIn = async (world, answer) => {
  const login = await ok(answer);
  return { ...login, ...httpClient(world.url, login.token) };
};
const register = (world, changes = {}) =>
  signedIn(world, world.guest.post('/auth/register', { ...DANA, ...changes }));
const logIn = (world, changes = {}) => world.guest.post('/auth/login', { ...DANA, ...changes });
const verify = (world, code, more = {}) =>
  world.guest.post('/auth/verify', { identifier, code, ...more });
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function codeFor(world, to = identifier) {
  await ok(world.guest.post('/auth/code', { identifier: to }));
  return lastCode(to.includes('@') ? world.outbox.mail : world.outbox.sms);
}

async function addEmail(world, person, email, more = {}) {
  await ok(person.post('/me/email/code', { email }));
  return person.put('/me/email', { email, code: lastCode(world.outbox.mail), ...more });
}

describe('a password', () => {
  it('signs a new account in at once, and again however the identifier is typed', async () => {
    const world = await openWorld();
    const dana = await register(world, { identifier: ' Dana@Example.COM ' });
    const omer = await register(world, { identifier: '050-234-5678' });
    expect((await dana.get('/me')).body).toMatchObject({
      displayName: 'Dana',
      email: identifier,
      emailVerified: false,
    });
    expect((await logIn(world)).body.user.id).toBe(dana.user.id);
    expect((await logIn(world, { identifier: '+972 050 234 5678' })).body.user.id).toBe(
      omer.user.id,
    );
    expect((await world.guest.post('/auth/register', DANA)).status).toBe(409);
  });

  it('is stored as argon2id, and the token only as a hash', async () => {
    const world = await openWorld();
    const { token } = await register(world);
    expect((await world.db.one(sql`SELECT password_hash FROM users`)).passwordHash).toMatch(
      /^\$argon2id\$/,
    );
    expect(
      await world.db.run(
        sql`SELECT FROM sessions WHERE token_hash = sha256(${Buffer.from(token)})`,
      ),
    ).toBe(1);
  });

  it('is refused in the same words whether or not the account exists, and for a while after ten misses', async () => {
    const world = await openWorld();
    await register(world);
    const wrong = await logIn(world, { password: 'wrong' });
    expect(wrong.status).toBe(401);
    expect((await logIn(world, { identifier: 'nobody@example.com' })).body).toEqual(wrong.body);

    await Promise.all(times(9, () => logIn(world, { password: 'wrong' })));
    const limited = await logIn(world);
    expect([limited.status, Number(limited.headers.get('Retry-After')) > 800]).toEqual([429, true]);
    world.clock.advance(15);
    expect((await logIn(world)).status).toBe(200);
  });

  it('changes only with the current one, and ends the other logins', async () => {
    const world = await openWorld();
    const here = await register(world);
    const there = await signedIn(world, logIn(world));
    expect(
      (await here.put('/me/password', { password: 'a new password' })).body.error.fields,
    ).toHaveProperty('currentPassword');
    await ok(
      here.put('/me/password', { currentPassword: DANA.password, password: 'a new password' }),
    );
    expect([(await here.get('/me')).status, (await there.get('/me')).status]).toEqual([200, 401]);
    expect([
      (await logIn(world)).status,
      (await logIn(world, { password: 'a new password' })).status,
    ]).toEqual([401, 200]);
  });

  it('is needed to replace a verified email', async () => {
    const world = await openWorld();
    const dana = await register(world);
    await ok(addEmail(world, dana, identifier));
    const replace = (more?) => addEmail(world, dana, 'new@example.com', more);
    expect((await replace()).body.error.fields).toHaveProperty('currentPassword');
    expect((await replace({ currentPassword: DANA.password })).body.email).toBe('new@example.com');
  });

  it('can be replaced for half an hour after signing in with a code', async () => {
    const world = await openWorld();
    await ok(addEmail(world, await register(world), identifier));
    const dana = await signedIn(world, verify(world, await codeFor(world)));
    expect(dana.reclaimed).toBe(false);
    expect((await dana.put('/me/password', { password: 'a new password' })).status).toBe(200);
    world.clock.advance(31);
    expect((await dana.put('/me/password', { password: 'yet another one' })).status).toBe(400);
  });
});

describe('a code', () => {
  it('asks a new person for their name, and then works once', async () => {
    const world = await openWorld();
    const code = await codeFor(world);
    expect((await verify(world, code)).body.error.code).toBe('details_needed');
    expect(await statuses(times(3, () => verify(world, code, { displayName: 'Dana' })))).toEqual([
      200, 401, 401,
    ]);
  });

  it('lasts ten minutes', async () => {
    const world = await openWorld();
    const code = await codeFor(world);
    world.clock.advance(10);
    expect((await verify(world, code, { displayName: 'Dana' })).status).toBe(401);
  });

  it('has exactly five tries used by twenty wrong codes at once', async () => {
    const world = await openWorld();
    const code = await codeFor(world);
    expect(await statuses(times(20, () => verify(world, another(code))))).toEqual(
      Array(20).fill(401),
    );
    expect(await world.db.rows(sql`SELECT tries FROM codes`)).toEqual([{ tries: 5 }]);
    expect((await verify(world, code, { displayName: 'Dana' })).status).toBe(401);
  });

  it('brings no new guesses for the day when it is sent again', async () => {
    const world = await openWorld();
    for (let round = 0; round < 3; round++) {
      const code = await codeFor(world);
      await Promise.all(times(5, () => verify(world, another(code))));
    }
    expect((await verify(world, await codeFor(world), { displayName: 'Dana' })).status).toBe(429);
  });

  it('is not offered or sent where the server has no sender', async () => {
    const world = await openWorld({ replace: { smsSender: undefined } });
    expect((await world.guest.get('/senders')).body).toMatchObject({ email: true, sms: false });
    expect(
      (await world.guest.post('/auth/code', { identifier: '0502345678' })).body.error.code,
    ).toBe('code_not_sent');
  });

  it('goes out by SMTP in the language of the request', async () => {
    const received = [];
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, _, done) =>
        simpleParser(stream).then((mail) => received.push(mail) && done()),
    });
    const listener = smtp.listen(0, '127.0.0.1');
    onTestFinished(() => smtp.close());
    await once(listener, 'listening');
    const mailer = smtpMailer({
      url: `smtp://127.0.0.1:${listener.address().port}`,
      from: 'hello@yalla-yam.example',
    });
    const world = await openWorld({ replace: { mailer } });

    await ok(world.guest.post('/auth/code', { identifier }, { 'Accept-Language': 'he' }));
    expect([received[0].to.text, received[0].subject]).toEqual([
      identifier,
      'הקוד שלך לכניסה ליאללה ים',
    ]);
    expect((await verify(world, lastCode(received), { displayName: 'Dana' })).status).toBe(200);
  });
});

describe('an identifier that someone else registered first', () => {
  it('shuts their password, logins, devices and other identifiers when a code first proves it', async () => {
    const world = await openWorld();
    const phone = '+972502345678';
    const squatter = await register(world, { identifier: phone });
    await ok(addEmail(world, squatter, 'squatter@example.com'));
    await ok(squatter.patch('/me', { whatsapp: '0529876543' }));
    await ok(squatter.post('/devices', { token: 'their-phone', platform: 'ios' }));

    const owner = await signedIn(
      world,
      verify(world, await codeFor(world, phone), { identifier: phone }),
    );
    expect(owner).toMatchObject({
      reclaimed: true,
      user: { email: null, whatsapp: null, hasPassword: false },
    });
    expect(
      await statuses([
        squatter.get('/me'),
        logIn(world, { identifier: phone }),
        logIn(world, { identifier: 'squatter@example.com' }),
      ]),
    ).toEqual([401, 401, 401]);
    expect(await world.db.run(sql`SELECT FROM device_tokens`)).toBe(0);
  });

  it('is not moved to another account, which would leave its own with no way in', async () => {
    const world = await openWorld();
    const first = await register(world);
    const second = await world.person();
    expect((await addEmail(world, second, identifier)).body.error.code).toBe('identifier_taken');
    expect((await first.get('/me')).body.email).toBe(identifier);
    expect((await second.get('/me')).body.email).toBe(second.email);
  });

  it('cannot be made a moderator until it is proved', async () => {
    const world = await openWorld();
    const dana = await register(world);
    expect(await makeModerator(world.db, identifier)).toBeUndefined();
    await ok(addEmail(world, dana, identifier));
    expect(await makeModerator(world.db, 'DANA@example.com')).toBe('Dana');
    expect((await dana.get('/me')).body).toMatchObject({ role: 'moderator', hasPassword: true });
  });
});

it('ignores a role in any request', async () => {
  const world = await openWorld();
  const dana = await register(world, { role: 'moderator' });
  const { body } = await dana.patch('/me', {
    role: 'moderator',
    accountType: 'business',
    whatsapp: '050-234-5678',
  });
  expect(body).toMatchObject({
    role: 'user',
    accountType: 'business',
    whatsapp: '+972502345678',
    displayName: 'Dana',
  });
});

it('ends a login at sign-out and after 90 unused days, but not while it is used', async () => {
  const world = await openWorld();
  const [leaving, idle, regular] = [
    await world.person(),
    await world.person(),
    await world.person(),
  ];
  await ok(leaving.post('/auth/logout'));
  expect((await leaving.get('/me')).status).toBe(401);
  world.clock.advance(60 * 24 * 60);
  await ok(regular.get('/me'));
  world.clock.advance(31 * 24 * 60);
  expect([(await idle.get('/me')).status, (await regular.get('/me')).status]).toEqual([401, 200]);
});

it('takes a hundred sign-ups from one address', async () => {
  const world = await openWorld();
  const answers = times(100, (index) =>
    world.guest.post('/auth/register', { ...DANA, identifier: `person${index}@example.com` }),
  );
  expect(await statuses(answers)).toEqual(Array(100).fill(201));
});
