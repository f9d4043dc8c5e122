/** Finds the developer's PostgreSQL server, and makes and drops databases on it. */
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

export const devDatabaseUrl =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@127.0.0.1:5432/yalla_yam_dev`;

function urlOf(database: string): string {
  return devDatabaseUrl.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${database}`);
}

async function withClient<T>(url: string, work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect().catch(({ code, message }: NodeJS.ErrnoException) => {
      const advice =
        'Set DATABASE_URL, as in postgres://USER:PASSWORD@localhost:5432/yalla_yam_dev';
      throw new Error(`Cannot connect to PostgreSQL (${message || code}). ${advice}`, {
        cause: code,
      });
    });
    return await work(client);
  } finally {
    await client.end();
  }
}

const onServer = <T>(work: (client: pg.Client) => Promise<T>): Promise<T> =>
  withClient(urlOf('postgres'), work);

export const checkPostgres = (): Promise<void> => onServer(async () => {});

/** Under the plain `C` locale, which some servers default to, pg_trgm indexes no Hebrew. */
const createDatabase = (name: string): Promise<void> =>
  onServer(async (client) => {
    const { rows } = await client.query<{ locale: string }>(`
      SELECT collctype AS locale FROM pg_collation
      WHERE collprovider = 'c' AND collencoding = pg_char_to_encoding('UTF8')
      ORDER BY collctype !~ '^C[.]', collctype !~ '^en.US' LIMIT 1`);
    await client.query(`
      CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'
      LOCALE ${pg.escapeLiteral(rows[0]?.locale ?? 'C.UTF-8')}`);
  });

export async function ensureDevDatabase(): Promise<void> {
  await withClient(devDatabaseUrl, async () => {}).catch(async (error: Error) => {
    if (error.cause !== NO_SUCH_DATABASE) throw error;
    await createDatabase(new pg.Client(devDatabaseUrl).database ?? '');
  });
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new, empty database on the same server, for one test or benchmark. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `yalla_yam_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    url: urlOf(name),
    drop: () =>
      onServer(async (client) => void (await client.query(`DROP DATABASE ${name} WITH (FORCE)`))),
  };
}
