/** A whole server on a throwaway database, with the stand-ins within a test's reach. */
import sharp from 'sharp';
import { actAs } from '../../dev/seed/context';
import { MovableClock } from '../../dev/server/clock';
import { startDevServer } from '../../dev/server/devServer';
import { memoryStore } from '../../dev/server/memoryStore';
import { recordingSenders } from '../../dev/server/outbox';
import { createThrowawayDatabase } from '../../dev/server/postgres';
import { openSession } from '../../server/accounts/sessions';
import { sql } from '../../server/db/db';
import { createLog } from '../../server/log';

export { beachBySlug } from '../../dev/seed/context';

/** `get`, `post`, `put`, `patch` and `delete`, each resolving to `{status, headers, body}`. */
export function httpClient(url, token?) {
  const send =
    (method) =>
    async (path, body?, headers = {}) => {
      const response = await fetch(url + path, {
        method,
        headers: {
          'Accept-Language': 'en',
          ...(body !== undefined && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
          ...headers,
        },
        body: JSON.stringify(body),
      });
      const isJson = response.headers.get('Content-Type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: await (isJson ? response.json() : response.text()),
      };
    };
  return {
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

export const plainJpeg = (background = '#1C93C4', width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** `now` sets the clock before the start; `replace` swaps ports. No job runs unless it is asked to. */
export async function startWorld({ now = undefined, replace = {} } = {}) {
  const database = await createThrowawayDatabase();
  const clock = new MovableClock();
  if (now) clock.set(now);
  const senders = recordingSenders();
  const files = new Map();
  const logs = [];
  const servers = [];
  let people = 0;

  /** Another server over the same database, clock, outbox and photos. */
  async function addServer(ports = replace) {
    const server = await startDevServer({
      databaseUrl: database.url,
      host: '127.0.0.1',
      port: 0,
      log: createLog('info', { write: (line) => logs.push(line) }),
      clock,
      senders,
      mediaStore: memoryStore(files),
      replace: ports,
    });
    servers.push(server);
    return server;
  }

  const server = await addServer().catch(async (error) => {
    await database.drop();
    throw error;
  });
  const { db } = server.services;

  /** A signed-in person with a verified email, made without the cost of a password. */
  async function person(traits = {}) {
    people += 1;
    const user = {
      displayName: `Surfer ${people}`,
      email: `surfer${people}@example.com`,
      whatsapp: `+9725023${String(people).padStart(5, '0')}`,
      accountType: 'personal',
      role: 'user',
      locale: 'en',
      ...traits,
    };
    const { id } = await db.one(sql`
      INSERT INTO users (display_name, account_type, whatsapp, role, locale, created_at)
      VALUES (${user.displayName}, ${user.accountType}, ${user.whatsapp}, ${user.role}, ${user.locale}, ${clock.now()})
      RETURNING id`);
    await db.run(sql`
      INSERT INTO identifiers (auth_subject, user_id, kind, verified_at)
      VALUES (${user.email}, ${id}, 'email', ${clock.now()})`);
    const token = await openSession(db, id, clock.now());
    const { upload } = actAs(server.url, { token, user });
    return {
      ...user,
      ...httpClient(server.url, token),
      id,
      token,
      upload: async (image?) => upload(image ?? (await plainJpeg())),
    };
  }

  return {
    ...server,
    databaseUrl: database.url,
    db,
    clock,
    outbox: senders.outbox,
    files,
    logs,
    guest: httpClient(server.url),
    person,
    addServer,
    async stop() {
      await Promise.all(servers.map((each) => each.stop()));
      await database.drop();
    },
  };
}
