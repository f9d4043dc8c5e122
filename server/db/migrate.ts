/** Brings a database up to date with `migrations/`: all of them or none, one server at a time. */
import { fileURLToPath } from 'node:url';
import type { Pool } from 'pg';
import Postgrator from 'postgrator';
import { withLock } from './lock';

export async function migrate(pool: Pool): Promise<void> {
  await withLock(pool, 'migrations', async (client) => {
    await client.query('BEGIN');
    await new Postgrator({
      driver: 'pg',
      migrationPattern: fileURLToPath(new URL('./migrations/*.sql', import.meta.url)),
      schemaTable: 'migrations',
      newline: 'LF',
      execQuery: (query) => client.query(query),
    }).migrate();
    const { rows } = await client.query("SELECT cardinality(show_trgm('גלשן')) AS count");
    if (!rows[0].count) {
      throw new Error(
        'DATABASE_URL: search cannot index Hebrew here. Use a database with a UTF-8 LC_CTYPE.',
      );
    }
    await client.query('COMMIT');
  });
}
