/** Connections to PostgreSQL, which give back values in the form that the API answers with. */
import pg from 'pg';
import type { Logger } from 'pino';

const { builtins, getTypeParser } = pg.types;
const readTimestamp: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);

const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => readTimestamp(text).toISOString());
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export function createPool(connectionString: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 16,
    connectionTimeoutMillis: 5000,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  });
  // Without a listener, a dropped connection would end the process. One that is in use also fails
  // its query, and is reported there.
  pool.on('error', (error) => log.warn({ err: error }, 'an idle database connection dropped'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
