import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startWorld } from '../support/world';
import { CALLS, fillPath, inputFor, setScene } from './callTable';
import { endpointsOf } from './everything';
import { openSocket } from './open';

let world;
beforeAll(async () => (world = await startWorld()));
afterAll(() => world.stop());

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const cursorOf = (key) => JSON.stringify(Buffer.from(key).toString('base64url'));

/** As JSON text, since some of them cannot be JavaScript values. No field takes any of these. */
const NEVER_VALID = [
  '"a\\u0000b"',
  '"\\ud83c"',
  '{"toString":1,"constructor":2}',
  '[[1]]',
  nested(3000),
  JSON.stringify('9'.repeat(3000)),
  '1e999',
];
const ODD = [
  ...[
    'null',
    'true',
    '""',
    '" "',
    '-1',
    '0',
    '1.5',
    '1e-320',
    '99999999999',
    '[]',
    '[null]',
    '"NaN"',
    '"%_\\\\"',
    '"\' OR 1=1 --"',
    '"🏄🏄"',
    '"ﷺ"',
  ],
  ...[
    '"0000-00-00"',
    '"2027-02-30"',
    '"1000-01-01"',
    '"2999-12-31T24:00:00+14:59"',
    JSON.stringify(crypto.randomUUID()),
  ],
  ...[
    'at=2027-02-31T00:00:00Z&id=1',
    `rank=%00&at=1000-01-01T00:00Z&price=1&id=${crypto.randomUUID()}`,
  ].map(cursorOf),
  ...fc.sample(fc.json({ maxDepth: 2, stringUnit: 'binary' }), 8),
];

async function send(token, method, path, body?, type = 'application/json') {
  const response = await fetch(world.url + path, {
    method,
    body,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': type },
  });
  await response.arrayBuffer();
  return response.status;
}

it.each(Object.keys(CALLS))('%s refuses malformed input, and fails on none', async (name) => {
  const [method, pattern] = name.split(' ');
  const endpoint = endpointsOf(world).find(
    (each) => each.method === method && each.path === pattern,
  );
  const scene = await setScene(world);
  const caller = endpoint.access === 'moderator' ? scene.moderator : scene.owner;
  const path = fillPath(pattern, scene);
  const valid = await inputFor(name, scene, caller);
  const refused = expect.toBeOneOf([400, 404, 413, 415]);

  for (const field of Object.keys(endpoint.input?.fields ?? {})) {
    for (const value of [...NEVER_VALID, ...ODD]) {
      const query = new URLSearchParams({
        ...valid,
        [field]: value.startsWith('"') ? JSON.parse(value) : value.slice(0, 900),
      });
      const body = JSON.stringify({ ...valid, [field]: '§' }).replace('"§"', () => value);
      const status = await (method === 'GET'
        ? send(caller.token, method, `${path}?${query}`)
        : send(caller.token, method, path, body));
      const about = `${field} = ${value.slice(0, 60)}`;
      if (method !== 'GET' && NEVER_VALID.includes(value)) expect(status, about).toBe(400);
      else expect(status, about).toBeLessThan(500);
    }
    if (method === 'GET')
      expect(await send(caller.token, method, `${path}?${field}=1&${field}=2`)).toBe(400);
  }

  for (const id of pattern.includes(':') ? ['1', '%00', '%E0%A4%A', 'x'.repeat(3000)] : []) {
    expect(await send(caller.token, method, pattern.replace(/:\w+/g, id)), id).toEqual(refused);
  }
  if (method !== 'GET') {
    for (const body of ['{', 'null', '"text"', JSON.stringify({ pad: 'x'.repeat(100_000) })]) {
      expect(await send(caller.token, method, path, body), body.slice(0, 20)).toEqual(refused);
    }
    expect(
      await send(caller.token, method, path, '{}', 'application/json; charset=klingon'),
    ).toEqual(refused);
  }
  expect(await send('x'.repeat(4000), method, path)).toBeLessThan(500);
});

it('refuses malformed uploads, pages and links', async () => {
  const { token } = await world.person();
  const part = '--b\r\nContent-Disposition: form-data; name="other"; filename="a"\r\n\r\nabc';
  for (const body of ['', 'junk', part, `${part}\r\n--b--\r\n`])
    expect(await send(token, 'POST', '/media', body, 'multipart/form-data; boundary=b')).toBe(400);
  expect(await send(token, 'POST', '/media', 'junk', 'multipart/form-data')).toBe(400);
  for (const body of [
    '',
    'identifier=%00&sure=1',
    'identifier=a&identifier=b',
    '%',
    'identifier=a@example.com&sure=1&code=%ff',
  ]) {
    expect(
      await send(token, 'POST', '/delete-account', body, 'application/x-www-form-urlencoded'),
    ).toBe(400);
  }
  for (const pattern of [
    '/media/§',
    '/share/beaches/§',
    '/share/beaches/§/picture.png',
    '/share/listings/§',
    '/share/rides/§',
    '/share/businesses/§',
  ]) {
    for (const id of ['%00', '%E0%A4%A', '..%2Fpackage.json', crypto.randomUUID()]) {
      expect(await send(token, 'GET', pattern.replace('§', id)), pattern + id).toBeOneOf([
        400, 404,
      ]);
    }
  }
});

it('closes a socket that sends anything malformed, and keeps serving', async () => {
  const values = [...NEVER_VALID, ...ODD];
  for (const message of [
    '{',
    Buffer.from([0xff, 0]),
    ...values,
    ...values.map((value) => `{"type":"subscribe","beachId":${value}}`),
  ]) {
    const { socket, closed } = await openSocket(world.url);
    socket.send(message);
    expect(await closed).toBeOneOf([1008, 1009]);
  }
  expect((await world.guest.get('/health')).status).toBe(200);
});
