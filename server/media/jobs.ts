import { DAY, HOUR } from '../../core/time';
import { allOf, raw, sql, type Db, type Sql } from '../db/db';
import type { Job } from '../jobs';
import type { Services } from '../ports';

export const fileNames = (id: string): { full: string; thumbnail: string } => ({
  full: `${id}.jpg`,
  thumbnail: `${id}.thumb.jpg`,
});

/** Read from the foreign keys, so that a new table's photos are safe without being listed here. */
async function unattached(db: Db): Promise<Sql> {
  const keys = await db.rows<{ condition: string }>(sql`
    SELECT format('NOT EXISTS (SELECT FROM %s WHERE %I = media.id)', conrelid::regclass, attname) AS condition
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE confrelid = 'media'::regclass`);
  return allOf(keys.map(({ condition }) => raw(condition)));
}

export const mediaJobs = ({ db, mediaStore }: Services): Job[] => [
  {
    name: 'sweep-photos',
    everyMs: HOUR,
    run: (now) =>
      db.transaction(async (tx) => {
        const unused = await unattached(tx);
        const locked = await tx.rows<{ id: string }>(sql`
          SELECT id FROM media WHERE created_at < ${new Date(now.getTime() - DAY)} AND ${unused}
          FOR UPDATE SKIP LOCKED`);
        // A second statement sees what was attached between the first one's start and its lock.
        await tx.run(
          sql`DELETE FROM media WHERE id = ANY (${locked.map(({ id }) => id)}) AND ${unused}`,
        );
      }),
  },
  {
    name: 'remove-photo-files',
    everyMs: HOUR,
    wakeOn: 'media-trashed',
    async run(_, stopping) {
      for (const { id } of await db.rows<{ id: string }>(sql`SELECT id FROM media_trash`)) {
        if (stopping.aborted) return;
        await Promise.all(Object.values(fileNames(id)).map((name) => mediaStore.remove(name)));
        await db.run(sql`DELETE FROM media_trash WHERE id = ${id}`);
      }
    },
  },
];
