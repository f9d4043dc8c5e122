/** Keeps test logins away from real data: the dev entry takes only an empty database or its own. */
import { sql, type Db } from '../../server/db/db';

/** Marks an empty database as the dev entry's. Resolves to whether it still needs filling. */
export const claimDatabase = (db: Db): Promise<boolean> =>
  db.transaction(async (tx) => {
    const { ours, tables } = await tx.one<{ ours: boolean; tables: number }>(sql`
      SELECT to_regclass('dev.sample_data') IS NOT NULL AS ours, count(*) AS tables
      FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
    if (!ours && tables > 0) {
      throw new Error(
        'This database holds data that the dev entry did not make. Set DATABASE_URL to an empty or new one.',
      );
    }
    if (!ours) {
      await tx.run(sql`CREATE SCHEMA dev CREATE TABLE sample_data (filled_at timestamptz)`);
      return true;
    }
    if (await tx.row(sql`SELECT filled_at FROM dev.sample_data`)) return false;
    // A filling was cut short: start over.
    await tx.run(sql`DROP SCHEMA public CASCADE`);
    await tx.run(sql`CREATE SCHEMA public`);
    return true;
  });

export const markFilled = (db: Db): Promise<number> =>
  db.run(sql`INSERT INTO dev.sample_data VALUES (now())`);
